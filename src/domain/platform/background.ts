import type { CrashReporter } from './crash-reporter';
import type { LinkSource } from './links';
import type { ForegroundService, Notifier } from './notifications';
import type { BackgroundScheduler } from './scheduler';
import type { TextToSpeech } from './speech';

export interface BackgroundPlatform {
  crashReporter: CrashReporter;
  foregroundService: ForegroundService;
  /** `boxline://` URLs from the system: shortcuts, widgets and other apps. */
  links: LinkSource;
  notificationTaps: LinkSource;
  notifier: Notifier;
  scheduler: BackgroundScheduler;
  speech: TextToSpeech;
}

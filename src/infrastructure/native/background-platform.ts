import type { BackgroundPlatform } from '../../domain/platform/background';
import { nativeCrashReporter } from './crash-reporter';
import { nativeLinks } from './links';
import { nativeForegroundService, nativeNotificationTaps, nativeNotifier } from './notifications';
import { nativeScheduler } from './scheduler';
import { nativeSpeech } from './speech';

export const nativeBackgroundPlatform: BackgroundPlatform = {
  crashReporter: nativeCrashReporter,
  foregroundService: nativeForegroundService,
  links: nativeLinks,
  notificationTaps: nativeNotificationTaps,
  notifier: nativeNotifier,
  scheduler: nativeScheduler,
  speech: nativeSpeech,
};

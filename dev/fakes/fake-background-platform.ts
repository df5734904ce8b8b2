import type { BackgroundPlatform } from '../../src/domain/platform/background';
import { FakeLinkSource } from './fake-links';
import { FakeForegroundService, FakeNotifier } from './fake-notifications';
import type { FakeContext } from './fake-phone';
import { FakeScheduler } from './fake-scheduler';

export function createFakeBackgroundPlatform({ activity, openMap }: FakeContext) {
  return {
    crashReporter: { recordError: error => activity.recordActivity('crash report', error.message) },
    foregroundService: new FakeForegroundService(activity),
    links: new FakeLinkSource(),
    notificationTaps: new FakeLinkSource(),
    notifier: new FakeNotifier(openMap('notifications'), activity),
    scheduler: new FakeScheduler(activity),
    speech: {
      speakText: (text, language) =>
        Promise.resolve(activity.recordActivity('speech', `${language}: ${text}`)),
      stop: () => Promise.resolve(activity.recordActivity('speech control', 'stop')),
    },
  } satisfies BackgroundPlatform;
}

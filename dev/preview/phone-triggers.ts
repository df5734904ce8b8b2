import { toRouterDateTime } from '../../src/domain/routers/router-time';
import type { AppContext } from '../../src/infrastructure/app-context';
import { startNotifications } from '../../src/infrastructure/services/notifications/notifications.service';
import type { FakePlatform } from '../fakes/fake-platform';
import { FakePushChannel } from '../fakes/fake-push-channel';
import { addSampleRouter } from '../sample-router';
import { createCall } from '../testing/create-call';

/** What can happen to the previewed phone, by button label. */
export function createPhoneTriggers(app: AppContext, platform: FakePlatform) {
  const { lifecycle, notifier, notificationTaps, scheduler } = platform;
  const pushChannel = new FakePushChannel();
  void startNotifications(app, pushChannel);

  async function tapLastNotification() {
    const notification = notifier.listDisplayed().at(-1);
    if (!notification) {
      throw new Error('No notification is displayed');
    }
    await notifier.cancel(notification.id);
    lifecycle.setForeground(true);
    notificationTaps.open(notification.url);
  }

  async function emitPushMessage() {
    for (const { id: routerId } of app.routers.getState()) {
      const call = createCall({ routerId, date: toRouterDateTime(Date.now()) });
      await pushChannel.emit({ type: 'call', call, eventKinds: ['missedCall'] });
    }
  }

  return {
    'Add the sample router': () => addSampleRouter(app),
    'Leave the app': () => lifecycle.setForeground(false),
    'Leave and reopen the app': () => {
      lifecycle.setForeground(false);
      lifecycle.setForeground(true);
    },
    'Run a background poll': () => scheduler.runTask(),
    'Tap the last notification': tapLastNotification,
    'Emit a push message': emitPushMessage,
  };
}

import { isEventEnabled } from '../../../domain/notifications/event-settings';
import type { PushChannel, PushMessage } from '../../../domain/notifications/push-channel';
import type { AppContext } from '../../app-context';
import {
  createCallNotification,
  createProblemNotification,
  getProblemNotificationId,
} from './notification-content';

async function handleMessage(app: AppContext, message: PushMessage): Promise<void> {
  const { notifier } = app.platform;
  switch (message.type) {
    case 'call': {
      const settings = app.preferences.getState();
      const eventKind = message.eventKinds.find(kind => isEventEnabled(kind, settings));
      return eventKind && notifier.display(createCallNotification(app, message.call, eventKind));
    }
    case 'connectionProblem':
      return notifier.display(createProblemNotification(app, message.routerId, message.problem));
    case 'connectionRestored':
      return notifier.cancel(getProblemNotificationId(message.routerId));
  }
}

/** Raises a notification for each of the channel's messages that the settings allow. */
export function startNotifications(app: AppContext, channel: PushChannel): Promise<void> {
  channel.onMessage(message => handleMessage(app, message));
  return channel.register();
}

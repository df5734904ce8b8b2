import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { escapeXml } from '../../data/router/client/xml';
import type { LinkSource } from '../../domain/platform/links';
import type {
  ForegroundService,
  LocalNotification,
  Notifier,
} from '../../domain/platform/notifications';

const ICON_COLOR = '#1E40AF';

// On Android, notifee renders the title and the body as HTML.
const encodeText = (text: string) => (Platform.OS === 'android' ? escapeXml(text) : text);

async function displayNotification(
  { id, channel, title, body, url }: LocalNotification,
  androidOptions: NotificationAndroid,
): Promise<void> {
  await notifee.displayNotification({
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: { url },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: ICON_COLOR,
      pressAction: { id: 'default' },
      ...androidOptions,
    },
    ios: { threadId: channel.id, sound: 'default' },
  });
}

export const nativeNotifier: Notifier = {
  async display(notification) {
    const importance = AndroidImportance.HIGH;
    await notifee.createChannel({ ...notification.channel, importance, sound: 'default' });
    await displayNotification(notification, { showTimestamp: true });
  },

  cancel: notificationId => notifee.cancelDisplayedNotification(notificationId),

  async listDisplayedIds() {
    const entries = await notifee.getDisplayedNotifications();
    return entries.flatMap(({ notification }) => notification.id ?? []);
  },
};

function getUrl(notification: Notification | undefined): string | undefined {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : undefined;
}

export const nativeNotificationTaps: LinkSource = {
  getInitialUrl: async () => getUrl((await notifee.getInitialNotification())?.notification),

  subscribe(onUrl) {
    function handleEvent({ type, detail }: Event) {
      const url = getUrl(detail.notification);
      if (type === EventType.PRESS && url) {
        onUrl(url);
      }
    }
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
  },
};

let finishServiceTask: (() => void) | undefined;

/** Android runs JavaScript timers in the background only while this task is unfinished. */
export function registerForegroundServiceTask(): void {
  notifee.registerForegroundService(() => new Promise(resolve => (finishServiceTask = resolve)));
}

export const nativeForegroundService: ForegroundService = {
  async start(notification) {
    const importance = AndroidImportance.LOW;
    await notifee.createChannel({
      ...notification.channel,
      importance,
      badge: false,
      vibration: false,
    });
    await displayNotification(notification, {
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
      ],
      autoCancel: false,
      ongoing: true,
    });
  },

  async stop() {
    finishServiceTask?.();
    await notifee.stopForegroundService();
  },
};

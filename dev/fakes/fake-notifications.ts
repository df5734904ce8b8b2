import type {
  ForegroundService,
  LocalNotification,
  Notifier,
} from '../../src/domain/platform/notifications';
import type { ActivityLog } from './activity-log';

/** The notification tray outlives a relaunch. Each alert is a `notification` activity. */
export class FakeNotifier implements Notifier {
  failure: Error | undefined;

  constructor(
    private readonly tray: Map<string, string>,
    private readonly activity: ActivityLog,
  ) {}

  display(notification: LocalNotification): Promise<void> {
    if (this.failure) {
      return Promise.reject(this.failure);
    }
    this.activity.recordActivity('notification', `${notification.title}: ${notification.body}`);
    return this.replace(notification.id, [notification]);
  }

  cancel(notificationId: string): Promise<void> {
    return this.replace(notificationId, []);
  }

  listDisplayedIds(): Promise<string[]> {
    return Promise.resolve(this.listDisplayed().map(({ id }) => id));
  }

  /** Oldest first. */
  listDisplayed(): LocalNotification[] {
    return JSON.parse(this.tray.get('displayed') ?? '[]') as LocalNotification[];
  }

  private replace(notificationId: string, replacements: LocalNotification[]): Promise<void> {
    const others = this.listDisplayed().filter(({ id }) => id !== notificationId);
    this.tray.set('displayed', JSON.stringify([...others, ...replacements]));
    return Promise.resolve();
  }
}

export class FakeForegroundService implements ForegroundService {
  /** Defined while the service runs. */
  notification: LocalNotification | undefined;
  failure: Error | undefined;

  constructor(private readonly activity: ActivityLog) {}

  start(notification: LocalNotification): Promise<void> {
    if (this.failure) {
      return Promise.reject(this.failure);
    }
    if (!this.notification) {
      this.activity.recordActivity('foreground service', 'started');
    }
    this.notification = notification;
    return Promise.resolve();
  }

  stop(): Promise<void> {
    this.notification = undefined;
    return Promise.resolve(this.activity.recordActivity('foreground service', 'stopped'));
  }
}

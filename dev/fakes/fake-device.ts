import { createStore } from 'zustand/vanilla';
import type {
  AppLifecycle,
  PermissionManager,
  PermissionName,
  PermissionStatus,
} from '../../src/domain/platform/device';
import type { ActivityLog } from './activity-log';

export class FakeLifecycle implements AppLifecycle {
  private readonly foreground = createStore(() => true);
  subscribe = (onChange: (isForeground: boolean) => void) => this.foreground.subscribe(onChange);

  isForeground(): boolean {
    return this.foreground.getState();
  }

  setForeground(isForeground: boolean): void {
    this.foreground.setState(isForeground);
  }
}

export class FakePermissions implements PermissionManager {
  /** What the user answers in the system's prompt. */
  promptResult: PermissionStatus = 'granted';

  constructor(
    readonly statuses: Map<string, string>,
    private readonly activity: ActivityLog,
  ) {}

  check(name: PermissionName): Promise<PermissionStatus> {
    return Promise.resolve((this.statuses.get(name) ?? 'denied') as PermissionStatus);
  }

  request(name: PermissionName): Promise<PermissionStatus> {
    this.statuses.set(name, this.promptResult);
    return Promise.resolve(this.promptResult);
  }

  openSettings(): Promise<void> {
    this.activity.recordActivity('system settings', 'Boxline');
    return Promise.resolve();
  }
}

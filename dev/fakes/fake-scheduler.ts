import type { BackgroundScheduler, BackgroundTask } from '../../src/domain/platform/scheduler';
import type { ActivityLog } from './activity-log';

export class FakeScheduler implements BackgroundScheduler {
  hasRestriction = false;
  private task: BackgroundTask | undefined;

  constructor(private readonly activity: ActivityLog) {}

  schedule(task: BackgroundTask): Promise<void> {
    this.task = task;
    return Promise.resolve();
  }

  isRestricted(): Promise<boolean> {
    return Promise.resolve(this.hasRestriction);
  }

  openRestrictionSettings(): Promise<void> {
    return Promise.resolve(this.activity.recordActivity('system settings', 'Background activity'));
  }

  /** Does what the system does every 15 minutes. */
  async runTask(signal = new AbortController().signal): Promise<void> {
    if (!this.task) {
      throw new Error('No background task is scheduled');
    }
    await this.task(signal);
  }
}

/** `signal` aborts when the system ends the task's time. */
export type BackgroundTask = (signal: AbortSignal) => Promise<void>;

export interface BackgroundScheduler {
  /** Runs `task` every 15 minutes at best. Rejects while iOS forbids background refresh. */
  schedule(task: BackgroundTask): Promise<void>;
  /** True under Android's battery optimisation, and on iOS without Background App Refresh. */
  isRestricted(): Promise<boolean>;
  openRestrictionSettings(): Promise<void>;
}

export type CallMonitorParams = Record<never, never>;

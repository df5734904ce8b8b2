export type CallMonitorParams = { CallMonitor: undefined };

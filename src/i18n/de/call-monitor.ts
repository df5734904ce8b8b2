export const callMonitor = {};

export const callMonitorScreens = <></>;

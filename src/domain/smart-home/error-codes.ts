export type SmartHomeErrorCode =
  'smartDeviceLocked' | 'smartDeviceNotFound' | 'smartDeviceUnreachable';

export type SmartHomeErrorCode = 'timeout';

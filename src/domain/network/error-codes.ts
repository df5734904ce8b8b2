export type NetworkErrorCode = 'timeout';

export type DiversionsErrorCode = 'timeout';

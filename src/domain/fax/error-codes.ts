export type FaxErrorCode = 'timeout';

export type DialingErrorCode = 'timeout';

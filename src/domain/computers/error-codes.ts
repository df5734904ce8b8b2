export type ComputersErrorCode = 'timeout';

export type DiversionsErrorCode = 'diversionChanged';

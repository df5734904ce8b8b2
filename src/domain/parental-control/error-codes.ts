export type FamilyErrorCode = 'timeout';

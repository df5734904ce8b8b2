export type FaxPlatform = object;

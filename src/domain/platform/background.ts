export type BackgroundPlatform = object;

export type ViewCapturePlatform = object;

export type AudioPlatform = object;

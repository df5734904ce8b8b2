import type { BackgroundPlatform } from '../../domain/platform/background';

export const nativeBackgroundPlatform: BackgroundPlatform = {};

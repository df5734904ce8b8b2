import type { ViewCapturePlatform } from '../../domain/platform/view-capture';

export const nativeViewCapturePlatform: ViewCapturePlatform = {};

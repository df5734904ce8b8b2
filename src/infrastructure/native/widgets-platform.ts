import type { WidgetsPlatform } from '../../domain/platform/widgets';

export const nativeWidgetsPlatform: WidgetsPlatform = {};

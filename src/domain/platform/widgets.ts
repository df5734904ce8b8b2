export type WidgetsPlatform = object;

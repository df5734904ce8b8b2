export type WidgetsParams = { WidgetsHelp: undefined };

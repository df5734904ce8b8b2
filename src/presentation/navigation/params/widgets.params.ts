export type WidgetsParams = Record<never, never>;

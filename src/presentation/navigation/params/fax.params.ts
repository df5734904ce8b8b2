export type FaxParams = Record<never, never>;

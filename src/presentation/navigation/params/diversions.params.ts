export type DiversionsParams = Record<never, never>;

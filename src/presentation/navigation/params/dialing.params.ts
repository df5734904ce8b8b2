export type DialingParams = Record<never, never>;

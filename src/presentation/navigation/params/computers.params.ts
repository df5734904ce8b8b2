export type ComputersParams = Record<never, never>;

export type DiversionsParams = { Diversions: undefined };

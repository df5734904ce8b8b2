export type NetworkParams = { Network: undefined };

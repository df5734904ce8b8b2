export const dialing = {};

export const dialingErrors = {};

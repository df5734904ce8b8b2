export const diversions = {};

export const diversionsErrors = {};

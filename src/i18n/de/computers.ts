export const computers = {};

export const computersErrors = {};

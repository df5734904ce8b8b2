export const fax = {};

export const faxErrors = {};

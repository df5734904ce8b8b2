export const phonebook = {};

export const phonebookErrors = {};

export type PhonebookErrorCode = 'timeout';

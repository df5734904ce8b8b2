export type PhonebookParams = Record<never, never>;

export type PhonebookErrorCode =
  'alreadyBlocked' | 'contactMissing' | 'phonebookChanged' | 'phonebookReadOnly';

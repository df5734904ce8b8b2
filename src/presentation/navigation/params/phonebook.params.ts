export type PhonebookParams = {
  Phonebook: undefined;
  Contact: { contactId: string };
  /** Without `contactId` it adds a contact, by default to the router's first book. */
  ContactEdit: { contactId?: string; phonebookId?: number; addedNumber?: string };
  BlockList: undefined;
  BlockNumber: { number?: string };
  /** An empty `number` stands for all withheld callers. */
  Caller: { number: string };
  CallerHistory: { number: string };
  CallStatistics: undefined;
};

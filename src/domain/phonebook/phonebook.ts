import { z } from 'zod';

export const NUMBER_TYPES = ['home', 'mobile', 'work', 'fax'] as const;

const phonebookEntrySchema = z.object({
  id: z.string(),
  routerId: z.string(),
  phonebookId: z.number(),
  /** The router's id. Empty on firmware before 2013, whose contacts cannot be edited. */
  uniqueId: z.string(),
  name: z.string(),
  numbers: z.array(z.object({ number: z.string(), type: z.enum(NUMBER_TYPES) })),
  isVip: z.boolean(),
});

export const phonebookSchema = z.object({
  id: z.number(),
  name: z.string(),
  /** The router copies an online book from a provider, and refuses writes to it. */
  isOnline: z.boolean(),
  entries: z.array(phonebookEntrySchema),
});

export type Phonebook = z.infer<typeof phonebookSchema>;
export type PhonebookEntry = z.infer<typeof phonebookEntrySchema>;
export type ContactFields = Pick<PhonebookEntry, 'name' | 'numbers' | 'isVip'>;
export type ContactNumber = PhonebookEntry['numbers'][number];
export type NumberType = ContactNumber['type'];

export function listContacts(phonebooks: Phonebook[]): PhonebookEntry[] {
  return phonebooks.flatMap(phonebook => phonebook.entries);
}

export function hasSameFields(first: ContactFields, second: ContactFields): boolean {
  const describeNumbers = ({ numbers }: ContactFields) =>
    numbers.map(({ number, type }) => `${type} ${number}`).join();
  return (
    first.name === second.name &&
    first.isVip === second.isVip &&
    describeNumbers(first) === describeNumbers(second)
  );
}

export interface StoredContact {
  phonebook: Phonebook;
  contact: PhonebookEntry;
}

export function findStoredContact(
  phonebooks: Phonebook[],
  contactId: string,
): StoredContact | undefined {
  const contact = listContacts(phonebooks).find(({ id }) => id === contactId);
  const phonebook = phonebooks.find(({ id }) => id === contact?.phonebookId);
  return contact && phonebook && { phonebook, contact };
}

export function canEditContact({ phonebook, contact }: StoredContact): boolean {
  return !phonebook.isOnline && contact.uniqueId !== '';
}

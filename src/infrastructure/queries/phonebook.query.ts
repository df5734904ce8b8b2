import { z } from 'zod';
import type { RouterClient } from '../../data/router/client/router-client';
import {
  removeContact,
  writeContact,
  type ContactChange,
} from '../../data/router/phonebook/contacts.api';
import { assertSamePhonebook, fetchPhonebooks } from '../../data/router/phonebook/phonebook.api';
import { AppError } from '../../domain/errors';
import {
  hasSameFields,
  phonebookSchema,
  type Phonebook,
  type PhonebookEntry,
  type StoredContact,
} from '../../domain/phonebook/phonebook';
import { defineRouterLock, type AppContext } from '../app-context';
import { defineRouterQuery } from './router-query';

export const phonebookQuery = defineRouterQuery({
  name: 'phonebooks',
  fetchData: fetchPhonebooks,
  cacheSchema: z.array(phonebookSchema),
  // A large book is megabytes of XML, too much for every visit to the call list.
  staleTimeMs: 15 * 60_000,
});

// Each write starts from the entries that the previous one cached.
const runExclusively = defineRouterLock();

/** Runs `write` on the latest known state of a book, and caches the entries that it returns. */
function changePhonebook(
  app: AppContext,
  routerId: string,
  { id, name }: Phonebook,
  write: (client: RouterClient, phonebook: Phonebook) => Promise<PhonebookEntry[]>,
): Promise<void> {
  return runExclusively(app, routerId, async () => {
    const phonebooks = await phonebookQuery.fetch(app, routerId);
    const phonebook = phonebooks.find(other => other.id === id && other.name === name);
    if (!phonebook) {
      throw new AppError('phonebookChanged', `phonebookId ${id} now refers to another book`);
    }
    try {
      const entries = await app.connections.runOperation(routerId, async client => {
        await assertSamePhonebook(client, phonebook);
        return write(client, phonebook);
      });
      await phonebookQuery.setData(app, routerId, current =>
        current.map(other => (other.id === id ? { ...other, entries } : other)),
      );
    } catch (error) {
      // The write can have taken effect, or have failed because the cache is out of date.
      void phonebookQuery.invalidate(app, routerId);
      throw error;
    }
  });
}

/** Adding a contact that already exists changes nothing, so a retry after a lost reply is safe. */
export function saveContact(
  app: AppContext,
  routerId: string,
  change: ContactChange,
): Promise<void> {
  return changePhonebook(app, routerId, change.phonebook, async (client, phonebook) => {
    const isDuplicate =
      !change.original && phonebook.entries.some(entry => hasSameFields(entry, change.values));
    return isDuplicate ? phonebook.entries : writeContact(client, { ...change, phonebook });
  });
}

export function deleteContact(
  app: AppContext,
  routerId: string,
  { phonebook, contact }: StoredContact,
): Promise<void> {
  return changePhonebook(app, routerId, phonebook, async (client, { entries }) => {
    await removeContact(client, contact);
    return entries.filter(entry => entry.id !== contact.id);
  });
}

import { AppError, hasFaultCode, ignoreRefusal } from '../../../domain/errors';
import type { Phonebook, PhonebookEntry } from '../../../domain/phonebook/phonebook';
import {
  GET_ONLINE_PHONEBOOK,
  GET_ONLINE_PHONEBOOK_COUNT,
  GET_PHONEBOOK,
  GET_PHONEBOOK_LIST,
} from '../actions/phonebook.actions';
import type { RouterClient } from '../client/router-client';
import { ALL_CONTACTS_PARAMS, parseContactList, type RouterContact } from './contact-parser';

export function toPhonebookEntry(
  contact: RouterContact,
  { routerId, phonebookId }: Pick<PhonebookEntry, 'routerId' | 'phonebookId'>,
  index = 0,
): PhonebookEntry {
  const id = `${phonebookId}_${contact.uniqueId || `index${index}`}`;
  return { id, routerId, phonebookId, ...contact };
}

/** Online accounts are indexed from 1, and only their name links them to a phone book. */
async function fetchOnlinePhonebookNames({ tr064 }: RouterClient): Promise<string[]> {
  const countReply = await ignoreRefusal(tr064.callAction(GET_ONLINE_PHONEBOOK_COUNT, {}));
  const accountCount = Number(countReply?.NewOnTelNumberOfEntries ?? 0);
  const names: string[] = [];
  for (let index = 1; index <= accountCount; index++) {
    const account = await ignoreRefusal(
      tr064.callAction(GET_ONLINE_PHONEBOOK, { NewIndex: index }),
    );
    if (account) {
      names.push(account.NewName);
    }
  }
  return names;
}

export async function fetchPhonebook(
  { tr064, routerId }: RouterClient,
  phonebookId: number,
): Promise<Omit<Phonebook, 'isOnline'>> {
  const reply = await tr064.callAction(GET_PHONEBOOK, { NewPhonebookID: phonebookId });
  const xml = await tr064.fetchDocument(reply.NewPhonebookURL, ALL_CONTACTS_PARAMS);
  const entries = parseContactList(xml).map((contact, index) =>
    toPhonebookEntry(contact, { routerId, phonebookId }, index),
  );
  return { id: phonebookId, name: reply.NewPhonebookName, entries };
}

export async function fetchPhonebooks(client: RouterClient): Promise<Phonebook[]> {
  const { NewPhonebookList } = await client.tr064.callAction(GET_PHONEBOOK_LIST, {});
  const ids = NewPhonebookList.match(/\d+/g);
  if (!ids) {
    throw new AppError('unexpectedReply', 'NewPhonebookList has no id');
  }
  const onlineNames = await fetchOnlinePhonebookNames(client);
  const phonebooks: Phonebook[] = [];
  // In sequence on one socket: each further socket would cost a handshake and a digest challenge.
  for (const id of ids.map(Number)) {
    const phonebook = await fetchPhonebook(client, id);
    // Book 0 is always the router's own.
    phonebooks.push({ ...phonebook, isOnline: id !== 0 && onlineNames.includes(phonebook.name) });
  }
  return phonebooks;
}

/** The router reassigns ids when a book is added or removed, so a write checks the name first. */
export async function assertSamePhonebook(
  { tr064 }: RouterClient,
  { id, name }: Phonebook,
): Promise<void> {
  const reply = await tr064.callAction(GET_PHONEBOOK, { NewPhonebookID: id }).catch(error => {
    if (!hasFaultCode(error, 713)) {
      throw error;
    }
  });
  if (reply?.NewPhonebookName !== name) {
    throw new AppError('phonebookChanged', `phonebookId ${id} now refers to another book`);
  }
}

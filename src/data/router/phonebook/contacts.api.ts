import { AppError, hasFaultCode } from '../../../domain/errors';
import type { ContactFormValues } from '../../../domain/phonebook/contact-form';
import type { Phonebook, PhonebookEntry } from '../../../domain/phonebook/phonebook';
import {
  DELETE_ENTRY_BY_INDEX,
  DELETE_ENTRY_BY_UID,
  GET_ENTRY_BY_INDEX,
  GET_ENTRY_BY_UID,
  SET_ENTRY_BY_INDEX,
  SET_ENTRY_BY_UID,
} from '../actions/phonebook.actions';
import { readBack } from '../client/read-back';
import type { RouterClient } from '../client/router-client';
import { parseXml } from '../client/xml';
import { encodeEditedContact, encodeNewContact } from './contact-encoder';
import { parseContact } from './contact-parser';
import { fetchPhonebook, toPhonebookEntry } from './phonebook.api';

// Firmware before FRITZ!OS 7 answers the UID actions with this fault, and addresses entries by index.
const UNKNOWN_ACTION = 401;
const INVALID_ENTRY = 713;

type EntryAddress = Pick<PhonebookEntry, 'phonebookId' | 'uniqueId'>;

export interface ContactChange {
  phonebook: Phonebook;
  /** The contact as the form showed it; absent for a new contact. */
  original?: PhonebookEntry;
  values: ContactFormValues;
}

function createMissingError({ uniqueId }: EntryAddress): AppError {
  return new AppError('contactMissing', `Phone book has no entry with uniqueId ${uniqueId}`);
}

/** Derives the index from the list without its internal contacts, and verifies it by reading it. */
async function fetchEntryByIndex(client: RouterClient, address: EntryAddress) {
  const { entries } = await fetchPhonebook(client, address.phonebookId);
  const index = entries.findIndex(entry => entry.uniqueId === address.uniqueId);
  if (index < 0) {
    throw createMissingError(address);
  }
  const args = { NewPhonebookID: address.phonebookId, NewPhonebookEntryID: index };
  const { NewPhonebookEntryData: xml } = await client.tr064.callAction(GET_ENTRY_BY_INDEX, args);
  if (parseContact(parseXml(xml, 'contact')).uniqueId !== address.uniqueId) {
    throw new AppError('featureUnavailable', `Entry at index ${index} has another uniqueId`);
  }
  return { args, xml };
}

function toUidArguments({ phonebookId, uniqueId }: EntryAddress) {
  return { NewPhonebookID: phonebookId, NewPhonebookEntryUniqueID: uniqueId };
}

async function fetchEntryXml(client: RouterClient, address: EntryAddress): Promise<string> {
  try {
    const reply = await client.tr064.callAction(GET_ENTRY_BY_UID, toUidArguments(address));
    return reply.NewPhonebookEntryData;
  } catch (error) {
    if (hasFaultCode(error, UNKNOWN_ACTION)) {
      return (await fetchEntryByIndex(client, address)).xml;
    }
    throw hasFaultCode(error, INVALID_ENTRY) ? createMissingError(address) : error;
  }
}

/** Returns the entry's unique id, unless the firmware does not report it. */
async function writeEntryXml(
  { tr064 }: RouterClient,
  phonebookId: number,
  xml: string,
): Promise<string | undefined> {
  const args = { NewPhonebookID: phonebookId, NewPhonebookEntryData: xml };
  try {
    return (await tr064.callAction(SET_ENTRY_BY_UID, args)).NewPhonebookEntryUniqueID;
  } catch (error) {
    if (hasFaultCode(error, UNKNOWN_ACTION)) {
      // With an empty index, the `uniqueid` inside the entry decides between adding and changing.
      await tr064.callAction(SET_ENTRY_BY_INDEX, {
        NewPhonebookID: phonebookId,
        NewPhonebookEntryID: '',
        NewPhonebookEntryData: xml,
      });
      return undefined;
    }
    throw hasFaultCode(error, INVALID_ENTRY)
      ? new AppError('phonebookReadOnly', `Router refuses writes to phonebookId ${phonebookId}`)
      : error;
  }
}

/** Returns the book's entries, with the written one as the router has stored it. */
async function fetchEntriesAfterWrite(
  client: RouterClient,
  { id: phonebookId, entries }: Phonebook,
  uniqueId: string | undefined,
): Promise<PhonebookEntry[]> {
  if (!uniqueId) {
    return (await fetchPhonebook(client, phonebookId)).entries;
  }
  const savedXml = await fetchEntryXml(client, { phonebookId, uniqueId });
  const saved = toPhonebookEntry(parseContact(parseXml(savedXml, 'contact')), {
    routerId: client.routerId,
    phonebookId,
  });
  return [...entries.filter(entry => entry.id !== saved.id), saved];
}

/** Adds or changes a contact, reads it back, and returns the book's entries. */
export async function writeContact(
  client: RouterClient,
  { phonebook, original, values }: ContactChange,
): Promise<PhonebookEntry[]> {
  const xml = original
    ? encodeEditedContact(await fetchEntryXml(client, original), original, values)
    : encodeNewContact(values);
  const uniqueId = await writeEntryXml(client, phonebook.id, xml);
  return readBack(fetchEntriesAfterWrite(client, phonebook, uniqueId));
}

export async function removeContact(client: RouterClient, address: EntryAddress): Promise<void> {
  try {
    await client.tr064.callAction(DELETE_ENTRY_BY_UID, toUidArguments(address));
  } catch (error) {
    if (!hasFaultCode(error, UNKNOWN_ACTION)) {
      throw hasFaultCode(error, INVALID_ENTRY) ? createMissingError(address) : error;
    }
    const { args } = await fetchEntryByIndex(client, address);
    await client.tr064.callAction(DELETE_ENTRY_BY_INDEX, args);
  }
}

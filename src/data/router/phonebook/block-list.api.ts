import { AppError } from '../../../domain/errors';
import type { BlockRule, BlockRuleFields } from '../../../domain/phonebook/block-rule';
import { toContactFormValues } from '../../../domain/phonebook/contact-form';
import {
  DELETE_BARRING_ENTRY,
  GET_BARRING_ENTRY,
  GET_BARRING_LIST,
  SET_BARRING_ENTRY,
} from '../actions/phonebook.actions';
import type { RouterClient } from '../client/router-client';
import { parseXml } from '../client/xml';
import { encodeEditedContact, encodeNewContact } from './contact-encoder';
import { ALL_CONTACTS_PARAMS, parseContact, parseContactList } from './contact-parser';

export function parseBlockList(xml: string, routerId: string): BlockRule[] {
  return parseContactList(xml).flatMap(({ uniqueId, name, numbers }) =>
    numbers.map(({ number }, index) => ({
      id: `${uniqueId}_${index}`,
      routerId,
      uniqueId,
      number,
      // An entry needs a name, so one without a reason repeats its number.
      ...(name !== numbers[0]?.number && { reason: name }),
    })),
  );
}

export async function fetchBlockList({ tr064, routerId }: RouterClient): Promise<BlockRule[]> {
  const { NewPhonebookURL } = await tr064.callAction(GET_BARRING_LIST, {});
  if (!NewPhonebookURL) {
    throw new AppError('unexpectedReply', 'NewPhonebookURL is empty');
  }
  return parseBlockList(await tr064.fetchDocument(NewPhonebookURL, ALL_CONTACTS_PARAMS), routerId);
}

export async function addBlockRule(
  { tr064 }: RouterClient,
  { number, reason = number }: BlockRuleFields,
): Promise<void> {
  const xml = encodeNewContact({ name: reason, numbers: [{ number, type: 'home' }], isVip: false });
  await tr064.callAction(SET_BARRING_ENTRY, { NewPhonebookEntryData: xml });
}

/** Removes `number` from an entry that has several, so that the others stay blocked. */
async function removeNumberFromEntry({ tr064 }: RouterClient, number: string): Promise<void> {
  const { NewPhonebookEntryData: xml } = await tr064.callAction(GET_BARRING_ENTRY, {
    NewNumber: number,
  });
  const entry = parseContact(parseXml(xml, 'contact'));
  const numbers = toContactFormValues(entry).numbers.filter(row => row.number !== number);
  await tr064.callAction(SET_BARRING_ENTRY, {
    NewPhonebookEntryData: encodeEditedContact(xml, entry, { ...entry, numbers }),
  });
}

/** `removedRules` must be elements of `allRules`, the router's current list. */
export async function removeBlockRules(
  client: RouterClient,
  allRules: BlockRule[],
  removedRules: BlockRule[],
): Promise<void> {
  const keptIds = new Set(
    allRules.filter(rule => !removedRules.includes(rule)).map(rule => rule.uniqueId),
  );
  const deletedIds = new Set(
    removedRules.map(rule => rule.uniqueId).filter(id => !keptIds.has(id)),
  );
  for (const uniqueId of deletedIds) {
    await client.tr064.callAction(DELETE_BARRING_ENTRY, { NewPhonebookEntryUniqueID: uniqueId });
  }
  for (const { number } of removedRules.filter(rule => keptIds.has(rule.uniqueId))) {
    await removeNumberFromEntry(client, number);
  }
}

import type { FakeRequest } from '../core/http';
import type { RouterCore } from '../core/router-core';
import { assertFound, type FakeBook } from './book';
import { renderEntry } from './contact';

const SERVICE = 'X_AVM-DE_OnTel:1';

/** As on a real router, a number that is already barred gets a second entry. */
export function installCallBarring(
  { tr064 }: RouterCore,
  blockList: FakeBook,
  createListUrl: (request: FakeRequest) => string,
): void {
  tr064.addAction(SERVICE, 'GetCallBarringList', {
    right: 'Phone',
    handleAction: (_args, { request }) => ({ NewPhonebookURL: createListUrl(request) }),
  });
  tr064.addAction(SERVICE, 'GetCallBarringEntryByNum', {
    right: 'Phone',
    inputs: ['NewNumber'],
    handleAction({ NewNumber }) {
      const entry = blockList.contacts.find(({ numbers }) =>
        numbers.some(({ number }) => number === NewNumber),
      );
      return { NewPhonebookEntryData: renderEntry(assertFound(entry, 714)) };
    },
  });
  tr064.addAction(SERVICE, 'SetCallBarringEntry', {
    right: 'Phone',
    inputs: ['NewPhonebookEntryData'],
    isWrite: true,
    handleAction: args => ({
      NewPhonebookEntryUniqueID: blockList.writeEntry(args.NewPhonebookEntryData),
    }),
  });
  tr064.addAction(SERVICE, 'DeleteCallBarringEntryUID', {
    right: 'Phone',
    inputs: ['NewPhonebookEntryUniqueID'],
    isWrite: true,
    handleAction: args =>
      blockList.deleteContact(blockList.getByUniqueId(args.NewPhonebookEntryUniqueID)),
  });
}

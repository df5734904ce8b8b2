import type { RouterCore } from '../core/router-core';
import type { FakeBook } from './book';
import { renderEntry } from './contact';

const SERVICE = 'X_AVM-DE_OnTel:1';

export function installEntryActions(
  { tr064 }: RouterCore,
  getBook: (id: string) => FakeBook,
): void {
  tr064.addAction(SERVICE, 'GetPhonebookEntryUID', {
    right: 'Phone',
    inputs: ['NewPhonebookID', 'NewPhonebookEntryUniqueID'],
    handleAction: args => ({
      NewPhonebookEntryData: renderEntry(
        getBook(args.NewPhonebookID).getByUniqueId(args.NewPhonebookEntryUniqueID),
      ),
    }),
  });
  tr064.addAction(SERVICE, 'SetPhonebookEntryUID', {
    right: 'Phone',
    inputs: ['NewPhonebookID', 'NewPhonebookEntryData'],
    isWrite: true,
    handleAction: args => ({
      NewPhonebookEntryUniqueID: getBook(args.NewPhonebookID).writeEntry(
        args.NewPhonebookEntryData,
      ),
    }),
  });
  tr064.addAction(SERVICE, 'DeletePhonebookEntryUID', {
    right: 'Phone',
    inputs: ['NewPhonebookID', 'NewPhonebookEntryUniqueID'],
    isWrite: true,
    handleAction(args) {
      const book = getBook(args.NewPhonebookID);
      book.deleteContact(book.getByUniqueId(args.NewPhonebookEntryUniqueID));
    },
  });
  tr064.addAction(SERVICE, 'GetPhonebookEntry', {
    right: 'Phone',
    inputs: ['NewPhonebookID', 'NewPhonebookEntryID'],
    handleAction: args => ({
      NewPhonebookEntryData: renderEntry(
        getBook(args.NewPhonebookID).getByIndex(args.NewPhonebookEntryID),
      ),
    }),
  });
  tr064.addAction(SERVICE, 'SetPhonebookEntry', {
    right: 'Phone',
    inputs: ['NewPhonebookID', 'NewPhonebookEntryID', 'NewPhonebookEntryData'],
    isWrite: true,
    handleAction({ NewPhonebookID, NewPhonebookEntryID: index, NewPhonebookEntryData }) {
      const book = getBook(NewPhonebookID);
      book.writeEntry(NewPhonebookEntryData, index ? book.getByIndex(index).uniqueId : undefined);
    },
  });
  tr064.addAction(SERVICE, 'DeletePhonebookEntry', {
    right: 'Phone',
    inputs: ['NewPhonebookID', 'NewPhonebookEntryID'],
    isWrite: true,
    handleAction(args) {
      const book = getBook(args.NewPhonebookID);
      book.deleteContact(book.getByIndex(args.NewPhonebookEntryID));
    },
  });
}

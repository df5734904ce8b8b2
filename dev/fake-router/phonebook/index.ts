import { createStatusReply, createXmlReply, type FakeRequest } from '../core/http';
import type { RouterCore } from '../core/router-core';
import { escapeText } from '../core/xml';
import { assertFound, FakeBook } from './book';
import { installCallBarring } from './call-barring';
import { renderListContact } from './contact';
import { installEntryActions } from './entry-actions';
import {
  BARRED_CONTACTS,
  HOUSEHOLD_CONTACTS,
  INTERNAL_CONTACTS,
  ONLINE_CONTACTS,
} from './sample-contacts';

const SERVICE = 'X_AVM-DE_OnTel:1';
const BLOCK_LIST_ID = '258';

export function installPhonebook(core: RouterCore) {
  const { tr064, profile } = core;
  const mainBook = new FakeBook('Household', HOUSEHOLD_CONTACTS);
  const onlineBook = Object.assign(new FakeBook('Online contacts', ONLINE_CONTACTS), {
    isOnline: true,
  });
  const blockList = new FakeBook('Call barring', BARRED_CONTACTS);
  /** A book's id is its index, so ids shift when a book is removed. */
  const books = [mainBook];

  const getBook = (id: string) => assertFound(books[Number.parseInt(id, 10)]);
  const listOnlineBooks = () => books.filter(book => book.isOnline);
  const createBookUrl = (request: FakeRequest, id: string) =>
    `${request.baseUrl}/phonebook.lua?sid=${tr064.createUrlSid()}&pbid=${id}`;

  tr064.addAction(SERVICE, 'GetPhonebookList', {
    right: 'Phone',
    handleAction: () => ({ NewPhonebookList: [...books.keys()].join(',') }),
  });
  tr064.addAction(SERVICE, 'GetPhonebook', {
    right: 'Phone',
    inputs: ['NewPhonebookID'],
    handleAction: ({ NewPhonebookID }, { request }) => ({
      NewPhonebookName: getBook(NewPhonebookID).name,
      NewPhonebookExtraID: '',
      NewPhonebookURL: createBookUrl(request, NewPhonebookID),
    }),
  });
  tr064.addAction(SERVICE, 'GetNumberOfEntries', {
    right: 'Phone',
    handleAction: () => ({ NewOnTelNumberOfEntries: listOnlineBooks().length }),
  });
  tr064.addAction(SERVICE, 'GetInfoByIndex', {
    right: 'Phone',
    inputs: ['NewIndex'],
    handleAction: ({ NewIndex }) => ({
      NewEnable: true,
      NewStatus: 0,
      NewName: assertFound(listOnlineBooks()[Number(NewIndex) - 1]).name,
    }),
  });
  tr064.addDocument('/phonebook.lua', ({ fields }) => {
    const id = fields.get('pbid') ?? '0';
    const book = id === BLOCK_LIST_ID ? blockList : books[Number(id)];
    if (!book) {
      return createStatusReply(404);
    }
    const contacts = [...(book === blockList ? [] : INTERNAL_CONTACTS), ...book.contacts]
      .slice(0, Number(fields.get('max') ?? 999))
      .map(renderListContact);
    return createXmlReply(
      `<phonebooks>\n<phonebook owner="${id}" name="${escapeText(book.name)}"><timestamp>1767225600</timestamp>` +
        `<!-- number of contacts ${contacts.length} -->${contacts.join('\n')}</phonebook></phonebooks>`,
    );
  });
  installEntryActions(core, getBook);
  if (profile.osVersion >= 7.2) {
    books.push(onlineBook);
    installCallBarring(core, blockList, request => createBookUrl(request, BLOCK_LIST_ID));
  }
  return { books, mainBook, blockList };
}

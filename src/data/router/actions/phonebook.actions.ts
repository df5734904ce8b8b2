import { defineAction } from '../client/soap';

const service = 'X_AVM-DE_OnTel';

export const GET_PHONEBOOK_LIST = defineAction({
  service,
  name: 'GetPhonebookList',
  kind: 'read',
  outputs: ['NewPhonebookList'],
});

export const GET_PHONEBOOK = defineAction({
  service,
  name: 'GetPhonebook',
  kind: 'read',
  inputs: ['NewPhonebookID'],
  outputs: ['NewPhonebookName', 'NewPhonebookURL'],
});

export const GET_ONLINE_PHONEBOOK_COUNT = defineAction({
  service,
  name: 'GetNumberOfEntries',
  kind: 'read',
  outputs: ['NewOnTelNumberOfEntries'],
});

export const GET_ONLINE_PHONEBOOK = defineAction({
  service,
  name: 'GetInfoByIndex',
  kind: 'read',
  inputs: ['NewIndex'],
  outputs: ['NewName'],
});

export const GET_ENTRY_BY_UID = defineAction({
  service,
  name: 'GetPhonebookEntryUID',
  kind: 'read',
  inputs: ['NewPhonebookID', 'NewPhonebookEntryUniqueID'],
  outputs: ['NewPhonebookEntryData'],
});

export const SET_ENTRY_BY_UID = defineAction({
  service,
  name: 'SetPhonebookEntryUID',
  kind: 'write',
  inputs: ['NewPhonebookID', 'NewPhonebookEntryData'],
  outputs: ['NewPhonebookEntryUniqueID'],
});

export const DELETE_ENTRY_BY_UID = defineAction({
  service,
  name: 'DeletePhonebookEntryUID',
  kind: 'write',
  inputs: ['NewPhonebookID', 'NewPhonebookEntryUniqueID'],
});

export const GET_ENTRY_BY_INDEX = defineAction({
  service,
  name: 'GetPhonebookEntry',
  kind: 'read',
  inputs: ['NewPhonebookID', 'NewPhonebookEntryID'],
  outputs: ['NewPhonebookEntryData'],
});

export const SET_ENTRY_BY_INDEX = defineAction({
  service,
  name: 'SetPhonebookEntry',
  kind: 'write',
  inputs: ['NewPhonebookID', 'NewPhonebookEntryID', 'NewPhonebookEntryData'],
});

export const DELETE_ENTRY_BY_INDEX = defineAction({
  service,
  name: 'DeletePhonebookEntry',
  kind: 'write',
  inputs: ['NewPhonebookID', 'NewPhonebookEntryID'],
});

export const GET_BARRING_LIST = defineAction({
  service,
  name: 'GetCallBarringList',
  kind: 'read',
  outputs: ['NewPhonebookURL'],
});

export const GET_BARRING_ENTRY = defineAction({
  service,
  name: 'GetCallBarringEntryByNum',
  kind: 'read',
  inputs: ['NewNumber'],
  outputs: ['NewPhonebookEntryData'],
});

export const SET_BARRING_ENTRY = defineAction({
  service,
  name: 'SetCallBarringEntry',
  kind: 'write',
  inputs: ['NewPhonebookEntryData'],
});

export const DELETE_BARRING_ENTRY = defineAction({
  service,
  name: 'DeleteCallBarringEntryUID',
  kind: 'write',
  inputs: ['NewPhonebookEntryUniqueID'],
});

export const phonebook = {
  title: 'Phone book',
  add: 'Add contact',
  filter: {
    title: 'Choose a phone book',
    all: 'All phone books',
    reset: 'Show all',
    readOnly: 'Read-only',
    contactCount_one: '{{count}} contact',
    contactCount_other: '{{count}} contacts',
  },
  vip: 'Important person',
  numberTypes: { home: 'Home', mobile: 'Mobile', work: 'Work', fax: 'Fax' },
  moreNumbers: '{{type}} and {{count}} more',
  empty: {
    title: 'No contacts yet',
    message: 'Contacts that you add here also appear on your home phones.',
  },
  noMatches: 'No contact matches your search.',
  picker: { title: 'Choose a contact', more: '{{count}} more. Search to find them.' },
  contact: {
    title: 'Contact',
    numbers: 'Numbers',
    call: 'Call {{number}}',
    showCalls: 'Calls with {{number}}',
    missing: 'Contact not found',
    oldFirmware: 'This FRITZ!OS version lets you change contacts only on the router’s own page.',
  },
  form: {
    addTitle: 'New contact',
    editTitle: 'Edit contact',
    number: 'Number {{position}}',
    addNumber: 'Add number',
    removeNumber: 'Remove number {{position}}',
    numberLimit: 'A contact holds up to {{count}} numbers.',
    invalidNumber: 'Enter a phone number, such as 030 1234567.',
    vipHint: 'Can bypass do not disturb',
    saved: 'Contact saved',
  },
  deletion: {
    action: 'Delete contact',
    message: 'The contact is removed from the router and from your home phones.',
    done: 'Contact deleted',
  },
};

export const phonebookErrors = {
  alreadyBlocked: 'This is already blocked by the entry {{number}}.',
  contactMissing: 'This contact is no longer in the router’s phone book.',
  phonebookChanged:
    'The router’s phone books have changed, so nothing was saved. Open the phone book again.',
  phonebookReadOnly: 'This is an online phone book. Change its contacts at their provider.',
};

import { generateContacts } from '../dev/fake-router/phonebook/sample-contacts';
import { expect, test } from './support/fixtures';

test('a contact needs a name, and is still there after a relaunch', async ({ phone, router }) => {
  await phone.launchWithRouter();
  await phone.pressButton('Phone book');
  await phone.pressButton('Add contact');
  await phone.getField('Number 1').fill('030 / 23125-160');

  await phone.pressButton('Save');
  await expect(phone.getText('Enter a name.')).toBeVisible();
  expect(router.requests.findByName('SetPhonebookEntryUID')).toEqual([]);
  await phone.getField('Name').fill('Apotheke Süd');
  await phone.pressButton('Save');
  await expect(phone.getButton('Apotheke Süd, 030 23125160')).toBeVisible();
  await phone.launch();
  await phone.pressButton('Phone book');

  await expect(phone.getButton('Apotheke Süd, 030 23125160')).toBeVisible();
  expect(router.phonebook.mainBook.listNumbers()).toContain('03023125160');
});

test('a deleted contact leaves the list and the router', async ({ phone, router }) => {
  await phone.launchWithRouter();
  await phone.pressButton('Phone book');
  await phone.pressButton('Arne Krüger, 030 23125104');

  await phone.pressButton('Delete contact');
  await phone.pressButton('Delete');

  await expect(phone.getButton('Add contact')).toBeVisible();
  await expect(phone.getText('Arne Krüger')).toBeHidden();
  expect(router.phonebook.mainBook.findByName('Arne Krüger')).toBeUndefined();
});

test('the search finds the last of 5,000 contacts', async ({ phone, router }) => {
  router.phonebook.mainBook.replaceContacts(generateContacts(5000));
  await phone.launchWithRouter();
  await phone.pressButton('Phone book');

  await phone.getField('Name or number').fill('ZOE 4999');

  await expect(phone.getText('Zoë Schmidt 4999')).toBeVisible();
});

import { generateContacts } from '../dev/fake-router/phonebook/sample-contacts';
import { test } from './support/screenshots';

test('phone book', async ({ phone, page, router, captureScreen }) => {
  await phone.launchWithRouter();
  await phone.pressButton('Phone book');
  await phone.getButton(/^Anna Weber, Important/).waitFor();
  await captureScreen('phonebook');
  await phone.pressButton(/^Anna Weber, Important/);
  await captureScreen('contact');
  await phone.pressButton('Edit');
  await captureScreen('contact-edit');
  router.faults.inject('SetPhonebookEntryUID', { soapFault: 820 });
  await phone.pressButton('Save');
  await phone.getText('The router refused this').waitFor();
  await captureScreen('contact-refused');
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await phone.pressButton('Choose a phone book');
  await captureScreen('phonebook-books');
  await page.getByRole('radio', { name: /^Online contacts/ }).click();
  await phone.pressButton(/^Tom Fischer/);
  await captureScreen('contact-read-only');
});

test('empty phone book', async ({ phone, router, captureScreen }) => {
  router.phonebook.books.forEach(book => book.replaceContacts([]));
  await phone.launchWithRouter();
  await phone.pressButton('Phone book');
  await phone.getText('No contacts yet').waitFor();
  await captureScreen('phonebook-empty');
  await phone.getButton('Add contact').first().click();
  await phone.pressButton('Save');
  await captureScreen('contact-invalid');
});

test('contact picker', async ({ phone, router, captureScreen }) => {
  router.phonebook.mainBook.replaceContacts(generateContacts(5000));
  await phone.launchWithRouter();
  await phone.openTab('More');
  await phone.pressButton(/^Dial a number/);
  await phone.pressButton('Choose a contact');
  await phone.getField('Name or number').fill('zoe 499');
  await phone.getText('Zoë Schmidt 4999').waitFor();
  await captureScreen('contact-picker');
});

test('block list', async ({ phone, captureScreen }) => {
  await phone.launchWithRouter();
  await phone.openTab('More');
  await phone.pressButton(/^Block list/);
  await phone.getText('Energy contract sales').waitFor();
  await captureScreen('block-list');
  await phone.pressButton('Unblock 0900*');
  await captureScreen('block-list-unblock');
  await phone.pressButton('Cancel');
  await phone.pressButton('Block a number');
  await phone.getField('Number or prefix').fill('0900 123456');
  await phone.pressButton('Block number');
  await phone.getText('already blocked').waitFor();
  await captureScreen('block-number');
});

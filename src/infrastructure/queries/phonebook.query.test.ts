import { FakeBook } from '../../../dev/fake-router/phonebook/book';
import { generateContacts } from '../../../dev/fake-router/phonebook/sample-contacts';
import { launchApp, startTestApp } from '../../../dev/testing/test-app';
import { toContactFormValues, type ContactFormValues } from '../../domain/phonebook/contact-form';
import { deleteContact, phonebookQuery, saveContact } from './phonebook.query';

const NEW_CONTACT: ContactFormValues = {
  name: 'Bäckerei Groß & Söhne',
  numbers: [{ number: '03023125111', type: 'fax' }],
  isVip: true,
};

async function startWithPhonebook() {
  const context = await startTestApp();
  const { app, routerId } = context;
  const phonebooks = await phonebookQuery.fetch(app, routerId);
  const phonebook = phonebooks[0]!;
  const anna = phonebook.entries[0]!;
  const values = { ...toContactFormValues(anna), name: 'Anna Roth' };
  return {
    ...context,
    phonebooks,
    mainBook: context.router.phonebook.mainBook,
    getCachedEntries: () => phonebookQuery.getData(app, routerId)?.[0]?.entries,
    addContact: (book = phonebook) =>
      saveContact(app, routerId, { phonebook: book, values: NEW_CONTACT }),
    renameAnna: () => saveContact(app, routerId, { phonebook, original: anna, values }),
    deleteAnna: () => deleteContact(app, routerId, { phonebook, contact: anna }),
    reloadBooks: async () => {
      await phonebookQuery.invalidate(app, routerId);
      return phonebookQuery.fetch(app, routerId);
    },
  };
}

describe('reading', () => {
  test('lists every book and marks the online one', async () => {
    const { phonebooks } = await startWithPhonebook();

    expect(phonebooks).toMatchObject([
      { id: 0, name: 'Household', isOnline: false },
      { id: 1, name: 'Online contacts', isOnline: true },
    ]);
  });

  test('leaves out the internal contacts of the router', async () => {
    const { getCachedEntries } = await startWithPhonebook();

    expect(getCachedEntries()).toHaveLength(8);
  });

  test('leaves out an empty number', async () => {
    const { getCachedEntries } = await startWithPhonebook();

    expect(getCachedEntries()?.[1]?.numbers).toEqual([{ number: '03023125104', type: 'home' }]);
  });

  test('loads more than 999 contacts', async () => {
    const { mainBook, reloadBooks } = await startWithPhonebook();
    mainBook.replaceContacts(generateContacts(1200));

    const [phonebook] = await reloadBooks();

    expect(phonebook?.entries).toHaveLength(1200);
  });

  test.each(['truncatedBody', 'oversizedBody', 'unexpectedDocument', 'reset'] as const)(
    'keeps the cached contacts after the fault %s',
    async fault => {
      const { router, reloadBooks, getCachedEntries } = await startWithPhonebook();
      router.faults.inject('/phonebook.lua', fault);

      await expect(reloadBooks()).rejects.toMatchObject({ name: 'AppError' });

      expect(getCachedEntries()).toHaveLength(8);
    },
  );
});

describe('writing', () => {
  test('reads a name with umlauts and an ampersand back unchanged', async () => {
    const { addContact, reloadBooks } = await startWithPhonebook();

    await addContact();

    expect((await reloadBooks())[0]?.entries.at(-1)).toMatchObject(NEW_CONTACT);
  });

  test('has an added contact after a relaunch, without a request', async () => {
    const { addContact, phone, routerId } = await startWithPhonebook();
    await addContact();

    const { app } = await launchApp(phone);

    expect(phonebookQuery.getData(app, routerId)?.[0]?.entries.at(-1)).toMatchObject(NEW_CONTACT);
  });

  test('keeps the e-mail address, picture and quick dial of an edited contact', async () => {
    const { renameAnna, mainBook } = await startWithPhonebook();

    await renameAnna();

    expect(mainBook.contacts[0]).toMatchObject({
      name: 'Anna Roth',
      email: 'anna@weber.example',
      imagePath: '/var/InternerSpeicher/FRITZ/fonpix/1767225600-0.jpg',
      numbers: [{ quickdial: '1' }, { number: '+49 30 23125-103' }],
    });
  });

  test('deletes a contact', async () => {
    const { deleteAnna, mainBook, getCachedEntries } = await startWithPhonebook();

    await deleteAnna();

    expect(mainBook.findByName('Anna Weber')).toBeUndefined();
    expect(getCachedEntries()).toHaveLength(7);
  });

  test('caches both of two concurrent writes', async () => {
    const { addContact, deleteAnna, getCachedEntries } = await startWithPhonebook();

    await Promise.all([addContact(), deleteAnna()]);

    expect(getCachedEntries()).toHaveLength(8);
  });

  test('saves after the session has expired', async () => {
    const { addContact, router, mainBook } = await startWithPhonebook();
    router.expireSessions();

    await addContact();

    expect(mainBook.contacts).toHaveLength(9);
  });

  test('sends nothing after the certificate has changed', async () => {
    const { addContact, router } = await startWithPhonebook();
    await router.changeCertificate();
    router.requests.clear();

    await expect(addContact()).rejects.toMatchObject({ code: 'certificateMismatch' });

    expect(router.requests.entries).toEqual([]);
  });

  test('leaves the cache unchanged without the phone right', async () => {
    const { renameAnna, router, getCachedEntries } = await startWithPhonebook();
    router.accounts.owner.rights = ['NAS'];

    await expect(renameAnna()).rejects.toMatchObject({ code: 'permissionDenied' });

    expect(getCachedEntries()?.[0]?.name).toBe('Anna Weber');
  });

  test('does not add a contact twice when the user retries after a lost reply', async () => {
    const { addContact, router, mainBook } = await startWithPhonebook();
    router.faults.inject('SetPhonebookEntryUID', 'lostReply', 1);
    await expect(addContact()).rejects.toMatchObject({ code: 'outcomeUnknown' });

    await addContact();

    expect(mainBook.contacts).toHaveLength(9);
  });

  test('reports a contact that was deleted elsewhere', async () => {
    const { renameAnna, mainBook } = await startWithPhonebook();
    mainBook.contacts.shift();

    await expect(renameAnna()).rejects.toMatchObject({ code: 'contactMissing' });
  });

  test('refuses a write to an online book', async () => {
    const { addContact, phonebooks } = await startWithPhonebook();

    await expect(addContact(phonebooks[1])).rejects.toMatchObject({ code: 'phonebookReadOnly' });
  });

  test('writes nothing when the id now belongs to another book', async () => {
    const { addContact, router, reloadBooks } = await startWithPhonebook();
    router.phonebook.books.push(new FakeBook('Club'), new FakeBook('Office'));
    const [, , club] = await reloadBooks();
    router.phonebook.books.splice(1, 1);

    await expect(addContact(club)).rejects.toMatchObject({ code: 'phonebookChanged' });

    expect(router.requests.findByName('SetPhonebookEntryUID')).toEqual([]);
  });
});

describe('firmware without the UID actions', () => {
  async function startWithOldFirmware() {
    const context = await startWithPhonebook();
    context.router.tr064.removeAction('X_AVM-DE_OnTel:1', 'GetPhonebookEntryUID');
    context.router.tr064.removeAction('X_AVM-DE_OnTel:1', 'SetPhonebookEntryUID');
    context.router.tr064.removeAction('X_AVM-DE_OnTel:1', 'DeletePhonebookEntryUID');
    return context;
  }

  test('adds a contact', async () => {
    const { addContact, getCachedEntries } = await startWithOldFirmware();

    await addContact();

    expect(getCachedEntries()?.at(-1)).toMatchObject(NEW_CONTACT);
  });

  test('edits a contact', async () => {
    const { renameAnna, mainBook } = await startWithOldFirmware();

    await renameAnna();

    expect(mainBook.contacts[0]).toMatchObject({ name: 'Anna Roth', email: 'anna@weber.example' });
  });

  test('deletes the right contact after the indexes have shifted', async () => {
    const { deleteAnna, mainBook } = await startWithOldFirmware();
    mainBook.contacts.reverse();

    await deleteAnna();

    expect(mainBook.findByName('Anna Weber')).toBeUndefined();
    expect(mainBook.contacts).toHaveLength(7);
  });
});

import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../dev/testing/render-app';
import { startTestApp } from '../../../../dev/testing/test-app';
import type { AppContext } from '../../../infrastructure/app-context';
import { phonebookQuery } from '../../../infrastructure/queries/phonebook.query';

async function startWithoutCalls(options?: Parameters<typeof startTestApp>[0]) {
  const context = await startTestApp(options);
  context.router.calls.clear();
  return context;
}

async function openPhonebook(app: AppContext) {
  await renderApp(app);
  await pressButton('Phone book');
}

async function openBlockList(app: AppContext) {
  await renderApp(app);
  await pressControl('tab', 'More');
  await pressButton(/Block list/);
}

describe('phone book', () => {
  test('shows a skeleton on the first load', async () => {
    const { app, router } = await startWithoutCalls();
    router.faults.inject('GetPhonebookList', 'silence');

    await openPhonebook(app);

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('shows the empty state', async () => {
    const { app, router } = await startWithoutCalls({ profile: '7490' });
    router.phonebook.mainBook.replaceContacts([]);

    await openPhonebook(app);

    expect(await screen.findByText('No contacts yet')).toBeOnTheScreen();
  });

  test('explains a missing right', async () => {
    const { app, router } = await startWithoutCalls();
    router.faults.inject('GetPhonebookList', { soapFault: 606 });

    await openPhonebook(app);

    expect(await screen.findByText('Not allowed for this user')).toBeOnTheScreen();
  });

  test('shows a cached contact read-only while offline', async () => {
    const { app, network, routerId } = await startWithoutCalls();
    await phonebookQuery.fetch(app, routerId);
    network.moveTo('away');
    await openPhonebook(app);

    await pressButton(/^Anna Weber/);

    expect(await screen.findByRole('button', { name: 'Edit', disabled: true })).toBeOnTheScreen();
  });

  test('offers no editing for a contact of an online book', async () => {
    const { app, router } = await startWithoutCalls();
    router.phonebook.mainBook.replaceContacts([]);
    await openPhonebook(app);

    await pressButton(/^Émilie Laurent/);

    expect(await screen.findByText(/This is an online phone book/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  test('keeps the content of the form when the router refuses it', async () => {
    const { app, router } = await startWithoutCalls();
    router.faults.inject('SetPhonebookEntryUID', { soapFault: 820 });
    await openPhonebook(app);
    await pressButton('Add contact');
    await fillField('Name', 'Pharmacy');
    await fillField('Number 1', '030 23125160');

    await pressButton('Save');

    expect(await screen.findByText(/The router refused this/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pharmacy');
    expect(screen.getByLabelText('Number 1')).toHaveDisplayValue('030 23125160');
  });
});

describe('block list', () => {
  test('shows the empty state', async () => {
    const { app, router } = await startWithoutCalls();
    router.phonebook.blockList.replaceContacts([]);

    await openBlockList(app);

    expect(await screen.findByText('No blocked numbers')).toBeOnTheScreen();
  });

  test('explains a firmware without a block list', async () => {
    const { app } = await startWithoutCalls({ profile: '7490' });

    await openBlockList(app);

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });
});

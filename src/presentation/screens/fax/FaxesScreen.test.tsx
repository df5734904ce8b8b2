import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FAKE_PICTURE } from '../../../../dev/fakes/fake-fax-platform';
import { createPdfFile, queueFax, isOutboxEmpty } from '../../../../dev/testing/fax-fixtures';
import { fillField, pressButton, renderApp } from '../../../../dev/testing/render-app';
import { startTestApp, type TestApp } from '../../../../dev/testing/test-app';
import { waitUntil } from '../../../../dev/testing/wait-until';
import { callsQuery } from '../../../infrastructure/queries/calls.query';

async function startWithoutFaxes() {
  const context = await startTestApp();
  context.router.calls.clear();
  context.router.fax.line.progressSteps = [];
  return context;
}

async function startWithReceivedFax() {
  const context = await startWithoutFaxes();
  context.router.fax.receiveFax({ name: 'Health insurer', number: '04066969150' });
  await callsQuery.fetch(context.app, context.routerId);
  return context;
}

async function openList({ app }: TestApp) {
  await renderApp(app);
  await pressButton(/^Fax(, \d+)?$/);
}

async function openComposer(context: TestApp) {
  await openList(context);
  await pressButton('Send a fax');
}

describe('list', () => {
  test('says so when there is no fax', async () => {
    await openList(await startWithoutFaxes());

    expect(await screen.findByText('No faxes yet')).toBeOnTheScreen();
  });

  test('names a missing right', async () => {
    const context = await startWithoutFaxes();
    context.router.accounts.owner.rights = ['NAS'];

    await openList(context);

    expect(
      await screen.findByRole('heading', { name: 'Not allowed for this user' }),
    ).toBeOnTheScreen();
  });

  test('disables sending while offline', async () => {
    const context = await startWithReceivedFax();
    context.network.moveTo('away');

    await openList(context);

    expect(
      await screen.findByRole('button', { name: 'Send a fax', disabled: true }),
    ).toBeOnTheScreen();
  });

  test('removes a fax after a confirmation', async () => {
    await openList(await startWithReceivedFax());

    fireEvent(await screen.findByLabelText(/^Health insurer, New/), 'accessibilityAction');
    await pressButton('Remove');

    expect(await screen.findByText('No faxes yet')).toBeOnTheScreen();
  });

  test('shows why a fax was not sent', async () => {
    const context = await startWithoutFaxes();
    context.router.fax.settings.sendingNumbers = [];
    await queueFax(context);
    await waitUntil(() => isOutboxEmpty(context));

    await openList(context);

    expect(await screen.findByText(/fax function is missing or not set up/)).toBeOnTheScreen();
  });
});

describe('viewer', () => {
  test('opens from the fax’s row in the call list', async () => {
    const { app, platform } = await startWithReceivedFax();
    await renderApp(app);

    await pressButton(/^Health insurer/);

    await waitFor(() => expect(platform.activity.listTexts('pdf')).toHaveLength(1));
  });

  test('shares the downloaded PDF', async () => {
    const context = await startWithReceivedFax();
    await openList(context);
    await pressButton(/^Health insurer, New/);

    await pressButton('Share');

    await waitFor(() =>
      expect(context.platform.activity.listTexts('share')).toEqual([
        expect.stringMatching(/^file:.*\/Fax-[\d-]+\.pdf$/),
      ]),
    );
  });

  test('says so when the router has deleted the fax', async () => {
    const context = await startWithReceivedFax();
    context.router.downloads.clear();
    await openList(context);

    await pressButton(/^Health insurer, New/);

    expect(await screen.findByText(/no longer on the router/)).toBeOnTheScreen();
  });

  test('returns to the list after the fax was removed', async () => {
    await openList(await startWithReceivedFax());
    await pressButton(/^Health insurer, New/);

    await pressButton('Remove from this phone');
    await pressButton('Remove');

    expect(await screen.findByText('No faxes yet')).toBeOnTheScreen();
  });
});

describe('composer', () => {
  test('explains a router without the fax function', async () => {
    const context = await startWithoutFaxes();
    context.router.fax.settings.sendingNumbers = [];

    await openComposer(context);

    expect(await screen.findByText('This router cannot send faxes yet')).toBeOnTheScreen();
  });

  test('asks for a page before it sends', async () => {
    await openComposer(await startWithoutFaxes());
    await fillField('To', '03023125199');

    await pressButton('Send');

    expect(await screen.findByText('Add at least one page.')).toBeOnTheScreen();
  });

  test('names the page limit', async () => {
    const context = await startWithoutFaxes();
    context.platform.filePicker.selection = [createPdfFile(11)];
    await openComposer(context);

    await pressButton('PDF');

    expect(
      await screen.findByText('A fax can have up to 10 pages. This one would have 11.'),
    ).toBeOnTheScreen();
  });

  test('fills in the number of a chosen contact', async () => {
    await openComposer(await startWithoutFaxes());

    await pressButton('Choose a contact');
    await pressButton(/Arne Krüger/);

    expect(await screen.findByDisplayValue(/^030 ?23125104$/)).toBeOnTheScreen();
  });

  test('asks before it discards pages', async () => {
    const context = await startWithoutFaxes();
    context.platform.filePicker.selection = [FAKE_PICTURE];
    await openComposer(context);
    await pressButton('Pictures');
    await screen.findByText('Page 1');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

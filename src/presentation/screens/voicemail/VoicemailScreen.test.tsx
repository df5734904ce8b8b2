import { fireEvent, screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  pullToRefresh,
  renderApp,
  waitForRemoval,
} from '../../../../dev/testing/render-app';
import { startTestApp, type TestApp } from '../../../../dev/testing/test-app';
import { waitUntil } from '../../../../dev/testing/wait-until';
import { voicemailQuery } from '../../../infrastructure/queries/voicemail.query';
import { getPendingLinkStore } from '../../../infrastructure/services/app/links.service';

/** One unheard message, and an empty call list, which keeps the rendered tree small. */
async function startWithMessage() {
  const context = await startTestApp();
  context.router.voicemail.clear();
  const message = context.router.voicemail.addMessage({
    name: 'Anna Weber',
    number: '01713920042',
    durationSec: 1,
  });
  context.router.calls.clear();
  return { ...context, message };
}

async function openScreen({ app }: TestApp) {
  await renderApp(app);
  await pressButton(/^Voicemail/);
}

async function startPlayback() {
  const context = await startWithMessage();
  await openScreen(context);
  await pressButton(/^Anna Weber, New/);
  await waitForRemoval('New');
  return context;
}

describe('states', () => {
  test('shows a skeleton on the first load', async () => {
    const context = await startWithMessage();
    context.router.faults.inject('GetList', 'silence');

    await openScreen(context);

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('explains how to set up the first machine', async () => {
    const context = await startWithMessage();
    context.router.voicemail.machines.length = 0;

    await openScreen(context);

    expect(await screen.findByText('No answering machine yet')).toBeOnTheScreen();
  });

  test('explains a missing right', async () => {
    const context = await startWithMessage();
    context.router.faults.inject('GetList', { soapFault: 606 });

    await openScreen(context);

    expect(await screen.findByText('Not allowed for this user')).toBeOnTheScreen();
  });

  test('is read-only while offline', async () => {
    const context = await startWithMessage();
    await voicemailQuery.fetch(context.app, context.routerId);
    context.network.moveTo('away');
    await openScreen(context);

    await pressButton(/^Anna Weber/);

    expect(await screen.findByText(/not on this phone yet/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Family' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Delete message' })).toBeDisabled();
  });

  test('restores the switch after a refused write', async () => {
    const context = await startWithMessage();
    context.router.faults.inject('SetEnable', { soapFault: 820 });
    await openScreen(context);

    await pressControl('switch', 'Family');

    expect(await screen.findByText(/The router refused this/)).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { name: 'Family', checked: true })).toBeEnabled();
  });

  test('counts a message that arrives with a new call', async () => {
    const { app, router } = await startWithMessage();
    await renderApp(app);
    await screen.findByRole('button', { name: 'Voicemail, 1' });
    router.voicemail.addMessage({});

    await pullToRefresh();

    expect(await screen.findByRole('button', { name: 'Voicemail, 2' })).toBeOnTheScreen();
  });
});

describe('links', () => {
  async function openLink({ app, routerId }: TestApp, itemId: string) {
    getPendingLinkStore(app).setState({ link: { target: 'voicemail', routerId, itemId } });
    await renderApp(app);
  }

  test('opens the linked message without playing it', async () => {
    const context = await startWithMessage();
    const { messages } = await voicemailQuery.fetch(context.app, context.routerId);

    await openLink(context, messages[0]!.id);

    await screen.findByText('0:42');
    expect(context.platform.audio.player?.isPaused).toBe(true);
  });

  test('says that the linked message was deleted', async () => {
    const context = await startWithMessage();

    await openLink(context, 'deleted-message');

    expect(await screen.findByText('That message is no longer on the router.')).toBeOnTheScreen();
  });
});

describe('player', () => {
  test('leaves a message unheard when its download fails', async () => {
    const context = await startWithMessage();
    context.router.faults.inject('/download.lua', { status: 404 });
    await openScreen(context);

    await pressButton(/^Anna Weber/);

    expect(await screen.findByText(/cannot find this recording/)).toBeOnTheScreen();
    expect(context.message.isNew).toBe(true);
  });

  test('retries a failed download on Play', async () => {
    const context = await startWithMessage();
    context.router.faults.inject('/download.lua', 'unexpectedDocument', 1);
    await openScreen(context);
    await pressButton(/^Anna Weber/);

    await pressButton('Play');

    expect(await screen.findByText('0:42')).toBeOnTheScreen();
  });

  test('rewinds by 10 seconds', async () => {
    const { platform } = await startPlayback();
    fireEvent(screen.getByLabelText('Playback position'), 'slidingComplete', 25);
    await screen.findByText('0:25');

    await pressButton('Back 10 seconds');

    expect(platform.activity.listTexts('seek')).toEqual(['25', '15']);
  });

  test('starts over after the end', async () => {
    const { platform } = await startPlayback();
    platform.audio.player?.onEnd();

    await pressButton('Play');

    expect(platform.activity.listTexts('seek')).toEqual(['0']);
  });

  test('switches to the earpiece', async () => {
    const { platform } = await startPlayback();

    await pressButton('Sound output: Speaker');

    await waitUntil(() => platform.audio.player?.output === 'earpiece');
    expect(screen.getByRole('button', { name: 'Sound output: Earpiece' })).toBeOnTheScreen();
  });

  test('pauses when the app goes to the background', async () => {
    const { platform } = await startPlayback();

    platform.lifecycle.setForeground(false);

    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('reports a file that the phone cannot play', async () => {
    const { platform } = await startPlayback();

    platform.audio.player?.onError();

    expect(await screen.findByText('This phone could not play the message.')).toBeOnTheScreen();
  });

  test('marks a playing message as new', async () => {
    const { message } = await startPlayback();

    await pressButton('More actions');
    await pressButton('Mark as new');

    expect(await screen.findByText('New')).toBeOnTheScreen();
    expect(message.isNew).toBe(true);
  });

  test('deletes the message after a confirmation', async () => {
    const { router } = await startPlayback();

    await pressButton('Delete message');
    await screen.findByText('Delete this message?');
    await pressButton('Delete message');

    expect(await screen.findByText('No messages')).toBeOnTheScreen();
    expect(router.voicemail.messages).toEqual([]);
  });
});

import { screen } from '@testing-library/react-native';
import { KNOWN_PARTIES } from '../../../../dev/fake-router/sample-household';
import {
  pressButton,
  pressControl,
  renderApp,
  waitForRemoval,
} from '../../../../dev/testing/render-app';
import { addSecondRouter, startTestApp, type TestApp } from '../../../../dev/testing/test-app';
import { formatAppLink } from '../../../domain/links/app-link';
import { updateSettings } from '../../../infrastructure/services/app/settings.service';

const { anna, grandma } = KNOWN_PARTIES;

/** A cold start by the screen's link. */
async function renderScreen({ app, platform, router, routerId }: TestApp) {
  router.calls.clear();
  platform.links.initialUrl = formatAppLink({ routerId, target: 'live-calls' });
  await renderApp(app);
  await screen.findByRole('heading', { name: 'Live calls' });
}

async function renderConnectedScreen() {
  const context = await startTestApp();
  await renderScreen(context);
  await screen.findByText('Live');
  return context;
}

describe('states', () => {
  test('shows the instructions while the port is closed', async () => {
    const context = await startTestApp();
    context.router.callMonitor.server.setEnabled(false);

    await renderScreen(context);

    expect(await screen.findByText('Dial #96*5* and press the call button.')).toBeOnTheScreen();
  });

  test('explains that it needs the home network', async () => {
    const context = await startTestApp({ hasRemoteAccess: true });
    context.network.moveTo('away');

    await renderScreen(context);

    expect(await screen.findByText('Only at home or over VPN')).toBeOnTheScreen();
  });

  test('shows progress while it reconnects', async () => {
    const { router } = await renderConnectedScreen();

    router.callMonitor.server.setEnabled(false);

    expect(await screen.findByText('Connecting to your router…')).toBeOnTheScreen();
  });

  test('says on iOS that live calls need the open app', async () => {
    await renderScreen(await startTestApp({ device: { operatingSystem: 'ios' } }));

    expect(screen.getByText(/live calls need Boxline to be open/)).toBeOnTheScreen();
  });

  test('says when the system refuses the background service', async () => {
    const { platform } = await renderConnectedScreen();
    platform.foregroundService.failure = new Error('Service start is not allowed');

    await pressControl('switch', 'Live calls in the background');

    expect(await screen.findByText(/Your phone did not allow this/)).toBeOnTheScreen();
  });
});

describe('calls', () => {
  test('keeps the first of two overlapping calls when the second ends', async () => {
    const { callMonitor } = (await renderConnectedScreen()).router;
    callMonitor.answerCall(callMonitor.startIncomingCall(anna));

    callMonitor.hangUp(callMonitor.startOutgoingCall(grandma));
    await screen.findByText('No answer');

    expect(await screen.findByText('Talking · Kitchen')).toBeOnTheScreen();
  });

  test('counts the duration of a connected call', async () => {
    const { callMonitor } = (await renderConnectedScreen()).router;

    callMonitor.answerCall(callMonitor.startIncomingCall(anna));

    expect(await screen.findByRole('timer', { name: /^0:(?!00)\d\d$/ })).toBeOnTheScreen();
  });

  test('keeps a ringing call on the screen after its banner is dismissed', async () => {
    const { router } = await renderConnectedScreen();
    router.callMonitor.startIncomingCall(anna);

    await pressButton('Dismiss');
    await waitForRemoval('Ringing at home');

    expect(screen.getAllByText('Ringing')).toHaveLength(2);
  });

  test('stops the announcement from the banner', async () => {
    const { app, platform, router } = await renderConnectedScreen();
    await updateSettings(app, { voiceAnnounce: true });
    router.callMonitor.startIncomingCall(anna);

    await pressButton('Stop announcing callers');
    await screen.findByRole('switch', { name: 'Announce callers', checked: false });

    expect(platform.activity.listTexts('speech control')).toEqual(['stop']);
  });
});

describe('links', () => {
  test('opens the screen for the router that the link names', async () => {
    const context = await startTestApp();
    const second = await addSecondRouter(context);
    second.router.callMonitor.server.setEnabled(false);

    await renderScreen({ ...context, ...second });

    expect(await screen.findByText('Turn on live calls')).toBeOnTheScreen();
  });

  test('reports a link to a deleted router', async () => {
    const { platform } = await renderConnectedScreen();

    platform.links.open('boxline://routers/deleted/calls');

    expect(
      await screen.findByText('This router is no longer set up in Boxline.'),
    ).toBeOnTheScreen();
  });
});

import { KNOWN_PARTIES } from '../dev/fake-router/sample-household';
import { launchWithMonitor } from './support/call-monitor';
import { expect, test } from './support/fixtures';

test('acceptance 12: a RING event speaks and shows the name', async ({ phone, page, router }) => {
  await launchWithMonitor(phone, router);
  await phone.pressButton('Live calls');
  await page.getByRole('switch', { name: 'Announce callers' }).click();
  await page.getByRole('switch', { name: 'Announce callers', checked: true }).waitFor();

  router.callMonitor.startIncomingCall({ number: KNOWN_PARTIES.anna.number });

  await expect(phone.getButton('Ringing at home Anna Weber')).toBeVisible();
  await expect.poll(() => phone.listActivities('speech')).toEqual(['en: Call from Anna Weber']);
});

test('the banner leads from another tab to the running call', async ({ phone, router }) => {
  await launchWithMonitor(phone, router);
  await phone.openTab('More');
  router.callMonitor.startIncomingCall(KNOWN_PARTIES.anna);

  await phone.pressButton('Ringing at home Anna Weber');
  router.callMonitor.answerCall();

  await expect(phone.getText('Talking · Kitchen')).toBeVisible();
});

test('the instructions give way to the feed once the port is open', async ({ phone, router }) => {
  router.callMonitor.server.setEnabled(false);
  await phone.launchWithRouter();
  await phone.pressButton('Live calls');
  await phone.getText('Dial #96*5*').waitFor();

  router.callMonitor.server.setEnabled(true);
  await phone.runTrigger('Leave and reopen the app');

  await expect(phone.getText('Waiting for calls')).toBeVisible();
});

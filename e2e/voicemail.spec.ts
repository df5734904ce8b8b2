import { expect, test } from './support/fixtures';

const UNHEARD_ROW = /^Anna Weber, New/;

test('playing an unheard message plays its audio and marks it heard', async ({ phone, router }) => {
  await phone.launchWithRouter();
  await phone.pressButton('Voicemail, 2');

  await phone.pressButton(UNHEARD_ROW);

  await expect(phone.getText(/^0:(0[1-9]|[1-3]\d)$/)).toBeVisible();
  await expect(phone.getButton(UNHEARD_ROW)).toBeHidden();
  expect(router.voicemail.messages[0]?.isNew).toBe(false);
});

test('a call plays its message from the call list', async ({ phone }) => {
  await phone.launchWithRouter();

  await phone.pressButton('Play message from Anna Weber');

  await expect(phone.getText('0:42')).toBeVisible();
  await expect
    .poll(() => phone.listActivities('audio'))
    .toEqual([expect.stringMatching(/\.wav on the speaker$/)]);
});

test('a message far down the list opens in view', async ({ phone, router }) => {
  const [annasCall] = router.calls.entries.filter(call => call.name === 'Anna Weber');
  Array.from({ length: 40 }, () => router.voicemail.addMessage({}));
  router.calls.entries = [annasCall!];
  await phone.launchWithRouter();

  await phone.pressButton('Play message from Anna Weber');

  await expect(phone.getButton('Pause')).toBeInViewport();
});

test('a downloaded message plays offline after a relaunch', async ({ phone, home }) => {
  await phone.launchWithRouter();
  await phone.pressButton('Play message from Anna Weber');
  await phone.getText('0:42').waitFor();
  home.network.moveTo('away');
  await phone.launch();
  await phone.getText('Router not reachable').waitFor();

  await phone.pressButton('Play message from Anna Weber');

  await expect.poll(() => phone.listActivities('audio')).toHaveLength(1);
});

test('a tap on the seek bar moves the position', async ({ phone, page }) => {
  await phone.launchWithRouter();
  await phone.pressButton('Play message from Anna Weber');
  await phone.getText('0:42').waitFor();
  await phone.pressButton('Pause');

  await page.getByRole('slider', { name: 'Playback position' }).click();

  await expect(phone.getText(/^0:2[01]$/)).toBeVisible();
});

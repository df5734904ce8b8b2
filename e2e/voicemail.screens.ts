import { test } from './support/screenshots';

test('answering machine', async ({ phone, home, captureScreen }) => {
  await phone.launchWithRouter();
  await phone.pressButton('Voicemail, 2');
  await captureScreen('voicemail');
  await phone.pressButton(/^Anna Weber, New/);
  await phone.getText('0:42').waitFor();
  await captureScreen('voicemail-player');
  await phone.pressButton('More actions');
  await captureScreen('voicemail-menu');
  await phone.pressButton('Mark as new');
  await phone.pressButton('Delete message');
  await captureScreen('voicemail-delete');
  await phone.pressButton('Cancel');
  home.network.moveTo('away');
  await phone.getText('Router not reachable').waitFor();
  await phone.pressButton(/^Garage/);
  await phone.getText('not on this phone yet').waitFor();
  await captureScreen('voicemail-offline');
});

test('answering machine without messages', async ({ phone, router, captureScreen }) => {
  router.voicemail.clear();
  router.voicemail.isStorageFull = true;
  await phone.launchWithRouter();
  await phone.pressButton('Voicemail');
  await phone.getText('No messages').waitFor();
  await captureScreen('voicemail-empty');
});

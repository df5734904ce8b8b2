import { test } from './support/screenshots';

test('diversions', async ({ phone, router, captureScreen }) => {
  await phone.launchWithRouter();
  await phone.getButton('Voicemail, 2').waitFor();
  await phone.pressButton('Diversions');
  await phone.getText('Refused calls').waitFor();
  await captureScreen('diversions');
  router.diversions.rules = [];
  await phone.runTrigger('Leave and reopen the app');
  await phone.getText('No diversions yet').waitFor();
  await captureScreen('diversions-empty');
});

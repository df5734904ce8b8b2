import { test } from './support/screenshots';

test('callthrough', async ({ phone, page, captureScreen }) => {
  await phone.launchWithRouter();
  await phone.openTab('More');
  await phone.pressButton(/^Callthrough/);
  await captureScreen('callthrough');
  await phone.pressButton('Save');
  await captureScreen('callthrough-invalid');
  await phone.getField('Access number').fill('030 23125901');
  await phone.getField('Callthrough PIN').fill('0815');
  await page.getByRole('radio', { name: 'Unknown' }).click();
  await phone.pressButton('Save and test');
  await phone.getField('Number to call').fill('0171 3920042');
  await phone.pressButton('Start test call');
  await phone.getText('Callthrough saved').waitFor({ state: 'hidden' });
  await captureScreen('callthrough-test');
  await phone.pressButton('It did not ring');
  await captureScreen('callthrough-test-failed');
});

test('dialling', async ({ phone, captureScreen }) => {
  await phone.launchWithRouter();
  await phone.getText('040 66969123').waitFor();
  await phone.openTab('More');
  await phone.pressButton(/^Dial a number/);
  await captureScreen('dial-number');
  await phone.pressButton(/^Grandma/);
  await captureScreen('dial-options');
  await phone.pressButton(/^Call from a home phone/);
  await phone.getText('Which phone should ring?').waitFor();
  await captureScreen('dial-helper');
  await phone.pressButton('Dial now');
  await phone.getText('The router is dialling').waitFor();
  await captureScreen('dial-helper-dialing');
});

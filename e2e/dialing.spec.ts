import { expect, test } from './support/fixtures';

test('callthrough withholds the number after a confirmed test call', async ({ phone, page }) => {
  await phone.launchWithRouter();
  await phone.getText('040 66969123').waitFor();
  await phone.openTab('More');
  await phone.pressButton(/^Callthrough/);
  await phone.getField('Access number').fill('030 23125901');
  await phone.getField('Callthrough PIN').fill('0815');
  await page.getByRole('radio', { name: 'Unknown' }).click();
  await phone.pressButton('Save and test');

  await phone.getField('Number to call').fill('0171 3920042');
  await phone.pressButton('Start test call');
  await phone.pressButton('“Unknown” or no number');
  await phone.pressButton(/^Dial a number/);
  await phone.getField('Phone number').fill('+49 221 4710140');
  await phone.pressButton('Call');
  await phone.pressButton(/^Callthrough/);

  await expect
    .poll(() => phone.listActivities('dial'))
    .toEqual([
      'tel:+493023125901,,0815,*31%2301713920042%23',
      'tel:+493023125901,,0815,*31%2302214710140%23',
    ]);
});

test('the router dials for another home phone after the second factor', async ({
  phone,
  page,
  router,
}) => {
  await phone.launchWithRouter();
  await phone.openTab('More');
  await phone.pressButton(/^Dial a number/);
  await phone.getField('Phone number').fill('0221 4710140');
  await phone.pressButton('Call');
  await phone.pressButton(/^Call from a home phone/);

  await page.getByRole('radio', { name: 'Study' }).click();
  await phone.pressButton('Dial now');
  await phone.getText('Confirm on your router').waitFor();
  router.secondFactor.pressButton();

  await expect(phone.getText('The router is dialling')).toBeVisible();
  expect(router.dialing.pendingCall).toEqual({ portName: 'FON1: Study', number: '02214710140' });
});

import { test } from './support/screenshots';

test('unknown caller', async ({ phone, captureScreen }) => {
  await phone.launchWithRouter();
  await phone
    .getButton(/^040 66969123, Incoming/)
    .first()
    .click();
  await phone.getText('Hamburg, Germany').waitFor();
  await captureScreen('caller');
  await phone.pressButton('See all');
  await captureScreen('caller-history');
  await phone.pressButton('Back');
  await phone.pressButton('Save');
  await captureScreen('caller-save');
});

test('kinds of callers', async ({ phone, router, captureScreen }) => {
  ['00442079460123', '', '06990009456', '01713920042'].forEach(number =>
    router.calls.add({ number }),
  );
  await phone.launchWithRouter();
  const rowsByScreenName = {
    'caller-abroad': /^\+44 20 7946 0123, Missed/,
    'caller-withheld': /^Withheld number, Missed/,
    'caller-blocked': /^069 90009456, Missed/,
    'caller-contact': /^Anna Weber, Missed/,
  };
  for (const [screenName, row] of Object.entries(rowsByScreenName)) {
    await phone.getButton(row).first().click();
    await captureScreen(screenName);
    await phone.pressButton('Back');
  }
});

test('statistics', async ({ phone, captureScreen }) => {
  await phone.launchWithRouter();
  await phone.pressButton('More actions');
  await phone.pressButton('Statistics');
  await phone.getText('Most frequent callers').waitFor();
  await captureScreen('call-statistics');
  await phone.getText('24:00').scrollIntoViewIfNeeded();
  await captureScreen('call-statistics-charts');
});

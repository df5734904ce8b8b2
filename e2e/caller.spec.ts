import { expect, test } from './support/fixtures';

const CALL_ROW = /^040 66969123, Missed/;

test.beforeEach(async ({ phone, router }) => {
  router.calls.clear();
  router.calls.add({ number: '04066969123' });
  await phone.launchWithRouter();
});

test('blocking a caller writes the number and the reason to the router', async ({
  phone,
  router,
}) => {
  await phone.pressButton(CALL_ROW);

  await phone.pressButton('Block');
  await phone.getField('Reason (optional)').fill('Surveys');
  await phone.pressButton('Block number');

  await expect(phone.getText('On your block list')).toBeVisible();
  expect(router.phonebook.blockList.findByName('Surveys')?.numbers).toMatchObject([
    { number: '04066969123' },
  ]);
});

test('unblocking a prefix removes it from the router', async ({ phone, router }) => {
  await phone.openTab('More');
  await phone.pressButton(/^Block list/);

  await phone.pressButton('Unblock 0900*');
  await phone.pressButton('Unblock');

  await expect(phone.getText('Starts with 0900')).toBeHidden();
  expect(router.phonebook.blockList.listNumbers()).toEqual(['06990009456', '03023125666']);
});

test('a caller added to a contact has that name in the call list', async ({ phone }) => {
  await phone.pressButton(CALL_ROW);

  await phone.pressButton('Save');
  await phone.getField('Name or number').fill('gara');
  await phone.pressButton(/^Garage/);
  await expect(phone.getField('Number 2')).toHaveValue('04066969123');
  await phone.pressButton('Save');
  await expect(phone.getText('Saved in your phone book')).toBeVisible();
  await phone.pressButton('Back');

  await expect(phone.getButton(/^Garage, Missed/)).toBeVisible();
});

test('calling back dials the number and clears the mark', async ({ phone }) => {
  await phone.pressButton(/^040 66969123, Missed.*Not returned/);

  await phone.pressButton('Call back');
  await phone.pressButton('Back');

  await expect(phone.getButton(CALL_ROW)).not.toContainText('Not returned');
  expect(await phone.listActivities('dial')).toEqual(['tel:+494066969123']);
});

test('callthrough dials the access number, the PIN and the caller', async ({ phone }) => {
  await phone.pressButton(CALL_ROW);
  await phone.pressButton('Callthrough');
  await phone.getField('Access number').fill('030 23125901');
  await phone.getField('Callthrough PIN').fill('4711');
  await phone.pressButton('Save');

  await phone.pressButton('Callthrough');

  await expect
    .poll(() => phone.listActivities('dial'))
    .toEqual(['tel:+493023125901,,4711,04066969123%23']);
});

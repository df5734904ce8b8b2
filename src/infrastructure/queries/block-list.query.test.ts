import { startTestApp } from '../../../dev/testing/test-app';
import { blockListQuery, blockNumber, unblockNumber } from './block-list.query';

const NUMBER = '04066969123';

/** Each argument holds the numbers of one entry on the router. */
async function startWithEntries(...entries: string[][]) {
  const context = await startTestApp();
  const { blockList } = context.router.phonebook;
  blockList.replaceContacts(
    entries.map(numbers => ({
      name: 'Spam',
      numbers: numbers.map(number => ({ number, type: 'home' })),
    })),
  );
  await blockListQuery.fetch(context.app, context.routerId);
  return { ...context, blockList };
}

test('writes a prefix and its reason to the router', async () => {
  const { app, routerId, blockList } = await startWithEntries();

  await blockNumber(app, routerId, { number: '0137*', reason: 'Quiz & Gewinnspiel' });

  expect(blockList.contacts).toMatchObject([
    { name: 'Quiz & Gewinnspiel', numbers: [{ number: '0137*' }] },
  ]);
});

test('reads a rule without a reason back without one', async () => {
  const { app, routerId } = await startWithEntries();

  await blockNumber(app, routerId, { number: NUMBER });

  expect(blockListQuery.getData(app, routerId)).toEqual([
    { id: '203_0', routerId, uniqueId: '203', number: NUMBER },
  ]);
});

test.each(['+49 40 66969123', '040*'])(
  'refuses a number that the entry %s already blocks',
  async number => {
    const { app, routerId } = await startWithEntries([number]);

    const blocking = blockNumber(app, routerId, { number: NUMBER });

    await expect(blocking).rejects.toMatchObject({ code: 'alreadyBlocked', details: { number } });
  },
);

test('writes one entry for two concurrent requests', async () => {
  const { app, routerId, blockList } = await startWithEntries();

  await Promise.allSettled([
    blockNumber(app, routerId, { number: NUMBER }),
    blockNumber(app, routerId, { number: NUMBER }),
  ]);

  expect(blockList.listNumbers()).toEqual([NUMBER]);
});

test('writes no duplicate when the user retries after a lost reply', async () => {
  const { app, routerId, router, blockList } = await startWithEntries();
  router.faults.inject('SetCallBarringEntry', 'lostReply', 1);
  await Promise.allSettled([blockNumber(app, routerId, { number: NUMBER })]);

  await Promise.allSettled([blockNumber(app, routerId, { number: NUMBER })]);

  expect(blockList.listNumbers()).toEqual([NUMBER]);
});

test('caches no rule that the router refused', async () => {
  const { app, routerId, router } = await startWithEntries();
  router.faults.inject('SetCallBarringEntry', { soapFault: 820 });

  await expect(blockNumber(app, routerId, { number: NUMBER })).rejects.toMatchObject({
    code: 'routerRefused',
  });

  expect(blockListQuery.getData(app, routerId)).toEqual([]);
});

test('unblocks every duplicate of a number', async () => {
  const { app, routerId, blockList } = await startWithEntries(
    [NUMBER],
    ['+494066969123'],
    ['040*'],
  );

  await unblockNumber(app, routerId, NUMBER);

  expect(blockList.listNumbers()).toEqual(['040*']);
});

test('keeps the other numbers of an entry blocked', async () => {
  const { app, routerId, blockList } = await startWithEntries([NUMBER, '04066969124']);

  await unblockNumber(app, routerId, NUMBER);

  expect(blockList.listNumbers()).toEqual(['04066969124']);
});

test('does not take another document for an empty list', async () => {
  const { app, routerId, router } = await startTestApp();
  router.faults.inject('/phonebook.lua', 'unexpectedDocument');

  await expect(blockListQuery.fetch(app, routerId)).rejects.toMatchObject({
    code: 'unexpectedReply',
  });
});

test('reports a firmware without call barring', async () => {
  const { app, routerId } = await startTestApp({ profile: '7490' });

  await expect(blockListQuery.fetch(app, routerId)).rejects.toMatchObject({
    code: 'featureUnavailable',
  });
});

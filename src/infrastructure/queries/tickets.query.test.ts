import { launchApp } from '../../../dev/testing/test-app';
import { startTestFamily } from '../../../dev/testing/test-family';
import { issueTicket, renewTickets, ticketsQuery } from './tickets.query';

describe.each(['7590', '5690', '7490'] as const)('on a %s', profile => {
  test('two overlapping calls issue different codes', async () => {
    const { app, routerId } = await startTestFamily({ profile });

    const tickets = await Promise.all([issueTicket(app, routerId), issueTicket(app, routerId)]);

    expect(tickets).toMatchObject([{ code: '482913' }, { code: '865826' }]);
  });

  test('does not issue a code again after a relaunch', async () => {
    const { app, phone, routerId } = await startTestFamily({ profile });
    await issueTicket(app, routerId);

    const ticket = await issueTicket((await launchApp(phone)).app, routerId);

    expect(ticket.code).toBe('865826');
  });

  test('lists a redeemed ticket as used', async () => {
    const { app, routerId, family } = await startTestFamily({ profile });
    await issueTicket(app, routerId);
    family.tickets.redeemTicket((await issueTicket(app, routerId)).code);

    expect((await ticketsQuery.fetch(app, routerId)).tickets).toMatchObject([
      { code: '482913', used: false },
      { code: '865826', used: true },
    ]);
  });

  test('fails with noTicketLeft when every code is used', async () => {
    const { app, routerId, family } = await startTestFamily({ profile });
    family.tickets.redeemAll();

    await expect(issueTicket(app, routerId)).rejects.toMatchObject({ code: 'noTicketLeft' });
  });

  test('issues a new code after a renewal', async () => {
    const { app, routerId, family } = await startTestFamily({ profile });
    family.tickets.redeemAll();

    await renewTickets(app, routerId);

    expect((await issueTicket(app, routerId)).code).toBe('712043');
  });
});

test('lists a ticket that another phone issued', async () => {
  const { app, routerId, family } = await startTestFamily();
  family.tickets.markNext();

  expect(await ticketsQuery.fetch(app, routerId)).toEqual({
    tickets: [{ code: '482913', routerId, used: false }],
    unusedCount: 9,
  });
});

test.each(['7590', '5690'] as const)(
  'a %s lists a code that was replaced elsewhere as used',
  async profile => {
    const { app, routerId, family } = await startTestFamily({ profile });
    await issueTicket(app, routerId);
    family.tickets.replaceAll();

    expect((await ticketsQuery.fetch(app, routerId)).tickets).toMatchObject([{ used: true }]);
  },
);

test('skips an issued code that the router offers again', async () => {
  const { app, routerId, family } = await startTestFamily();
  await issueTicket(app, routerId);
  family.tickets.entries[0]!.status = 'unmarked';

  expect((await issueTicket(app, routerId)).code).toBe('865826');
});

test('stores a code in no record', async () => {
  const { app, platform, routerId } = await startTestFamily();
  await issueTicket(app, routerId);

  await ticketsQuery.fetch(app, routerId);

  expect(Object.values(await platform.keyValueStore.readAll()).join()).not.toContain('"482913"');
});

test('does not take an unexpected document for an empty pool', async () => {
  const { app, router, routerId } = await startTestFamily();
  router.faults.inject('kidPro', 'unexpectedDocument');

  await expect(ticketsQuery.fetch(app, routerId)).rejects.toMatchObject({
    code: 'unexpectedReply',
  });
});

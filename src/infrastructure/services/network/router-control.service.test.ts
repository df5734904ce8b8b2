import { launchApp, startTestApp } from '../../../../dev/testing/test-app';
import { waitUntil } from '../../../../dev/testing/wait-until';
import type { AppContext } from '../../app-context';
import { internetQuery } from '../../queries/internet.query';
import { reconnectInternet, restartRouter } from './router-control.service';

const getConnectionState = (app: AppContext, routerId: string) =>
  app.connections.getConnection(routerId).state.getState();

afterEach(() => jest.restoreAllMocks());

describe('restartRouter', () => {
  test('marks the router as restarting for 180 s, also across a relaunch', async () => {
    const { app, phone, routerId } = await startTestApp();
    jest.spyOn(Date, 'now').mockReturnValue(1_700_000_000_000);

    await restartRouter(app, routerId);
    const { app: relaunchedApp } = await launchApp(phone);

    expect(getConnectionState(relaunchedApp, routerId)).toEqual({
      status: 'restarting',
      endsAt: 1_700_000_180_000,
    });
  });

  test('sends one request for two concurrent calls', async () => {
    const { app, router, routerId } = await startTestApp();

    await Promise.all([restartRouter(app, routerId), restartRouter(app, routerId)]);

    expect(router.requests.findByName('Reboot')).toHaveLength(1);
  });

  test('is refused during the countdown', async () => {
    const { app, routerId } = await startTestApp();
    await restartRouter(app, routerId);

    await expect(restartRouter(app, routerId)).rejects.toMatchObject({ code: 'routerRestarting' });
  });

  test('counts a lost reply as a restart when the router has gone down', async () => {
    const { app, router, routerId } = await startTestApp();
    router.faults.inject('Reboot', 'lostReply');

    await restartRouter(app, routerId);

    expect(getConnectionState(app, routerId).status).toBe('restarting');
  });

  test('reports a lost reply, without a second request, when the router still answers', async () => {
    const { app, router, routerId } = await startTestApp();
    router.restartDurationMs = 0;
    router.faults.inject('Reboot', 'lostReply');

    await expect(restartRouter(app, routerId)).rejects.toMatchObject({ code: 'outcomeUnknown' });
    expect(router.requests.findByName('Reboot')).toHaveLength(1);
  });

  test.each([
    ['unexpectedDocument', 'outcomeUnknown'],
    [{ soapFault: 606 }, 'permissionDenied'],
  ] as const)('under fault %j fails with %s and stays online', async (fault, code) => {
    const { app, router, routerId } = await startTestApp();
    router.faults.inject('Reboot', fault);

    await expect(restartRouter(app, routerId)).rejects.toMatchObject({ code });
    expect(getConnectionState(app, routerId).status).toBe('online');
  });
});

describe('reconnectInternet', () => {
  test.each(['7590', '5690', '7490'] as const)(
    'returns the new address on the %s',
    async profile => {
      const { app, router, routerId } = await startTestApp({ profile });
      router.internet.reconnectDurationMs = 0;

      expect(await reconnectInternet(app, routerId)).toEqual({
        previousAddress: '203.0.113.24',
        address: '203.0.113.87',
      });
    },
  );

  test('sends one request for two concurrent calls', async () => {
    const { app, router, routerId } = await startTestApp();
    router.internet.reconnectDurationMs = 0;

    await Promise.all([reconnectInternet(app, routerId), reconnectInternet(app, routerId)]);

    expect(router.requests.findByName('ForceTermination')).toHaveLength(1);
  });

  test('recognises a new connection with the same address', async () => {
    const { app, router, routerId } = await startTestApp();
    router.internet.reconnectDurationMs = 0;
    router.internet.nextAddress = '203.0.113.24';

    expect(await reconnectInternet(app, routerId)).toMatchObject({ address: '203.0.113.24' });
  });

  test('succeeds with one request over remote access, where the reply is lost', async () => {
    const { app, network, router, routerId } = await startTestApp({ hasRemoteAccess: true });
    router.internet.reconnectDurationMs = 0;
    network.moveTo('away');

    expect(await reconnectInternet(app, routerId)).toMatchObject({ address: '203.0.113.87' });
    expect(router.requests.findByName('ForceTermination')).toHaveLength(1);
  });

  test('fails with reconnectTimeout when the line stays down for 90 s', async () => {
    const { app, router, routerId } = await startTestApp();
    router.internet.reconnectDurationMs = Infinity;

    const reconnect = reconnectInternet(app, routerId);
    await waitUntil(() => internetQuery.getData(app, routerId)?.isOnline === false);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 90_000);

    await expect(reconnect).rejects.toMatchObject({ code: 'reconnectTimeout' });
  });

  test('fails when the router refuses', async () => {
    const { app, router, routerId } = await startTestApp();
    router.faults.inject('ForceTermination', { soapFault: 501 });

    await expect(reconnectInternet(app, routerId)).rejects.toMatchObject({ code: 'routerRefused' });
  });
});

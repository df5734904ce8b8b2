import { createHost } from '../../../dev/fake-router/hosts/sample-hosts';
import type { ROUTER_PROFILES } from '../../../dev/fake-router/profiles';
import { startTestApp } from '../../../dev/testing/test-app';
import { deviceTrafficQuery, totalTrafficQuery, trafficSourceQuery } from './traffic.query';

const IDLE_SAMPLES = Array<number>(19).fill(0);
const EXPECTED_HISTORY = { downKbps: [...IDLE_SAMPLES, 8000], upKbps: [...IDLE_SAMPLES, 400] };

/** One host, which transfers 1 MB/s and 50 kB/s in the newest sample only. */
async function startWithTraffic(profile: keyof typeof ROUTER_PROFILES) {
  const context = await startTestApp({ profile });
  context.router.hosts.entries = [createHost(1, { downloadRate: 1_000_000, uploadRate: 50_000 })];
  context.router.internet.traffic.getLoadFactor = sampleAge => Number(sampleAge === 0);
  return context;
}

describe('totalTrafficQuery', () => {
  test.each(['7590', '5690', '7490'] as const)(
    'returns kbit/s of the used line, oldest first, on the %s',
    async profile => {
      const { app, routerId } = await startWithTraffic(profile);

      expect(await totalTrafficQuery.fetch(app, routerId)).toEqual(EXPECTED_HISTORY);
    },
  );

  test('reads the web UI where the firmware lacks the action', async () => {
    const { app, router, routerId } = await startWithTraffic('7490');
    router.tr064.removeAction('WANCommonInterfaceConfig:1', 'X_AVM-DE_GetOnlineMonitor');

    expect(await totalTrafficQuery.fetch(app, routerId)).toEqual(EXPECTED_HISTORY);
  });

  test('does not take another page of the web UI for an idle line', async () => {
    const { app, router, routerId } = await startWithTraffic('7490');
    router.tr064.removeAction('WANCommonInterfaceConfig:1', 'X_AVM-DE_GetOnlineMonitor');
    router.faults.inject('/internet/inetstat_monitor.lua', 'unexpectedDocument');

    await expect(totalTrafficQuery.fetch(app, routerId)).rejects.toMatchObject({
      code: 'unexpectedReply',
    });
  });
});

describe('deviceTrafficQuery', () => {
  test.each(['7590', '5690'] as const)(
    'returns kbit/s by MAC address, oldest first, on the %s',
    async profile => {
      const { app, routerId } = await startWithTraffic(profile);

      expect(await deviceTrafficQuery.fetch(app, routerId)).toEqual({
        '02:1A:2B:3C:00:01': EXPECTED_HISTORY,
      });
    },
  );

  test('polls with one request once the source is known', async () => {
    const { app, router, routerId } = await startWithTraffic('7590');
    await deviceTrafficQuery.fetch(app, routerId);
    router.requests.clear();

    await deviceTrafficQuery.fetch(app, routerId);

    expect(router.requests.entries.map(request => request.name)).toEqual([
      '/api/v0/monitor/macaddrs/subset0000',
    ]);
  });

  test('logs in again after the session has expired', async () => {
    const { app, router, routerId } = await startWithTraffic('5690');
    await deviceTrafficQuery.fetch(app, routerId);
    router.expireSessions();

    expect(await deviceTrafficQuery.fetch(app, routerId)).toEqual({
      '02:1A:2B:3C:00:01': EXPECTED_HISTORY,
    });
  });

  test('fails with permissionDenied without the configuration right', async () => {
    const { app, router, routerId } = await startWithTraffic('5690');
    router.accounts.owner.rights = ['Phone'];

    await expect(deviceTrafficQuery.fetch(app, routerId)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});

describe('trafficSourceQuery', () => {
  test('returns null on FRITZ!OS 7', async () => {
    const { app, routerId } = await startWithTraffic('7490');

    expect(await trafficSourceQuery.fetch(app, routerId)).toBeNull();
  });

  test('does not take a truncated reply for a missing feature', async () => {
    const { app, router, routerId } = await startWithTraffic('5690');
    router.faults.inject('/api/v0/monitor/online/subsets', 'truncatedBody');

    await expect(trafficSourceQuery.fetch(app, routerId)).rejects.toMatchObject({
      code: 'unexpectedReply',
    });
  });
});

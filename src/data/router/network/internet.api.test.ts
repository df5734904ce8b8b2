import { startTestClient } from '../../../../dev/testing/test-client';
import { fetchInternetStatus, terminateConnection } from './internet.api';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['7590', { lineType: 'dsl', maxDownKbps: 250_000, maxUpKbps: 40_000 }],
  ['7490', { lineType: 'dsl', maxDownKbps: 250_000, maxUpKbps: 40_000 }],
  ['5690', { lineType: 'fiber', maxDownKbps: 1_000_000, maxUpKbps: 500_000 }],
] as const)(
  'reads the status from the active connection service of the %s',
  async (profile, expectedLine) => {
    const { client } = await startTestClient({ profile });

    expect(await fetchInternetStatus(client)).toMatchObject({
      isOnline: true,
      externalAddress: '203.0.113.24',
      ...expectedLine,
    });
  },
);

test('derives connectedAt from the uptime', async () => {
  const { client, router } = await startTestClient();
  jest.spyOn(Date, 'now').mockReturnValue(1_800_003_600_000);
  router.internet.connectedAt = 1_800_000_000_000;

  expect((await fetchInternetStatus(client)).connectedAt).toBe(1_800_000_000_000);
});

test('reports no address while the line is down', async () => {
  const { client, router } = await startTestClient();
  router.internet.connectedAt = Infinity;

  expect(await fetchInternetStatus(client)).toMatchObject({ isOnline: false, externalAddress: '' });
});

test.each([707, 711])('terminateConnection treats fault %i as success', async soapFault => {
  const { client, router } = await startTestClient();
  router.faults.inject('ForceTermination', { soapFault });

  await expect(terminateConnection(client)).resolves.toBeUndefined();
});

import { startTestClient } from '../../../../dev/testing/test-client';
import { fetchWifiBands, fetchWifiClients } from './wifi.api';

test.each([
  ['7590', ['2.4', '5', 'guest']],
  ['5690', ['2.4', '5', '6', 'guest']],
  ['7490', ['2.4', '5', 'guest']],
] as const)('the %s has the bands %j', async (profile, expectedBands) => {
  const { client } = await startTestClient({ profile });

  const bands = await fetchWifiBands(client);

  expect(bands.map(({ band }) => band)).toEqual(expectedBands);
});

test.each(['7590', '7490'] as const)(
  'a second 5 GHz radio is not taken for the guest network with the firmware of the %s',
  async profile => {
    const { client, router } = await startTestClient({ profile });
    router.wifi.installRadios(['2400', '5000', '5000']);

    const bands = await fetchWifiBands(client);

    expect(bands.map(({ band }) => band)).toEqual(['2.4', '5', '5', 'guest']);
  },
);

test('a failed type request fails the list, so that the guest network is not shown as a radio', async () => {
  const { client, router } = await startTestClient();
  router.faults.inject('X_AVM-DE_GetWLANExtInfo', { soapFault: 820 });

  await expect(fetchWifiBands(client)).rejects.toMatchObject({ code: 'routerRefused' });
});

test('fetchWifiClients returns only the associated clients', async () => {
  const { client, router } = await startTestClient();
  router.hosts.entries = [router.hosts.getByName('Pixel 9'), router.hosts.getByName('Mia’s phone')];

  expect(await fetchWifiClients(client)).toEqual([
    { mac: '02:1A:2B:3C:00:14', channel: 36, signalPercent: 83 },
  ]);
});

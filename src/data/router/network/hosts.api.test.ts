import fc from 'fast-check';
import { renderFields, type XmlFields } from '../../../../dev/fake-router/core/xml';
import { startTestClient } from '../../../../dev/testing/test-client';
import { fetchHosts, parseHostList, wakeHost } from './hosts.api';

function parseItems(...items: XmlFields[]) {
  const elements = items.map(fields => `<Item>${renderFields(fields)}</Item>`);
  return parseHostList(`<List>${elements.join('')}</List>`, 'router-1');
}

describe('fetchHosts', () => {
  test.each(['7590', '5690', '7490'] as const)('reads a host of the %s', async profile => {
    const { client } = await startTestClient({ profile });

    const hosts = await fetchHosts(client);

    expect(hosts.find(host => host.name === 'Study PC')).toMatchObject({
      mac: '02:1A:2B:3C:00:1E',
      ip: '192.168.178.30',
      active: true,
      iconClass: 'computer',
      connection: 'lan',
      lanPort: 1,
      linkSpeedMbps: 1000,
      wanAccess: 'granted',
    });
  });

  test('takes two requests for 250 hosts on an open connection', async () => {
    const { client, router } = await startTestClient();
    await fetchHosts(client);
    router.hosts.loadSamples(250);
    router.requests.clear();

    const hosts = await fetchHosts(client);

    expect(hosts).toHaveLength(250);
    expect(router.requests.entries).toHaveLength(2);
  });

  test('reads the hosts one by one where the firmware has no host list', async () => {
    const { client, router } = await startTestClient();
    router.hosts.loadSamples(2);
    router.tr064.removeAction('Hosts:1', 'X_AVM-DE_GetHostListPath');

    expect(await fetchHosts(client)).toMatchObject([
      { name: 'Pixel 9', ip: '192.168.178.20', active: true, connection: 'wifi' },
      { name: 'Mia’s tablet', mac: '02:1A:2B:3C:00:15', wanAccess: 'unknown' },
    ]);
  });

  test.each([
    ['truncatedBody', 'unexpectedReply'],
    ['unexpectedDocument', 'unexpectedReply'],
    ['oversizedBody', 'replyTooLarge'],
    ['reset', 'connectionLost'],
  ] as const)('fails under fault %s with %s', async (fault, code) => {
    const { client, router } = await startTestClient();
    router.faults.inject('/devicehostlist.lua', fault);

    await expect(fetchHosts(client)).rejects.toMatchObject({ code });
  });
});

describe('parseHostList', () => {
  test('lists a host with a MAC address and no IP address', () => {
    expect(parseItems({ MACAddress: '02:00:00:00:00:0a', IPAddress: '' })).toMatchObject([
      { mac: '02:00:00:00:00:0A', ip: '', name: '02:00:00:00:00:0A' },
    ]);
  });

  test('prefers the class from the web UI to the one that the name suggests', () => {
    const [host] = parseItems({ HostName: 'TV room', 'X_AVM-DE_DeviceClassUser': 'Speaker' });

    expect(host?.iconClass).toBe('speaker');
  });

  test('gives every host its own id, also when addresses are empty or repeated', () => {
    const item = fc.record({
      MACAddress: fc.constantFrom('', '02:00:00:00:00:01'),
      IPAddress: fc.constantFrom('', '192.168.178.2'),
    });

    fc.assert(
      fc.property(fc.array(item), items => {
        expect(new Set(parseItems(...items).map(host => host.id)).size).toBe(items.length);
      }),
    );
  });

  test('reads any host name back unchanged', () => {
    fc.assert(
      fc.property(fc.string({ minLength: 1 }), name => {
        expect(parseItems({ HostName: name })[0]?.name).toBe(name);
      }),
    );
  });
});

test('wakeHost sends the MAC address', async () => {
  const { client, router } = await startTestClient();

  await wakeHost(client, '02:1A:2B:3C:00:1F');

  expect(router.hosts.wakeRequests).toEqual(['02:1A:2B:3C:00:1F']);
});

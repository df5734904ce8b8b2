import { startTestFamily } from '../../../dev/testing/test-family';
import { setDeviceBlocked } from '../services/parental-control/device-access.service';
import { createTimeUsageQuery } from './family-devices.query';
import { hostsQuery } from './hosts.query';

afterEach(() => jest.restoreAllMocks());

test('keeps a device blocked while the host list shows the old state', async () => {
  const { app, routerId, fetchDevice } = await startTestFamily();
  const device = await fetchDevice('Study PC');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await setDeviceBlocked(app, routerId, { device, isBlocked: true });

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 12_900);

  expect((await hostsQuery.fetch(app, routerId)).filter(host => host.isBlocked)).toEqual([]);
  expect((await fetchDevice('Study PC')).isBlocked).toBe(true);
});

test('follows the host list again after it has caught up', async () => {
  const { app, router, routerId, fetchDevice } = await startTestFamily();
  await setDeviceBlocked(app, routerId, { device: await fetchDevice('Study PC'), isBlocked: true });

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
  router.hosts.getByName('Study PC').isBlocked = false;

  expect((await fetchDevice('Study PC')).isBlocked).toBe(false);
});

test('reads the guest profile of a home network host as the standard profile', async () => {
  const { router, fetchDevice } = await startTestFamily();
  router.hosts.getByName('Mia’s tablet').profileId = 'filtprof1';

  expect((await fetchDevice('Mia’s tablet')).filterProfileId).toBe('filtprof1');
});

test('lists a host with two entries once, with its active address', async () => {
  const { router, fetchDevices } = await startTestFamily();
  const host = router.hosts.getByName('Study PC');
  router.hosts.entries.push({ ...host, ip: '192.168.178.99', isActive: false });

  expect(await fetchDevices('Study PC')).toMatchObject([{ ip: '192.168.178.30' }]);
});

test('finds the profiles of two devices with one name on old firmware', async () => {
  const { router, fetchDevices } = await startTestFamily({ profile: '7490' });
  router.hosts.getByName('Mia’s phone').name = 'iPhone';
  router.hosts.getByName('Jonas’s phone').name = 'iPhone';

  expect(await fetchDevices('iPhone')).toMatchObject([
    { ip: '192.168.178.22', filterProfileId: 'filtprof4101' },
    { ip: '192.168.178.24', filterProfileId: 'filtprof4102' },
  ]);
});

test.each(['unexpectedDocument', 'truncatedBody'] as const)(
  'does not take %s for a device table',
  async fault => {
    const { router, fetchDevices } = await startTestFamily({ profile: '7490' });
    router.faults.inject('kidLis', fault);

    await expect(fetchDevices('')).rejects.toMatchObject({ code: 'unexpectedReply' });
  },
);

test('reads the time used in seconds and a running ticket in minutes', async () => {
  const { app, routerId, family, fetchDevice } = await startTestFamily();
  const device = await fetchDevice('Mia’s tablet');
  family.usedMinutes.set(device.mac, 52);
  family.extraMinutes.set(device.mac, 30);

  expect(await createTimeUsageQuery([device]).fetch(app, routerId)).toMatchObject([
    { usedSec: 3600, limitSec: 3600, extraSec: 1800, isShared: true },
  ]);
});

import { launchApp } from '../../../../dev/testing/test-app';
import { JONAS_PROFILE_ID, startTestFamily } from '../../../../dev/testing/test-family';
import { familyDevicesQuery } from '../../queries/family-devices.query';
import {
  assignProfile,
  grantExtraTime,
  pauseDevices,
  resumeDevices,
  setDeviceBlocked,
} from './device-access.service';

afterEach(() => jest.restoreAllMocks());

describe.each(['7590', '5690', '7490'] as const)('on a %s', profile => {
  test('a pause blocks every device of the profile', async () => {
    const { app, routerId, family, fetchDevices } = await startTestFamily({ profile });

    await pauseDevices(app, routerId, await fetchDevices('Mia'));

    expect(family.listBlockedNames()).toEqual(['Mia’s tablet', 'Mia’s phone']);
  });

  test('a resume keeps a block from before the pause', async () => {
    const { app, router, routerId, family, fetchDevices } = await startTestFamily({ profile });
    router.hosts.getByName('Jonas’s console').isBlocked = true;
    await pauseDevices(app, routerId, await fetchDevices('Jonas'));

    await resumeDevices(app, routerId, await fetchDevices('Jonas'));

    expect(family.listBlockedNames()).toEqual(['Jonas’s console']);
  });

  test('moves a device to another profile', async () => {
    const { app, router, routerId, fetchDevice } = await startTestFamily({ profile });
    const device = await fetchDevice('Mia’s tablet');

    await assignProfile(app, routerId, { device, profileId: JONAS_PROFILE_ID });

    expect(router.hosts.getByName('Mia’s tablet').profileId).toBe('filtprof4102');
  });
});

test('assigns through the web UI where the service lacks the action', async () => {
  const { app, router, routerId, fetchDevice } = await startTestFamily();
  router.tr064.removeAction('X_AVM-DE_HostFilter:1', 'AddHostEntryToFilterProfile');
  const device = await fetchDevice('Study PC');

  await assignProfile(app, routerId, { device, profileId: JONAS_PROFILE_ID });

  expect(router.hosts.getByName('Study PC').profileId).toBe('filtprof4102');
});

test('refuses a web UI write when two restricted devices have one name', async () => {
  const { app, router, routerId, fetchDevice } = await startTestFamily({ profile: '7490' });
  router.hosts.getByName('Mia’s phone').name = 'Jonas’s phone';
  const device = await fetchDevice('Jonas’s phone');

  const write = setDeviceBlocked(app, routerId, { device, isBlocked: true });

  await expect(write).rejects.toMatchObject({ code: 'deviceNameAmbiguous' });
});

test('blocks the device at its current address after another took the old one', async () => {
  const { app, router, routerId, family, fetchDevice } = await startTestFamily();
  const device = await fetchDevice('Mia’s tablet');
  router.hosts.getByName('Work laptop').ip = device.ip;
  router.hosts.getByName('Mia’s tablet').ip = '192.168.178.99';

  await setDeviceBlocked(app, routerId, { device, isBlocked: true });

  expect(family.listBlockedNames()).toEqual(['Mia’s tablet']);
});

test('a pause continues after a device that fails, and returns it', async () => {
  const { app, router, routerId, fetchDevices } = await startTestFamily();
  router.hosts.getByName('Mia’s phone').ip = '';

  const results = await pauseDevices(app, routerId, await fetchDevices('Mia'));

  expect(results).toMatchObject({
    succeeded: [{ name: 'Mia’s tablet' }],
    failed: [{ name: 'Mia’s phone' }],
    error: { code: 'deviceAddressMissing' },
  });
});

test('a refused block leaves the cache unchanged', async () => {
  const { app, router, routerId, fetchDevice } = await startTestFamily();
  router.hosts.getByName('Upstairs').model = 'FRITZ!Powerline 1260';
  const device = await fetchDevice('Upstairs');

  const write = setDeviceBlocked(app, routerId, { device, isBlocked: true });

  await expect(write).rejects.toMatchObject({ code: 'deviceNotRestrictable' });
  expect(familyDevicesQuery.getData(app, routerId)).toContainEqual(device);
});

test('a pause with nothing to write shows the block that was set elsewhere', async () => {
  const { app, router, routerId, fetchDevice } = await startTestFamily();
  const device = await fetchDevice('Mia’s tablet');
  router.hosts.getByName('Mia’s tablet').isBlocked = true;

  await pauseDevices(app, routerId, [device]);

  expect(familyDevicesQuery.getData(app, routerId)).toContainEqual({ ...device, isBlocked: true });
});

test('resumes after a relaunch', async () => {
  const { app, phone, routerId, family, fetchDevices } = await startTestFamily();
  const devices = await fetchDevices('Mia');
  await pauseDevices(app, routerId, devices);

  await resumeDevices((await launchApp(phone)).app, routerId, devices);

  expect(family.listBlockedNames()).toEqual([]);
});

test('resumes a block whose reply was lost', async () => {
  const { app, router, routerId, family, fetchDevices } = await startTestFamily();
  const devices = await fetchDevices('Mia');
  router.faults.inject('DisallowWANAccessByIP', 'lostReply', 1);
  await expect(pauseDevices(app, routerId, devices)).rejects.toMatchObject({
    code: 'outcomeUnknown',
  });

  await resumeDevices(app, routerId, devices);

  expect(family.listBlockedNames()).toEqual([]);
});

test('blocks nothing when the pause cannot be stored', async () => {
  const { app, platform, routerId, family, fetchDevices } = await startTestFamily();
  const devices = await fetchDevices('Mia');
  platform.keyValueStore.writeFailure = new Error('Disk full');

  const pause = pauseDevices(app, routerId, devices);

  await expect(pause).rejects.toMatchObject({ code: 'storageFailed' });
  expect(family.listBlockedNames()).toEqual([]);
});

test('a resume keeps a block that was set after the pause had ended elsewhere', async () => {
  const { app, router, routerId, family, fetchDevices } = await startTestFamily();
  const tablet = router.hosts.getByName('Mia’s tablet');
  await pauseDevices(app, routerId, await fetchDevices('Mia'));
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  tablet.isBlocked = false;
  const devices = await fetchDevices('Mia');
  tablet.isBlocked = true;

  await resumeDevices(app, routerId, devices);

  expect(family.listBlockedNames()).toEqual(['Mia’s tablet']);
});

test.each([true, false])(
  'adds 45 minutes once to a shared budget when sharesExtraTime is %s',
  async sharesExtraTime => {
    const { app, routerId, family, fetchDevices } = await startTestFamily();
    family.sharesExtraTime = sharesExtraTime;

    await grantExtraTime(app, routerId, await fetchDevices('Jonas'));

    expect([...family.extraMinutes.values()]).toEqual([45, 45, 45]);
  },
);

test('extra time ends a pause, but not a lasting block', async () => {
  const { app, router, routerId, family, fetchDevices } = await startTestFamily();
  router.hosts.getByName('Jonas’s console').isBlocked = true;
  await pauseDevices(app, routerId, await fetchDevices('Jonas'));

  await grantExtraTime(app, routerId, await fetchDevices('Jonas'));

  expect(family.listBlockedNames()).toEqual(['Jonas’s console']);
});

test('extra time for one blocked device unblocks it', async () => {
  const { app, router, routerId, family, fetchDevices } = await startTestFamily({
    profile: '5690',
  });
  router.hosts.getByName('Mia’s tablet').isBlocked = true;

  await grantExtraTime(app, routerId, await fetchDevices('Mia’s tablet'));

  expect(family.listBlockedNames()).toEqual([]);
});

test('does not add time again after a lost reply', async () => {
  const { app, router, routerId, fetchDevices } = await startTestFamily();
  router.faults.inject('AddTicketTimeToHostEntryByIP', 'lostReply', 1);

  const grant = grantExtraTime(app, routerId, await fetchDevices('Mia'));

  await expect(grant).rejects.toMatchObject({ code: 'outcomeUnknown' });
  expect(router.requests.findByName('AddTicketTimeToHostEntryByIP')).toHaveLength(1);
});

test.each(['7590', '7490'] as const)(
  'a %s adds no time to a device without a budget within its allowed hours',
  async profile => {
    const { app, routerId, family, fetchDevices } = await startTestFamily({ profile });
    family.getProfileByName('Mia').budgetMinutes = undefined;

    const grant = grantExtraTime(app, routerId, await fetchDevices('Mia'));

    await expect(grant).rejects.toMatchObject({ code: 'extraTimeUnavailable' });
  },
);

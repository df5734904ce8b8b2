import type { Fault } from '../../../dev/fake-router/core/faults';
import { SAMPLE_AINS, startSmartHomeApp } from '../../../dev/testing/smart-home-app';
import { launchApp, startTestApp } from '../../../dev/testing/test-app';
import { getFavoriteDevicesStore } from '../../data/store/smart-home.store';
import type { DeviceCommand } from '../../domain/smart-home/device-command';
import { sendDeviceCommand, smartDevicesQuery, toggleFavoriteDevice } from './smart-devices.query';

const { thermostat, disconnectedThermostat, socket, hanFunSocket, lamp, blind, group } =
  SAMPLE_AINS;
const SET_TARGET: DeviceCommand = { ain: thermostat, type: 'target', target: 23 };
const SWITCH_OFF: DeviceCommand = { ain: socket, type: 'switch', on: false };

describe('the device list', () => {
  test('needs one request for 200 devices', async () => {
    const { router, pollDevices } = await startSmartHomeApp();
    router.smartHome.loadSamples(200);

    const devices = await pollDevices();

    expect(devices).toHaveLength(200);
    expect(router.requests.entries).toHaveLength(1);
  });

  test('is available after a relaunch', async () => {
    const { phone, routerId } = await startSmartHomeApp({ deviceNames: ['Living room'] });

    const { app } = await launchApp(phone);

    expect(smartDevicesQuery.getData(app, routerId)).toMatchObject([
      { name: 'Living room', targetC: 21 },
    ]);
  });

  test.each<[Fault, string]>([
    ['truncatedBody', 'unexpectedReply'],
    ['unexpectedDocument', 'unexpectedReply'],
    ['oversizedBody', 'replyTooLarge'],
    ['reset', 'connectionLost'],
  ])('stays cached after the fault %s', async (fault, expectedCode) => {
    const { router, pollDevices, getCachedDevice } = await startSmartHomeApp();
    router.faults.inject('getdevicelistinfos', fault);

    await expect(pollDevices()).rejects.toMatchObject({ code: expectedCode });
    expect(getCachedDevice(thermostat)?.targetC).toBe(21);
  });

  test('keeps a favourite through polls with 3, 1 and 3 devices', async () => {
    const { app, router, routerId, pollDevices } = await startSmartHomeApp({
      deviceNames: ['Living room', 'Washing machine', 'Reading lamp'],
    });
    const allDevices = router.smartHome.devices;
    await toggleFavoriteDevice(app, routerId, lamp);

    router.smartHome.keepDevices('Living room');
    await pollDevices();
    router.smartHome.devices = allDevices;
    await pollDevices();

    expect(getFavoriteDevicesStore(app.storage, routerId).getState()).toEqual([lamp]);
  });
});

describe('a command', () => {
  test.each<[DeviceCommand, Record<string, string>]>([
    [SWITCH_OFF, { switchcmd: 'setswitchoff' }],
    [
      { ain: hanFunSocket, type: 'switch', on: false },
      { switchcmd: 'setsimpleonoff', onoff: '0' },
    ],
    [{ ain: thermostat, type: 'target', target: 22.5 }, { param: '45' }],
    [{ ain: thermostat, type: 'target', target: 'off' }, { param: '253' }],
    [{ ain: thermostat, type: 'target', target: 'on' }, { param: '254' }],
    [{ ain: thermostat, type: 'target', target: 126.5 }, { param: '56' }],
    [{ ain: group, type: 'target', target: 19 }, { ain: group }],
    [{ ain: lamp, type: 'level', percent: 78 }, { level: '80' }],
    [{ ain: blind, type: 'position', percent: 110 }, { level: '100' }],
    [{ ain: blind, type: 'move', direction: 'up' }, { target: 'open' }],
  ])('%j is sent with %j', async (command, expectedFields) => {
    const { app, router, routerId } = await startSmartHomeApp();

    await sendDeviceCommand(app, routerId, command);

    expect(
      router.requests.entries.map(request => Object.fromEntries(request.fields)),
    ).toMatchObject([expectedFields]);
  });

  test('switches a socket on FRITZ!OS 7.12', async () => {
    const { app, router, routerId } = await startSmartHomeApp({ profile: '7490' });

    await sendDeviceCommand(app, routerId, SWITCH_OFF);

    expect(router.smartHome.getDevice('Washing machine').isOn).toBe(false);
  });

  test('works before the list was ever fetched', async () => {
    const { app, router, routerId } = await startTestApp();

    await sendDeviceCommand(app, routerId, SWITCH_OFF);

    expect(router.smartHome.getDevice('Washing machine').isOn).toBe(false);
  });

  test('works after the session has expired', async () => {
    const { app, router, routerId } = await startSmartHomeApp();
    router.expireSessions();

    await sendDeviceCommand(app, routerId, SET_TARGET);

    expect(router.smartHome.getDevice('Living room').targetCode).toBe(46);
  });

  test.each<[Fault, string]>([
    ['lostReply', 'outcomeUnknown'],
    ['reset', 'outcomeUnknown'],
    ['unexpectedDocument', 'outcomeUnknown'],
    [{ status: 500 }, 'routerRefused'],
    [{ status: 403 }, 'permissionDenied'],
  ])('is neither cached nor repeated after the fault %j', async (fault, expectedCode) => {
    const { app, router, routerId, getCachedDevice, listSentValues } = await startSmartHomeApp();
    router.faults.inject('sethkrtsoll', fault);

    await expect(sendDeviceCommand(app, routerId, SET_TARGET)).rejects.toMatchObject({
      code: expectedCode,
    });
    expect(getCachedDevice(thermostat)?.targetC).toBe(21);
    expect(listSentValues('sethkrtsoll', 'param')).toEqual(['46']);
  });

  test.each([
    [{ isLocked: true }, 'writeNotApplied'],
    [{ isDisconnected: true }, 'smartDeviceUnreachable'],
  ])('fails for a socket that became %j after the last poll', async (changes, expectedCode) => {
    const { app, router, routerId } = await startSmartHomeApp();
    Object.assign(router.smartHome.getDevice('Washing machine'), changes);

    await expect(sendDeviceCommand(app, routerId, SWITCH_OFF)).rejects.toMatchObject({
      code: expectedCode,
    });
  });

  test.each([
    [thermostat, 'smartDeviceLocked'],
    [disconnectedThermostat, 'smartDeviceUnreachable'],
    ['00000 0000000', 'smartDeviceNotFound'],
  ])('for %s fails with %s before it is sent', async (ain, expectedCode) => {
    const { app, router, routerId, pollDevices, listSentValues } = await startSmartHomeApp();
    router.smartHome.getDevice('Living room').isHolidayActive = true;
    await pollDevices();

    await expect(sendDeviceCommand(app, routerId, { ...SET_TARGET, ain })).rejects.toMatchObject({
      code: expectedCode,
    });
    expect(listSentValues('sethkrtsoll', 'param')).toEqual([]);
  });
});

describe('a poll after a command', () => {
  test.each([
    ['keeps the new state while the router transmits', true, false],
    ['shows the router’s state once it has transmitted', false, true],
  ])('%s', async (_title, isBusy, expectedOn) => {
    const { app, router, routerId, pollDevices, getCachedDevice } = await startSmartHomeApp();
    await sendDeviceCommand(app, routerId, { ain: lamp, type: 'switch', on: false });
    Object.assign(router.smartHome.getDevice('Reading lamp'), { isOn: true, isBusy });

    await pollDevices();

    expect(getCachedDevice(lamp)?.on).toBe(expectedOn);
  });

  test.each([
    ['keeps the destination of a travelling blind', 0, 100],
    ['shows where a blind has hit an obstacle', 1, 40],
  ])('%s', async (_title, alertState, expectedPosition) => {
    const { app, router, routerId, pollDevices, getCachedDevice } = await startSmartHomeApp();
    await sendDeviceCommand(app, routerId, { ain: blind, type: 'move', direction: 'down' });
    Object.assign(router.smartHome.getDevice('Bedroom blind'), { levelPercent: 40, alertState });

    await pollDevices();

    expect(getCachedDevice(blind)?.position).toBe(expectedPosition);
  });
});

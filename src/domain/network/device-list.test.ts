import { createNetDevice } from '../../../dev/testing/create-net-device';
import { addLiveData, searchDevices, sortDevices } from './device-list';
import type { NetDevice } from './net-device';

const listNames = (devices: NetDevice[]) => devices.map(device => device.name);

describe('addLiveData', () => {
  const traffic = { '02:00:00:00:00:01': { downKbps: [10, 800], upKbps: [5, 40] } };

  test('adds the newest sample as the current rate', () => {
    expect(addLiveData([createNetDevice()], { traffic })).toMatchObject([
      { downKbps: 800, upKbps: 40 },
    ]);
  });

  test.each<Partial<NetDevice>>([{ active: false }, { wanAccess: 'denied' }])(
    'adds no rate to a host with %j',
    fields => {
      expect(addLiveData([createNetDevice(fields)], { traffic })[0]?.downKbps).toBeUndefined();
    },
  );
});

describe('sortDevices', () => {
  const devices = [
    createNetDevice({ name: 'Absent', ip: '192.168.178.2', active: false }),
    createNetDevice({ name: 'Camera 10', ip: '' }),
    createNetDevice({ name: 'camera 9', ip: '192.168.178.100', downKbps: 10, upKbps: 900 }),
    createNetDevice({ name: 'Printer', ip: '192.168.178.9', downKbps: 0, upKbps: 0 }),
    createNetDevice({ name: 'TV', ip: '192.168.178.20', downKbps: 500, upKbps: 10 }),
  ];

  test.each([
    ['traffic', ['camera 9', 'TV', 'Printer', 'Camera 10', 'Absent']],
    ['name', ['camera 9', 'Camera 10', 'Printer', 'TV', 'Absent']],
    ['address', ['Printer', 'TV', 'camera 9', 'Camera 10', 'Absent']],
  ] as const)('sorts by %s, with inactive devices last', (order, expectedNames) => {
    expect(listNames(sortDevices(devices, order))).toEqual(expectedNames);
  });
});

describe('searchDevices', () => {
  const devices = [
    createNetDevice(),
    createNetDevice({ name: 'Büro-Drucker', ip: '192.168.178.32', mac: '02:1A:2B:3C:4D:5E' }),
  ];

  test.each([' BUERO drucker ', '178.32', '4d:5e', '02-1a-2b-3c-4d-5e'])(
    'finds a device by %j',
    query => {
      expect(listNames(searchDevices(devices, query))).toEqual(['Büro-Drucker']);
    },
  );
});

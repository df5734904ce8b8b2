import { createSmartDevice } from '../../../dev/testing/create-smart-device';
import { createDeviceRows, filterDevices, listKindFilters, NO_DEVICE_FILTER } from './device-rows';

const lamp = createSmartDevice({ ain: 'lamp', kind: 'lamp', name: 'Küche' });
const socket1 = createSmartDevice({ ain: 'socket-1', name: 'Socket 1' });
const socket2 = createSmartDevice({ ain: 'socket-2', name: 'Socket 2' });
const socket10 = createSmartDevice({ ain: 'socket-10', name: 'Socket 10' });

test('sorts by kind, and then by name with numbers in their order', () => {
  expect(filterDevices([lamp, socket10, socket2], NO_DEVICE_FILTER)).toEqual([
    socket2,
    socket10,
    lamp,
  ]);
});

test.each(['küche', ' KUECHE ', 'kuch'])('the search %j finds "Küche"', query => {
  expect(filterDevices([socket1, lamp], { kind: 'all', query })).toEqual([lamp]);
});

test('offers a filter only for the kinds that occur', () => {
  expect(listKindFilters([lamp, socket1], NO_DEVICE_FILTER)).toEqual(['all', 'socket', 'lamp']);
});

test('keeps the selected filter when its last device is gone', () => {
  expect(listKindFilters([], { kind: 'blind', query: '' })).toEqual(['all', 'blind']);
});

test('puts two sockets into a row', () => {
  const rows = createDeviceRows([socket1, socket2, socket10, lamp], [], 2);

  expect(rows.map(row => row.ains)).toEqual([['socket-1', 'socket-2'], ['socket-10'], ['lamp']]);
});

test('puts the favourites first', () => {
  expect(createDeviceRows([socket1, lamp], ['lamp', 'removed'], 2)).toEqual([
    { ains: ['lamp'], section: 'favorites' },
    { ains: ['socket-1'], section: 'others' },
  ]);
});

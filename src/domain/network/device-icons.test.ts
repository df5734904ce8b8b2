import { createNetDevice } from '../../../dev/testing/create-net-device';
import { listIconEntries } from './device-icons';

test('combines the chosen class with the current name of the host', () => {
  const entries = listIconEntries([createNetDevice({ name: 'New name' })], {
    '02:00:00:00:00:01': { iconClass: 'car', name: 'Old name' },
  });

  expect(entries).toEqual([
    { mac: '02:00:00:00:00:01', name: 'New name', iconClass: 'car', isCustom: true },
  ]);
});

test('lists a choice for a device that has left the host list, before the automatic ones', () => {
  const entries = listIconEntries([createNetDevice()], {
    '02:00:00:00:00:02': { iconClass: 'tv', name: 'Sold TV' },
  });

  expect(entries.map(entry => entry.name)).toEqual(['Sold TV', 'Laptop']);
});

test('omits a host without a MAC address', () => {
  expect(listIconEntries([createNetDevice({ mac: '' })], {})).toEqual([]);
});

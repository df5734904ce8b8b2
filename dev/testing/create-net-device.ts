import type { NetDevice } from '../../src/domain/network/net-device';

export function createNetDevice(fields: Partial<NetDevice> = {}): NetDevice {
  return {
    id: '02:00:00:00:00:01',
    mac: '02:00:00:00:00:01',
    routerId: 'router-1',
    name: 'Laptop',
    ip: '192.168.178.50',
    active: true,
    iconClass: 'generic',
    connection: 'wifi',
    isGuest: false,
    isBlocked: false,
    wanAccess: 'granted',
    ...fields,
  };
}

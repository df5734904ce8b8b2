import { defineAction } from '../client/soap';

export const GET_HOST_LIST_PATH = defineAction({
  service: 'Hosts',
  name: 'X_AVM-DE_GetHostListPath',
  kind: 'read',
  outputs: ['NewX_AVM-DE_HostListPath'],
});

export const GET_HOST_COUNT = defineAction({
  service: 'Hosts',
  name: 'GetHostNumberOfEntries',
  kind: 'read',
  outputs: ['NewHostNumberOfEntries'],
});

export const GET_HOST_ENTRY = defineAction({
  service: 'Hosts',
  name: 'GetGenericHostEntry',
  kind: 'read',
  inputs: ['NewIndex'],
  outputs: ['NewIPAddress', 'NewMACAddress', 'NewActive', 'NewHostName', 'NewInterfaceType'],
});

export const WAKE_ON_LAN = defineAction({
  service: 'Hosts',
  name: 'X_AVM-DE_WakeOnLANByMACAddress',
  kind: 'write',
  inputs: ['NewMACAddress'],
});

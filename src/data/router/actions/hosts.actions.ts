import { defineAction } from '../soap';

export const GET_HOST_LIST_PATH = defineAction({
  service: 'Hosts',
  name: 'X_AVM-DE_GetHostListPath',
  kind: 'read',
  outputs: ['NewX_AVM-DE_HostListPath'],
});

export const WAKE_ON_LAN = defineAction({
  service: 'Hosts',
  name: 'X_AVM-DE_WakeOnLANByMACAddress',
  kind: 'write',
  inputs: ['NewMACAddress'],
});

import { defineAction } from '../client/soap';

export const GET_DEFAULT_CONNECTION_SERVICE = defineAction({
  service: 'Layer3Forwarding',
  name: 'GetDefaultConnectionService',
  kind: 'read',
  outputs: ['NewDefaultConnectionService'],
});

export const GET_COMMON_LINK_PROPERTIES = defineAction({
  service: 'WANCommonInterfaceConfig',
  name: 'GetCommonLinkProperties',
  kind: 'read',
  outputs: ['NewWANAccessType', 'NewLayer1UpstreamMaxBitRate', 'NewLayer1DownstreamMaxBitRate'],
});

export const GET_ONLINE_MONITOR = defineAction({
  service: 'WANCommonInterfaceConfig',
  name: 'X_AVM-DE_GetOnlineMonitor',
  kind: 'read',
  inputs: ['NewSyncGroupIndex'],
  outputs: ['NewTotalNumberSyncGroups', 'Newds_current_bps', 'Newus_current_bps'],
});

export const REBOOT = defineAction({ service: 'DeviceConfig', name: 'Reboot', kind: 'write' });

// `WANIPConnection` has the following actions too. Callers replace `service` with the active one.

export const GET_CONNECTION_STATUS = defineAction({
  service: 'WANPPPConnection',
  name: 'GetStatusInfo',
  kind: 'read',
  outputs: ['NewConnectionStatus', 'NewUptime'],
});

export const GET_EXTERNAL_ADDRESS = defineAction({
  service: 'WANPPPConnection',
  name: 'GetExternalIPAddress',
  kind: 'read',
  outputs: ['NewExternalIPAddress'],
});

export const FORCE_TERMINATION = defineAction({
  service: 'WANPPPConnection',
  name: 'ForceTermination',
  kind: 'write',
});

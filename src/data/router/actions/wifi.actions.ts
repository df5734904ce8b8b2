import { defineAction } from '../client/soap';

const service = 'WLANConfiguration';

const SECURITY_KEY_NAMES = [
  'NewWEPKey0',
  'NewWEPKey1',
  'NewWEPKey2',
  'NewWEPKey3',
  'NewPreSharedKey',
  'NewKeyPassphrase',
] as const;

export const GET_WLAN_INFO = defineAction({
  service,
  name: 'GetInfo',
  kind: 'read',
  outputs: ['NewEnable', 'NewSSID', 'NewBeaconType', 'NewChannel', 'NewX_AVM-DE_FrequencyBand'],
});

export const GET_WLAN_EXT_INFO = defineAction({
  service,
  name: 'X_AVM-DE_GetWLANExtInfo',
  kind: 'read',
  outputs: ['NewX_AVM-DE_APType'],
});

export const SET_WLAN_ENABLE = defineAction({
  service,
  name: 'SetEnable',
  kind: 'write',
  inputs: ['NewEnable'],
});

export const GET_WLAN_DEVICE_LIST_PATH = defineAction({
  service,
  name: 'X_AVM-DE_GetWLANDeviceListPath',
  kind: 'read',
  outputs: ['NewX_AVM-DE_WLANDeviceListPath'],
});

export const SET_SSID = defineAction({
  service,
  name: 'SetSSID',
  kind: 'write',
  inputs: ['NewSSID'],
});

export const GET_SECURITY_KEYS = defineAction({
  service,
  name: 'GetSecurityKeys',
  kind: 'read',
  outputs: SECURITY_KEY_NAMES,
});

export const SET_SECURITY_KEYS = defineAction({
  service,
  name: 'SetSecurityKeys',
  kind: 'write',
  inputs: SECURITY_KEY_NAMES,
});

export const GET_BEACON_ADVERTISEMENT = defineAction({
  service,
  name: 'GetBeaconAdvertisement',
  kind: 'read',
  outputs: ['NewBeaconAdvertisementEnabled'],
});

export const GET_WPS_INFO = defineAction({
  service,
  name: 'X_AVM-DE_GetWPSInfo',
  kind: 'read',
  outputs: ['NewX_AVM-DE_WPSStatus'],
});

export const SET_WPS_CONFIG = defineAction({
  service,
  name: 'X_AVM-DE_SetWPSConfig',
  kind: 'write',
  inputs: ['NewX_AVM-DE_WPSMode'],
});

/** The signature before FRITZ!OS 7.29. */
export const SET_WPS_CONFIG_WITH_PIN = defineAction({
  ...SET_WPS_CONFIG,
  inputs: ['NewX_AVM-DE_WPSMode', 'NewX_AVM-DE_WPSClientPIN'],
});

export const SET_WPS_ENABLE = defineAction({
  service,
  name: 'X_AVM-DE_SetWPSEnable',
  kind: 'write',
  inputs: ['NewX_AVM-DE_WPSEnable'],
});

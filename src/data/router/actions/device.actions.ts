import { defineAction } from '../client/soap';

export const GET_SECURITY_PORT = defineAction({
  service: 'DeviceInfo',
  name: 'GetSecurityPort',
  kind: 'read',
});

export const GET_DEVICE_INFO = defineAction({
  service: 'DeviceInfo',
  name: 'GetInfo',
  kind: 'read',
});

export const GET_USER_LIST = defineAction({
  service: 'LANConfigSecurity',
  name: 'X_AVM-DE_GetUserList',
  kind: 'read',
  outputs: ['NewX_AVM-DE_UserList'],
});

export const GET_CURRENT_USER = defineAction({
  service: 'LANConfigSecurity',
  name: 'X_AVM-DE_GetCurrentUser',
  kind: 'read',
});

export const GET_REMOTE_ACCESS_INFO = defineAction({
  service: 'X_AVM-DE_RemoteAccess',
  name: 'GetInfo',
  kind: 'read',
  outputs: ['NewEnabled', 'NewPort'],
});

export const GET_MYFRITZ_INFO = defineAction({
  service: 'X_AVM-DE_MyFritz',
  name: 'GetInfo',
  kind: 'read',
  outputs: ['NewEnabled', 'NewDynDNSName'],
});

export const GET_TIME_INFO = defineAction({
  service: 'Time',
  name: 'GetInfo',
  kind: 'read',
  outputs: ['NewCurrentLocalTime'],
});

export const GET_COUNTRY_CODE = defineAction({
  service: 'X_VoIP',
  name: 'X_AVM-DE_GetVoIPCommonCountryCode',
  kind: 'read',
  outputs: ['NewX_AVM-DE_LKZ'],
});

export const GET_AREA_CODE = defineAction({
  service: 'X_VoIP',
  name: 'X_AVM-DE_GetVoIPCommonAreaCode',
  kind: 'read',
  outputs: ['NewX_AVM-DE_OKZ', 'NewX_AVM-DE_OKZPrefix'],
});

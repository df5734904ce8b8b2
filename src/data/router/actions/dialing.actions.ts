import { defineAction } from '../client/soap';

const service = 'X_VoIP';

export const GET_PHONE_PORT = defineAction({
  service,
  name: 'X_AVM-DE_GetPhonePort',
  kind: 'read',
  inputs: ['NewIndex'],
  outputs: ['NewX_AVM-DE_PhoneName'],
});

export const GET_DIAL_CONFIG = defineAction({
  service,
  name: 'X_AVM-DE_DialGetConfig',
  kind: 'read',
  outputs: ['NewX_AVM-DE_PhoneName'],
});

export const SET_DIAL_CONFIG = defineAction({
  service,
  name: 'X_AVM-DE_DialSetConfig',
  kind: 'write',
  inputs: ['NewX_AVM-DE_PhoneName'],
});

export const DIAL_NUMBER = defineAction({
  service,
  name: 'X_AVM-DE_DialNumber',
  kind: 'write',
  inputs: ['NewX_AVM-DE_PhoneNumber'],
});

export const DIAL_HANGUP = defineAction({ service, name: 'X_AVM-DE_DialHangup', kind: 'write' });

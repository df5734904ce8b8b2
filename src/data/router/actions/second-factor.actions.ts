import { defineAction } from '../client/soap';

export const SET_SECOND_FACTOR_CONFIG = defineAction({
  service: 'X_AVM-DE_Auth',
  name: 'SetConfig',
  kind: 'write',
  inputs: ['NewAction'],
  outputs: ['NewToken', 'NewState', 'NewMethods'],
});

export const GET_SECOND_FACTOR_STATE = defineAction({
  service: 'X_AVM-DE_Auth',
  name: 'GetState',
  kind: 'read',
  outputs: ['NewState'],
});

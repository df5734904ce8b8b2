import { defineAction } from '../client/soap';

export const GET_DEFLECTIONS = defineAction({
  service: 'X_AVM-DE_OnTel',
  name: 'GetDeflections',
  kind: 'read',
  outputs: ['NewDeflectionList'],
});

export const SET_DEFLECTION_ENABLE = defineAction({
  service: 'X_AVM-DE_OnTel',
  name: 'SetDeflectionEnable',
  kind: 'write',
  inputs: ['NewDeflectionId', 'NewEnable'],
});

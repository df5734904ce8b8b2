import { defineAction } from '../client/soap';

export const GET_CALL_LIST = defineAction({
  service: 'X_AVM-DE_OnTel',
  name: 'GetCallList',
  kind: 'read',
  outputs: ['NewCallListURL'],
});

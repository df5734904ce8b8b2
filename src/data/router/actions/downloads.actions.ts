import { defineAction } from '../client/soap';

export const CREATE_URL_SID = defineAction({
  service: 'DeviceConfig',
  name: 'X_AVM-DE_CreateUrlSID',
  kind: 'read',
  outputs: ['NewX_AVM-DE_UrlSID'],
});

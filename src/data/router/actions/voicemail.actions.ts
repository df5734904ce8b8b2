import { defineAction } from '../client/soap';

const service = 'X_AVM-DE_TAM';

export const GET_MACHINE_LIST = defineAction({
  service,
  name: 'GetList',
  kind: 'read',
  outputs: ['NewTAMList'],
});

export const GET_MACHINE_INFO = defineAction({
  service,
  name: 'GetInfo',
  kind: 'read',
  inputs: ['NewIndex'],
  outputs: ['NewEnable', 'NewName', 'NewStatus'],
});

export const SET_MACHINE_ENABLE = defineAction({
  service,
  name: 'SetEnable',
  kind: 'write',
  inputs: ['NewIndex', 'NewEnable'],
});

export const GET_MESSAGE_LIST = defineAction({
  service,
  name: 'GetMessageList',
  kind: 'read',
  inputs: ['NewIndex'],
  outputs: ['NewURL'],
});

export const MARK_MESSAGE = defineAction({
  service,
  name: 'MarkMessage',
  kind: 'write',
  inputs: ['NewIndex', 'NewMessageIndex', 'NewMarkedAsRead'],
});

export const DELETE_MESSAGE = defineAction({
  service,
  name: 'DeleteMessage',
  kind: 'write',
  inputs: ['NewIndex', 'NewMessageIndex'],
});

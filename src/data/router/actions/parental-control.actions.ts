import { defineAction } from '../client/soap';

export const HOST_FILTER_SERVICE = 'X_AVM-DE_HostFilter';

export const DISALLOW_WAN_ACCESS = defineAction({
  service: HOST_FILTER_SERVICE,
  name: 'DisallowWANAccessByIP',
  kind: 'write',
  inputs: ['NewIPv4Address', 'NewDisallow'],
});

export const MARK_TICKET = defineAction({
  service: HOST_FILTER_SERVICE,
  name: 'MarkTicket',
  kind: 'write',
  outputs: ['NewTicketID'],
});

export const GET_TICKET_STATUS = defineAction({
  service: HOST_FILTER_SERVICE,
  name: 'GetTicketIDStatus',
  kind: 'read',
  inputs: ['NewTicketID'],
  outputs: ['NewTicketIDStatus'],
});

export const DISCARD_ALL_TICKETS = defineAction({
  service: HOST_FILTER_SERVICE,
  name: 'DiscardAllTickets',
  kind: 'write',
});

// The remaining actions exist from FRITZ!OS 8.20.

export const GET_FILTER_PROFILES = defineAction({
  service: HOST_FILTER_SERVICE,
  name: 'GetFilterProfiles',
  kind: 'read',
  outputs: ['NewFilterProfileList'],
});

export const GET_HOST_FILTER_ENTRY = defineAction({
  service: HOST_FILTER_SERVICE,
  name: 'GetHostEntryByIP',
  kind: 'read',
  inputs: ['NewIPv4Address'],
  outputs: [
    'NewTimeUsed',
    'NewTimeMax',
    'NewTicketsInAdvance',
    'NewTicketValid',
    'NewIsTimeShared',
  ],
});

export const ADD_HOST_TO_FILTER_PROFILE = defineAction({
  service: HOST_FILTER_SERVICE,
  name: 'AddHostEntryToFilterProfile',
  kind: 'write',
  inputs: ['NewIPv4Address', 'NewFilterProfileID'],
});

export const ADD_TICKET_TIME = defineAction({
  service: HOST_FILTER_SERVICE,
  name: 'AddTicketTimeToHostEntryByIP',
  kind: 'write',
  inputs: ['NewIPv4Address'],
});

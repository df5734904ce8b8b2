import {
  addFilterDomains,
  filterListQueries,
  removeFilterEntry,
} from '../../../src/infrastructure/queries/filter-lists.query';
import {
  addProfile,
  profilesQuery,
  removeProfile,
  saveProfileChanges,
} from '../../../src/infrastructure/queries/profiles.query';
import {
  issueTicket,
  renewTickets,
  ticketsQuery,
} from '../../../src/infrastructure/queries/tickets.query';
import {
  assignProfile,
  grantExtraTime,
  pauseDevices,
  resumeDevices,
  setDeviceBlocked,
} from '../../../src/infrastructure/services/parental-control/device-access.service';
import { JONAS_PROFILE_ID, MIA_PROFILE_ID } from '../test-family';
import { createProfileSettings, createUniqueText, loadDevice, loadUnblockedDevice } from './inputs';
import {
  defineOperation,
  READS_PROFILE_FORM,
  reloadQuery,
  type RouterOperation,
} from './operation';

const BLOCK_DEVICE = defineOperation('block a device', setDeviceBlocked, async context => ({
  device: await loadDevice(context),
  isBlocked: true,
}));

const ASSIGN_PROFILE = defineOperation('assign a profile', assignProfile, async context => ({
  device: await loadDevice(context),
  profileId: JONAS_PROFILE_ID,
}));

const RENEW_TICKETS = defineOperation('renew the tickets', renewTickets, context =>
  reloadQuery(context, ticketsQuery),
);

/** FRITZ!OS 7.12 has only web pages for these, and its device table is slow. */
const WEB_UI_WRITES = [BLOCK_DEVICE, ASSIGN_PROFILE, RENEW_TICKETS].map(
  (operation): RouterOperation => ({
    ...operation,
    name: `${operation.name} on 7.12`,
    profile: '7490',
    timeoutSec: 40,
  }),
);

export const FAMILY_WRITES: RouterOperation[] = [
  defineOperation(
    'add a profile',
    addProfile,
    async context => {
      await reloadQuery(context, profilesQuery);
      return createProfileSettings();
    },
    READS_PROFILE_FORM,
  ),
  defineOperation(
    'edit a profile',
    saveProfileChanges,
    async context => {
      await reloadQuery(context, profilesQuery);
      return { profileId: MIA_PROFILE_ID, changes: { name: createUniqueText('Mia ') } };
    },
    READS_PROFILE_FORM,
  ),
  defineOperation('delete a profile', removeProfile, async context => {
    await reloadQuery(context, profilesQuery);
    return (await addProfile(context.app, context.routerId, createProfileSettings())).id;
  }),

  defineOperation('add a site', addFilterDomains, async context => {
    await reloadQuery(context, filterListQueries.black);
    return { list: 'black' as const, domains: [`${createUniqueText('site')}.example`] };
  }),
  defineOperation('remove a site', removeFilterEntry, async context => {
    const domain = `${createUniqueText('site')}.example`;
    await reloadQuery(context, filterListQueries.black);
    await addFilterDomains(context.app, context.routerId, { list: 'black', domains: [domain] });
    return { list: 'black' as const, domain };
  }),

  defineOperation('grant extra time', grantExtraTime, async context => [await loadDevice(context)]),
  BLOCK_DEVICE,
  ASSIGN_PROFILE,
  defineOperation('resume a device', resumeDevices, async context => {
    const devices = [await loadUnblockedDevice(context)];
    await pauseDevices(context.app, context.routerId, devices);
    return devices;
  }),
  defineOperation('pause a device', pauseDevices, async context => [
    await loadUnblockedDevice(context),
  ]),

  RENEW_TICKETS,
  defineOperation('issue a ticket', issueTicket, context => reloadQuery(context, ticketsQuery)),
  ...WEB_UI_WRITES,
];

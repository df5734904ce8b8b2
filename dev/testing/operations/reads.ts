import type { Fax } from '../../../src/domain/fax/fax';
import type { FamilyDevice } from '../../../src/domain/parental-control/family-device';
import { blockListQuery } from '../../../src/infrastructure/queries/block-list.query';
import { callsQuery } from '../../../src/infrastructure/queries/calls.query';
import {
  defineIntradayEnergyQuery,
  defineStatisticsQuery,
} from '../../../src/infrastructure/queries/device-statistics.query';
import { dialHelperQuery } from '../../../src/infrastructure/queries/dial-helper.query';
import { diversionsQuery } from '../../../src/infrastructure/queries/diversions.query';
import {
  createTimeUsageQuery,
  familyDevicesQuery,
} from '../../../src/infrastructure/queries/family-devices.query';
import { faxNumbersQuery } from '../../../src/infrastructure/queries/fax.query';
import { filterListQueries } from '../../../src/infrastructure/queries/filter-lists.query';
import { guestAccessQuery } from '../../../src/infrastructure/queries/guest-access.query';
import { hostsQuery } from '../../../src/infrastructure/queries/hosts.query';
import { internetQuery } from '../../../src/infrastructure/queries/internet.query';
import { phonebookQuery } from '../../../src/infrastructure/queries/phonebook.query';
import {
  createProfileSettingsQuery,
  profilesQuery,
} from '../../../src/infrastructure/queries/profiles.query';
import { regionQuery } from '../../../src/infrastructure/queries/region.query';
import { smartDevicesQuery } from '../../../src/infrastructure/queries/smart-devices.query';
import { issueTicket, ticketsQuery } from '../../../src/infrastructure/queries/tickets.query';
import {
  deviceTrafficQuery,
  totalTrafficQuery,
  trafficSourceQuery,
} from '../../../src/infrastructure/queries/traffic.query';
import { loadRecording, voicemailQuery } from '../../../src/infrastructure/queries/voicemail.query';
import { wifiClientsQuery, wifiQuery } from '../../../src/infrastructure/queries/wifi.query';
import { wpsQuery } from '../../../src/infrastructure/queries/wps.query';
import { saveFax } from '../../../src/infrastructure/services/fax/fax-archive.service';
import { approveCertificate } from '../../../src/infrastructure/services/routers/certificate.service';
import {
  changeLogin,
  refreshStaleDescription,
} from '../../../src/infrastructure/services/routers/routers.service';
import { SAMPLE_LOGIN } from '../../sample-login';
import { listAppFaxes } from '../fax-fixtures';
import { SAMPLE_AINS } from '../smart-home-app';
import { MIA_PROFILE_ID } from '../test-family';
import { receiveVoicemail } from './inputs';
import {
  defineOperation,
  defineRefresh,
  NEEDS_NO_RIGHT,
  READS_PROFILE_FORM,
  reloadQuery,
  type RouterOperation,
} from './operation';
import { WIDGET_REFRESH } from './widget-taps';

/** Every read that the app sends to a saved router. */
export const ROUTER_READS: RouterOperation[] = [
  defineOperation('login check', changeLogin, () => SAMPLE_LOGIN, NEEDS_NO_RIGHT),
  defineOperation(
    'description',
    refreshStaleDescription,
    ({ app, routerId }) => app.routers.updateRouter(routerId, () => ({ describedAt: 0 })),
    NEEDS_NO_RIGHT,
  ),
  defineOperation(
    'certificate approval',
    approveCertificate,
    ({ app, routerId }) => {
      const { localHost: host, port, pins } = app.routers.getRouter(routerId);
      const change = {
        endpoint: 'tr064' as const,
        address: { host, port },
        approved: pins.tr064,
        presented: pins.tr064,
      };
      return { change, allowsRenewal: false };
    },
    NEEDS_NO_RIGHT,
  ),
  defineRefresh('region', regionQuery, NEEDS_NO_RIGHT),

  defineRefresh('call list', callsQuery),
  defineRefresh('phone books', phonebookQuery),
  defineRefresh('block list', blockListQuery),
  defineRefresh('diversions', diversionsQuery),
  defineRefresh('home phones', dialHelperQuery),
  defineRefresh('voicemail list', voicemailQuery),
  defineOperation('voicemail download', loadRecording, receiveVoicemail),
  defineRefresh('fax numbers', faxNumbersQuery),
  defineOperation(
    'fax download',
    (app, _routerId, fax: Fax) => saveFax(app, fax),
    async context => {
      context.router.fax.receiveFax();
      await reloadQuery(context, callsQuery);
      return listAppFaxes(context).find(fax => !fax.pages)!;
    },
    NEEDS_NO_RIGHT,
  ),

  defineRefresh('internet status', internetQuery),
  defineRefresh('hosts', hostsQuery, NEEDS_NO_RIGHT),
  defineRefresh('WiFi bands', wifiQuery, NEEDS_NO_RIGHT),
  defineRefresh('WiFi clients', wifiClientsQuery, NEEDS_NO_RIGHT),
  defineRefresh('guest access', guestAccessQuery),
  defineRefresh('WPS status', wpsQuery),
  defineRefresh('total traffic', totalTrafficQuery),
  defineRefresh('total traffic on 7.12', totalTrafficQuery, { profile: '7490' }),
  defineRefresh('traffic source', trafficSourceQuery),
  defineRefresh('device traffic', deviceTrafficQuery),

  defineRefresh('smart devices', smartDevicesQuery),
  defineRefresh('device statistics', defineStatisticsQuery(SAMPLE_AINS.socket)),
  defineRefresh('intraday energy', defineIntradayEnergyQuery(SAMPLE_AINS.socket), NEEDS_NO_RIGHT),
  WIDGET_REFRESH,

  defineRefresh('profiles', profilesQuery),
  defineRefresh('profiles on 7.12', profilesQuery, { profile: '7490' }),
  defineRefresh('profile settings', createProfileSettingsQuery(MIA_PROFILE_ID), READS_PROFILE_FORM),
  defineRefresh('family devices', familyDevicesQuery, NEEDS_NO_RIGHT),
  defineRefresh('family devices on 7.12', familyDevicesQuery, {
    ...NEEDS_NO_RIGHT,
    profile: '7490',
    timeoutSec: 40,
  }),
  defineOperation(
    'time usage',
    (app, routerId, devices: FamilyDevice[]) => createTimeUsageQuery(devices).fetch(app, routerId),

    async context => (await reloadQuery(context, familyDevicesQuery)).slice(0, 2),
    NEEDS_NO_RIGHT,
  ),
  defineRefresh('blocked sites', filterListQueries.black),
  defineRefresh('allowed sites', filterListQueries.white),
  defineOperation('tickets', ticketsQuery.fetch, ({ app, routerId }) => issueTicket(app, routerId)),
];

import { runFeatureTour } from '../../../dev/testing/feature-tour';
import {
  launchWithSnapshot,
  SNAPSHOT_RECORDS,
  SNAPSHOT_ROUTER_ID,
} from '../../../dev/testing/storage-snapshot';
import type { RecordStorage } from '../../data/storage/record-storage';
import { getAudioOutputStore } from '../../data/store/audio-output.store';
import { getCallHistoryStore } from '../../data/store/call-history.store';
import { getCallbacksStore } from '../../data/store/callbacks.store';
import { getCallerInfoStore } from '../../data/store/caller-info.store';
import { getCallthroughStore } from '../../data/store/callthrough.store';
import { getComputersStore } from '../../data/store/computers.store';
import { getDeliveryLogStore } from '../../data/store/delivery-log.store';
import { getDeviceIconsStore } from '../../data/store/device-icons.store';
import { getFaxArchiveStore } from '../../data/store/fax-archive.store';
import { getPausedDevicesStore } from '../../data/store/paused-devices.store';
import { getPreferencesStore } from '../../data/store/preferences.store';
import { createRoutersStore, getLostRoutersStore } from '../../data/store/routers.store';
import {
  getFavoriteDevicesStore,
  getTariffStore,
  getTemperatureHistoryStore,
} from '../../data/store/smart-home.store';
import { getFetchTimesStore, getWidgetItemsStore } from '../../data/store/widgets.store';
import { getWpsSessionStore } from '../../data/store/wps-session.store';
import { blockListQuery } from '../queries/block-list.query';
import {
  defineIntradayEnergyQuery,
  defineStatisticsQuery,
} from '../queries/device-statistics.query';
import { dialHelperQuery } from '../queries/dial-helper.query';
import { diversionsQuery } from '../queries/diversions.query';
import { familyDevicesQuery } from '../queries/family-devices.query';
import { faxNumbersQuery } from '../queries/fax.query';
import { filterListQueries } from '../queries/filter-lists.query';
import { hostsQuery } from '../queries/hosts.query';
import { internetQuery } from '../queries/internet.query';
import { phonebookQuery } from '../queries/phonebook.query';
import { createProfileSettingsQuery, profilesQuery } from '../queries/profiles.query';
import { regionQuery } from '../queries/region.query';
import { smartDevicesQuery } from '../queries/smart-devices.query';
import { getOwnTicketsOptions } from '../queries/tickets.query';
import { loadRecording, voicemailQuery } from '../queries/voicemail.query';
import { wifiQuery } from '../queries/wifi.query';
import { readSecret } from '../services/app/secrets.service';
import { saveFax } from '../services/fax/fax-archive.service';

const AIN = '11630 0200001';

type StoreGetter = (storage: RecordStorage, routerId: string) => { getState(): unknown };

const STORES = Object.entries<StoreGetter>({
  'audio-output': getAudioOutputStore,
  routers: createRoutersStore,
  settings: getPreferencesStore,
  'routers/home/cache/caller-info-en': (storage, id) => getCallerInfoStore(storage, id, 'en'),
  'routers/home/call-history': getCallHistoryStore,
  'routers/home/callbacks': getCallbacksStore,
  'routers/home/callthrough': getCallthroughStore,
  'routers/home/computers': getComputersStore,
  'routers/home/delivery-log': getDeliveryLogStore,
  'routers/home/device-icons': getDeviceIconsStore,
  'routers/home/energy-tariff': getTariffStore,
  'routers/home/faxes': getFaxArchiveStore,
  'routers/home/paused-devices': getPausedDevicesStore,
  'routers/home/smart-home-favorites': getFavoriteDevicesStore,
  [`routers/home/temperature-history/${AIN}`]: (storage, id) =>
    getTemperatureHistoryStore(storage, id, AIN),
  'routers/home/widget-fetch-times': getFetchTimesStore,
  'routers/home/widgets': getWidgetItemsStore,
  'routers/home/wps-session': getWpsSessionStore,
});

const QUERIES = Object.entries({
  'routers/home/cache/block-list': blockListQuery,
  [`routers/home/cache/device-statistics/${AIN}`]: defineStatisticsQuery(AIN),
  'routers/home/cache/dial-helper': dialHelperQuery,
  'routers/home/cache/diversions': diversionsQuery,
  'routers/home/cache/family-devices': familyDevicesQuery,
  'routers/home/cache/fax-numbers': faxNumbersQuery,
  'routers/home/cache/filter-list/black': filterListQueries.black,
  'routers/home/cache/filter-list/white': filterListQueries.white,
  'routers/home/cache/hosts': hostsQuery,
  'routers/home/cache/internet': internetQuery,
  [`routers/home/cache/intraday-energy/${AIN}`]: defineIntradayEnergyQuery(AIN),
  'routers/home/cache/phonebooks': phonebookQuery,
  'routers/home/cache/profile-settings/filtprof4101': createProfileSettingsQuery('filtprof4101'),
  'routers/home/cache/profiles': profilesQuery,
  'routers/home/cache/region': regionQuery,
  'routers/home/cache/smart-devices': smartDevicesQuery,
  'routers/home/cache/voicemail': voicemailQuery,
  'routers/home/cache/wifi': wifiQuery,
});

/** Returns the key that stands for the same kind of record in the snapshot. */
function toSnapshotKey(key: string): string {
  return key.replace(/^routers\/[^/]+/, 'routers/home').replace(/\d{5} \d{7}.*/, AIN);
}

test.each(STORES)('opens the record %s', async (key, getStore) => {
  const { app } = await launchWithSnapshot();

  const data = getStore(app.storage, SNAPSHOT_ROUTER_ID).getState();

  expect({ version: 1, data }).toMatchObject(SNAPSHOT_RECORDS[key]!);
});

test.each(QUERIES)('opens the cache %s', async (key, query) => {
  const { app } = await launchWithSnapshot();

  const data = query.getData(app, SNAPSHOT_ROUTER_ID);

  expect(SNAPSHOT_RECORDS[key]).toHaveProperty('data.data', data);
});

test('opens the app-wide device icons as those of the router', async () => {
  const { app } = await launchWithSnapshot();

  expect(getDeviceIconsStore(app.storage, SNAPSHOT_ROUTER_ID).getState()).toMatchObject({
    '02:1A:2B:3C:00:1E': { iconClass: 'computer', name: 'Study PC' },
  });
});

test('finds the secrets that the records refer to', async () => {
  const { app, platform } = await launchWithSnapshot();
  const keys = [
    app.routers.getRouter(SNAPSHOT_ROUTER_ID).passwordRef,
    getCallthroughStore(app.storage, SNAPSHOT_ROUTER_ID).getState()!.pinRef,
    getComputersStore(app.storage, SNAPSHOT_ROUTER_ID).getState()[0]!.agentSecretRef,
  ];

  const secrets = await Promise.all(keys.map(key => readSecret(platform, key)));

  expect(secrets).toEqual(['lindenweg12', '73918', '7K2M-9QXD-4HTB-W6RC-1ZP0']);
});

test('opens the list of lost routers', async () => {
  const { app } = await launchWithSnapshot();

  expect(getLostRoutersStore(app.storage).getState()).toEqual(['previous']);
});

test('opens the issued tickets', async () => {
  const { app } = await launchWithSnapshot();

  const tickets = await app.queryClient.fetchQuery(getOwnTicketsOptions(app, SNAPSHOT_ROUTER_ID));

  expect(tickets.map(({ code }) => code)).toEqual(['424086', '941173']);
});

test('finds the file of a voicemail', async () => {
  const { app } = await launchWithSnapshot();
  const [message] = voicemailQuery.getData(app, SNAPSHOT_ROUTER_ID)!.messages;

  const uri = await loadRecording(app, SNAPSHOT_ROUTER_ID, message!);

  expect(uri).toMatch(/voicemail-2027-01-08\.wav$/);
});

test('finds the file of a fax', async () => {
  const { app } = await launchWithSnapshot();
  const [fax] = getFaxArchiveStore(app.storage, SNAPSHOT_ROUTER_ID).getState().entries;

  const uri = await saveFax(app, fax!);

  expect(uri).toMatch(/Fax-2027-01-08\.pdf$/);
});

test('covers every kind of record that a tour of all features stores', async () => {
  const { platform } = await runFeatureTour();

  const storedKeys = [...platform.keyValueStore.values.keys()].map(toSnapshotKey);

  expect(new Set(storedKeys)).toEqual(new Set([...STORES, ...QUERIES].map(([key]) => key)));
});

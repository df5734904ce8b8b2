import { fetchCallList, fetchCallListUrl } from '../../src/data/router/calls.api';
import { fetchDiversions } from '../../src/data/router/diversions.api';
import { fetchHosts } from '../../src/data/router/hosts.api';
import { fetchAccessProfiles } from '../../src/data/router/parental-control/profiles.api';
import { fetchPhonebooks } from '../../src/data/router/phonebook.api';
import type { RouterClient } from '../../src/data/router/router-client';
import { fetchSmartDevices } from '../../src/data/router/smart-home.api';
import { fetchMailbox } from '../../src/data/router/voicemail.api';
import { fetchWifiBands } from '../../src/data/router/wifi.api';
import { listContacts } from '../../src/domain/phonebook/phonebook';
import type { RouterDescription } from '../../src/domain/routers/router';

type ResourceReader = (client: RouterClient, description: RouterDescription) => unknown;

export const RESOURCE_READERS: Record<string, ResourceReader> = {
  'router-info': (_client, { model, firmware }) => ({ model, firmware }),
  calls: async client => fetchCallList(client, await fetchCallListUrl(client)),
  phonebook: async client => listContacts(await fetchPhonebooks(client)),
  voicemails: async client => (await fetchMailbox(client)).messages,
  diversions: fetchDiversions,
  wifi: fetchWifiBands,
  hosts: fetchHosts,
  'smart-devices': fetchSmartDevices,
  profiles: fetchAccessProfiles,
};

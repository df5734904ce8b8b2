import type { RouterClient } from '../../src/data/router/client/router-client';
import { fetchHosts } from '../../src/data/router/network/hosts.api';
import { fetchWifiBands } from '../../src/data/router/network/wifi.api';
import { fetchAccessProfiles } from '../../src/data/router/parental-control/profiles.api';
import { fetchPhonebooks } from '../../src/data/router/phonebook/phonebook.api';
import { fetchSmartDevices } from '../../src/data/router/smart-home/smart-home.api';
import { fetchCallList, fetchCallListUrl } from '../../src/data/router/telephony/calls.api';
import { fetchDiversions } from '../../src/data/router/telephony/diversions.api';
import { fetchMailbox } from '../../src/data/router/telephony/voicemail.api';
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

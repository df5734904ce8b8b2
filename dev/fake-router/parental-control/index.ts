import type { RouterCore } from '../core/router-core';
import type { FakeHosts } from '../hosts';
import { installDeviceTable } from './device-table';
import { FakeFamily } from './family-state';
import { installHostFilter, installProfileActions } from './host-filter';
import { installProfileForm } from './profile-form';
import { installProfileTable } from './profile-table';
import { createSampleSiteLists } from './sample-family';
import { installSiteLists } from './site-lists';
import { FakeTickets } from './tickets';

export function installParentalControl(core: RouterCore, hosts: FakeHosts) {
  const { osVersion } = core.profile;
  const family = new FakeFamily(hosts);
  const tickets = new FakeTickets();
  const siteLists = createSampleSiteLists();

  if (osVersion >= 7.2) {
    installHostFilter(core, family, tickets);
  }
  if (osVersion >= 8.2) {
    installProfileActions(core, family);
  }
  // FRITZ!OS 8.40 answers these pages with its overview page.
  if (osVersion < 8.4) {
    installProfileTable(core, family, tickets);
    installProfileForm(core, family);
    installDeviceTable(core, family);
    installSiteLists(core, siteLists);
  }

  core.triggers.set('Use up Mia’s time', () => {
    const tablet = hosts.getByName('Mia’s tablet');
    family.listMembers(tablet.profileId).forEach(({ mac }) => family.usedMinutes.set(mac, 0));
    family.usedMinutes.set(tablet.mac, family.getUsage(tablet).maxMinutes);
  });
  core.triggers.set('Redeem the issued tickets', () =>
    tickets.redeemTicket(
      ...tickets.entries.filter(({ status }) => status === 'marked').map(({ code }) => code),
    ),
  );
  return Object.assign(family, { tickets, siteLists });
}

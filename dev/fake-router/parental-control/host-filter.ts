import type { RouterCore } from '../core/router-core';
import { SoapFault } from '../core/soap';
import { renderFields } from '../core/xml';
import type { FakeHost } from '../hosts/sample-hosts';
import { listTimeValues, type FakeFamily } from './family-state';
import { BUILT_IN_TYPES, type FakeProfile } from './sample-family';
import type { FakeTickets } from './tickets';

const SERVICE = 'X_AVM-DE_HostFilter:1';
const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

function throwFault(code: number): never {
  throw new SoapFault(code);
}

function getHost({ hosts }: FakeFamily, ip: string): FakeHost {
  const host = hosts.entries.find(entry => ip && entry.ip === ip) ?? throwFault(714);
  return /FRITZ!(Box|Powerline)/.test(host.model) ? throwFault(880) : host;
}

function renderProfile(profile: FakeProfile): string {
  const type = BUILT_IN_TYPES[profile.id];
  const fields = renderFields({
    FilterProfileID: profile.id,
    Name: type ? '' : profile.name,
    FilterProfileType: type ?? 'Personal',
    // The unit is not known. Seconds make a client that assumes minutes fail.
    ...Object.fromEntries(
      WEEKDAYS.map((day, dayIndex) => [day, (profile.budgetMinutes?.[dayIndex] ?? 0) * 60]),
    ),
    Shared: profile.isBudgetShared,
  });
  const timeValues = listTimeValues(profile).map(
    ([Time, Action]) => `<TimeValue>${renderFields({ Time, Action })}</TimeValue>`,
  );
  return `<FilterProfile>${fields}<TimeTable>${timeValues.join('')}</TimeTable></FilterProfile>`;
}

/** The actions of FRITZ!OS 7.20. */
export function installHostFilter({ tr064 }: RouterCore, family: FakeFamily, tickets: FakeTickets) {
  tr064.addAction(SERVICE, 'DisallowWANAccessByIP', {
    right: 'App',
    inputs: ['NewIPv4Address', 'NewDisallow'],
    isWrite: true,
    handleAction: ({ NewIPv4Address, NewDisallow }) =>
      /^[01]$/.test(NewDisallow)
        ? family.setBlocked(getHost(family, NewIPv4Address), NewDisallow === '1')
        : throwFault(600),
  });
  tr064.addAction(SERVICE, 'MarkTicket', {
    right: 'App',
    isWrite: true,
    handleAction: () => ({ NewTicketID: tickets.markNext() ?? throwFault(714) }),
  });
  tr064.addAction(SERVICE, 'GetTicketIDStatus', {
    right: 'App',
    inputs: ['NewTicketID'],
    handleAction: ({ NewTicketID }) => ({
      NewTicketIDStatus:
        tickets.entries.find(({ code }) => code === NewTicketID)?.status ?? throwFault(402),
    }),
  });
  tr064.addAction(SERVICE, 'DiscardAllTickets', {
    right: 'App',
    isWrite: true,
    handleAction: () => tickets.replaceAll(),
  });
}

/** The actions that FRITZ!OS 8.20 adds. */
export function installProfileActions({ tr064 }: RouterCore, family: FakeFamily): void {
  function describeTime(host: FakeHost) {
    const usage = family.getUsage(host);
    return {
      NewTimeUsed: usage.usedMinutes * 60,
      NewTimeMax: usage.maxMinutes * 60,
      NewTicketsInAdvance: usage.reservedTicketCount,
      NewTicketValid: usage.runningTicketMinutes,
    };
  }

  tr064.addAction(SERVICE, 'GetFilterProfiles', {
    right: 'App',
    handleAction: () => ({
      NewFilterProfileList: `<FilterProfileList>${family.profiles.map(renderProfile).join('')}</FilterProfileList>`,
    }),
  });
  tr064.addAction(SERVICE, 'GetHostEntryByIP', {
    right: 'App',
    inputs: ['NewIPv4Address'],
    handleAction({ NewIPv4Address }) {
      const host = getHost(family, NewIPv4Address);
      const { isShared, isDenied } = family.getUsage(host);
      return {
        NewHostName: host.name,
        NewFilterProfileID: family.getListedAccess(host).profileId,
        ...describeTime(host),
        NewIsTimeShared: isShared,
        NewWANAccess: host.isBlocked || isDenied ? 'denied' : 'granted',
      };
    },
  });
  tr064.addAction(SERVICE, 'AddHostEntryToFilterProfile', {
    right: 'App',
    inputs: ['NewIPv4Address', 'NewFilterProfileID'],
    isWrite: true,
    handleAction({ NewIPv4Address, NewFilterProfileID }) {
      if (!family.assignProfile(getHost(family, NewIPv4Address), NewFilterProfileID)) {
        throwFault(820);
      }
    },
  });
  tr064.addAction(SERVICE, 'AddTicketTimeToHostEntryByIP', {
    right: 'App',
    inputs: ['NewIPv4Address'],
    isWrite: true,
    handleAction({ NewIPv4Address }) {
      const host = getHost(family, NewIPv4Address);
      if (!family.getListedAccess(host).isTicketAvailable) {
        throwFault(820);
      }
      family.addTicketTime(host);
      return describeTime(host);
    },
  });
}

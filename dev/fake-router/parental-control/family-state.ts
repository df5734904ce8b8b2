import type { FakeHosts } from '../hosts';
import type { FakeHost, HostAccess } from '../hosts/sample-hosts';
import { createSampleProfiles, SAMPLE_MEMBERS, type FakeProfile } from './sample-family';

const HOST_LIST_LAG_MS = 13_000;
const TICKET_MINUTES = 45;

/** Returns the plan as `[minute of the week, action]` pairs in ascending order. */
export function listTimeValues({ time, timerItems }: FakeProfile): [number, number][] {
  if (time !== 'limited') {
    return [[0, Number(time === 'unlimited')]];
  }
  return timerItems
    .flatMap(item => {
      const [clock = 0, action = 0, dayMask = 0] = item.split(';').map(Number);
      const minuteOfDay = Math.floor(clock / 100) * 60 + (clock % 100);
      return [0, 1, 2, 3, 4, 5, 6]
        .filter(dayIndex => dayMask & (2 ** dayIndex))
        .map((dayIndex): [number, number] => [dayIndex * 1440 + minuteOfDay, action]);
    })
    .sort(([first], [second]) => first - second);
}

/** The profiles, and what they mean for each host. A host's own fields hold its true state. */
export class FakeFamily {
  profiles = createSampleProfiles();
  /** Minutes since Monday 0:00. It stays at Wednesday 16:00, so no result depends on the real time. */
  minuteOfWeek = 2 * 1440 + 16 * 60;
  /** By MAC address, like `extraMinutes`. */
  readonly usedMinutes = new Map<string, number>();
  readonly extraMinutes = new Map<string, number>();
  /** No source says whether a ticket extends a shared budget for all devices. */
  sharesExtraTime = true;
  /** A test replaces this to imitate a firmware whose profile form differs. */
  transformForm = (html: string) => html;
  private readonly staleBlockStates = new Map<string, { isBlocked: boolean; endsAt: number }>();

  constructor(readonly hosts: FakeHosts) {
    this.assignSampleMembers();
    hosts.getAccess = host => this.getListedAccess(host);
  }

  /** Call it again after `hosts.loadSamples`, which replaces the hosts. */
  assignSampleMembers(): void {
    for (const { hostName, profileId, usedMinutes } of SAMPLE_MEMBERS) {
      const host = this.hosts.getByName(hostName);
      host.profileId = profileId;
      this.usedMinutes.set(host.mac, usedMinutes);
    }
  }

  findProfile(id: string | null): FakeProfile | undefined {
    return this.profiles.find(profile => profile.id === id);
  }

  getProfileByName(name: string): FakeProfile {
    const profile = this.profiles.find(candidate => candidate.name === name);
    if (!profile) {
      throw new Error(`No profile has the name ${name}`);
    }
    return profile;
  }

  listMembers(profileId: string): FakeHost[] {
    return this.hosts.entries.filter(host => host.profileId === profileId);
  }

  listBlockedNames(): string[] {
    return this.hosts.entries.filter(host => host.isBlocked).map(host => host.name);
  }

  setBlocked(host: FakeHost, isBlocked: boolean): void {
    this.staleBlockStates.set(host.mac, {
      isBlocked: this.isListedAsBlocked(host),
      endsAt: Date.now() + HOST_LIST_LAG_MS,
    });
    host.isBlocked = isBlocked;
  }

  /** Returns false for an unknown profile, and for the guest profile on a home network host. */
  assignProfile(host: FakeHost, profileId: string): boolean {
    const isAllowed =
      Boolean(this.findProfile(profileId)) && host.isGuest === (profileId === 'filtprof2');
    if (isAllowed) {
      host.profileId = profileId;
    }
    return isAllowed;
  }

  addTicketTime(host: FakeHost): void {
    for (const { mac } of this.sharesExtraTime ? this.listBudgetSharers(host) : [host]) {
      this.extraMinutes.set(mac, (this.extraMinutes.get(mac) ?? 0) + TICKET_MINUTES);
    }
  }

  /** `maxMinutes` is 0 without a limit. */
  getUsage(host: FakeHost) {
    const profile = this.findProfile(host.profileId);
    const dayIndex = Math.floor(this.minuteOfWeek / 1440);
    const budget = profile?.time === 'limited' ? profile.budgetMinutes?.[dayIndex] : undefined;
    const usedMinutes = this.listBudgetSharers(host).reduce(
      (sum, { mac }) => sum + (this.usedMinutes.get(mac) ?? 0),
      0,
    );
    const extraMinutes = this.extraMinutes.get(host.mac) ?? 0;
    const timeValues = profile ? listTimeValues(profile) : [];
    const [, action] =
      timeValues.findLast(([minute]) => minute <= this.minuteOfWeek) ?? timeValues.at(-1) ?? [];
    const isOverLimit = action === 0 || usedMinutes >= (budget ?? Infinity);
    return {
      usedMinutes,
      maxMinutes: (budget ?? 0) % 1440,
      runningTicketMinutes: isOverLimit ? extraMinutes : 0,
      reservedTicketCount: isOverLimit ? 0 : extraMinutes / TICKET_MINUTES,
      isShared: profile?.isBudgetShared ?? false,
      isDenied: host.isDeniedByProfile || (isOverLimit && extraMinutes === 0),
    };
  }

  getListedAccess(host: FakeHost): HostAccess {
    const { isDenied, maxMinutes } = this.getUsage(host);
    return {
      isBlocked: this.isListedAsBlocked(host),
      isDeniedByProfile: isDenied,
      // As on FRITZ!OS 8.25, a host that returned to the standard profile is reported as a guest.
      profileId:
        host.profileId === 'filtprof1' && this.usedMinutes.has(host.mac)
          ? 'filtprof2'
          : host.profileId,
      isTicketAvailable: isDenied || maxMinutes > 0,
    };
  }

  private isListedAsBlocked(host: FakeHost): boolean {
    const staleState = this.staleBlockStates.get(host.mac);
    return staleState && Date.now() < staleState.endsAt ? staleState.isBlocked : host.isBlocked;
  }

  private listBudgetSharers(host: FakeHost): FakeHost[] {
    return this.findProfile(host.profileId)?.isBudgetShared
      ? this.listMembers(host.profileId)
      : [host];
  }
}

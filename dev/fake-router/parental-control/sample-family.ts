export interface FakeProfile {
  id: string;
  name: string;
  time: 'unlimited' | 'limited' | 'never';
  /** `HHMM;<action>;<day mask>` */
  timerItems: string[];
  /** Minutes for Monday to Sunday. Undefined without a budget. */
  budgetMinutes: number[] | undefined;
  isBudgetShared: boolean;
  isGuestNetworkDenied: boolean;
  /** Undefined while the site filter is off. */
  filterType: 'black' | 'white' | undefined;
  hasYouthProtection: boolean;
  blockedApplications: string;
}

export const BUILT_IN_TYPES: Record<string, string | undefined> = {
  filtprof1: 'Standard',
  filtprof2: 'Guest',
  filtprof3: 'Unrestricted',
};

export function createProfile(id: string, fields: Partial<FakeProfile> = {}): FakeProfile {
  return {
    id,
    name: '',
    time: 'unlimited',
    timerItems: ['0000;1;1'],
    budgetMinutes: undefined,
    isBudgetShared: false,
    isGuestNetworkDenied: false,
    filterType: undefined,
    hasYouthProtection: false,
    blockedApplications: '',
    ...fields,
  };
}

export function createSampleProfiles(): FakeProfile[] {
  const childRules = {
    time: 'limited',
    isBudgetShared: true,
    isGuestNetworkDenied: true,
    filterType: 'black',
    hasYouthProtection: true,
  } as const;
  return [
    createProfile('filtprof1', { name: 'Standard' }),
    createProfile('filtprof2', { name: 'Gast' }),
    createProfile('filtprof3', { name: 'Unbeschränkt' }),
    createProfile('filtprof4101', {
      ...childRules,
      name: 'Mia',
      timerItems: ['0700;1;127', '2030;0;127'],
      budgetMinutes: [60, 60, 60, 60, 60, 60, 60],
      blockedApplications: '3,7',
    }),
    createProfile('filtprof4102', {
      ...childRules,
      name: 'Jonas',
      timerItems: ['0630;1;31', '0800;1;96', '2130;0;79', '2300;0;48'],
      budgetMinutes: [90, 90, 90, 90, 120, 180, 180],
    }),
  ];
}

/** Each child's devices with their minutes online today, by host name. */
export const SAMPLE_MEMBERS = [
  { hostName: 'Mia’s tablet', profileId: 'filtprof4101', usedMinutes: 28 },
  { hostName: 'Mia’s phone', profileId: 'filtprof4101', usedMinutes: 8 },
  { hostName: 'Jonas’s console', profileId: 'filtprof4102', usedMinutes: 55 },
  { hostName: 'Jonas’s phone', profileId: 'filtprof4102', usedMinutes: 30 },
  { hostName: 'Jonas’s laptop', profileId: 'filtprof4102', usedMinutes: 0 },
];

export function createSampleSiteLists() {
  return {
    black: ['casino.example', 'chatroom.example', 'clips.example', 'lootboxes.example'],
    white: ['homework.example', 'kids-search.example', 'xn--bcherei-n2a.example'],
  };
}

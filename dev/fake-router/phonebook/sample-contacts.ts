import { HOME_PHONES, KNOWN_PARTIES, UNKNOWN_NUMBERS } from '../sample-household';
import type { FakeContact, FakeContactFields } from './contact';

const { anna, arne, bakery, dentist, deniz, garage, grandma, school } = KNOWN_PARTIES;

function createFakeContact(
  { name, number }: { name: string; number: string },
  type = 'home',
): FakeContactFields {
  return { name, numbers: [{ number, type }] };
}

/** The router lists these in every phone book, and refuses to read or change them. */
export const INTERNAL_CONTACTS: FakeContact[] = [
  createFakeContact({ name: 'All (Broadcast)', number: '**9' }, 'intern'),
  createFakeContact({ name: 'Alarm 1', number: '**41' }, ''),
  ...HOME_PHONES.map(({ name }, index) =>
    createFakeContact({ name, number: `**61${index}` }, 'intern'),
  ),
].map((contact, index) => ({ ...contact, uniqueId: index + 1 }));

export const HOUSEHOLD_CONTACTS: FakeContactFields[] = [
  {
    name: anna.name,
    numbers: [
      { number: anna.number, type: 'mobile', quickdial: '1' },
      { number: '+49 30 23125-103', type: 'home' },
    ],
    isVip: true,
    email: 'anna@weber.example',
    imagePath: '/var/InternerSpeicher/FRITZ/fonpix/1767225600-0.jpg',
  },
  {
    name: arne.name,
    numbers: [
      { number: arne.number, type: 'home' },
      { number: '', type: 'mobile' },
    ],
  },
  createFakeContact(bakery, 'work'),
  {
    name: dentist.name,
    numbers: [
      { number: dentist.number, type: 'work' },
      { number: '030 23125199', type: 'fax_work' },
    ],
  },
  createFakeContact(deniz, 'work'),
  createFakeContact(garage, 'work'),
  { ...createFakeContact(grandma), isVip: true },
  createFakeContact(school, 'work'),
];

export const ONLINE_CONTACTS = [
  createFakeContact({ name: 'Émilie Laurent', number: '+49 171 3920015' }, 'mobile'),
  createFakeContact({ name: 'Özlem Aydın', number: '+49 69 90009210' }, 'work'),
  createFakeContact({ name: 'Tom Fischer', number: '+49 40 66969310' }),
];

export const BARRED_CONTACTS = [
  createFakeContact({ name: 'Energy contract sales', number: UNKNOWN_NUMBERS.advertiser }),
  createFakeContact({ name: 'Premium-rate numbers', number: '0900*' }),
  createFakeContact({ name: '03023125666', number: '03023125666' }),
];

const FIRST_NAMES = ['Änne', 'Bernd', 'Clara', 'Jürgen', 'Lena', 'Mehmet', 'Paul', 'Zoë'];
const LAST_NAMES = ['Müller', 'Schmidt', 'Groß', 'Nowak', 'Öztürk', 'Becker', 'Wagner'];

/** Returns contacts with distinct names and numbers, for large books. */
export function generateContacts(count: number): FakeContactFields[] {
  return Array.from({ length: count }, (_, index) => ({
    name: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]} ${index}`,
    numbers: [{ number: `+49 30 ${2_000_000 + index * 37}`, type: 'home' }],
  }));
}

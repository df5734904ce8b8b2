import { createPhonebook } from '../../../dev/testing/create-phonebook';
import { createContactSearch, getContactSection } from './contact-search';

const { entries } = createPhonebook({
  Zoë: ['+49 40 66969-310'],
  '24h Taxi': [],
  Özlem: [],
  anna: [],
  Paul: [],
});
const searchContacts = createContactSearch(entries, { countryCode: '49', areaCode: '030' });

test('sorts without regard to case and accents, with other characters last', () => {
  expect(searchContacts('').map(getContactSection)).toEqual(['A', 'O', 'P', 'Z', '#']);
});

test.each(['ZOE', '040 / 669', '0049 40 66969310'])('finds a contact by %j', query => {
  expect(searchContacts(query)).toMatchObject([{ name: 'Zoë' }]);
});

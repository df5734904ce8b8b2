import { createSearchKey, createSearchMatcher } from './search';

const BERLIN = { countryCode: '49', areaCode: '030' };
const BAKERY = createSearchKey('Bäckerei Groß', ['23125110'], BERLIN);

test.each([
  '',
  ' bäck ',
  'BACKEREI',
  'baeckerei',
  'gross back',
  '23125 110',
  '030/2312',
  '+49 30 23125',
])('matches the query %j', query => {
  expect(createSearchMatcher(query, BERLIN)(BAKERY)).toBe(true);
});

test.each(['metzger', 'gross metzger', '040', '.*'])('does not match the query %j', query => {
  expect(createSearchMatcher(query, BERLIN)(BAKERY)).toBe(false);
});

test('matches a typographic apostrophe with a typed one', () => {
  expect(createSearchMatcher("mia's")(createSearchKey('Mia’s tablet'))).toBe(true);
});

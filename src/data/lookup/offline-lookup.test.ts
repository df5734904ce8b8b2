import { createOfflineLookup } from './offline-lookup';

const lookup = createOfflineLookup('en');

test.each([
  ['+494066969123', 'Hamburg', 53.55, 9.99],
  ['+4933512345', 'Frankfurt (Oder)', 52.35, 14.55],
  ['+4315123456', 'Vienna', 48.21, 16.37],
  ['+41441234567', 'Zurich', 47.37, 8.55],
])('locates %s in %s', (number, city, lat, lon) => {
  expect(lookup.lookUpNumber(number)).toMatchObject({
    city,
    position: { lat, lon, precision: 'city' },
  });
});

test('marks a position from neighbouring area codes as approximate', () => {
  expect(lookup.lookUpNumber('+49468412345').position?.precision).toBe('area');
});

test('returns only the country outside Germany, Austria and Switzerland', () => {
  expect(lookup.lookUpNumber('+442079460123')).toMatchObject({
    city: undefined,
    country: 'United Kingdom',
    position: { precision: 'country' },
  });
});

test.each([
  ['+491713920077', 'T-Mobile'],
  ['+436641234567', 'A1 TA'],
  ['+41791234567', 'Swisscom'],
])('returns the mobile network of %s', (number, expectedNetwork) => {
  expect(lookup.lookUpNumber(number).network).toBe(expectedNetwork);
});

test('returns German names', () => {
  expect(createOfflineLookup('de').lookUpNumber('+498999998120')).toMatchObject({
    city: 'München',
    country: 'Deutschland',
  });
});

test('returns nothing for an unassigned country code', () => {
  expect(lookup.lookUpNumber('+999123456')).toEqual({});
});

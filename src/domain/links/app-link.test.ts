import { assert, property, string } from 'fast-check';
import { formatAppLink, parseAppLink, type AppLink } from './app-link';

test('formats a link without an item', () => {
  expect(formatAppLink({ routerId: 'r1', target: 'missed-calls' })).toBe(
    'boxline://routers/r1/missed-calls',
  );
});

test('percent-encodes the item id', () => {
  expect(formatAppLink({ routerId: 'r1', target: 'smart-device', itemId: '08761 0000434' })).toBe(
    'boxline://routers/r1/smart-device/08761%200000434',
  );
});

test('parses a voicemail link without an item', () => {
  expect(parseAppLink('boxline://routers/r1/voicemail')).toEqual({
    routerId: 'r1',
    target: 'voicemail',
  });
});

test.each([
  ['another scheme', 'https://routers/r1/calls'],
  ['no router', 'boxline://routers//calls'],
  ['an unknown target', 'boxline://routers/r1/restart'],
  ['a missing item id', 'boxline://routers/r1/fax'],
  ['a malformed escape', 'boxline://routers/r1/fax/%E0%A4%A'],
])('rejects a URL with %s', (_description, url) => {
  expect(parseAppLink(url)).toBeUndefined();
});

test('parses every formatted link back', () => {
  const text = string({ minLength: 1, unit: 'grapheme' });
  assert(
    property(text, text, (routerId, itemId) => {
      const link: AppLink = { routerId, target: 'fax', itemId };
      expect(parseAppLink(formatAppLink(link))).toEqual(link);
    }),
  );
});

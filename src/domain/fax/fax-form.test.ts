import fc from 'fast-check';
import { parseFaxNumber } from './fax-form';

const BERLIN = { countryCode: '49', areaCode: '030' };

test.each([
  '03023125199',
  ' 030 / 23125-199 ',
  '+49 (0)30 23125 199',
  '0049 30 23125199',
  '23125199',
  'Fax: (030) 23125199',
  'tel:+493023125199',
])('dials %j as a domestic number with its area code', text => {
  expect(parseFaxNumber(text, BERLIN)).toBe('03023125199');
});

test('dials a foreign number with 00', () => {
  expect(parseFaxNumber('+44 20 7946 0123', BERLIN)).toBe('00442079460123');
});

test('keeps the digits while the region is unknown', () => {
  expect(parseFaxNumber('030 23125199', {})).toBe('03023125199');
});

test.each(['', '12', '030 2312519O', '#96*5*', '0301234, 0305678', '1'.repeat(21)])(
  'rejects %j',
  text => {
    expect(parseFaxNumber(text, BERLIN)).toBeUndefined();
  },
);

test('returns only digits for any text', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\d +()"\r\n*-]{0,24}$/), text => {
      expect(parseFaxNumber(text, BERLIN) ?? '').toMatch(/^\d*$/);
    }),
  );
});

import fc from 'fast-check';
import {
  formatPhoneNumber,
  normalizePhoneNumber,
  parsePhoneNumber,
  parseTypedNumber,
} from './phone-number';

const BERLIN = { countryCode: '49', areaCode: '030' };

test.each([
  '+49 30 23125-103',
  '+49 (0)30 23125103',
  '0049 30 23125103',
  '030/23125103',
  '(030) 23125 103',
  '23125103',
])('normalises %s to E.164', text => {
  expect(normalizePhoneNumber(text, BERLIN)).toBe('+493023125103');
});

test.each(['41', '43', '49'])(
  'normalises a domestic number of +%s as the parser does',
  countryCode => {
    fc.assert(
      fc.property(fc.stringMatching(/^0[1-9]\d{5,11}$/), text => {
        const region = { countryCode };
        expect(normalizePhoneNumber(text, region)).toBe(parsePhoneNumber(text, region)?.number);
      }),
    );
  },
);

test.each(['112', '116117', '**610', ''])('leaves the code %j as it is', code => {
  expect(normalizePhoneNumber(code, BERLIN)).toBe(code);
});

test('keeps the dialled digits when the country is unknown', () => {
  expect(normalizePhoneNumber('030 23125103', {})).toBe('03023125103');
});

test('keeps the dialled digits when the router reports an unassigned country code', () => {
  expect(normalizePhoneNumber('030 23125103', { countryCode: '99' })).toBe('03023125103');
});

test('formats a domestic number without the country code', () => {
  expect(formatPhoneNumber('+494066969123', BERLIN)).toBe('040 66969123');
});

test('formats a foreign number with its country code', () => {
  expect(formatPhoneNumber('00442079460123', BERLIN)).toBe('+44 20 7946 0123');
});

test('returns only dial characters for any input', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      expect(normalizePhoneNumber(text, BERLIN)).toMatch(/^\+?[\d*#]*$/);
    }),
  );
});

test.each([
  ' +49 30 23125-103 ',
  '(+49) 30 / 23125.103',
  '+49 (0)30 23125\u2013103',
  'tel:+49-30-23125103',
  '\u202a+49\u00a030 23125103\u202c',
])('reads the typed number %j', text => {
  expect(parseTypedNumber(text)).toBe('+493023125103');
});

test.each(['', '+', '**', '030 CALL ME', '030 123, 040 456', '+4930123 +4940456', '1'.repeat(33)])(
  'rejects the typed text %j',
  text => {
    expect(parseTypedNumber(text)).toBeUndefined();
  },
);

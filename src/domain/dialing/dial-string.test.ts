import fc from 'fast-check';
import { createCallthroughDialString, createTelUrl } from './dial-string';

const BERLIN = { countryCode: '49', areaCode: '030' };
const SETTINGS = { accessNumber: '03023125901', pin: '0815', showLandline: true };

test('dials the access number, the PIN and the target with pauses and a final #', () => {
  expect(createCallthroughDialString(SETTINGS, '0221 4710140', BERLIN)).toBe(
    '+493023125901,,0815,02214710140#',
  );
});

test('puts *31# among the tones, before the target', () => {
  expect(
    createCallthroughDialString({ ...SETTINGS, showLandline: false }, '02214710140', BERLIN),
  ).toBe('+493023125901,,0815,*31#02214710140#');
});

test.each([
  ['+49 (0)221 4710140', '+493023125901,,0815,02214710140#'],
  ['+43 1 2345678', '+493023125901,,0815,004312345678#'],
])('replaces the plus sign of the target %s', (target, expected) => {
  expect(createCallthroughDialString(SETTINGS, target, BERLIN)).toBe(expected);
});

test('lets no target add anything but tones to the URL', () => {
  fc.assert(
    fc.property(fc.string(), target => {
      expect(createTelUrl(createCallthroughDialString(SETTINGS, target, BERLIN))).toMatch(
        /^tel:\+493023125901,,0815,([\d*]|%23)*%23$/,
      );
    }),
  );
});

import { createBlockRule } from '../../../dev/testing/create-phonebook';
import { coversNumber, createBlockFormSchema } from './block-rule';

const BERLIN = { countryCode: '49', areaCode: '030' };
const schema = createBlockFormSchema(BERLIN);

test.each([
  ['+49 (0)30 23125-666', '03023125666'],
  ['23125666', '03023125666'],
  [' 0900 * ', '0900*'],
  ['+43*', '0043*'],
])('spells the input %j as %s', (number, expectedNumber) => {
  expect(schema.parse({ number, reason: ' ' })).toEqual({ number: expectedNumber });
});

test.each(['', '*', '0*', '+49*', '09*00', '0900**', '**610', 'spam'])(
  'rejects the input %j',
  number => {
    expect(schema.safeParse({ number, reason: '' }).success).toBe(false);
  },
);

test.each([
  ['+49 30 23125666', '03023125666', true],
  ['0900*', '09001*', true],
  ['09001*', '0900*', false],
  ['0302312', '03023125666', false],
])('decides whether the rule %s covers %s: %s', (ruleNumber, number, expectedResult) => {
  expect(coversNumber(createBlockRule(ruleNumber), number, BERLIN)).toBe(expectedResult);
});

import { isAllowedAt, isEditablePlan, moveWindowEdge, toTimePlan } from './time-plan';

const EVENING = { start: 1080, end: 1200 };

test('carries the last state of the week into Monday', () => {
  const plan = toTimePlan([
    { minuteOfWeek: 60, isAllowed: false },
    { minuteOfWeek: 9960, isAllowed: true },
  ]);

  expect(plan).toEqual([[{ start: 0, end: 60 }], [], [], [], [], [], [{ start: 1320, end: 1440 }]]);
});

test('does not edit a plan with two windows on one day', () => {
  expect(isEditablePlan([[{ start: 420, end: 480 }, EVENING], [], [], [], [], [], []])).toBe(false);
});

test.each([
  ['2027-01-10T17:59:00', false],
  ['2027-01-10T18:00:00', true],
  ['2027-01-10T20:00:00', false],
  ['2027-01-11T18:00:00', false],
])('a plan for Sunday from 18:00 to 20:00 allows %s: %s', (dateTime, expected) => {
  expect(isAllowedAt([[], [], [], [], [], [], [EVENING]], dateTime)).toBe(expected);
});

test.each([
  ['start', 1230, { start: 1230, end: 1245 }],
  ['start', 1440, { start: 1425, end: 1440 }],
  ['start', -15, { start: 0, end: 1200 }],
  ['end', 0, { start: 0, end: 15 }],
  ['end', 1455, { start: 1080, end: 1440 }],
] as const)('moving the %s to minute %i leaves a valid window', (edge, minutes, expected) => {
  expect(moveWindowEdge(EVENING, edge, minutes)).toEqual(expected);
});

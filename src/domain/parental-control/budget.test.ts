import { decreaseBudget, getDailyMinutes, increaseBudget } from './budget';

test.each([
  [60, 75],
  [50, 60],
  [720, 1440],
  [1440, 1440],
])('increases %i minutes to %i', (minutes, expected) => {
  expect(increaseBudget(minutes)).toBe(expected);
});

test.each([
  [50, 45],
  [15, 15],
])('decreases %i minutes to %i', (minutes, expected) => {
  expect(decreaseBudget(minutes)).toBe(expected);
});

test.each([
  [[60, 60, 60, 60, 60, 60, 60], 60],
  [[60, 60, 60, 60, 60, 90, 90], undefined],
  [[1440, 1440, 1440, 1440, 1440, 1440, 1440], undefined],
])('dailyMinutes of %j is %s', (budgetMinutes, expected) => {
  expect(getDailyMinutes(budgetMinutes)).toBe(expected);
});

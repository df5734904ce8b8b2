import { createStatSeries } from '../../../dev/testing/create-smart-device';
import {
  downsampleSeries,
  slicePeriod,
  sumByHour,
  summarizeValues,
  sumValues,
} from './stat-series';

test('the sum of gaps is unknown, not 0', () => {
  expect(sumValues([null, null])).toBeNull();
});

test('a gap does not count towards the summary', () => {
  expect(summarizeValues([20, null, 23])).toEqual({ average: 21.5, lowest: 20, highest: 23 });
});

test('a week is the newest 7 daily values', () => {
  const series = createStatSeries({ values: [1, 2, 3, 4, 5, 6, 7, 8, 9], stepSec: 86_400 });

  expect(slicePeriod(series, 'week').values).toEqual([3, 4, 5, 6, 7, 8, 9]);
});

test('adds quarter hours up to clock hours', () => {
  const series = createStatSeries({
    values: [null, 1, 2, 3, 4, 20, 30],
    endsAt: Date.parse('2027-01-08T12:20Z'),
  });

  expect(sumByHour(series)).toMatchObject({
    values: [null, 10, 50],
    endsAt: Date.parse('2027-01-08T12:00Z'),
  });
});

test('downsampling averages from the newest value, and keeps gaps', () => {
  const series = createStatSeries({ values: [10, null, null, 20, 22], stepSec: 3600 });

  expect(downsampleSeries(series, 3)).toMatchObject({ values: [10, null, 21], stepSec: 7200 });
});

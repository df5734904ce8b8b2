import { createStatSeries } from '../../../dev/testing/create-smart-device';
import { HOUR_MS } from './stat-series';
import {
  createHistorySeries,
  EMPTY_TEMPERATURE_HISTORY,
  isRecordingDue,
  mergeTemperatures,
} from './temperature-history';

const NOW = Date.parse('2027-01-08T12:20Z');

test('keeps the last sample of each hour', () => {
  const series = createStatSeries({ values: [18, 19, null, 20, 21], endsAt: NOW });

  expect(mergeTemperatures(EMPTY_TEMPERATURE_HISTORY, series, NOW).values).toEqual([19, 21]);
});

test('leaves a gap between two recordings that do not overlap', () => {
  const history = { values: [18], recordedAt: NOW - 3 * HOUR_MS };
  const series = createStatSeries({ values: [21], endsAt: NOW });

  expect(mergeTemperatures(history, series, NOW).values).toEqual([18, null, null, 21]);
});

test('keeps recorded values that the router has lost in a restart', () => {
  const history = { values: [18, 19], recordedAt: NOW };
  const series = createStatSeries({ values: [null, null, null, 21], endsAt: NOW });

  expect(mergeTemperatures(history, series, NOW).values).toEqual([18, 21]);
});

test('keeps 0 °C as a value', () => {
  const series = createStatSeries({ values: [0], endsAt: NOW });

  expect(mergeTemperatures(EMPTY_TEMPERATURE_HISTORY, series, NOW).values).toEqual([0]);
});

test('keeps at most 31 days', () => {
  const history = { values: Array<number>(744).fill(18), recordedAt: NOW - 12 * HOUR_MS };
  const series = createStatSeries({ values: [21], endsAt: NOW });

  expect(mergeTemperatures(history, series, NOW).values).toHaveLength(744);
});

test('a week has gaps for the hours since the last recording', () => {
  const history = { values: [18, 19], recordedAt: NOW - 2 * HOUR_MS };

  const series = createHistorySeries(history, { ain: '1', period: 'week' }, NOW);

  expect(series.values.slice(163)).toEqual([null, 18, 19, null, null]);
});

test.each([
  [11.9, false],
  [12, true],
  [-48, true],
])('%d hours after a recording, the next one is due: %s', (hourCount, expectedIsDue) => {
  expect(isRecordingDue({ values: [], recordedAt: NOW }, NOW + hourCount * HOUR_MS)).toBe(
    expectedIsDue,
  );
});

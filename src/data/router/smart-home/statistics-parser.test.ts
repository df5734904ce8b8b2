import fc from 'fast-check';
import { parseDeviceStatistics } from './statistics-parser';

const NOW = 1_800_000_000_000;

function parseStatistics(content: string) {
  return parseDeviceStatistics(`<devicestats>${content}</devicestats>`, '01234 0000001', NOW);
}

function parseTemperatures(values: string, attributes = '') {
  return parseStatistics(
    `<temperature><stats grid="900" ${attributes}>${values}</stats></temperature>`,
  ).temperature;
}

test('reads "215,-15,-,-" as two gaps, -1.5 and 21.5, oldest first', () => {
  expect(parseTemperatures('215,-15,-,-')?.values).toEqual([null, null, -1.5, 21.5]);
});

test('selects the daily energy by its grid, not by its position', () => {
  const statistics = parseStatistics(
    '<energy><stats grid="2678400">9000,8000</stats><stats grid="86400">30,0</stats></energy>',
  );

  expect(statistics.dailyEnergy?.values).toEqual([0, 30]);
});

test.each([
  ['datatime="1799999000"', 1_799_999_000_000],
  ['datatime="1900000000"', NOW],
  ['datatime="0"', NOW],
  ['', NOW],
])('a series with %j ends at %d', (attributes, expectedEndsAt) => {
  expect(parseTemperatures('215', attributes)?.endsAt).toBe(expectedEndsAt);
});

test('a disconnected device has no series', () => {
  expect(parseStatistics('<temperature></temperature><energy/>')).toEqual({});
});

test('reads any sequence of values and gaps', () => {
  fc.assert(
    fc.property(
      fc.array(fc.option(fc.integer({ min: -400, max: 600 })), { minLength: 1 }),
      samples => {
        const text = samples.map(sample => sample ?? '-').join();
        expect(parseTemperatures(text)?.values).toEqual(
          samples.map(sample => sample && sample / 10).reverse(),
        );
      },
    ),
  );
});

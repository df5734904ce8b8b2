import { SAMPLE_AINS } from '../../../dev/testing/smart-home-app';
import { startTestApp } from '../../../dev/testing/test-app';
import { getTemperatureHistoryStore } from '../../data/store/smart-home.store';
import { defineIntradayEnergyQuery, defineStatisticsQuery } from './device-statistics.query';

test('fetching the statistics extends the temperature history', async () => {
  const { app, routerId } = await startTestApp();

  await defineStatisticsQuery(SAMPLE_AINS.thermostat).fetch(app, routerId);

  const history = getTemperatureHistoryStore(app.storage, routerId, SAMPLE_AINS.thermostat);
  expect(history.getState().values).toContain(20.5);
});

test('reads the quarter hours of a day from the REST interface, oldest first', async () => {
  const { app, routerId } = await startTestApp();

  const series = await defineIntradayEnergyQuery(SAMPLE_AINS.socket).fetch(app, routerId);

  expect(series?.values.slice(93)).toEqual([8, 15, 7]);
});

test('has no intraday energy on a router without the REST interface', async () => {
  const { app, routerId } = await startTestApp({ profile: '7490' });

  expect(await defineIntradayEnergyQuery(SAMPLE_AINS.socket).fetch(app, routerId)).toBeNull();
});

test('ignores the series in which a meter reports its whole reading', async () => {
  const { app, routerId } = await startTestApp();

  expect(await defineIntradayEnergyQuery(SAMPLE_AINS.meter).fetch(app, routerId)).toBeNull();
});

test.each(['truncatedBody', 'unexpectedDocument'] as const)(
  'does not take the fault %s for empty statistics',
  async fault => {
    const { app, router, routerId } = await startTestApp();
    router.faults.inject('getbasicdevicestats', fault);

    await expect(
      defineStatisticsQuery(SAMPLE_AINS.socket).fetch(app, routerId),
    ).rejects.toMatchObject({ code: 'unexpectedReply' });
  },
);

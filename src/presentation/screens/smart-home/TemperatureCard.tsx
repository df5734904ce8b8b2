import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getTemperatureHistoryStore } from '../../../data/store/smart-home.store';
import {
  downsampleSeries,
  summarizeValues,
  type StatPeriod,
  type StatSeries,
} from '../../../domain/smart-home/stat-series';
import { createHistorySeries } from '../../../domain/smart-home/temperature-history';
import { formatCelsius } from '../../../i18n/format-measurement';
import {
  defineStatisticsQuery,
  STATISTICS_INTERVAL_MS,
} from '../../../infrastructure/queries/device-statistics.query';
import { AreaChart } from '../../components/AreaChart';
import { StatFigures } from '../../components/StatFigures';
import { useApp, useRouterId } from '../../hooks/useApp';
import { joinDetails } from '../../hooks/useFormat';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { StatisticsCard } from './StatisticsCard';
import { useTimeLabels } from './useTimeLabels';

// A phone's chart is about 280 points wide, so it cannot show more.
const MAX_CHART_VALUE_COUNT = 186;
const FIGURE_NAMES = ['average', 'lowest', 'highest'] as const;

function TemperatureChart({ series }: { series: StatSeries }) {
  const { t, i18n } = useTranslation();
  const { formatSampleTime, listAxisLabels } = useTimeLabels();
  const chartSeries = useMemo(() => downsampleSeries(series, MAX_CHART_VALUE_COUNT), [series]);
  const formatValue = (celsius: number | null = null) =>
    celsius === null ? t('smartHome.state.unknown') : formatCelsius(i18n.language, celsius);

  return (
    <AreaChart
      label={`${t('smartHome.statistics.temperature')}, ${t(`smartHome.statistics.ranges.${series.period}`)}`}
      values={chartSeries.values}
      axisLabels={listAxisLabels(chartSeries)}
      formatValue={formatValue}
      describeValue={index =>
        joinDetails(formatSampleTime(chartSeries, index), formatValue(chartSeries.values[index]))
      }
    />
  );
}

/** The day comes from the router, and the week and the month from the phone's own history. */
export function TemperatureCard({ ain }: { ain: string }) {
  const { t, i18n } = useTranslation();
  const [period, setPeriod] = useState<StatPeriod>('day');
  const query = useRouterQuery(defineStatisticsQuery(ain), {
    pollIntervalMs: STATISTICS_INTERVAL_MS,
  });
  const history = useStore(getTemperatureHistoryStore(useApp().storage, useRouterId(), ain));
  const daySeries = query.data?.temperature;
  const series = useMemo(
    () =>
      period === 'day' ? daySeries : createHistorySeries(history, { ain, period }, Date.now()),
    [ain, period, daySeries, history],
  );
  const summary = series && summarizeValues(series.values);

  return (
    <StatisticsCard
      title={t('smartHome.statistics.temperature')}
      period={period}
      query={query}
      hint={
        period !== 'day' && series?.values.includes(null)
          ? t('smartHome.statistics.historyHint')
          : undefined
      }
      onSelectPeriod={setPeriod}
    >
      {summary && (
        <>
          <StatFigures
            figures={FIGURE_NAMES.map(name => ({
              label: t(`smartHome.statistics.${name}`),
              value: formatCelsius(i18n.language, summary[name]),
            }))}
          />
          <TemperatureChart key={period} series={series} />
        </>
      )}
    </StatisticsCard>
  );
}

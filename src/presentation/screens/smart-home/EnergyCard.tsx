import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  slicePeriod,
  sumByHour,
  sumValues,
  type StatPeriod,
  type StatSeries,
} from '../../../domain/smart-home/stat-series';
import { calculateCost } from '../../../domain/smart-home/tariff';
import { formatEnergy, formatEuros, formatTariff } from '../../../i18n/format-measurement';
import {
  defineIntradayEnergyQuery,
  defineStatisticsQuery,
  STATISTICS_INTERVAL_MS,
} from '../../../infrastructure/queries/device-statistics.query';
import { ColumnChart } from '../../components/ColumnChart';
import { StatFigures } from '../../components/StatFigures';
import { joinDetails } from '../../hooks/useFormat';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { StatisticsCard } from './StatisticsCard';
import { useTimeLabels } from './useTimeLabels';

interface EnergyCardProps {
  ain: string;
  title: string;
  /** Null hides the cost. */
  eurosPerKwh: number | null;
}

function EnergyChart({ series }: { series: StatSeries }) {
  const { t, i18n } = useTranslation();
  const { formatSampleTime, listAxisLabels } = useTimeLabels();
  const formatValue = (wattHours: number | null) =>
    wattHours === null ? t('smartHome.state.unknown') : formatEnergy(i18n.language, wattHours);
  const columns = series.values.map((value, index) => ({
    value: value ?? undefined,
    description: joinDetails(formatSampleTime(series, index), formatValue(value)),
  }));
  return (
    <ColumnChart
      columns={columns}
      axisLabels={listAxisLabels(series)}
      formatMaximum={formatValue}
    />
  );
}

/** A day has hourly values where the router provides them, and otherwise its total as one value. */
function useEnergySeries(ain: string, period: StatPeriod) {
  const pollIntervalMs = STATISTICS_INTERVAL_MS;
  const isDay = period === 'day';
  const statistics = useRouterQuery(defineStatisticsQuery(ain), { pollIntervalMs });
  const intraday = useRouterQuery(defineIntradayEnergyQuery(ain), {
    pollIntervalMs,
    isEnabled: isDay,
  });
  if (isDay && (intraday.isPending || intraday.data)) {
    return { query: intraday, series: intraday.data && sumByHour(intraday.data) };
  }
  const dailyEnergy = statistics.data?.dailyEnergy;
  return { query: statistics, series: dailyEnergy && slicePeriod(dailyEnergy, period) };
}

export function EnergyCard({ ain, title, eurosPerKwh }: EnergyCardProps) {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const { formatSampleTime } = useTimeLabels();
  const [period, setPeriod] = useState<StatPeriod>('week');
  const { query, series } = useEnergySeries(ain, period);
  const totalWh = sumValues(series?.values ?? []);
  const isTotalOnly = series?.values.length === 1;

  function listFigures(energyWh: number) {
    const energy = {
      value: formatEnergy(language, energyWh),
      label: isTotalOnly ? formatSampleTime(series, 0) : t(`smartHome.statistics.ranges.${period}`),
    };
    if (eurosPerKwh === null) {
      return [energy];
    }
    const cost = {
      value: formatEuros(language, calculateCost(energyWh, eurosPerKwh)),
      label: t('smartHome.tariff.cost', { tariff: formatTariff(language, eurosPerKwh) }),
    };
    return [energy, cost];
  }

  return (
    <StatisticsCard
      title={title}
      period={period}
      query={query}
      hint={isTotalOnly ? t('smartHome.statistics.dayTotalOnly') : undefined}
      onSelectPeriod={setPeriod}
    >
      {series && totalWh !== null && (
        <>
          <StatFigures figures={listFigures(totalWh)} />
          {!isTotalOnly && <EnergyChart key={period} series={series} />}
        </>
      )}
    </StatisticsCard>
  );
}

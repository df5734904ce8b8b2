import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { roundToNearestHours } from 'date-fns/roundToNearestHours';
import { subDays } from 'date-fns/subDays';
import { useTranslation } from 'react-i18next';
import { toRouterDateTime } from '../../../domain/routers/router-time';
import { getSampleTime, HOUR_MS, type StatSeries } from '../../../domain/smart-home/stat-series';
import { useFormat } from '../../hooks/useFormat';
import { useRegion } from '../../hooks/useRegion';

const DAY_MS = 24 * HOUR_MS;
const MAX_AXIS_LABEL_COUNTS = { day: 5, week: 8, month: 4 };

function hasDailyValues(series: StatSeries): boolean {
  return series.stepSec * 1000 === DAY_MS;
}

/** Formats the times of schedules and charts on the router's clock. */
export function useTimeLabels() {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { utcOffsetMinutes } = useRegion();
  const datePattern = t('smartHome.datePattern');
  const toRouterDate = (timeMs: number) => parseISO(toRouterDateTime(timeMs, utcOffsetMinutes));

  /** Daily values step by calendar day, because a day can have 23 or 25 hours. */
  function getSampleDate(series: StatSeries, index: number): Date {
    return hasDailyValues(series)
      ? subDays(toRouterDate(series.endsAt), series.values.length - 1 - index)
      : toRouterDate(getSampleTime(series, index));
  }

  function formatAxisLabel(series: StatSeries, index: number): string {
    const date = getSampleDate(series, index);
    return series.period === 'day'
      ? format(roundToNearestHours(date), 'H:mm')
      : format(date, series.period === 'week' ? 'ccc' : datePattern, { locale });
  }

  return {
    /** Names the day only for a time that is more than 24 hours ahead. */
    formatUpcomingTime: (timeMs: number): string => {
      const pattern = timeMs - Date.now() < DAY_MS ? 'H:mm' : `${datePattern}, H:mm`;
      return format(toRouterDate(timeMs), pattern, { locale });
    },
    formatSampleTime: (series: StatSeries, index: number): string => {
      const pattern = hasDailyValues(series) ? `EEEE, ${datePattern}` : `ccc, ${datePattern}, H:mm`;
      return format(getSampleDate(series, index), pattern, { locale });
    },
    /** Returns evenly spaced labels from the first value to the last. */
    listAxisLabels: (series: StatSeries): string[] => {
      const labelCount = Math.min(MAX_AXIS_LABEL_COUNTS[series.period], series.values.length);
      const indexStep = (series.values.length - 1) / Math.max(labelCount - 1, 1);
      return Array.from({ length: labelCount }, (_, labelIndex) =>
        formatAxisLabel(series, Math.round(labelIndex * indexStep)),
      );
    },
  };
}

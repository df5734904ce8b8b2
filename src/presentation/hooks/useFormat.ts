import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhoneNumber } from '../../domain/phone-number';
import type { Region } from '../../domain/routers/region';
import {
  getCalendarDay,
  toRouterDateTime,
  type RouterDateTime,
} from '../../domain/routers/router-time';
import { useApp } from './useApp';
import { useRegion } from './useRegion';

/** Joins the parts of a subtitle, and leaves out the empty ones. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Formats seconds as `m:ss`. */
export function formatClock(totalSec: number): string {
  const wholeSec = Math.floor(totalSec);
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}

// `toLocaleString` would create a native formatter for each value.
const numberFormats: Record<string, Intl.NumberFormat> = {};

function getNumberFormat(language: string, fractionDigits: number): Intl.NumberFormat {
  return (numberFormats[`${language} ${fractionDigits}`] ??= new Intl.NumberFormat(language, {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }));
}

function createFormatters(t: TFunction, language: string, region: Region, today: string) {
  const locale = language === 'de' ? de : enGB;
  const formatTime = (dateTime: RouterDateTime) => dateTime.slice(11, 16).replace(/^0/, '');

  /** `day` is `yyyy-MM-dd`. Returns "Today", "Yesterday", a weekday of the last week, or the date. */
  function formatDay(day: string): string {
    const dayCount = differenceInCalendarDays(parseISO(today), parseISO(day));
    if (dayCount === 0 || dayCount === 1) {
      return t(dayCount === 0 ? 'common.today' : 'common.yesterday');
    }
    return format(parseISO(day), dayCount > 0 && dayCount < 7 ? 'EEEE' : 'PPP', { locale });
  }

  const formatDateTime = (dateTime: RouterDateTime) =>
    `${formatDay(getCalendarDay(dateTime))} ${formatTime(dateTime)}`;

  return {
    /** The date-fns locale of the app's language. */
    locale,
    formatDay,
    formatTime,
    formatDateTime,
    /** Formats Unix time in milliseconds on the router's clock, like the times around it. */
    formatTimestamp: (timeMs: number) =>
      formatDateTime(toRouterDateTime(timeMs, region.utcOffsetMinutes)),
    formatDecimal: (value: number, fractionDigits = 0) =>
      getNumberFormat(language, fractionDigits).format(value),
    formatPhoneNumber: (number: string) =>
      number ? formatPhoneNumber(number, region) : t('calls.withheld'),
    formatDuration: (durationSec: number): string => {
      const totalMinutes = Math.round(durationSec / 60);
      const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
      if (parts.hours === 0) {
        return t('common.minutes', parts);
      }
      return t(parts.minutes === 0 ? 'common.hours' : 'common.hoursAndMinutes', parts);
    },
  };
}

/** Formatters for the app's language and the active router's region. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const region = useRegion();
  // The day is read again when the app returns to the foreground, which can be days later.
  const today = useSyncExternalStore(useApp().platform.lifecycle.subscribe, () =>
    getCalendarDay(toRouterDateTime(Date.now(), region.utcOffsetMinutes)),
  );
  return useMemo(
    () => createFormatters(t, i18n.language, region, today),
    [t, i18n.language, region, today],
  );
}

import type { Day } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { UNLIMITED_MINUTES, type ProfileSummary } from '../../../domain/parental-control/profile';
import {
  isSameEveryDay,
  isWholeDay,
  type TimePlan,
  type TimeWindow,
} from '../../../domain/parental-control/time-plan';
import { formatClock, useFormat } from '../../hooks/useFormat';

/** Minutes as `h:mm` have the same form as seconds as `m:ss`. */
export const formatTimeOfDay = formatClock;

export function joinNames(devices: { name: string }[]): string {
  return devices.map(({ name }) => name).join(', ');
}

export function useFamilyFormat() {
  const { t } = useTranslation();
  const { locale, formatDuration } = useFormat();

  function formatWindows(windows: TimeWindow[] = []): string {
    if (windows.length === 0) {
      return t('family.hours.modes.never');
    }
    if (windows.some(isWholeDay)) {
      return t('family.hours.modes.always');
    }
    return windows
      .map(({ start, end }) =>
        t('family.hours.window', { start: formatTimeOfDay(start), end: formatTimeOfDay(end) }),
      )
      .join(', ');
  }

  return {
    formatWindows,
    formatTimePlan: (plan: TimePlan) =>
      isSameEveryDay(plan) ? formatWindows(plan[0]) : t('family.hours.differsByDay'),
    // date-fns counts from Sunday.
    formatWeekday: (dayIndex: number) => locale.localize.day(((dayIndex + 1) % 7) as Day),
    formatBudget: (minutes: number) =>
      minutes < UNLIMITED_MINUTES ? formatDuration(minutes * 60) : t('family.modes.unlimited'),
    formatProfileName: ({ kind, name }: ProfileSummary) =>
      kind === 'personal' ? name : t(`family.builtIn.${kind}.name`),
  };
}

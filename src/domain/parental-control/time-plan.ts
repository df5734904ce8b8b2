import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { getCalendarDay, type RouterDateTime } from '../routers/router-time';

export const MINUTES_PER_DAY = 1440;
export const WINDOW_STEP_MINUTES = 15;
/** Every weekly array in this area starts with Monday. */
export const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

/** `start` and `end` are minutes since midnight. `end` is exclusive. */
const timeWindowSchema = z.object({ start: z.number(), end: z.number() });
export const timePlanSchema = z.array(z.array(timeWindowSchema));

export type TimeWindow = z.infer<typeof timeWindowSchema>;
/** The windows of each weekday in which the internet is allowed. */
export type TimePlan = z.infer<typeof timePlanSchema>;

/** The router's form of a time plan: a state that holds until the next switch point. */
interface SwitchPoint {
  minuteOfWeek: number;
  isAllowed: boolean;
}

export const WHOLE_DAY: TimeWindow = { start: 0, end: MINUTES_PER_DAY };

export function repeatForWeek<T>(value: T): T[] {
  return DAY_INDEXES.map(() => value);
}

export function replaceDay<T>(days: T[], dayIndex: number, value: T): T[] {
  return days.map((day, index) => (index === dayIndex ? value : day));
}

export function isSameEveryDay<T>(days: T[]): boolean {
  return new Set(days.map(day => JSON.stringify(day))).size === 1;
}

export function isWholeDay({ start, end }: TimeWindow): boolean {
  return end - start === MINUTES_PER_DAY;
}

/** Keeps the window within the day, and moves its other edge where it would become empty. */
export function moveWindowEdge(
  window: TimeWindow,
  edge: keyof TimeWindow,
  minutes: number,
): TimeWindow {
  const roundedMinutes = Math.round(minutes / WINDOW_STEP_MINUTES) * WINDOW_STEP_MINUTES;
  if (edge === 'start') {
    const start = Math.min(Math.max(roundedMinutes, 0), MINUTES_PER_DAY - WINDOW_STEP_MINUTES);
    return { start, end: Math.max(window.end, start + WINDOW_STEP_MINUTES) };
  }
  const end = Math.min(Math.max(roundedMinutes, WINDOW_STEP_MINUTES), MINUTES_PER_DAY);
  return { start: Math.min(window.start, end - WINDOW_STEP_MINUTES), end };
}

export function isAlwaysAllowed(plan: TimePlan): boolean {
  return plan.every(windows => windows.some(isWholeDay));
}

/** The editor represents one window a day. */
export function isEditablePlan(plan: TimePlan): boolean {
  return plan.every(windows => windows.length <= 1);
}

/** Returns the allowed ranges in minutes of the week. Adjacent ranges are merged. */
function listAllowedRanges(switchPoints: SwitchPoint[]): TimeWindow[] {
  // 24:00 and the next day's 0:00 are the same minute, and the start must follow the end.
  const sortedPoints = [...switchPoints].sort(
    (first, second) =>
      first.minuteOfWeek - second.minuteOfWeek ||
      Number(first.isAllowed) - Number(second.isAllowed),
  );
  // The plan repeats, so the last state of the week holds until its first switch point.
  const points = [{ minuteOfWeek: 0, isAllowed: sortedPoints.at(-1)?.isAllowed }, ...sortedPoints];
  const ranges: TimeWindow[] = [];
  points.forEach(({ minuteOfWeek: start, isAllowed }, index) => {
    const end = points[index + 1]?.minuteOfWeek ?? DAY_INDEXES.length * MINUTES_PER_DAY;
    const previousRange = ranges.at(-1);
    if (isAllowed && previousRange?.end === start) {
      previousRange.end = end;
    } else if (isAllowed) {
      ranges.push({ start, end });
    }
  });
  return ranges;
}

export function toTimePlan(switchPoints: SwitchPoint[]): TimePlan {
  const ranges = listAllowedRanges(switchPoints);
  return DAY_INDEXES.map(dayIndex =>
    ranges
      .map(({ start, end }) => ({
        start: Math.max(start - dayIndex * MINUTES_PER_DAY, 0),
        end: Math.min(end - dayIndex * MINUTES_PER_DAY, MINUTES_PER_DAY),
      }))
      .filter(({ start, end }) => start < end),
  );
}

/** A plan that never changes its state yields one switch point at the start of the week. */
export function toSwitchPoints(plan: TimePlan): SwitchPoint[] {
  const listMinutes = (edge: keyof TimeWindow) =>
    plan.flatMap((windows, dayIndex) =>
      windows.map(
        window => (dayIndex * MINUTES_PER_DAY + window[edge]) % (plan.length * MINUTES_PER_DAY),
      ),
    );
  const starts = listMinutes('start');
  const ends = listMinutes('end');
  const points = [...starts, ...ends]
    .filter(minuteOfWeek => starts.includes(minuteOfWeek) !== ends.includes(minuteOfWeek))
    .sort((first, second) => first - second)
    .map(minuteOfWeek => ({ minuteOfWeek, isAllowed: starts.includes(minuteOfWeek) }));
  return points.length > 0 ? points : [{ minuteOfWeek: 0, isAllowed: starts.length > 0 }];
}

export function isAllowedAt(plan: TimePlan, dateTime: RouterDateTime): boolean {
  const windows = plan[getISODay(parseISO(getCalendarDay(dateTime))) - 1] ?? [];
  const minuteOfDay = Number(dateTime.slice(11, 13)) * 60 + Number(dateTime.slice(14, 16));
  return windows.some(({ start, end }) => start <= minuteOfDay && minuteOfDay < end);
}

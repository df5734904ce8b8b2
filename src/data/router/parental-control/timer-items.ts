import {
  DAY_INDEXES,
  MINUTES_PER_DAY,
  toSwitchPoints,
  toTimePlan,
  type TimePlan,
} from '../../../domain/parental-control/time-plan';

// `HHMM;<action>;<day mask>`. Action 1 allows and 0 blocks from that time; Monday is bit 0.
const TIMER_ITEM = /^(\d\d)(\d\d);([01]);(\d+)$/;
// The script's array of days, from its first period to its end.
const SCRIPT_PLAN = /new Period\([^;]*?]\s*]/;
// The arguments are day index, hours and minutes. A period has a start and an end moment.
const SCRIPT_MOMENT = /new Moment\(\s*(\d),\s*(\d+),\s*(\d+)\)/g;

function toMinuteOfWeek(dayIndex: number, hours: number, minutes: number): number {
  return dayIndex * MINUTES_PER_DAY + hours * 60 + minutes;
}

/** Reads the plan that a page passes to its timer widget. Returns undefined without a complete one. */
export function parseScriptPlan(html: string): TimePlan | undefined {
  const script = SCRIPT_PLAN.exec(html)?.[0] ?? '';
  const switchPoints = [...script.matchAll(SCRIPT_MOMENT)].map(
    ([, dayIndex, hours, minutes], index) => ({
      minuteOfWeek: toMinuteOfWeek(Number(dayIndex), Number(hours), Number(minutes)),
      isAllowed: index % 2 === 0,
    }),
  );
  return switchPoints.length > 0 ? toTimePlan(switchPoints) : undefined;
}

/** Returns undefined when `items` is empty or one of them has an unknown format. */
export function parseTimerItems(items: string[]): TimePlan | undefined {
  const matches = items.map(item => TIMER_ITEM.exec(item));
  if (matches.length === 0 || !matches.every(match => match !== null)) {
    return undefined;
  }
  return toTimePlan(
    matches.flatMap(([, hours, minutes, action, dayMask]) =>
      DAY_INDEXES.filter(dayIndex => Number(dayMask) & (1 << dayIndex)).map(dayIndex => ({
        minuteOfWeek: toMinuteOfWeek(dayIndex, Number(hours), Number(minutes)),
        isAllowed: action === '1',
      })),
    ),
  );
}

export function encodeTimerItems(plan: TimePlan): string[] {
  const dayMasks = new Map<string, number>();
  for (const { minuteOfWeek, isAllowed } of toSwitchPoints(plan)) {
    const hours = Math.floor((minuteOfWeek % MINUTES_PER_DAY) / 60);
    const time = String(hours * 100 + (minuteOfWeek % 60)).padStart(4, '0');
    const timeAndAction = `${time};${Number(isAllowed)}`;
    const dayBit = 1 << Math.floor(minuteOfWeek / MINUTES_PER_DAY);
    dayMasks.set(timeAndAction, (dayMasks.get(timeAndAction) ?? 0) | dayBit);
  }
  return [...dayMasks].map(([timeAndAction, dayMask]) => `${timeAndAction};${dayMask}`);
}

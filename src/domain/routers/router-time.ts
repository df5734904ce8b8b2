import { lightFormat } from 'date-fns/lightFormat';

/**
 * A time on the router's clock as `yyyy-MM-ddTHH:mm:ss`, without a zone. The router reports no zone
 * for past events, and this form keeps their ids stable when the phone travels. It sorts as text.
 */
export type RouterDateTime = string;

/** Without the router's UTC offset, the phone's time zone applies. */
export function toRouterDateTime(timeMs: number, utcOffsetMinutes?: number): RouterDateTime {
  return utcOffsetMinutes === undefined
    ? lightFormat(timeMs, "yyyy-MM-dd'T'HH:mm:ss")
    : new Date(timeMs + utcOffsetMinutes * 60_000).toISOString().slice(0, 19);
}

/** Returns `yyyy-MM-dd`. */
export function getCalendarDay(dateTime: RouterDateTime): string {
  return dateTime.slice(0, 10);
}

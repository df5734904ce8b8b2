import type { RouterDateTime } from '../../../domain/routers/router-time';

/** Reads the `dd.MM.yy HH:mm` of the call list and the message list. */
export function parseListDate(text: string): RouterDateTime | undefined {
  const match = /^(\d\d)\.(\d\d)\.(\d\d) (\d\d:\d\d)$/.exec(text);
  if (!match) {
    return undefined;
  }
  const [, day, month, year, time] = match;
  const dateTime = `20${year}-${month}-${day}T${time}:00`;
  return Number.isNaN(Date.parse(`${dateTime}Z`)) ? undefined : dateTime;
}

/** Reads `h:mm` as seconds. */
export function parseListDuration(text: string): number {
  const [, hours = 0, minutes = 0] = /^(\d+):(\d\d)$/.exec(text) ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60;
}

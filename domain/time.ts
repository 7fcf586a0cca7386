import dayjs, { type Dayjs } from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Epoch milliseconds with the UTC offset in force at that time, which fixes the local day and hour. */
export interface LocalInstant {
  at: number;
  utcOffsetMinutes: number;
}

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      hour12: false,
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/** Takes `timeZone` explicitly because Hermes caches the zone that `Date` uses until the app restarts. */
export function toLocalInstant(at: number, timeZone: string): LocalInstant {
  const fields = getWallClockFormatter(timeZone).format(at).split(/\D+/).map(Number);
  const [month = NaN, day, year = NaN, hour = NaN, minute] = fields;
  // `hour12: false` formats midnight as hour 24 on some engines.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return { at, utcOffsetMinutes: wallClockMs / MINUTE_MS - Math.floor(at / MINUTE_MS) };
}

export function getWallClockMs({ at, utcOffsetMinutes }: LocalInstant): number {
  return at + utcOffsetMinutes * MINUTE_MS;
}

/** Returns a UTC-mode Dayjs whose fields are the local date and time of `instant`. */
export function toWallClock(instant: LocalInstant): Dayjs {
  return dayjs.utc(getWallClockMs(instant));
}

/** Returns the local calendar date as a count of days since 1970-01-01. */
export function getDayNumber(instant: LocalInstant): number {
  return Math.floor(getWallClockMs(instant) / DAY_MS);
}

/** Sunday is 0. */
export function getWeekday(dayNumber: number) {
  return dayjs.utc(dayNumber * DAY_MS).day();
}

/** Returns the epoch milliseconds at which clocks in `timeZone` show `minuteOfDay` on `dayNumber`. */
export function resolveLocalTime(dayNumber: number, minuteOfDay: number, timeZone: string): number {
  const wallClockMs = dayNumber * DAY_MS + minuteOfDay * MINUTE_MS;
  const estimate = wallClockMs - toLocalInstant(wallClockMs, timeZone).utcOffsetMinutes * MINUTE_MS;
  // The second lookup corrects an estimate made on the other side of a clock change.
  return wallClockMs - toLocalInstant(estimate, timeZone).utcOffsetMinutes * MINUTE_MS;
}

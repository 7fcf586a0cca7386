import { getWallClockMs, MINUTE_MS, resolveLocalTime, toLocalInstant, type LocalInstant } from "./time";

/** Pickers work in minutes. Returns the first of `exactTimes` within the picked minute, or else that minute's start. */
export function snapPickedTime(pickedAt: number, exactTimes: number[]): number {
  const minuteStart = Math.floor(pickedAt / MINUTE_MS) * MINUTE_MS;
  return exactTimes.find((at) => at >= minuteStart && at < minuteStart + MINUTE_MS) ?? minuteStart;
}

/** Returns the time at which clocks in `timeZone` show the local date and time that `instant` was recorded with. */
export function projectToTimeZone(instant: LocalInstant, timeZone: string): number {
  const hasSameOffset = toLocalInstant(instant.at, timeZone).utcOffsetMinutes === instant.utcOffsetMinutes;
  return hasSameOffset ? instant.at : Math.round(resolveLocalTime(0, getWallClockMs(instant) / MINUTE_MS, timeZone));
}

/** The inverse of `projectToTimeZone`: an instant that was recorded in another zone keeps that zone's offset. */
export function applyPickedTime(instant: LocalInstant, pickedAt: number, timeZone: string): LocalInstant {
  const picked = toLocalInstant(pickedAt, timeZone);
  if (projectToTimeZone(instant, timeZone) === instant.at) return picked;
  const { utcOffsetMinutes } = instant;
  return { at: getWallClockMs(picked) - utcOffsetMinutes * MINUTE_MS, utcOffsetMinutes };
}

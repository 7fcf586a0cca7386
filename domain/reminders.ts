import { BLOCK_HOURS, FORECAST_DAY_COUNT, getForecastDay, getForecastLevel, type ReadyForecast } from "./forecast";
import { getDayNumber, resolveLocalTime, toLocalInstant } from "./time";

export interface Reminder {
  at: number;
  isSilent: boolean;
}

export interface ReminderContext {
  /** One for each active goal that has enough data. */
  forecasts: ReadyForecast[];
  now: number;
  timeZone: string;
  /** The time of the latest delivered reminder. Its date gets no second one. */
  lastDeliveredAt?: number;
}

/** A forecast block, relative to the date on which its reminder fires. */
interface TargetBlock {
  dayOffset: number;
  blockIndex: number;
}

const LEAD_MINUTES = 15;

/** Blocks whose reminders fire from 07:00 to midnight. The reminder at 23:45 is for the next day's first block. */
const DAYTIME_BLOCKS: TargetBlock[] = [
  ...[3, 4, 5, 6, 7].map((blockIndex) => ({ dayOffset: 0, blockIndex })),
  { dayOffset: 1, blockIndex: 0 },
];

/** Blocks whose reminders fire at 02:45 and 05:45. */
const NIGHT_BLOCKS: TargetBlock[] = [1, 2].map((blockIndex) => ({ dayOffset: 0, blockIndex }));

/** Prefers a block that is stormy on its own weekday to one that is stormy with all weekdays summed. */
function findReminderTime(context: ReminderContext, dayNumber: number, blocks: TargetBlock[]): number | undefined {
  const { forecasts, now, timeZone } = context;
  const getFiringTime = ({ dayOffset, blockIndex }: TargetBlock) =>
    resolveLocalTime(dayNumber + dayOffset, blockIndex * BLOCK_HOURS * 60 - LEAD_MINUTES, timeZone);
  const isStormyOnWeekday = ({ dayOffset, blockIndex }: TargetBlock) =>
    forecasts.some((forecast) => getForecastDay(forecast, dayNumber + dayOffset).levels?.[blockIndex] === "stormy");
  const isStormyCombined = ({ blockIndex }: TargetBlock) =>
    forecasts.some((forecast) => getForecastLevel(forecast.combinedScores[blockIndex] ?? 0) === "stormy");

  const candidates = [...blocks.filter(isStormyOnWeekday), ...blocks.filter(isStormyCombined)];
  return candidates.map(getFiringTime).find((firingTime) => firingTime > now);
}

function planDay(context: ReminderContext, dayNumber: number): Reminder[] {
  const daytimeAt = findReminderTime(context, dayNumber, DAYTIME_BLOCKS);
  if (daytimeAt !== undefined) return [{ at: daytimeAt, isSilent: false }];
  const nightAt = findReminderTime(context, dayNumber, NIGHT_BLOCKS);
  return nightAt === undefined ? [] : [{ at: nightAt, isSilent: true }];
}

/** Plans at most one reminder for each of the next seven local dates, today included. */
export function planReminders(context: ReminderContext): Reminder[] {
  const { now, timeZone, lastDeliveredAt = 0 } = context;
  const todayNumber = getDayNumber(toLocalInstant(now, timeZone));
  const deliveredDayNumber = getDayNumber(toLocalInstant(lastDeliveredAt, timeZone));
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, offset) => todayNumber + offset)
    .filter((dayNumber) => dayNumber !== deliveredDayNumber)
    .flatMap((dayNumber) => planDay(context, dayNumber));
}

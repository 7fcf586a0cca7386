import dayjs from "dayjs";

import type { Craving } from "./craving";
import { DAY_MS, getDayNumber, getWeekday, toWallClock, type LocalInstant } from "./time";

export const FORECAST_WINDOW_MS = 14 * DAY_MS;
export const MIN_FORECAST_CRAVINGS = 5;
export const FORECAST_DAY_COUNT = 7;
export const BLOCK_HOURS = 3;
export const BLOCK_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7];
export const FORECAST_LEVELS = ["calm", "breezy", "stormy"] as const;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const HALF_LIFE_DAYS = 7;

export type ForecastLevel = (typeof FORECAST_LEVELS)[number];
export type ForecastSample = Pick<Craving, "at" | "utcOffsetMinutes" | "intensity">;

export interface ReadyForecast {
  status: "ready";
  /** Scores from 0 to 1, indexed by weekday and then block. */
  scores: number[][];
  /** Scores from 0 to 1 by block, with all weekdays summed. */
  combinedScores: number[];
  firstLogDayNumber: number;
}

export type Forecast = ReadyForecast | { status: "insufficient_data"; cravingCount: number };

export interface ForecastDay {
  dayNumber: number;
  /** Null for a weekday that has not occurred since the first log, where a score of 0 means unknown. */
  levels: ForecastLevel[] | null;
}

export type TodayOutlook =
  | { level: "stormy" | "breezy"; blockIndex: number; isCurrent: boolean }
  | { level: "calm" | "incomplete" | "unknown"; blockIndex?: undefined };

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

/** `firstLog` is the goal's earliest craving, which may be older than the window. */
export function computeForecast(samples: ForecastSample[], firstLog: LocalInstant | undefined, now: number): Forecast {
  const recentSamples = samples.filter(({ at }) => at <= now && now - at <= FORECAST_WINDOW_MS);
  if (!firstLog || recentSamples.length < MIN_FORECAST_CRAVINGS) {
    return { status: "insufficient_data", cravingCount: recentSamples.length };
  }

  const bucketSums = new Map<string, number>();
  for (const sample of recentSamples) {
    const ageDays = dayjs(now).diff(sample.at) / DAY_MS;
    const weight = (sample.intensity / 5) * 0.5 ** (ageDays / HALF_LIFE_DAYS);
    const key = `${toWallClock(sample).day()}:${getBlockIndex(sample)}`;
    bucketSums.set(key, (bucketSums.get(key) ?? 0) + weight);
  }
  const getBucketSum = (weekday: number, blockIndex: number) => bucketSums.get(`${weekday}:${blockIndex}`) ?? 0;
  const maxBucketSum = Math.max(...bucketSums.values());
  const blockSums = BLOCK_INDEXES.map((index) => sumValues(WEEKDAYS.map((weekday) => getBucketSum(weekday, index))));

  return {
    status: "ready",
    scores: WEEKDAYS.map((weekday) => BLOCK_INDEXES.map((index) => getBucketSum(weekday, index) / maxBucketSum)),
    combinedScores: blockSums.map((sum) => sum / Math.max(...blockSums)),
    firstLogDayNumber: getDayNumber(firstLog),
  };
}

function getBlockIndex(instant: LocalInstant): number {
  return Math.floor(toWallClock(instant).hour() / BLOCK_HOURS);
}

export function getForecastLevel(score: number): ForecastLevel {
  if (score > 0.66) return "stormy";
  return score >= 0.34 ? "breezy" : "calm";
}

function hasOccurredBefore(forecast: ReadyForecast, dayNumber: number): boolean {
  return dayNumber - WEEKDAYS.length >= forecast.firstLogDayNumber;
}

export function getForecastDay(forecast: ReadyForecast, dayNumber: number): ForecastDay {
  const scores = forecast.scores[getWeekday(dayNumber)] ?? [];
  const isObserved = hasOccurredBefore(forecast, dayNumber) || scores.some((score) => score > 0);
  return { dayNumber, levels: isObserved ? scores.map(getForecastLevel) : null };
}

export function getForecastWeek(forecast: ReadyForecast, todayNumber: number): ForecastDay[] {
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, offset) => getForecastDay(forecast, todayNumber + offset));
}

/** Returns today's current or next stormy block, or else its current or next breezy block. */
export function getTodayOutlook(forecast: ReadyForecast, now: LocalInstant): TodayOutlook {
  const { levels } = getForecastDay(forecast, getDayNumber(now));
  if (!levels) return { level: "unknown" };

  const currentIndex = getBlockIndex(now);
  for (const level of ["stormy", "breezy"] as const) {
    const blockIndex = levels.indexOf(level, currentIndex);
    if (blockIndex !== -1) return { level, blockIndex, isCurrent: blockIndex === currentIndex };
  }
  // On the first occurrence of a weekday, the remaining hours have never been observed.
  return { level: hasOccurredBefore(forecast, getDayNumber(now)) ? "calm" : "incomplete" };
}

/** Returns the indexes of up to two blocks with the highest combined scores, in time order. */
export function getBusiestBlocks(forecast: ReadyForecast): number[] {
  return forecast.combinedScores
    .map((score, blockIndex) => ({ score, blockIndex }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .slice(0, 2)
    .map(({ blockIndex }) => blockIndex)
    .sort((first, second) => first - second);
}

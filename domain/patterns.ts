import type { Craving } from "./craving";
import { getDayNumber } from "./time";

export const PATTERN_DAY_COUNTS = [7, 30] as const;
export type PatternDayCount = (typeof PATTERN_DAY_COUNTS)[number];
export type PatternSample = Pick<Craving, "at" | "utcOffsetMinutes" | "outcome" | "triggers">;

const TOP_TRIGGER_COUNT = 5;

export interface Patterns {
  /** Oldest first, ending today. */
  days: { dayNumber: number; count: number }[];
  cravingCount: number;
  resistedCount: number;
  /** Resisted plus gave in. Undecided cravings count as neither. */
  decidedCount: number;
  resistedPercent: number | null;
  topTriggers: { trigger: string; count: number }[];
}

function countOccurrences<Key>(keys: Key[]): Map<Key, number> {
  const counts = new Map<Key, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

export function computePatterns(samples: PatternSample[], todayNumber: number, dayCount: PatternDayCount): Patterns {
  const firstDayNumber = todayNumber - dayCount + 1;
  const cravings = samples.filter((sample) => {
    const dayNumber = getDayNumber(sample);
    return dayNumber >= firstDayNumber && dayNumber <= todayNumber;
  });
  const countsByDay = countOccurrences(cravings.map(getDayNumber));
  const countsByOutcome = countOccurrences(cravings.map((craving) => craving.outcome));
  const resistedCount = countsByOutcome.get("resisted") ?? 0;
  const decidedCount = resistedCount + (countsByOutcome.get("gave_in") ?? 0);

  return {
    days: Array.from({ length: dayCount }, (_, offset) => ({
      dayNumber: firstDayNumber + offset,
      count: countsByDay.get(firstDayNumber + offset) ?? 0,
    })),
    cravingCount: cravings.length,
    resistedCount,
    decidedCount,
    resistedPercent: decidedCount === 0 ? null : Math.round((100 * resistedCount) / decidedCount),
    topTriggers: [...countOccurrences(cravings.flatMap((craving) => craving.triggers))]
      .map(([trigger, count]) => ({ trigger, count }))
      .sort((first, second) => second.count - first.count)
      .slice(0, TOP_TRIGGER_COUNT),
  };
}

import type { GoalActivity } from "@/domain/craving";
import { computeForecast, FORECAST_WINDOW_MS, type Forecast, type ForecastSample } from "@/domain/forecast";
import { computePatterns, type PatternDayCount, type Patterns, type PatternSample } from "@/domain/patterns";
import { DAY_MS, type LocalInstant } from "@/domain/time";

import type { SqlConnection } from "./connection";
import { queryWithTriggers } from "./cravings";

/** Every subquery reads a bounded index range, so the cost does not grow with the history. */
export async function queryGoalActivity(
  connection: SqlConnection,
  goalId: string,
  todayStartAt: number,
): Promise<GoalActivity> {
  const resistedSince = "FROM cravings WHERE goalId = goals.id AND outcome = 'resisted' AND at >=";
  const gaveInSince = "FROM cravings WHERE goalId = goals.id AND outcome = 'gave_in' AND at >=";
  const [row] = await connection.getAllAsync<Record<keyof GoalActivity, number>>(
    `SELECT
       (SELECT resistedCount FROM goalTotals WHERE goalId = goals.id) AS resistedCount,
       (SELECT count(*) ${resistedSince} ?) AS resistedTodayCount,
       (SELECT count(*) ${gaveInSince} ?) AS gaveInTodayCount,
       (SELECT count(*) = 1 FROM (SELECT 1 ${resistedSince} goals.startAt LIMIT 2)) AS hasOneResistedInStreak,
       EXISTS (
         SELECT 1 ${gaveInSince} goals.startAt
         AND NOT EXISTS (SELECT 1 FROM slips WHERE slips.cravingId = cravings.id)
         -- A slip at the craving's time, or at its minute as a picker gives it, stands for that craving.
         AND NOT EXISTS (
           SELECT 1 FROM slips WHERE goalId = goals.id AND slips.at IN (cravings.at, cravings.at / 60000 * 60000)
         )
       ) AS hasGaveInDuringStreak
     FROM goals WHERE id = ?`,
    [todayStartAt, todayStartAt, goalId],
  );
  if (!row) throw new Error(`No goal with id ${goalId}.`);
  return {
    ...row,
    hasOneResistedInStreak: row.hasOneResistedInStreak === 1,
    hasGaveInDuringStreak: row.hasGaveInDuringStreak === 1,
  };
}

export async function queryForecast(connection: SqlConnection, goalId: string, now: number): Promise<Forecast> {
  const samples = await connection.getAllAsync<ForecastSample>(
    "SELECT at, utcOffsetMinutes, intensity FROM cravings WHERE goalId = ? AND at >= ?",
    [goalId, now - FORECAST_WINDOW_MS],
  );
  const [firstLog] = await connection.getAllAsync<LocalInstant>(
    "SELECT at, utcOffsetMinutes FROM cravings WHERE goalId = ? ORDER BY at LIMIT 1",
    [goalId],
  );
  return computeForecast(samples, firstLog, now);
}

export async function queryPatterns(
  connection: SqlConnection,
  goalId: string,
  todayNumber: number,
  dayCount: PatternDayCount,
): Promise<Patterns> {
  // The range starts a day early, which covers every UTC offset.
  const samples = await queryWithTriggers<PatternSample>(
    connection,
    "SELECT at, utcOffsetMinutes, outcome, triggers FROM cravings WHERE goalId = ? AND at >= ? ORDER BY at DESC",
    [goalId, (todayNumber - dayCount) * DAY_MS],
  );
  return computePatterns(samples, todayNumber, dayCount);
}

export async function countAllCravings(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ rowCount: number }>("SELECT count(*) AS rowCount FROM cravings", []);
  return row?.rowCount ?? 0;
}

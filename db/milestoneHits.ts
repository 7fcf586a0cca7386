import { getMilestoneHits, type MilestoneHit } from "@/domain/milestones";

import type { SqlConnection } from "./connection";
import { upsertRecords } from "./statements";

/** Oldest first. */
export function queryMilestoneHits(connection: SqlConnection, goalId: string): Promise<MilestoneHit[]> {
  return connection.getAllAsync("SELECT * FROM milestoneHits WHERE goalId = ? ORDER BY reachedAt", [goalId]);
}

export function upsertMilestoneHits(connection: SqlConnection, hits: MilestoneHit[]): Promise<void> {
  return upsertRecords(connection, "milestoneHits", hits);
}

export async function deleteStreakHits(
  connection: SqlConnection,
  goalId: string,
  streakStartAt: number,
): Promise<void> {
  await connection.runAsync("DELETE FROM milestoneHits WHERE goalId = ? AND streakStartAt = ?", [
    goalId,
    streakStartAt,
  ]);
}

/** Makes the recorded hits of one streak equal to those reached between `streakStartAt` and `endAt`. */
export async function replaceStreakHits(
  connection: SqlConnection,
  goalId: string,
  streakStartAt: number,
  endAt: number,
): Promise<void> {
  await deleteStreakHits(connection, goalId, streakStartAt);
  await upsertMilestoneHits(connection, getMilestoneHits(goalId, streakStartAt, endAt));
}

import type { Slip } from "@/domain/slip";

import type { SqlConnection } from "./connection";
import { queryGoal, updateGoal } from "./goals";
import { deleteStreakHits, replaceStreakHits } from "./milestoneHits";
import { deleteSlip, upsertSlips, queryLatestSlips } from "./slips";

async function startStreak(connection: SqlConnection, goalId: string, startAt: number, now: number): Promise<void> {
  await updateGoal(connection, goalId, { startAt });
  await replaceStreakHits(connection, goalId, startAt, now);
}

/** Changes the start of the current streak and recomputes its milestone hits. */
export async function moveStreakStart(
  connection: SqlConnection,
  goalId: string,
  startAt: number,
  now: number,
): Promise<void> {
  const goal = await queryGoal(connection, goalId);
  await deleteStreakHits(connection, goalId, goal.startAt);
  await startStreak(connection, goalId, startAt, now);
}

/** Ends the current streak at `slip.at`, records the milestones that it reached, and starts a new streak. */
export async function recordSlip(
  connection: SqlConnection,
  slip: Omit<Slip, "previousStartAt">,
  now: number,
): Promise<void> {
  const isRecorded = (await queryLatestSlips(connection)).some(({ id }) => id === slip.id);
  if (isRecorded) return;
  const goal = await queryGoal(connection, slip.goalId);
  if (slip.at < goal.startAt) throw new RangeError(`slip.at ${slip.at} is before goal.startAt ${goal.startAt}.`);
  await replaceStreakHits(connection, goal.id, goal.startAt, slip.at);
  await upsertSlips(connection, [{ ...slip, previousStartAt: goal.startAt }]);
  await startStreak(connection, goal.id, slip.at, now);
}

/** Does nothing unless `slipId` is its goal's latest slip, so a repeated call cannot undo an earlier slip. */
export async function revertSlip(connection: SqlConnection, slipId: string, now: number): Promise<void> {
  const slip = (await queryLatestSlips(connection)).find(({ id }) => id === slipId);
  if (!slip) return;
  await deleteSlip(connection, slip.id);
  await moveStreakStart(connection, slip.goalId, slip.previousStartAt, now);
}

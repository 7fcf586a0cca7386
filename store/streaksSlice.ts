import { queryGoals } from "@/db/goals";
import { queryMilestoneHits, upsertMilestoneHits } from "@/db/milestoneHits";
import { querySlips } from "@/db/slips";
import { recordSlip, revertSlip } from "@/db/streaks";
import type { Goal } from "@/domain/goal";
import { getMilestoneHits, type MilestoneHit } from "@/domain/milestones";
import type { Slip } from "@/domain/slip";
import { toLocalInstant } from "@/domain/time";

import type { SliceContext } from "./types";

export interface StreaksSlice {
  /** The latest slip of each goal that has one. */
  latestSlips: Slip[];
  resetStreak(slip: Pick<Slip, "id" | "goalId" | "at" | "note">): Promise<void>;
  undoSlip(slipId: string): Promise<void>;
  recordDueMilestones(): Promise<void>;
  loadStreakHistory(goalId: string): Promise<{ slips: Slip[]; hits: MilestoneHit[] }>;
}

function listDueHits(goals: Goal[], now: number): MilestoneHit[] {
  return goals.flatMap((goal) => getMilestoneHits(goal.id, goal.startAt, now));
}

export function createStreaksSlice({ get, database }: SliceContext): StreaksSlice {
  let lastEvaluatedAt = -Infinity;

  return {
    latestSlips: [],

    resetStreak(input) {
      const slip = { ...input, ...toLocalInstant(input.at, get().locale.timeZone), cravingId: null };
      return get().writeAndReload((connection) => recordSlip(connection, slip, Date.now()));
    },

    undoSlip: (slipId) => get().writeAndReload((connection) => revertSlip(connection, slipId, Date.now())),

    async recordDueMilestones() {
      if (get().databaseStatus !== "ready") return;
      const now = Date.now();
      if (listDueHits(get().goals, now).some((hit) => hit.reachedAt > lastEvaluatedAt)) {
        // The goals are read again because a reset may be queued ahead of this transaction.
        await get().writeRecords(async (connection) =>
          upsertMilestoneHits(connection, listDueHits(await queryGoals(connection), now)),
        );
      }
      lastEvaluatedAt = now;
    },

    loadStreakHistory: (goalId) =>
      database.read(async (connection) => ({
        slips: await querySlips(connection, goalId),
        hits: await queryMilestoneHits(connection, goalId),
      })),
  };
}

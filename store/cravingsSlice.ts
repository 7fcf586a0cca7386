import { deleteCraving, queryCraving, queryLatestUndecidedCraving, upsertCravings } from "@/db/cravings";
import { queryGoalActivity, queryPatterns } from "@/db/cravingStatistics";
import { queryLogPage } from "@/db/logPages";
import { recordSlip } from "@/db/streaks";
import {
  DEFAULT_CRAVING_DETAILS,
  UNDECIDED_EDIT_WINDOW_MS,
  type Craving,
  type GoalActivity,
  type Outcome,
} from "@/domain/craving";
import type { Goal } from "@/domain/goal";
import type { CravingCursor, LogPage } from "@/domain/logEntries";
import type { PatternDayCount, Patterns } from "@/domain/patterns";
import { resolveLocalTime, toLocalInstant } from "@/domain/time";

import type { SliceContext } from "./types";

export interface CravingsSlice {
  /** Returns an unsaved craving with default details. */
  createCraving(goalId: string, at: number, outcome: Outcome): Craving;
  /** Inserts or replaces `craving`, so saving it twice leaves one record. */
  saveCraving(craving: Craving): Promise<void>;
  /** Saves `craving` and resets its goal's streak at its time, in one transaction. */
  saveCravingWithReset(craving: Craving): Promise<void>;
  removeCraving(cravingId: string): Promise<void>;
  loadCraving(cravingId: string): Promise<Craving | undefined>;
  loadFollowUpCraving(goal: Goal, now: number): Promise<Craving | undefined>;
  loadGoalActivity(goalId: string, todayNumber: number): Promise<GoalActivity>;
  loadLogPage(goalId: string, limit: number, cursor?: CravingCursor): Promise<LogPage>;
  loadPatterns(goalId: string, todayNumber: number, dayCount: PatternDayCount): Promise<Patterns>;
}

function prepareForSave(craving: Craving): Craving {
  return { ...craving, note: craving.note.trim(), updatedAt: Date.now() };
}

export function createCravingsSlice({ get, services, database }: SliceContext): CravingsSlice {
  return {
    createCraving: (goalId, at, outcome) => ({
      ...DEFAULT_CRAVING_DETAILS,
      ...toLocalInstant(at, get().locale.timeZone),
      id: services.device.createId(),
      goalId,
      outcome,
      breathingSeconds: 0,
      createdAt: Date.now(),
      updatedAt: Date.now(),
    }),

    saveCraving: (craving) => get().writeRecords((connection) => upsertCravings(connection, [prepareForSave(craving)])),

    saveCravingWithReset(craving) {
      const { goalId, at, utcOffsetMinutes } = craving;
      const slip = { id: services.device.createId(), goalId, at, utcOffsetMinutes, note: null, cravingId: craving.id };
      return get().writeAndReload(async (connection) => {
        await upsertCravings(connection, [prepareForSave(craving)]);
        await recordSlip(connection, slip, Date.now());
      });
    },

    removeCraving: (cravingId) => get().writeAndReload((connection) => deleteCraving(connection, cravingId)),

    loadCraving: (cravingId) => database.read((connection) => queryCraving(connection, cravingId)),

    loadFollowUpCraving(goal, now) {
      const createdAfter = Math.max(now - UNDECIDED_EDIT_WINDOW_MS, goal.followUpDismissedAt ?? 0);
      return database.read((connection) => queryLatestUndecidedCraving(connection, goal.id, createdAfter));
    },

    loadGoalActivity(goalId, todayNumber) {
      const todayStartAt = resolveLocalTime(todayNumber, 0, get().locale.timeZone);
      return database.read((connection) => queryGoalActivity(connection, goalId, todayStartAt));
    },

    loadLogPage: (goalId, limit, cursor) =>
      database.read((connection) => queryLogPage(connection, goalId, limit, cursor)),

    loadPatterns: (goalId, todayNumber, dayCount) =>
      database.read((connection) => queryPatterns(connection, goalId, todayNumber, dayCount)),
  };
}

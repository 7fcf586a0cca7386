import type { SqlConnection } from "@/db/connection";
import { classifyDatabaseError, type DatabaseProblem } from "@/db/errors";
import { queryGoals } from "@/db/goals";
import { querySettings } from "@/db/settings";
import { queryLatestSlips } from "@/db/slips";
import type { DatabaseTask } from "@/db/transaction";
import { DEFAULT_SETTINGS } from "@/domain/settings";

import { tickClock } from "./clockStore";
import type { SliceContext } from "./types";

export interface DatabaseSlice {
  databaseStatus: "opening" | "ready" | DatabaseProblem;
  /** Increases with every write to the records, which makes the focused screen query again. */
  revision: number;
  /** Never rejects: a failure sets `databaseStatus`. */
  openDatabase(): Promise<void>;
  /** Runs a transaction over records that the store does not mirror. */
  writeRecords(task: DatabaseTask<void>): Promise<void>;
  /** Runs a transaction, then reloads the goals, their latest slips and the settings. */
  writeAndReload(task: DatabaseTask<void>): Promise<void>;
  /** Classifies a failed read or write. Corruption also sets `databaseStatus`. */
  handleDatabaseError(error: unknown): DatabaseProblem;
  /** Deletes everything on the device except the entitlement. */
  deleteHistory(): Promise<void>;
  deleteAllData(): Promise<void>;
}

async function queryMirroredState(connection: SqlConnection) {
  const [goals, latestSlips, settings] = await Promise.all([
    queryGoals(connection),
    queryLatestSlips(connection),
    querySettings(connection),
  ]);
  return { goals, latestSlips, settings };
}

export function createDatabaseSlice({ set, get, services, database }: SliceContext): DatabaseSlice {
  return {
    databaseStatus: "opening",
    revision: 0,

    async openDatabase() {
      try {
        const [mirroredState] = await Promise.all([database.read(queryMirroredState), get().loadEntitlement()]);
        set({ ...mirroredState, databaseStatus: "ready", revision: get().revision + 1 });
      } catch (error) {
        set({ databaseStatus: classifyDatabaseError(error), goals: [], latestSlips: [], settings: DEFAULT_SETTINGS });
      }
    },

    async writeRecords(task) {
      await database.write(task);
      set({ revision: get().revision + 1 });
    },

    async writeAndReload(task) {
      const mirroredState = await database.write(async (connection) => {
        await task(connection);
        return queryMirroredState(connection);
      });
      tickClock();
      set({ ...mirroredState, revision: get().revision + 1 });
    },

    handleDatabaseError(error) {
      const problem = classifyDatabaseError(error);
      if (problem === "damaged") set({ databaseStatus: problem });
      if (problem === "unknown") void get().recordCrash(error);
      return problem;
    },

    async deleteHistory() {
      await services.notifications.clearReminders();
      services.files.deleteSharedFiles();
      await database.erase();
      set({ toast: null });
      await get().openDatabase();
    },

    async deleteAllData() {
      await get().deleteHistory();
      await get().clearEntitlement();
    },
  };
}

import type { Goal } from "@/domain/goal";

import type { SqlConnection } from "./connection";
import { upsertRecords, updateRecord } from "./statements";

type BooleanColumn = "active" | "archived" | "ownWordsPromptDismissed";
type GoalRow = Omit<Goal, BooleanColumn> & Record<BooleanColumn, number>;

export async function queryGoals(connection: SqlConnection): Promise<Goal[]> {
  const rows = await connection.getAllAsync<GoalRow>("SELECT * FROM goals ORDER BY createdAt, rowid", []);
  return rows.map((row) => ({
    ...row,
    active: row.active === 1,
    archived: row.archived === 1,
    ownWordsPromptDismissed: row.ownWordsPromptDismissed === 1,
  }));
}

export async function queryGoal(connection: SqlConnection, goalId: string): Promise<Goal> {
  const goal = (await queryGoals(connection)).find(({ id }) => id === goalId);
  if (!goal) throw new Error(`No goal with id ${goalId}.`);
  return goal;
}

export function upsertGoals(connection: SqlConnection, goals: Goal[]): Promise<void> {
  return upsertRecords(connection, "goals", goals);
}

export function updateGoal(connection: SqlConnection, goalId: string, changes: Partial<Goal>): Promise<void> {
  return updateRecord(connection, "goals", goalId, changes);
}

export async function updateAllGoalCurrencies(connection: SqlConnection, currency: string): Promise<void> {
  await connection.runAsync("UPDATE goals SET currency = ?", [currency]);
}

import { normalizeGoalSelection } from "@/domain/goal";

import type { SqlConnection } from "./connection";
import { queryGoals, upsertGoals } from "./goals";
import { querySettings, upsertSettings } from "./settings";

/** Applies `normalizeGoalSelection` to the stored goals and the stored choice of shown goal. */
export async function normalizeStoredGoals(connection: SqlConnection, isPremium: boolean): Promise<void> {
  const goals = await queryGoals(connection);
  const { shownGoalId } = await querySettings(connection);
  const selection = normalizeGoalSelection({ goals, shownGoalId }, isPremium);
  await upsertGoals(connection, selection.goals);
  await upsertSettings(connection, { shownGoalId: selection.shownGoalId });
}

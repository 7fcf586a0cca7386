import { updateGoal, upsertGoals } from "@/db/goals";
import { normalizeStoredGoals } from "@/db/goalSelection";
import { replaceStreakHits } from "@/db/milestoneHits";
import { upsertSettings } from "@/db/settings";
import { moveStreakStart } from "@/db/streaks";
import type { DatabaseTask } from "@/db/transaction";
import type { Goal } from "@/domain/goal";
import type { GoalInput } from "@/domain/goalForm";
import { t } from "@/i18n";

import { selectCurrency, selectIsPremium } from "./selectors";
import type { SliceContext } from "./types";

export interface GoalsSlice {
  goals: Goal[];
  /** Creates a goal, shows it on Home and completes onboarding. A repeated call leaves one goal. */
  addGoal(id: string, input: GoalInput): Promise<void>;
  changeGoal(goalId: string, changes: Partial<Omit<Goal, "id" | "kind">>): Promise<void>;
  /** Activates the goal and shows it on Home. */
  showGoal(goalId: string): Promise<void>;
  /** Without premium, deactivates every goal but the shown one. */
  enforceGoalLimit(): Promise<void>;
}

export function createGoalsSlice({ get }: SliceContext): GoalsSlice {
  const writeGoals = (task?: DatabaseTask<void>) =>
    get().writeAndReload(async (connection) => {
      await task?.(connection);
      await normalizeStoredGoals(connection, selectIsPremium(get()));
    });

  return {
    goals: [],

    addGoal(id, input) {
      const goal: Goal = {
        ...input,
        id,
        label: input.label ?? t(`goals.kinds.${input.kind}`),
        currency: selectCurrency(get()),
        active: true,
        archived: false,
        ownWordsPromptDismissed: false,
        followUpDismissedAt: null,
        createdAt: Date.now(),
      };
      return writeGoals(async (connection) => {
        await upsertGoals(connection, [goal]);
        await replaceStreakHits(connection, goal.id, goal.startAt, goal.createdAt);
        await upsertSettings(connection, { shownGoalId: goal.id, currency: goal.currency, onboarded: true });
      });
    },

    changeGoal: (goalId, changes) =>
      writeGoals(async (connection) => {
        if (changes.startAt !== undefined) await moveStreakStart(connection, goalId, changes.startAt, Date.now());
        await updateGoal(connection, goalId, changes);
      }),

    showGoal: (goalId) => writeGoals((connection) => upsertSettings(connection, { shownGoalId: goalId })),

    enforceGoalLimit: () => writeGoals(),
  };
}

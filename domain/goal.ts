export const GOAL_KINDS = ["smoking", "vaping", "no_contact", "other"] as const;
export type GoalKind = (typeof GOAL_KINDS)[number];

export const MAX_DAILY_COST = 1000;
export const MAX_UNITS_PER_DAY = 1000;

export interface Goal {
  id: string;
  kind: GoalKind;
  label: string;
  startAt: number;
  dailyCost: number | null;
  unitsPerDay: number | null;
  currency: string;
  reason: string;
  plan: string;
  active: boolean;
  archived: boolean;
  ownWordsPromptDismissed: boolean;
  /** Home asks no follow-up question about undecided cravings created up to this time. */
  followUpDismissedAt: number | null;
  createdAt: number;
}

export interface GoalSelection {
  goals: Goal[];
  shownGoalId: string | null;
}

export function isSubstance(kind: GoalKind): kind is "smoking" | "vaping" {
  return kind === "smoking" || kind === "vaping";
}

/**
 * Restores the invariants between goals: one unarchived goal is shown if any exists, the shown goal is active,
 * archived goals are inactive, and without premium no other goal is active.
 */
export function normalizeGoalSelection({ goals, shownGoalId }: GoalSelection, isPremium: boolean): GoalSelection {
  const unarchivedGoals = goals.filter((goal) => !goal.archived);
  const shownGoal =
    unarchivedGoals.find((goal) => goal.id === shownGoalId) ??
    unarchivedGoals.find((goal) => goal.active) ??
    unarchivedGoals[0];

  return {
    shownGoalId: shownGoal?.id ?? null,
    goals: goals.map((goal) => {
      const active = goal === shownGoal || (isPremium && goal.active && !goal.archived);
      return active === goal.active ? goal : { ...goal, active };
    }),
  };
}

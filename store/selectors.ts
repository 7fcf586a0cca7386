import type { RootState } from "./types";

export const selectIsPremium = (state: RootState) => state.entitlement?.state === "active";

export const selectGoal = (state: RootState, goalId: string | null) => state.goals.find(({ id }) => id === goalId);

export const selectShownGoal = (state: RootState) => selectGoal(state, state.settings.shownGoalId);

export const selectLatestSlip = (state: RootState, goalId: string | undefined) =>
  state.latestSlips.find((slip) => slip.goalId === goalId);

export const selectCurrency = (state: RootState) => state.settings.currency ?? state.locale.currency;

export const selectNeedsOnboarding = (state: RootState) =>
  state.databaseStatus === "ready" && !state.settings.onboarded;

import { createStore } from "zustand";

import { canChangeOutcome, type Craving, type CravingDetails, type Outcome } from "@/domain/craving";
import type { Goal } from "@/domain/goal";
import { getStreakHours } from "@/domain/streak";
import { isTooLong, MAX_LENGTH } from "@/domain/text";
import { getDayNumber, toLocalInstant, toWallClock } from "@/domain/time";
import { selectOutcomeLine, type Moment, type OutcomeResponse } from "@/domain/voice/lines";

import { selectLatestSlip, selectShownGoal } from "./selectors";
import type { RootStore } from "./types";

export type UrgeStep = "loading" | "breathing" | "offer" | "outcome" | "help" | "details";

export interface UrgeFlowState {
  step: UrgeStep;
  /** Seconds breathed in each round so far. */
  roundSeconds: number[];
  /** Null until an outcome is stored. Its note is as typed, and may be too long to store. */
  craving: Craving | null;
  response: OutcomeResponse | null;
  goToStep(step: UrgeStep): void;
  startRound(): void;
  recordRoundSeconds(seconds: number): Promise<void>;
  /** Stores the craving, or changes the outcome of the one already stored. */
  chooseOutcome(goal: Goal, outcome: Outcome): Promise<void>;
  changeDetails(changes: Partial<CravingDetails>): Promise<void>;
  /** Continues the flow of a stored craving of the shown goal. Starts breathing if it cannot be loaded. */
  resumeCraving(cravingId: string): Promise<void>;
}

export const selectBreathingSeconds = (state: UrgeFlowState) =>
  state.roundSeconds.reduce((sum, seconds) => sum + seconds);

/** Holds one pass through the urge flow. Every change to the craving is written as the whole record. */
export function createUrgeFlowStore(rootStore: RootStore, initialStep: UrgeStep) {
  const openedAt = Date.now();
  /** Created once, so that a retry after a failure writes the same id. */
  let initialCraving: Craving | undefined;
  let lastValidNote = "";

  function persistCraving(craving: Craving): Promise<void> {
    if (!isTooLong(craving.note, MAX_LENGTH.note)) lastValidNote = craving.note;
    return rootStore.getState().saveCraving({ ...craving, note: lastValidNote });
  }

  async function createResponse(goal: Goal, craving: Craving): Promise<OutcomeResponse> {
    const root = rootStore.getState();
    const now = toLocalInstant(Date.now(), root.locale.timeZone);
    const moment: Moment = {
      kind: goal.kind,
      outcome: craving.outcome,
      localHour: toWallClock(now).hour(),
      streakHours: craving.at < goal.startAt ? null : getStreakHours(goal.startAt, craving.at),
      hasSlip: selectLatestSlip(root, goal.id) !== undefined,
      isFollowUp: craving.id !== initialCraving?.id,
      activity: await root.loadGoalActivity(goal.id, getDayNumber(now)),
    };
    const lineId = selectOutcomeLine(moment, root.settings.lineHistory);
    root.recordShownLine(lineId);
    return { lineId, moment };
  }

  return createStore<UrgeFlowState>((set, get) => {
    async function updateCraving(changes: Partial<Craving>): Promise<void> {
      const { craving } = get();
      if (!craving) return;
      const updatedCraving = { ...craving, ...changes };
      set({ craving: updatedCraving });
      await persistCraving(updatedCraving);
    }

    async function showResponse(goal: Goal, craving: Craving): Promise<void> {
      const response = await createResponse(goal, craving);
      set({ craving, response, step: craving.outcome === "undecided" ? "help" : "details" });
    }

    async function loadStoredCraving(cravingId: string): Promise<void> {
      const goal = selectShownGoal(rootStore.getState());
      const craving = await rootStore.getState().loadCraving(cravingId);
      if (!craving || craving.goalId !== goal?.id || !canChangeOutcome(craving, Date.now())) return;
      lastValidNote = craving.note;
      set({ roundSeconds: [craving.breathingSeconds] });
      await showResponse(goal, craving);
    }

    return {
      step: initialStep,
      roundSeconds: [0],
      craving: null,
      response: null,

      goToStep: (step) => set({ step }),

      startRound: () => set({ step: "breathing", roundSeconds: [...get().roundSeconds, 0] }),

      recordRoundSeconds(seconds) {
        set({ roundSeconds: [...get().roundSeconds.slice(0, -1), seconds] });
        return updateCraving({ breathingSeconds: selectBreathingSeconds(get()) });
      },

      async chooseOutcome(goal, outcome) {
        initialCraving ??= rootStore.getState().createCraving(goal.id, openedAt, outcome);
        const baseCraving = get().craving ?? initialCraving;
        const craving = { ...baseCraving, outcome, breathingSeconds: selectBreathingSeconds(get()) };
        await persistCraving(craving);
        await showResponse(goal, craving);
      },

      changeDetails: updateCraving,

      async resumeCraving(cravingId) {
        await loadStoredCraving(cravingId).catch(rootStore.getState().handleDatabaseError);
        if (get().step === "loading") get().startRound();
      },
    };
  });
}

import { DAY_MS, type LocalInstant } from "./time";

export const OUTCOMES = ["resisted", "gave_in", "undecided"] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const INTENSITIES = [1, 2, 3, 4, 5] as const;
export type Intensity = (typeof INTENSITIES)[number];

export const UNDECIDED_EDIT_WINDOW_MS = DAY_MS;

/** The fields of the quick log. */
export interface CravingDetails {
  intensity: Intensity;
  triggers: string[];
  note: string;
}

export const DEFAULT_CRAVING_DETAILS: CravingDetails = { intensity: 3, triggers: [], note: "" };

export interface Craving extends CravingDetails, LocalInstant {
  id: string;
  goalId: string;
  outcome: Outcome;
  breathingSeconds: number;
  createdAt: number;
  updatedAt: number;
}

/** Counts over one goal's cravings. */
export interface GoalActivity {
  resistedCount: number;
  resistedTodayCount: number;
  gaveInTodayCount: number;
  hasOneResistedInStreak: boolean;
  hasGaveInDuringStreak: boolean;
}

export function canChangeOutcome(craving: Craving, now: number): boolean {
  return craving.outcome !== "undecided" || now - craving.createdAt <= UNDECIDED_EDIT_WINDOW_MS;
}

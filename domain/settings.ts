import type { BreathingMinutes } from "./breathing";

export const APPEARANCES = ["light", "dark", "system"] as const;

export interface Settings {
  onboarded: boolean;
  /** Null until a goal exists or the user chooses: the device's currency applies. */
  currency: string | null;
  breathingMinutes: BreathingMinutes;
  hapticsOn: boolean;
  appearance: (typeof APPEARANCES)[number];
  reminderOn: boolean;
  crashReportsOn: boolean;
  shownGoalId: string | null;
  /** Newest first. */
  customTriggers: string[];
  /** Ids of the voice lines already shown, least recent first. */
  lineHistory: string[];
  /** Times of the scheduled reminders and of the latest delivered one. */
  reminderTimes: number[];
}

export const DEFAULT_SETTINGS: Settings = {
  onboarded: false,
  currency: null,
  breathingMinutes: 2,
  hapticsOn: true,
  appearance: "system",
  reminderOn: false,
  crashReportsOn: false,
  shownGoalId: null,
  customTriggers: [],
  lineHistory: [],
  reminderTimes: [],
};

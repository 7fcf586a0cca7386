import dayjs from "dayjs";

import type { Goal } from "./goal";
import type { Slip } from "./slip";

/** Returns whole elapsed hours, never below zero. */
export function getStreakHours(startAt: number, endAt: number): number {
  return Math.max(0, dayjs(endAt).diff(startAt, "hour"));
}

export function splitHours(totalHours: number): { days: number; hours: number } {
  return { days: Math.floor(totalHours / 24), hours: totalHours % 24 };
}

/** Returns the amount saved over `hours`, rounded half up to cents, or null if the goal shows no money. */
export function getMoneySaved(goal: Pick<Goal, "kind" | "dailyCost">, hours: number): number | null {
  if (goal.kind === "no_contact" || !goal.dailyCost) return null;
  // Integer thousandths keep ties such as 1.005 exact, and fit currencies with three decimals.
  const costInThousandths = Math.round(goal.dailyCost * 1000);
  const cents = Math.round((hours * costInThousandths) / (24 * 10));
  return cents / 100;
}

export function getUnitsAvoided(goal: Pick<Goal, "unitsPerDay">, hours: number): number | null {
  return goal.unitsPerDay ? Math.floor((hours * goal.unitsPerDay) / 24) : null;
}

/** Summarizes the current streak together with every streak that a slip ended. */
export function summarizeStreaks(goal: Goal, slips: Slip[], now: number) {
  const streakHours = [
    ...slips.map((slip) => getStreakHours(slip.previousStartAt, slip.at)),
    getStreakHours(goal.startAt, now),
  ];
  const totalHours = streakHours.reduce((sum, hours) => sum + hours);
  return {
    longestHours: streakHours.reduce((longest, hours) => Math.max(longest, hours)),
    totalSaved: getMoneySaved(goal, totalHours),
  };
}

import type { Craving } from "./craving";
import type { Goal } from "./goal";
import type { LocalInstant } from "./time";

export interface Slip extends LocalInstant {
  id: string;
  goalId: string;
  previousStartAt: number;
  note: string | null;
  /** The craving from which the streak was reset, if any. */
  cravingId: string | null;
}

export function canOfferReset(
  craving: Pick<Craving, "id" | "at" | "outcome">,
  goal: Goal,
  latestSlip: Slip | undefined,
): boolean {
  return craving.outcome === "gave_in" && craving.at >= goal.startAt && latestSlip?.cravingId !== craving.id;
}

/** Whether `craving`, as edited, still describes the event that `slip` was recorded for. */
export function matchesSlip(craving: Pick<Craving, "at" | "outcome">, slip: Slip): boolean {
  return craving.outcome === "gave_in" && craving.at === slip.at;
}

/** Returns the key of the validation message, or undefined if a slip may be recorded at `at`. */
export function validateSlipTime(at: number, goal: Goal, now: number): "future" | "beforeStart" | undefined {
  if (at > now) return "future";
  return at < goal.startAt ? "beforeStart" : undefined;
}

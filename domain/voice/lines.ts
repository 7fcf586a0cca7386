import type { GoalActivity, Intensity, Outcome } from "@/domain/craving";
import type { GoalKind } from "@/domain/goal";

import { listLineIds, selectLeastRecent } from "./rotation";

/** The facts that a line may state. `activity` includes the craving that the line responds to. */
export interface Moment {
  kind: GoalKind;
  outcome: Outcome;
  localHour: number;
  /** Null if the craving precedes the start of the current streak. */
  streakHours: number | null;
  hasSlip: boolean;
  /** The outcome was given on Home, possibly hours after the urge. */
  isFollowUp: boolean;
  activity: GoalActivity;
}

const STRONG_INTENSITY = 4;
const BUSY_DAY_COUNT = 3;

const isLateNight = (localHour: number) => localHour >= 23 || localHour < 5;

function listGeneralLines({ outcome, kind, localHour }: Moment) {
  const [firstLine, ...otherLines] = listLineIds(`${outcome}.${kind}`, [1, 2, 3, 4, 5]);
  const nightLines = isLateNight(localHour) ? listLineIds(`${outcome}.lateNight`, [1, 2, 3]) : [];
  return [firstLine, ...nightLines, ...otherLines] as const;
}

function listResistedLines(moment: Moment) {
  const { activity, hasSlip, isFollowUp, streakHours } = moment;
  if (activity.resistedCount === 1) return listLineIds("resisted.first", [1, 2]);
  if (hasSlip && streakHours !== null && activity.hasOneResistedInStreak) {
    return listLineIds("resisted.firstSinceSlip", [1, 2]);
  }
  const totalLines = listLineIds("resisted.total", [1, 2]);
  if (isFollowUp) return totalLines;
  const otherLines = [...listGeneralLines(moment), ...totalLines] as const;
  const isBusyDay = activity.resistedTodayCount >= BUSY_DAY_COUNT;
  return isBusyDay ? ([...listLineIds("resisted.busyDay", [1, 2, 3, 4]), ...otherLines] as const) : otherLines;
}

function listGaveInLines(moment: Moment) {
  const { activity, hasSlip, isFollowUp, kind, streakHours } = moment;
  if (isFollowUp) return listLineIds("gave_in.followUp", [1, 2]);
  if (activity.gaveInTodayCount >= BUSY_DAY_COUNT) return listLineIds("gave_in.busyDay", [1, 2, 3, 4, 5, 6]);
  if (streakHours === 0 && !hasSlip) return listLineIds("gave_in.firstHour", [1, 2]);

  const generalLines = listGeneralLines(moment);
  if (streakHours === null || streakHours < 48 || activity.gaveInTodayCount > 1) return generalLines;
  const streakLines = listLineIds("gave_in.afterDays", [1, 2]);
  // For no contact, the lines about the feeling rank above the lines about the count.
  return kind === "no_contact"
    ? ([...generalLines, ...streakLines] as const)
    : ([...streakLines, ...generalLines] as const);
}

/** Selects the response to an outcome. Every candidate list has at least two lines, so none repeats in a row. */
export function selectOutcomeLine(moment: Moment, history: readonly string[]) {
  switch (moment.outcome) {
    case "resisted":
      return selectLeastRecent(listResistedLines(moment), history);
    case "gave_in":
      return selectLeastRecent(listGaveInLines(moment), history);
    case "undecided":
      return selectLeastRecent(listGeneralLines(moment), history);
  }
}

export interface OutcomeResponse {
  lineId: ReturnType<typeof selectOutcomeLine>;
  moment: Moment;
}

export function selectBreathingLine(kind: GoalKind | undefined, history: readonly string[]) {
  const openingLines = listLineIds("breathing.general", [1]);
  const kindLines = kind ? listLineIds(`breathing.${kind}`, [1, 2]) : [];
  const otherLines = listLineIds("breathing.general", [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14]);
  return selectLeastRecent([...openingLines, ...kindLines, ...otherLines], history);
}

/** Ideas 8 to 10 involve going outside or calling someone, so they are not offered late at night. */
export function selectIdea(kind: GoalKind, localHour: number, history: readonly string[]) {
  const anytimeIdeas = listLineIds(`ideas.${kind}`, [1, 2, 3, 4, 5, 6, 7]);
  const daytimeIdeas = isLateNight(localHour) ? [] : listLineIds(`ideas.${kind}`, [8, 9, 10]);
  return selectLeastRecent([...anytimeIdeas, ...daytimeIdeas], history);
}

/** Selects the toast after Save, the first point at which the intensity is known. */
export function selectSavedLine(outcome: Outcome, intensity: Intensity, history: readonly string[]) {
  const group = outcome === "resisted" && intensity >= STRONG_INTENSITY ? "resistedStrong" : outcome;
  return selectLeastRecent(listLineIds(`saved.${group}`, [1, 2, 3, 4, 5]), history);
}

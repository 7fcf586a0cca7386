import type { Backup } from "@/domain/backup/schema";
import { INTENSITIES, type Craving, type Outcome } from "@/domain/craving";
import type { Goal } from "@/domain/goal";
import { getMilestoneHits } from "@/domain/milestones";
import type { Slip } from "@/domain/slip";
import { DAY_MS, getDayNumber, HOUR_MS, MINUTE_MS, toLocalInstant } from "@/domain/time";
import { TRIGGERS_BY_KIND } from "@/domain/triggers";

interface SampleOptions {
  seed: number;
  cravingCount: number;
  dayCount: number;
  now: number;
  timeZone: string;
}

const CURRENT_STREAK_MS = 9 * DAY_MS + 14 * HOUR_MS;
const EARLIER_STREAK_MS = 12 * DAY_MS;
// Repeated values weight the random choice.
const HOURS = [7, 7, 8, 10, 13, 13, 16, 18, 19, 19, 20, 21, 22];
const OUTCOMES: Outcome[] = ["resisted", "resisted", "resisted", "resisted", "resisted", "gave_in", "undecided"];
const NOTES = ["", "", "", "", "A walk helped.", "Right after a long call.", "Made tea and waited."];

/** A seeded linear congruential generator. Returns numbers from 0 up to 1. */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Generates the history of one smoking goal. The same options always give the same records. */
export function createSampleHistory({ seed, cravingCount, dayCount, now, timeZone }: SampleOptions): Backup {
  const getRandom = createRandom(seed);
  const pickItem = <Item>(items: readonly Item[]) => items[Math.floor(getRandom() * items.length)] as Item;
  // As long and as unordered as a UUID, so that file and index sizes are realistic.
  const createId = () => Array.from({ length: 4 }, () => (getRandom() * 2 ** 32).toString(16)).join("-");
  const localNow = toLocalInstant(now, timeZone);
  const { utcOffsetMinutes } = localNow;
  const todayStartAt = getDayNumber(localNow) * DAY_MS - utcOffsetMinutes * MINUTE_MS;

  const goal: Goal = {
    id: createId(),
    kind: "smoking",
    label: "Smoking",
    startAt: now - CURRENT_STREAK_MS,
    dailyCost: 10,
    unitsPerDay: 12,
    currency: "USD",
    reason: "I want my evenings back.",
    plan: "",
    active: true,
    archived: false,
    ownWordsPromptDismissed: true,
    followUpDismissedAt: now,
    createdAt: now - dayCount * DAY_MS,
  };

  function createCraving(): Craving {
    const timeToday = todayStartAt + pickItem(HOURS) * HOUR_MS + Math.floor(getRandom() * HOUR_MS);
    const at = timeToday - (Math.floor(getRandom() * dayCount) + (timeToday > now ? 1 : 0)) * DAY_MS;
    const outcome = pickItem(OUTCOMES);
    return {
      id: createId(),
      goalId: goal.id,
      at,
      utcOffsetMinutes,
      intensity: pickItem(INTENSITIES),
      outcome: outcome === "gave_in" && at >= goal.startAt ? "resisted" : outcome,
      triggers: TRIGGERS_BY_KIND.smoking.filter((_, index) => getRandom() < 0.5 / (index + 1)),
      note: pickItem(NOTES),
      breathingSeconds: pickItem([0, 60, 120]),
      createdAt: at,
      updatedAt: at,
    };
  }

  const slips: Slip[] = [];
  for (let at = goal.startAt; at - EARLIER_STREAK_MS > goal.createdAt; at -= EARLIER_STREAK_MS) {
    slips.unshift({
      id: createId(),
      goalId: goal.id,
      at,
      utcOffsetMinutes,
      previousStartAt: at - EARLIER_STREAK_MS,
      note: null,
      cravingId: null,
    });
  }

  return {
    settings: {
      currency: "USD",
      breathingMinutes: 2,
      hapticsOn: true,
      appearance: "system",
      shownGoalId: goal.id,
      customTriggers: [],
    },
    goals: [goal],
    cravings: Array.from({ length: cravingCount }, createCraving),
    slips,
    milestoneHits: slips.flatMap((slip) => getMilestoneHits(goal.id, slip.previousStartAt, slip.at)),
    drafts: [],
  };
}

import type { GoalKind } from "./goal";
import { normalizeName } from "./text";

const BUILT_IN_TRIGGERS = ["stress", "social", "boredom", "alcohol", "after meal", "loneliness", "evening"] as const;
type BuiltInTrigger = (typeof BUILT_IN_TRIGGERS)[number];

/** Chip order for each kind of goal, most likely trigger first. */
export const TRIGGERS_BY_KIND: Record<GoalKind, readonly BuiltInTrigger[]> = {
  smoking: ["stress", "after meal", "social", "alcohol", "boredom", "evening", "loneliness"],
  vaping: ["boredom", "stress", "social", "after meal", "evening", "alcohol", "loneliness"],
  no_contact: ["loneliness", "evening", "stress", "alcohol", "boredom", "social", "after meal"],
  other: ["stress", "boredom", "evening", "loneliness", "social", "after meal", "alcohol"],
};

export function isBuiltInTrigger(trigger: string): trigger is BuiltInTrigger {
  return BUILT_IN_TRIGGERS.some((builtInTrigger) => builtInTrigger === trigger);
}

/** Returns the existing spelling of `input`, ignoring case and spacing, or the normalized input if it is new. */
export function resolveTrigger(input: string, customTriggers: readonly string[]): string {
  const name = normalizeName(input);
  const key = name.toLowerCase();
  return [...BUILT_IN_TRIGGERS, ...customTriggers].find((trigger) => trigger.toLowerCase() === key) ?? name;
}

export function toggleTrigger(triggers: string[], trigger: string): string[] {
  return triggers.includes(trigger) ? triggers.filter((other) => other !== trigger) : [...triggers, trigger];
}

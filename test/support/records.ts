import { randomUUID } from "node:crypto";

import { serializeBackup, serializeCraving } from "@/domain/backup/serialize";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { DAY_MS, toLocalInstant } from "@/domain/time";

export const TIME_ZONE = "America/New_York";

/** A Thursday at noon in TIME_ZONE. */
export const NOW = Date.parse("2027-01-07T12:00:00-05:00");

export const ACTIVE_ENTITLEMENT = {
  premium: true,
  state: "active",
  installId: "00000000-0000-4000-8000-000000000001",
  purchaseId: "test-1",
  verifiedAt: "2025-01-01T00:00:00Z",
  checkedAt: NOW,
};

export function buildGoal(overrides = {}) {
  return {
    id: "goal-1",
    kind: "smoking",
    label: "Smoking",
    startAt: NOW - 9 * DAY_MS,
    dailyCost: 10,
    unitsPerDay: null,
    currency: "USD",
    reason: "",
    plan: "",
    active: true,
    archived: false,
    ownWordsPromptDismissed: false,
    followUpDismissedAt: null,
    createdAt: NOW - 9 * DAY_MS,
    ...overrides,
  };
}

export function buildNoContactGoal(overrides = {}) {
  return buildGoal({ kind: "no_contact", label: "No contact", dailyCost: null, ...overrides });
}

export function buildCraving({ at = NOW - DAY_MS, timeZone = TIME_ZONE, ...overrides } = {}) {
  return {
    id: randomUUID(),
    goalId: "goal-1",
    ...toLocalInstant(at, timeZone),
    intensity: 3,
    outcome: "resisted",
    triggers: [],
    note: "",
    breathingSeconds: 0,
    createdAt: at,
    updatedAt: at,
    ...overrides,
  };
}

/** One craving at 19:00 on each of the `dayCount` days before NOW. */
export function buildEveningCravings(dayCount, overrides = {}) {
  const tonight = Date.parse("2027-01-07T19:00:00-05:00");
  return Array.from({ length: dayCount }, (_, index) =>
    buildCraving({ at: tonight - (index + 1) * DAY_MS, ...overrides }),
  );
}

export function buildBackup(overrides = {}) {
  const { currency, breathingMinutes, hapticsOn, appearance, shownGoalId, customTriggers } = DEFAULT_SETTINGS;
  const settings = { currency, breathingMinutes, hapticsOn, appearance, shownGoalId, customTriggers };
  return { settings, goals: [buildGoal()], cravings: [], slips: [], milestoneHits: [], drafts: [], ...overrides };
}

export function buildBackupJson(overrides = {}) {
  const backup = buildBackup(overrides);
  return serializeBackup(backup, backup.cravings.map(serializeCraving), { appVersion: "1.0.0", exportedAt: NOW });
}

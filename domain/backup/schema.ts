import * as v from "valibot";

import { BREATHING_MINUTES } from "@/domain/breathing";
import { INTENSITIES, OUTCOMES } from "@/domain/craving";
import { CURRENCY_CODE } from "@/domain/currencies";
import { GOAL_KINDS, MAX_DAILY_COST, MAX_UNITS_PER_DAY } from "@/domain/goal";
import { MILESTONES } from "@/domain/milestones";
import { APPEARANCES } from "@/domain/settings";
import { isTooLong, MAX_LENGTH, normalizeName } from "@/domain/text";

export const BACKUP_APP_ID = "leeward";
export const BACKUP_FORMAT_VERSION = 1;

/** `Date.parse` rolls a date such as February 30 over into March instead of rejecting it. */
function hasValidCalendarDate(isoTimestamp: string): boolean {
  return new Date(isoTimestamp.slice(0, 10)).getUTCDate() === Number(isoTimestamp.slice(8, 10));
}

/** Some JSON tools drop keys whose value is null. */
const allowNull = <Schema extends v.GenericSchema>(schema: Schema) => v.nullish(schema, null);

const createTextSchema = (maxLength: number) =>
  v.pipe(
    v.string(),
    v.check((text) => !isTooLong(text, maxLength)),
  );
const createNameSchema = (maxLength: number) =>
  v.pipe(v.string(), v.transform(normalizeName), v.nonEmpty(), createTextSchema(maxLength));
const createAmountSchema = (maxValue: number) => allowNull(v.pipe(v.number(), v.minValue(0), v.maxValue(maxValue)));

const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const timestamp = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(hasValidCalendarDate),
  v.transform(Date.parse),
  v.finite(),
);
const utcOffsetMinutes = v.pipe(v.number(), v.integer(), v.minValue(-18 * 60), v.maxValue(18 * 60));
const currency = v.pipe(v.string(), v.trim(), v.toUpperCase(), v.regex(CURRENCY_CODE));
const triggers = v.array(createNameSchema(MAX_LENGTH.trigger));

const goalSchema = v.object({
  id,
  kind: v.picklist(GOAL_KINDS),
  label: createNameSchema(MAX_LENGTH.label),
  startAt: timestamp,
  dailyCost: createAmountSchema(MAX_DAILY_COST),
  unitsPerDay: createAmountSchema(MAX_UNITS_PER_DAY),
  currency,
  reason: createTextSchema(MAX_LENGTH.ownWords),
  plan: createTextSchema(MAX_LENGTH.ownWords),
  active: v.boolean(),
  archived: v.boolean(),
  ownWordsPromptDismissed: v.boolean(),
  followUpDismissedAt: allowNull(timestamp),
  createdAt: timestamp,
});

export const cravingSchema = v.object({
  id,
  goalId: id,
  at: timestamp,
  utcOffsetMinutes,
  intensity: v.picklist(INTENSITIES),
  outcome: v.picklist(OUTCOMES),
  triggers,
  note: createTextSchema(MAX_LENGTH.note),
  breathingSeconds: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const slipSchema = v.object({
  id,
  goalId: id,
  at: timestamp,
  utcOffsetMinutes,
  previousStartAt: timestamp,
  note: allowNull(createTextSchema(MAX_LENGTH.note)),
  cravingId: allowNull(id),
});

const milestoneHitSchema = v.object({
  goalId: id,
  milestoneId: v.picklist(MILESTONES.map((milestone) => milestone.id)),
  streakStartAt: timestamp,
  reachedAt: timestamp,
});

const draftSchema = v.object({ id, goalId: id, at: timestamp, text: createTextSchema(MAX_LENGTH.draft) });

/** The settings that move to a new phone. Consent to reminders and crash reports is given on each device. */
export const portableSettingsSchema = v.object({
  currency: allowNull(currency),
  breathingMinutes: v.picklist(BREATHING_MINUTES),
  hapticsOn: v.boolean(),
  appearance: v.picklist(APPEARANCES),
  shownGoalId: allowNull(id),
  customTriggers: triggers,
});

export const appIdSchema = v.object({ app: v.literal(BACKUP_APP_ID) });

export const versionSchema = v.object({ formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)) });

/** Cravings are validated separately, in batches, so that a large file does not block the UI. */
export const bodySchema = v.object({
  settings: portableSettingsSchema,
  goals: v.array(goalSchema),
  slips: v.array(slipSchema),
  milestoneHits: v.array(milestoneHitSchema),
  drafts: v.array(draftSchema),
  cravings: v.array(v.unknown()),
});

export type BackupWithoutCravings = Omit<v.InferOutput<typeof bodySchema>, "cravings">;

export interface Backup extends BackupWithoutCravings {
  cravings: v.InferOutput<typeof cravingSchema>[];
}

import * as v from "valibot";

import type { Craving } from "@/domain/craving";
import { toWallClock, type LocalInstant } from "@/domain/time";

import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION, portableSettingsSchema, type BackupWithoutCravings } from "./schema";

/** Every timestamp field is named `at` or ends in `At`. */
function replaceTimestamp(key: string, value: unknown): unknown {
  const isTimestamp = typeof value === "number" && (key === "at" || key.endsWith("At"));
  return isTimestamp ? new Date(value).toISOString() : value;
}

export function serializeCraving(craving: Craving): string {
  return JSON.stringify(craving, replaceTimestamp);
}

/** Takes cravings as lines from `serializeCraving`, so that the caller can serialize them a page at a time. */
export function serializeBackup(
  backup: BackupWithoutCravings,
  cravingLines: string[],
  metadata: { appVersion: string; exportedAt: number },
): string {
  const { goals, slips, milestoneHits, drafts } = backup;
  const header = { app: BACKUP_APP_ID, formatVersion: BACKUP_FORMAT_VERSION, ...metadata };
  const settings = v.parse(portableSettingsSchema, backup.settings);
  const json = JSON.stringify({ ...header, settings, goals, slips, milestoneHits, drafts }, replaceTimestamp, 2);
  const unclosedJson = json.slice(0, -"\n}".length);
  return `${unclosedJson},\n  "cravings": [\n    ${cravingLines.join(",\n    ")}\n  ]\n}\n`;
}

export function getBackupFileName(now: LocalInstant): string {
  return `leeward-${toWallClock(now).format("YYYY-MM-DD")}.json`;
}

import * as v from "valibot";

import type { Craving } from "@/domain/craving";
import { resolveTrigger } from "@/domain/triggers";

import { BackupError } from "./errors";
import { assertBackupIntegrity } from "./integrity";
import { appIdSchema, BACKUP_FORMAT_VERSION, bodySchema, cravingSchema, versionSchema, type Backup } from "./schema";

const PROGRESS_INTERVAL = 2000;

function parseJson(text: string): unknown {
  // trim() also removes a byte-order mark.
  const json = text.trim();
  if (json === "") throw new BackupError("empty");
  try {
    return JSON.parse(json);
  } catch {
    throw new BackupError(json.startsWith("{") ? "malformed" : "foreign");
  }
}

function parseValue<Schema extends v.GenericSchema>(schema: Schema, input: unknown, path?: string) {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  throw new BackupError("invalid_value", [path, v.getDotPath(result.issues[0])].filter(Boolean).join("."));
}

/** Returns a function that maps each trigger to the first spelling it was given and drops repeats. */
function createTriggerNormalizer() {
  const spellings = new Map<string, string>();
  const getSpelling = (trigger: string) => {
    const spelling = spellings.get(trigger) ?? resolveTrigger(trigger, [...spellings.values()]);
    spellings.set(trigger, spelling);
    return spelling;
  };
  return (triggers: string[]) => [...new Set(triggers.map(getSpelling))];
}

/** Validates a whole export file, or throws a BackupError. Awaits `onProgress` between batches of cravings. */
export async function parseBackup(text: string, onProgress?: (fraction: number) => Promise<void>): Promise<Backup> {
  const document = parseJson(text);
  if (!v.is(appIdSchema, document)) throw new BackupError("foreign");
  if (parseValue(versionSchema, document).formatVersion > BACKUP_FORMAT_VERSION) throw new BackupError("newer_format");

  const body = parseValue(bodySchema, document);
  const normalizeTriggers = createTriggerNormalizer();
  const settings = { ...body.settings, customTriggers: normalizeTriggers(body.settings.customTriggers) };
  const cravings: Craving[] = [];
  for (const [index, input] of body.cravings.entries()) {
    if (index % PROGRESS_INTERVAL === 0) await onProgress?.(index / body.cravings.length);
    const craving = parseValue(cravingSchema, input, `cravings.${index}`);
    cravings.push({ ...craving, triggers: normalizeTriggers(craving.triggers) });
  }

  const backup = { ...body, settings, cravings };
  assertBackupIntegrity(backup);
  return backup;
}

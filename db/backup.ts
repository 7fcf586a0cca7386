import type { Backup, BackupWithoutCravings } from "@/domain/backup/schema";
import { serializeBackup, serializeCraving } from "@/domain/backup/serialize";
import type { CravingCursor } from "@/domain/logEntries";

import type { SqlConnection } from "./connection";
import { upsertCravings, queryCravingPage } from "./cravings";
import { countAllCravings } from "./cravingStatistics";
import { queryDrafts, upsertDrafts } from "./drafts";
import { upsertGoals, queryGoals } from "./goals";
import { upsertMilestoneHits, queryMilestoneHits } from "./milestoneHits";
import { querySettings, upsertSettings } from "./settings";
import { upsertSlips, querySlips } from "./slips";

export type ProgressListener = (fraction: number) => void;

const BATCH_SIZE = 2000;

export async function readBackupJson(
  connection: SqlConnection,
  { includeDrafts, ...metadata }: { includeDrafts: boolean; appVersion: string; exportedAt: number },
  onProgress: ProgressListener,
): Promise<string> {
  const goals = await queryGoals(connection);
  const settings = await querySettings(connection);
  const cravingCount = await countAllCravings(connection);
  const backup: BackupWithoutCravings = { settings, goals, slips: [], milestoneHits: [], drafts: [] };
  const cravingLines: string[] = [];

  for (const goal of goals) {
    backup.slips = backup.slips.concat(await querySlips(connection, goal.id));
    backup.milestoneHits = backup.milestoneHits.concat(await queryMilestoneHits(connection, goal.id));
    if (includeDrafts) backup.drafts = backup.drafts.concat(await queryDrafts(connection, goal.id));

    let cursor: CravingCursor | undefined;
    do {
      const cravings = await queryCravingPage(connection, goal.id, BATCH_SIZE, cursor);
      cravingLines.push(...cravings.map(serializeCraving));
      cursor = cravings[BATCH_SIZE - 1];
      if (cursor) onProgress(cravingLines.length / cravingCount);
    } while (cursor);
  }
  return serializeBackup(backup, cravingLines, metadata);
}

export async function writeBackup(
  connection: SqlConnection,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<void> {
  const goalCount = (await queryGoals(connection)).length;
  if (goalCount > 0) throw new Error(`Import requires an empty database, but it holds ${goalCount} goals.`);

  await upsertGoals(connection, backup.goals);
  // In time order, the time indexes are appended to and recent rows share pages.
  const cravings = [...backup.cravings].sort((first, second) => first.at - second.at);
  for (let start = 0; start < cravings.length; start += BATCH_SIZE) {
    onProgress(start / cravings.length);
    await upsertCravings(connection, cravings.slice(start, start + BATCH_SIZE));
  }
  await upsertSlips(connection, backup.slips);
  await upsertMilestoneHits(connection, backup.milestoneHits);
  await upsertDrafts(connection, backup.drafts);
  await upsertSettings(connection, { ...backup.settings, onboarded: true });
}

import { readBackupJson, writeBackup, type ProgressListener } from "@/db/backup";
import { normalizeStoredGoals } from "@/db/goalSelection";
import { replaceStreakHits } from "@/db/milestoneHits";
import { BackupError, MAX_BACKUP_BYTES } from "@/domain/backup/errors";
import { parseBackup } from "@/domain/backup/parse";
import type { Backup } from "@/domain/backup/schema";
import { getBackupFileName } from "@/domain/backup/serialize";
import { toLocalInstant } from "@/domain/time";

import { selectIsPremium } from "./selectors";
import type { SliceContext } from "./types";

export interface BackupSlice {
  exportBackup(includeDrafts: boolean, onProgress: ProgressListener): Promise<void>;
  /** Resolves to null if the user cancels the picker. Rejects with a BackupError if the file is not valid. */
  pickBackup(onProgress: ProgressListener): Promise<Backup | null>;
  importBackup(backup: Backup, onProgress: ProgressListener): Promise<void>;
}

const yieldToEventLoop = () => new Promise<void>((resolve) => setTimeout(resolve, 0));

export function createBackupSlice({ get, services, database }: SliceContext): BackupSlice {
  return {
    async exportBackup(includeDrafts, onProgress) {
      const exportedAt = Date.now();
      const options = { includeDrafts, appVersion: services.device.getVersions().appVersion, exportedAt };
      const json = await database.read((connection) => readBackupJson(connection, options, onProgress));
      services.files.deleteSharedFiles();
      await services.files.shareJson(getBackupFileName(toLocalInstant(exportedAt, get().locale.timeZone)), json);
    },

    pickBackup: (onProgress) =>
      services.files.pickFile(async (file) => {
        if (file.size > MAX_BACKUP_BYTES) throw new BackupError("too_large");
        onProgress(0);
        return parseBackup(await file.text(), (fraction) => {
          onProgress(fraction);
          return yieldToEventLoop();
        });
      }),

    importBackup: (backup, onProgress) =>
      get().writeAndReload(async (connection) => {
        await writeBackup(connection, backup, onProgress);
        for (const goal of backup.goals) await replaceStreakHits(connection, goal.id, goal.startAt, Date.now());
        await normalizeStoredGoals(connection, selectIsPremium(get()));
      }),
  };
}

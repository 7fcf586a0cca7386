import { useState } from "react";

import { BackupError } from "@/domain/backup/errors";
import type { Backup } from "@/domain/backup/schema";
import { t } from "@/i18n";

import { useProgressTask } from "./useProgressTask";
import { useActions } from "./useRootState";

export function useImport() {
  const { importBackup, pickBackup, reportError, showToast } = useActions();
  const [backup, setBackup] = useState<Backup | null>(null);

  function getErrorMessage(error: unknown): string {
    if (error instanceof BackupError) {
      return `${t(`backup.errors.${error.code}`, { path: error.path })} ${t("backup.unchanged")}`;
    }
    return reportError(error, t("backup.importProblem"));
  }

  const { progress, errorMessage, runTask } = useProgressTask(getErrorMessage);

  return {
    backup,
    progress,
    errorMessage,
    chooseFile: () =>
      runTask(async (onProgress) => {
        setBackup(null);
        setBackup(await pickBackup(onProgress));
      }),
    importFile: (checkedBackup: Backup) =>
      runTask(async (onProgress) => {
        onProgress(0);
        await importBackup(checkedBackup, onProgress);
        showToast(t("backup.imported"));
      }),
  };
}

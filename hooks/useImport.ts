import { useState } from "react";

import { BackupError } from "@/domain/backup/errors";
import type { Backup } from "@/domain/backup/schema";
import { t } from "@/i18n";

import { useActions } from "./useRootState";

export function useImport() {
  const { importBackup, pickBackup, reportError, showToast } = useActions();
  const [backup, setBackup] = useState<Backup | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  function getErrorMessage(error: unknown): string {
    if (error instanceof BackupError) {
      return `${t(`backup.errors.${error.code}`, { path: error.path })} ${t("backup.unchanged")}`;
    }
    return reportError(error, t("backup.importProblem"));
  }

  async function runStep(step: () => Promise<void>): Promise<void> {
    setErrorMessage(undefined);
    await step().catch((error: unknown) => setErrorMessage(getErrorMessage(error)));
    setProgress(null);
  }

  return {
    backup,
    progress,
    errorMessage,
    chooseFile: () =>
      runStep(async () => {
        setBackup(null);
        setBackup(await pickBackup(setProgress));
      }),
    importFile: (checkedBackup: Backup) =>
      runStep(async () => {
        setProgress(0);
        await importBackup(checkedBackup, setProgress);
        showToast(t("backup.imported"));
      }),
  };
}

import { BackupError } from "./errors";
import type { Backup } from "./schema";

function collectUniqueKeys(listName: keyof Backup, keys: string[]): Set<string> {
  const uniqueKeys = new Set<string>();
  keys.forEach((key, index) => {
    if (uniqueKeys.has(key)) throw new BackupError("duplicate_record", `${listName}.${index}`);
    uniqueKeys.add(key);
  });
  return uniqueKeys;
}

/** Throws a BackupError for the first duplicate key or dangling reference in `backup`. */
export function assertBackupIntegrity(backup: Backup): void {
  const collectUniqueIds = (listName: "goals" | "cravings" | "slips" | "drafts") =>
    collectUniqueKeys(
      listName,
      backup[listName].map((record) => record.id),
    );
  const goalIds = collectUniqueIds("goals");
  const cravingIds = collectUniqueIds("cravings");
  collectUniqueIds("slips");
  collectUniqueIds("drafts");
  collectUniqueKeys(
    "milestoneHits",
    backup.milestoneHits.map((hit) => `${hit.goalId}:${hit.streakStartAt}:${hit.milestoneId}`),
  );

  for (const listName of ["cravings", "slips", "drafts", "milestoneHits"] as const) {
    const index = backup[listName].findIndex((record) => !goalIds.has(record.goalId));
    if (index !== -1) throw new BackupError("missing_reference", `${listName}.${index}.goalId`);
  }
  const slipIndex = backup.slips.findIndex((slip) => slip.cravingId !== null && !cravingIds.has(slip.cravingId));
  if (slipIndex !== -1) throw new BackupError("missing_reference", `slips.${slipIndex}.cravingId`);
}

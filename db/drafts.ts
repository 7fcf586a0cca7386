import type { UnsentDraft } from "@/domain/draft";

import type { SqlConnection } from "./connection";
import { deleteRecord, upsertRecords } from "./statements";

/** Newest first. */
export function queryDrafts(connection: SqlConnection, goalId: string): Promise<UnsentDraft[]> {
  return connection.getAllAsync("SELECT * FROM drafts WHERE goalId = ? ORDER BY at DESC, id", [goalId]);
}

export function upsertDrafts(connection: SqlConnection, drafts: UnsentDraft[]): Promise<void> {
  return upsertRecords(connection, "drafts", drafts);
}

export function deleteDraft(connection: SqlConnection, draftId: string): Promise<void> {
  return deleteRecord(connection, "drafts", draftId);
}

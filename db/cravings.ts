import type { Craving } from "@/domain/craving";
import type { CravingCursor } from "@/domain/logEntries";

import type { SqlConnection, SqlValue } from "./connection";
import { deleteRecord, upsertRecords } from "./statements";

const FIRST_PAGE_CURSOR: CravingCursor = { at: Number.MAX_SAFE_INTEGER, id: "" };

/** Runs a query whose columns include `triggers`, and decodes that column. */
export async function queryWithTriggers<Result extends Pick<Craving, "triggers"> = Craving>(
  connection: SqlConnection,
  sql: string,
  params: SqlValue[],
): Promise<Result[]> {
  const rows = await connection.getAllAsync<{ triggers: string }>(sql, params);
  return rows.map((row) => ({ ...row, triggers: JSON.parse(row.triggers) }) as Result);
}

export async function queryCraving(connection: SqlConnection, cravingId: string): Promise<Craving | undefined> {
  const [craving] = await queryWithTriggers(connection, "SELECT * FROM cravings WHERE id = ?", [cravingId]);
  return craving;
}

/** Returns up to `limit` cravings older than `cursor`, newest first. */
export function queryCravingPage(
  connection: SqlConnection,
  goalId: string,
  limit: number,
  cursor = FIRST_PAGE_CURSOR,
): Promise<Craving[]> {
  return queryWithTriggers(
    connection,
    "SELECT * FROM cravings WHERE goalId = ? AND (at, id) < (?, ?) ORDER BY at DESC, id DESC LIMIT ?",
    [goalId, cursor.at, cursor.id, limit],
  );
}

export async function queryLatestUndecidedCraving(
  connection: SqlConnection,
  goalId: string,
  createdAfter: number,
): Promise<Craving | undefined> {
  const [craving] = await queryWithTriggers(
    connection,
    `SELECT * FROM cravings INDEXED BY undecidedCravings
     WHERE goalId = ? AND outcome = 'undecided' AND createdAt > ? ORDER BY createdAt DESC LIMIT 1`,
    [goalId, createdAfter],
  );
  return craving;
}

export function upsertCravings(connection: SqlConnection, cravings: Craving[]): Promise<void> {
  return upsertRecords(connection, "cravings", cravings);
}

export function deleteCraving(connection: SqlConnection, cravingId: string): Promise<void> {
  return deleteRecord(connection, "cravings", cravingId);
}

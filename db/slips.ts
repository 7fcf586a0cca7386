import type { Slip } from "@/domain/slip";

import type { SqlConnection } from "./connection";
import { deleteRecord, upsertRecords } from "./statements";

const SELECT_SLIPS = "SELECT id, goalId, at, utcOffsetMinutes, previousStartAt, note, cravingId FROM slips";

/** Returns the goal's slips with `from <= at < until`, oldest first. */
export function querySlips(
  connection: SqlConnection,
  goalId: string,
  { from = Number.MIN_SAFE_INTEGER, until = Number.MAX_SAFE_INTEGER } = {},
): Promise<Slip[]> {
  const sql = `${SELECT_SLIPS} WHERE goalId = ? AND at >= ? AND at < ? ORDER BY at, sequence`;
  return connection.getAllAsync<Slip>(sql, [goalId, from, until]);
}

/** Returns the latest slip of each goal that has one. */
export function queryLatestSlips(connection: SqlConnection): Promise<Slip[]> {
  return connection.getAllAsync<Slip>(
    `${SELECT_SLIPS} WHERE sequence IN (
       SELECT (SELECT sequence FROM slips WHERE goalId = goals.id ORDER BY at DESC, sequence DESC LIMIT 1) FROM goals
     )`,
    [],
  );
}

export function upsertSlips(connection: SqlConnection, slips: Slip[]): Promise<void> {
  return upsertRecords(connection, "slips", slips);
}

export function deleteSlip(connection: SqlConnection, slipId: string): Promise<void> {
  return deleteRecord(connection, "slips", slipId);
}

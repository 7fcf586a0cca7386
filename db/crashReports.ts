import { MAX_CRASH_REPORTS, type CrashReport } from "@/domain/crashReport";

import type { SqlConnection } from "./connection";

export async function queryCrashReports(connection: SqlConnection): Promise<CrashReport[]> {
  const rows = await connection.getAllAsync<{ json: string }>("SELECT json FROM crashReports ORDER BY sequence", []);
  return rows.map((row) => JSON.parse(row.json));
}

/** Deletes the oldest reports beyond MAX_CRASH_REPORTS. */
export async function insertCrashReport(connection: SqlConnection, report: CrashReport): Promise<void> {
  await connection.runAsync("INSERT INTO crashReports (json) VALUES (?)", [JSON.stringify(report)]);
  await connection.runAsync("DELETE FROM crashReports WHERE sequence <= last_insert_rowid() - ?", [MAX_CRASH_REPORTS]);
}

export function deleteCrashReports(connection: SqlConnection): Promise<void> {
  return connection.execAsync("DELETE FROM crashReports");
}

import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings";

import type { SqlConnection } from "./connection";
import { upsertRecords } from "./statements";

export async function querySettings(connection: SqlConnection): Promise<Settings> {
  const rows = await connection.getAllAsync<{ key: string; json: string }>("SELECT key, json FROM settings", []);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map(({ key, json }) => [key, JSON.parse(json)])) };
}

export function upsertSettings(connection: SqlConnection, changes: Partial<Settings>): Promise<void> {
  const rows = Object.entries(changes).map(([key, value]) => ({ key, json: JSON.stringify(value) }));
  return upsertRecords(connection, "settings", rows);
}

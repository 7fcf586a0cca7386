import type { SqlConnection, SqlValue } from "./connection";

type TableName = "goals" | "cravings" | "slips" | "milestoneHits" | "drafts" | "settings";

/** Keeps the widest table under SQLite's limit of 32,766 parameters in one statement. */
const MAX_ROWS_PER_INSERT = 1000;

/** Booleans are stored as 0 or 1, and lists as JSON. */
function toSqlValue(value: SqlValue | boolean | string[]): SqlValue {
  if (typeof value === "boolean") return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

/** Column names are the keys of the first record. They come from the app's types, never from user input. */
export async function upsertRecords(connection: SqlConnection, table: TableName, records: object[]): Promise<void> {
  const columns = Object.keys(records[0] ?? {});
  const placeholders = `(${columns.map(() => "?").join()})`;
  // Assigning `id`, even to its own value, would make SQLite scan every row that references it.
  const assignments = columns.filter((column) => column !== "id").map((column) => `${column} = excluded.${column}`);
  for (let start = 0; start < records.length; start += MAX_ROWS_PER_INSERT) {
    const batch = records.slice(start, start + MAX_ROWS_PER_INSERT);
    await connection.runAsync(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => placeholders).join()}
       ON CONFLICT DO UPDATE SET ${assignments.join()}`,
      batch.flatMap((record) => columns.map((column) => toSqlValue(Reflect.get(record, column)))),
    );
  }
}

export async function updateRecord(
  connection: SqlConnection,
  table: TableName,
  id: string,
  changes: object,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  const values = Object.values(changes).map(toSqlValue);
  await connection.runAsync(`UPDATE ${table} SET ${assignments.join()} WHERE id = ?`, [...values, id]);
}

export async function deleteRecord(connection: SqlConnection, table: TableName, id: string): Promise<void> {
  await connection.runAsync(`DELETE FROM ${table} WHERE id = ?`, [id]);
}

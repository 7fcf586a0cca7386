import type { SqlConnection } from "./connection";

type TableName = "goals" | "cravings" | "slips" | "milestoneHits" | "drafts" | "settings";

// Records are bound as one JSON parameter, from which `->>` yields booleans as 0 or 1 and lists as JSON text.
// Column names are the records' keys. They come from the app's types, never from user input.

export async function upsertRecords(connection: SqlConnection, table: TableName, records: object[]): Promise<void> {
  if (!records[0]) return;
  const columns = Object.keys(records[0]);
  const values = columns.map((column) => `value ->> '${column}'`);
  // Assigning `id`, even to its own value, would make SQLite scan every row that references it.
  const assignments = columns.filter((column) => column !== "id").map((column) => `${column} = excluded.${column}`);
  // SQLite needs a WHERE clause to tell ON CONFLICT from a join constraint.
  await connection.runAsync(
    `INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET ${assignments.join()}`,
    [JSON.stringify(records)],
  );
}

export async function updateRecord(
  connection: SqlConnection,
  table: TableName,
  id: string,
  changes: object,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?1 ->> '${column}'`);
  await connection.runAsync(`UPDATE ${table} SET ${assignments.join()} WHERE id = ?2`, [JSON.stringify(changes), id]);
}

export async function deleteRecord(connection: SqlConnection, table: TableName, id: string): Promise<void> {
  await connection.runAsync(`DELETE FROM ${table} WHERE id = ?`, [id]);
}

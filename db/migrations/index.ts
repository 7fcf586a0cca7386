import type { SqlConnection } from "@/db/connection";
import { NewerDatabaseError } from "@/db/errors";
import { runTransaction } from "@/db/transaction";

import { INITIAL_SCHEMA } from "./001-initial-schema";

/** The migration at index N upgrades `user_version` N to N + 1. Append only: released entries never change. */
export const MIGRATIONS = [INITIAL_SCHEMA];

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version, MIGRATIONS.length);
  if (version === MIGRATIONS.length) return;

  await runTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(version)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

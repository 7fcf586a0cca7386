import path from "node:path";

import { runner } from "node-pg-migrate";
import { Pool } from "pg";
import type { Logger } from "pino";

const DATABASE_TIMEOUT_MS = 5_000;
const MIGRATIONS_DIRECTORY = path.join(__dirname, "..", "migrations");

/** Applies pending migrations and returns a connection pool. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<Pool> {
  const connection = { connectionString: databaseUrl, connectionTimeoutMillis: DATABASE_TIMEOUT_MS };

  await runner({
    databaseUrl: connection,
    dir: MIGRATIONS_DIRECTORY,
    direction: "up",
    migrationsTable: "pgmigrations",
    singleTransaction: true,
    // Instances that start together migrate one at a time.
    advisoryLockMode: "wait",
    logger,
  });

  const pool = new Pool({ ...connection, query_timeout: DATABASE_TIMEOUT_MS });
  // Without a listener, a dropped idle connection ends the process. The pool reconnects on the next query.
  pool.on("error", (error) => logger.warn({ err: error }, "Idle database connection closed"));
  return pool;
}

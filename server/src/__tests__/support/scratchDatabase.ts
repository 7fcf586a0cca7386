import { randomBytes } from "node:crypto";

import { Client } from "pg";

export type ScratchDatabase = Awaited<ReturnType<typeof createScratchDatabase>>;

/** Creates an empty database on the PostgreSQL server at DATABASE_URL or the PG* variables. */
export async function createScratchDatabase() {
  const name = `leeward_test_${randomBytes(8).toString("hex")}`;
  const url = new URL(getAdminUrl());
  url.pathname = `/${name}`;
  await runAdminQuery(`CREATE DATABASE ${name}`);

  return {
    url: url.href,
    query: (sql: string) => runQuery(url.href, sql),
    async blockConnections() {
      await runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await runAdminQuery(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`);
    },
    allowConnections: () => runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
    drop: () => runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

export function runAdminQuery(sql: string) {
  return runQuery(getAdminUrl(), sql);
}

function getAdminUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  // pg fills the empty parts of a URL from the PG* variables.
  if (process.env.PGHOST || process.env.PGPORT || process.env.PGUSER || process.env.PGDATABASE) return "postgres:///";
  throw new Error("neither DATABASE_URL nor a PG* variable is set");
}

async function runQuery(connectionString: string, sql: string) {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

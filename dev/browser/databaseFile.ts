import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { SqlConnection, SqlValue } from "@/db/connection";
import type { DatabaseFile } from "@/db/database";
import { DATABASE_NAME, databaseFile as phoneDatabaseFile } from "@/services/databaseFile";

let hasOpenFailed = false;

/** In a browser, expo-sqlite replaces a statement's error with "Error finalizing statement". This keeps the cause. */
function wrapConnection(database: SQLiteDatabase): SqlConnection {
  async function getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    const statement = await database.prepareAsync(sql);
    try {
      return await (await statement.executeAsync<Row>(params)).getAllAsync();
    } finally {
      await Promise.allSettled([statement.finalizeAsync()]);
    }
  }
  return {
    getAllAsync,
    runAsync: getAllAsync,
    execAsync: (sql) => database.execAsync(sql),
    closeAsync: () => database.closeAsync(),
  };
}

/** The real expo-sqlite database, made to fail in the same way as on a phone. */
export const databaseFile: DatabaseFile = {
  ...phoneDatabaseFile,

  async open() {
    // The worker cannot recover once another tab has locked it out, so a retry needs a new page.
    if (hasOpenFailed) location.reload();
    try {
      return wrapConnection(await openDatabaseAsync(DATABASE_NAME));
    } catch (error) {
      hasOpenFailed = true;
      throw error;
    }
  },
};

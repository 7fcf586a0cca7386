import type { SqlConnection } from "./connection";

export type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * Unlike expo-sqlite's `withTransactionAsync`, preserves the original error when SQLite has already rolled back,
 * as it does when the disk is full.
 */
export async function runTransaction<Result>(connection: SqlConnection, task: DatabaseTask<Result>): Promise<Result> {
  await connection.execAsync("BEGIN");
  try {
    const result = await task(connection);
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    await Promise.allSettled([connection.execAsync("ROLLBACK")]);
    throw error;
  }
}

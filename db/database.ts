import { createTaskQueue } from "@/domain/taskQueue";

import type { SqlConnection } from "./connection";
import { migrateDatabase } from "./migrations";
import { runTransaction, type DatabaseTask } from "./transaction";

/** Holds the id index of 100,000 cravings, which an import writes in random order. */
const CACHE_KIB = 16_384;

export interface DatabaseFile {
  open(): Promise<SqlConnection>;
  delete(): Promise<void>;
}

export interface Database {
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs `task` in one transaction. */
  write<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Deletes the file. The next task creates an empty database. */
  erase(): Promise<void>;
}

async function openConnection(file: DatabaseFile): Promise<SqlConnection> {
  const connection = await file.open();
  try {
    // These are per connection. The default rollback journal stays: a write-ahead log would retain deleted text.
    await connection.execAsync(
      `PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA cache_size = -${CACHE_KIB};`,
    );
    await migrateDatabase(connection);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

/** Opens `file` on first use and runs tasks one at a time, so that none sees another's open transaction. */
export function createDatabase(file: DatabaseFile): Database {
  let connection: SqlConnection | undefined;
  const enqueueTask = createTaskQueue();

  async function getConnection(): Promise<SqlConnection> {
    connection ??= await openConnection(file);
    return connection;
  }

  return {
    read: (task) => enqueueTask(async () => task(await getConnection())),
    write: (task) => enqueueTask(async () => runTransaction(await getConnection(), task)),
    erase: () =>
      enqueueTask(async () => {
        await connection?.closeAsync();
        connection = undefined;
        await file.delete();
      }),
  };
}

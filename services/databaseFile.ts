import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { DatabaseFile } from "@/db/database";

export const DATABASE_NAME = "leeward.db";

export const databaseFile: DatabaseFile = {
  open: () => openDatabaseAsync(DATABASE_NAME),
  delete: () => deleteDatabaseAsync(DATABASE_NAME),
};

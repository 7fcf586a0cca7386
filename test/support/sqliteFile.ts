import initSqlJs from "sql.js";

const sqlJsModule = initSqlJs();

/** A DatabaseFile on real SQLite, in memory. Closing and reopening it keeps its bytes, as a file would. */
export function createSqliteFile(initialBytes = undefined) {
  let bytes = initialBytes;
  let database;
  let hasCommitted = false;

  function runStatement(sql, params) {
    file.onStatement(sql);
    hasCommitted ||= sql === "COMMIT";
    const [result] = database.exec(sql, params);
    return (result?.values ?? []).map((row) =>
      Object.fromEntries(result.columns.map((name, index) => [name, row[index]])),
    );
  }

  /** Rolls back any open transaction, as a killed process would. */
  function closeDatabase() {
    // sql.js cannot export a damaged database, and a connection that committed nothing needs no export.
    if (database && hasCommitted) bytes = database.export();
    database?.close();
    database = undefined;
  }

  const file = {
    /** Called before each statement. A test replaces it to observe statements or to inject a fault. */
    onStatement: (_sql) => {},

    async open() {
      closeDatabase();
      database = new (await sqlJsModule).Database(bytes && Uint8Array.from(bytes));
      return {
        execAsync: async (sql) => void runStatement(sql),
        runAsync: async (sql, params) => runStatement(sql, params),
        getAllAsync: async (sql, params) => runStatement(sql, params),
        closeAsync: async () => closeDatabase(),
      };
    },

    async delete() {
      bytes = undefined;
    },

    queryRows: (sql, params) => runStatement(sql, params),

    closeAndReadBytes() {
      closeDatabase();
      return Buffer.from(bytes ?? []);
    },

    /** Makes every INSERT fail with `message` until the returned function is called. */
    failInserts(message = "disk I/O error") {
      file.onStatement = (sql) => {
        if (sql.startsWith("INSERT")) throw new Error(message);
      };
      return () => (file.onStatement = () => {});
    },
  };
  return file;
}

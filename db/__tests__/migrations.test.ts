import { readFileSync } from "node:fs";

import { NOW } from "@/test/support/records";
import { createSqliteFile } from "@/test/support/sqliteFile";

import { readBackupJson } from "../backup";
import { createDatabase } from "../database";
import { classifyDatabaseError } from "../errors";
import { queryGoals } from "../goals";
import { MIGRATIONS } from "../migrations";
import { upsertSettings } from "../settings";

const readFixture = (version) => readFileSync(`test/fixtures/database/v${version}.db`);

function querySchema(bytes) {
  return createDatabase(createSqliteFile(bytes)).read((connection) =>
    connection.getAllAsync("SELECT sql FROM sqlite_schema ORDER BY name", []),
  );
}

describe.each(MIGRATIONS.map((_, index) => index + 1))("released database version %i", (version) => {
  test("opens with all of its records", async () => {
    const options = { includeDrafts: true, appVersion: "1.0.0", exportedAt: NOW };
    const json = await createDatabase(createSqliteFile(readFixture(version))).read((connection) =>
      readBackupJson(connection, options, () => {}),
    );
    const expected = JSON.parse(readFileSync("test/fixtures/export/v1.json", "utf8"));
    expect(JSON.parse(json)).toMatchObject({ ...expected, formatVersion: expect.any(Number) });
  });

  test("migrates to the same schema as a new database", async () => {
    expect(await querySchema(readFixture(version))).toEqual(await querySchema());
  });
});

describe.each([
  ["damaged", 100],
  ["newer_version", 60],
])("a database that is %s", (problem, headerOffset) => {
  const bytes = readFixture(1);
  bytes.writeUInt32BE(999, headerOffset);

  test("is reported as such", async () => {
    expect(await createDatabase(createSqliteFile(bytes)).read(queryGoals).catch(classifyDatabaseError)).toBe(problem);
  });

  test("is not changed by an attempt to write", async () => {
    const file = createSqliteFile(bytes);
    await expect(
      createDatabase(file).write((connection) => upsertSettings(connection, { hapticsOn: true })),
    ).rejects.toThrow();
    expect(file.closeAndReadBytes().equals(bytes)).toBe(true);
  });
});

test("a write that fills the disk is reported as disk_full", async () => {
  const database = createDatabase(createSqliteFile());
  await database.read((connection) => connection.execAsync("PRAGMA max_page_count = 1"));
  const write = database.write((connection) => upsertSettings(connection, { lineHistory: ["x".repeat(100_000)] }));
  expect(await write.catch(classifyDatabaseError)).toBe("disk_full");
});

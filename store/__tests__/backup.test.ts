import { readdirSync, readFileSync } from "node:fs";

import fc from "fast-check";

import { createSampleHistory } from "@/dev/sampleHistory";
import { BACKUP_FORMAT_VERSION } from "@/domain/backup/schema";
import {
  ACTIVE_ENTITLEMENT,
  buildBackup,
  buildBackupJson,
  buildCraving,
  buildGoal,
  NOW,
  TIME_ZONE,
} from "@/test/support/records";
import { launchStore } from "@/test/support/testServices";

const FIXTURE_DIRECTORY = "test/fixtures/export";
const DRAFT = { id: "draft-1", goalId: "goal-1", at: NOW, text: "unsent text" };
const ignoreProgress = () => {};

beforeEach(() => jest.useFakeTimers({ now: NOW, doNotFake: ["setTimeout"] }));

async function exportJson({ getState, services }, includeDrafts = true) {
  await getState().exportBackup(includeDrafts, ignoreProgress);
  return services.files.shareJson.mock.lastCall[1];
}

async function importJson({ getState, services }, json, size = json.length) {
  services.files.pickFile.mockImplementation((readFile) => readFile({ size, text: async () => json }));
  await getState().importBackup(await getState().pickBackup(ignoreProgress), ignoreProgress);
}

const dumpRecords = ({ queryRows }) =>
  ["goals", "goalTotals", "cravings", "slips", "milestoneHits", "drafts"].map((table) =>
    queryRows(`SELECT * FROM ${table}`)
      .map((row) => JSON.stringify(row))
      .sort(),
  );

test("export, delete all and import give the same records", async () => {
  const arbitraryText = fc.oneof(
    fc.string({ unit: "grapheme", maxLength: 12 }),
    fc.constant(`'); DROP TABLE goals; -- "\\ {{note}} <b>`),
  );
  const property = fc.asyncProperty(fc.nat(), fc.nat(30), arbitraryText, async (seed, cravingCount, text) => {
    const history = createSampleHistory({ seed, cravingCount, dayCount: 60, now: NOW, timeZone: TIME_ZONE });
    const records = {
      ...history,
      goals: [...history.goals, buildGoal({ reason: text, active: false, archived: true })],
      cravings: [...history.cravings, buildCraving({ note: text })],
      drafts: [{ ...DRAFT, text }],
    };
    const app = await launchStore({ records });
    const expected = dumpRecords(app);

    const json = await exportJson(app);
    await app.getState().deleteAllData();
    await importJson(app, json);

    expect(dumpRecords(app)).toEqual(expected);
  });
  await fc.assert(property, { numRuns: 25 });
});

test("an export of more than one batch holds every craving", async () => {
  const app = await launchStore({
    records: createSampleHistory({ seed: 1, cravingCount: 4000, dayCount: 90, now: NOW, timeZone: TIME_ZONE }),
  });
  expect(JSON.parse(await exportJson(app)).cravings).toHaveLength(4000);
});

test("an export leaves drafts out unless they are included", async () => {
  const app = await launchStore({ records: { drafts: [DRAFT] } });
  expect(await exportJson(app, false)).not.toContain(DRAFT.text);
});

test("an export holds no install id or purchase id", async () => {
  const json = await exportJson(await launchStore({ records: {}, isPremium: true }));
  expect(json).not.toMatch(new RegExp(`${ACTIVE_ENTITLEMENT.installId}|${ACTIVE_ENTITLEMENT.purchaseId}`));
});

test("an import never grants premium", async () => {
  const app = await launchStore();
  await importJson(app, JSON.stringify({ ...JSON.parse(buildBackupJson()), entitlement: ACTIVE_ENTITLEMENT }));
  expect(app.getState().entitlement).toBeNull();
});

test("a file over 100 MB is rejected", async () => {
  await expect(importJson(await launchStore(), buildBackupJson(), 100_000_001)).rejects.toMatchObject({
    code: "too_large",
  });
});

test("an import into an app that has a goal is rejected", async () => {
  const { getState } = await launchStore({ records: {} });
  await expect(getState().importBackup(buildBackup(), ignoreProgress)).rejects.toThrow("empty database");
});

test("every export format version has a fixture", () => {
  expect(readdirSync(FIXTURE_DIRECTORY)).toHaveLength(BACKUP_FORMAT_VERSION);
});

test.each(readdirSync(FIXTURE_DIRECTORY))("the released export %s imports whole", async (fileName) => {
  const json = readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, "utf8");
  const app = await launchStore({ isPremium: true });
  await importJson(app, json);
  expect(JSON.parse(await exportJson(app))).toMatchObject({
    ...JSON.parse(json),
    formatVersion: BACKUP_FORMAT_VERSION,
  });
});

import { PREVIEW_URL } from "@/test/support/browser";
import { buildCraving, buildEveningCravings, buildGoal, NOW } from "@/test/support/records";

import { AppDriver } from "./support/AppDriver";
import { overwriteDatabaseBytes, readDatabaseFiles } from "./support/databaseFiles";
import { expect, test } from "./support/fixtures";
import { listKillPoints, tapAndKill } from "./support/killPoints";

const SQLITE_HEADER_OFFSETS = { magicString: 0, userVersion: 60 };

for (const killPoint of listKillPoints(Number(process.env.KILL_POINTS ?? 6))) {
  test(`kill ${killPoint.index}, ${killPoint.delayMs} ms into ${killPoint.name}, leaves the write whole or absent`, async ({
    app,
  }) => {
    await killPoint.prepare(app);
    await killPoint.verify(app, await tapAndKill(app, killPoint));
  });
}

for (const [title, offset] of [
  ["Your history can't be read", SQLITE_HEADER_OFFSETS.magicString],
  ["Your history is from a newer Leeward", SQLITE_HEADER_OFFSETS.userVersion],
]) {
  test.describe(title, () => {
    test.beforeEach(async ({ app }) => {
      await app.launchWithHistory();
      await overwriteDatabaseBytes(app, offset, [0, 0, 0, 99]);
    });

    test("breathing works and the file is left unchanged", async ({ app, page }) => {
      const filesBefore = await readDatabaseFiles(app);
      await page.goto("/");
      await expect(app.getByRole("heading", title)).toBeVisible();
      await app.tapButtons("Retry", "Breathe");
      await expect(app.getText("Breathe in")).toBeVisible();
      expect(await readDatabaseFiles(app)).toEqual(filesBefore);
    });

    test("starting over leads to Welcome after a confirmation", async ({ app, page }) => {
      await page.goto("/");
      await app.tapButtons("Start over", "Delete and start over");
      await expect(app.getText("Step 1 of 3")).toBeVisible();
    });
  });
}

test("a second tab explains itself, and opens once the first is closed", async ({ app, context }) => {
  await app.launchWithHistory({ cravings: buildEveningCravings(2) });
  const secondApp = new AppDriver(await context.newPage());
  await secondApp.page.goto("/");
  await expect(secondApp.getByRole("heading", "Leeward is open somewhere else")).toBeVisible();
  await app.closeApp();
  await secondApp.tapButtons("Breathe", "Skip", "Retry");
  await expect(secondApp.getFigure("Urges resisted")).toHaveText("2");
});

test("on a full disk the note stays, and Retry saves it once there is space", async ({ app, page, context }) => {
  const session = await context.newCDPSession(page);
  await app.launchWithHistory({ cravings: [buildCraving({ id: "craving-1" })], isPremium: true });
  await app.closeApp();
  await session.send("Storage.overrideQuotaForOrigin", { origin: PREVIEW_URL, quotaSize: 1 });
  await page.goto("/cravings/craving-1");
  await app.fillField("Note", "Still here");
  await app.tapButtons("Save");
  await expect(app.getText(/^That didn't save. Your words are still here./)).toBeVisible();

  await session.send("Storage.overrideQuotaForOrigin", { origin: PREVIEW_URL });
  await app.tapButtons("Retry");
  await app.waitForHome();
  expect((await app.exportRecords()).cravings).toMatchObject([{ note: "Still here" }]);
});

test("Delete all data leaves no text in any database file", async ({ app }) => {
  const marker = "zq7marker";
  const containsMarker = async () =>
    Object.values(await readDatabaseFiles(app))
      .join()
      .includes(marker);
  await app.launchWithHistory({
    goals: [buildGoal({ kind: "other", label: marker, reason: marker })],
    cravings: [buildCraving({ note: marker, triggers: [marker] })],
    drafts: [{ id: "draft-1", goalId: "goal-1", at: NOW, text: marker }],
  });
  expect(await containsMarker()).toBe(true);

  await app.relaunchApp();
  await app.openSetting("Delete all data");
  await app.tapButtons("Delete everything");
  await app.getButton("Continue").waitFor();
  expect(await containsMarker()).toBe(false);
});

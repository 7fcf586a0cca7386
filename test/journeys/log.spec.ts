import { DAY_MS, HOUR_MS } from "@/domain/time";
import { buildCraving, buildEveningCravings, NOW } from "@/test/support/records";

import { expect, test } from "./support/fixtures";

test.describe("adding a past craving", () => {
  test.beforeEach(async ({ app }) => {
    await app.launchWithHistory();
    await app.openTab("Log");
    await app.tapButtons("Add a past craving");
  });

  test("lists it under its day and time", async ({ app }) => {
    await app.fillField("Date", "2027-01-06");
    await app.fillField("Time", "21:15");
    await app.tapButtons("Save");
    await expect(app.getByRole("heading", "Yesterday")).toBeVisible();
    await expect(app.getLogEntries()).toHaveText([/^9:15.PM/]);
  });

  test("does not save a future time", async ({ app }) => {
    await app.fillField("Time", "21:15");
    await app.tapButtons("Save", "Back", "Leave");
    await expect(app.getText(/^No cravings logged yet/)).toBeVisible();
  });

  test("offers no reset for a time before the streak's start", async ({ app }) => {
    await app.tapRadio("Gave in");
    await expect(app.getText("Reset streak?")).toBeVisible();
    await app.fillField("Date", "2026-12-01");
    await expect(app.getText("Reset streak?")).toBeHidden();
  });
});

test.describe("a craving that reset the streak", () => {
  test.beforeEach(async ({ app }) => {
    await app.launchWithHistory();
    await app.chooseOutcome("Gave in");
    await app.tapRadio("Yes, a new start");
    await app.tapButtons("Save");
    await app.openTab("Log");
    await app.getLogEntries().click();
  });

  test("offers the undo when it is deleted", async ({ app }) => {
    await app.tapButtons("Delete craving", "Delete", "Undo it");
    await app.openTab("Home");
    await expect(app.getFigure("Smoke-free for")).toHaveText("9 d 0 h");
  });

  test("offers the undo when its outcome changes", async ({ app }) => {
    await app.tapRadio("Resisted");
    await app.tapButtons("Save");
    await expect(app.getByRole("heading", "Undo the new start?")).toBeVisible();
  });
});

test("after 24 hours an undecided outcome is fixed and the other fields stay editable", async ({ app }) => {
  await app.launchWithHistory({ cravings: [buildCraving({ at: NOW - 25 * HOUR_MS, outcome: "undecided" })] });
  await app.openTab("Log");
  await app.getLogEntries().click();
  await app.tapRadio("1 of 5, very mild");
  await expect(app.getByRole("radio", "Resisted")).toBeHidden();
  await app.tapButtons("Save");
  await expect(app.getLogEntries()).toHaveText([/Still deciding.*Very mild/]);
});

test("scrolling the Log reaches the oldest of several pages", async ({ app, page }) => {
  await app.launchWithHistory({
    cravings: [...buildEveningCravings(150), buildCraving({ at: NOW - 200 * DAY_MS, note: "The oldest" })],
  });
  await app.openTab("Log");
  await app.getLogEntries().first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(app.getText("The oldest")).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
});

test("30-day patterns need premium", async ({ app }) => {
  await app.launchWithHistory();
  await app.openTab("Log");
  await app.tapRadio("Patterns");
  await app.tapRadio("30 days");
  await expect(app.getButton("Unlock")).toBeVisible();
});

test("Patterns never shows 0%", async ({ app }) => {
  await app.launchWithHistory({ cravings: buildEveningCravings(3, { outcome: "gave_in" }) });
  await app.openTab("Log");
  await app.tapRadio("Patterns");
  await expect(app.getFigure("Cravings")).toHaveText("3");
  await expect(app.getText("0%")).toBeHidden();
});

test("a link to a missing craving leads back to Home", async ({ app, page }) => {
  await app.launchWithHistory();
  await page.goto("/cravings/no-such-id");
  await app.tapButtons("Go to Home");
  await expect(app.getButton("I have an urge")).toBeVisible();
});

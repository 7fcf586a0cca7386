import { DAY_MS, HOUR_MS } from "@/domain/time";
import { buildEveningCravings, buildGoal, NOW } from "@/test/support/records";

import { expect, test } from "./support/fixtures";

test("Home reaches a milestone while it stays open", async ({ app, page }) => {
  await app.launchWithHistory({ goals: [buildGoal({ startAt: NOW - 23 * HOUR_MS })] });
  await page.clock.fastForward(HOUR_MS);
  await expect(app.getText("24 hours reached")).toBeVisible();
});

test("a second goal adds a switcher to Home", async ({ app }) => {
  await app.launchWithHistory();
  await app.openSetting("Goals");
  await app.tapButtons("Add a goal");
  await app.tapRadio("No contact");
  await app.tapButtons("Continue", "Continue", "Start");
  await app.getButton("Make active").waitFor();
  await app.relaunchApp();
  await app.tapButtons("No contact, Switch goal");
  await app.tapRadio("Smoking");
  await expect(app.getFigure("Smoke-free for")).toHaveText("9 d 0 h");
});

test("editing a goal's cost accepts a decimal comma", async ({ app }) => {
  await app.launchWithHistory();
  await app.openSetting("Goals");
  await app.tapButtons("Edit goal");
  await app.fillField("Daily cost", "€7,50");
  await app.tapButtons("Save");
  await app.getButton("Archive").waitFor();
  await app.relaunchApp();
  await expect(app.getFigure("Money saved")).toHaveText("$67.50");
});

test("an archived goal can be brought back from an empty Home", async ({ app }) => {
  await app.launchWithHistory({ cravings: buildEveningCravings(2) });
  await app.openSetting("Goals");
  await app.tapButtons("Archive", "Back");
  await app.openTab("Home");
  await app.tapButtons("Manage goals", "Bring back", "Back");
  await expect(app.getFigure("Urges resisted")).toHaveText("2");
});

test("after a year Home says that all milestones are reached", async ({ app }) => {
  await app.launchWithHistory({ goals: [buildGoal({ startAt: NOW - 365 * DAY_MS })] });
  await expect(app.getText("All reached")).toBeVisible();
});

test("Milestones shows the units avoided", async ({ app }) => {
  await app.launchWithHistory({ goals: [buildGoal({ unitsPerDay: 12 })] });
  await app.tapButtons(/^Milestones/);
  await expect(app.getFigure("Cigarettes avoided")).toHaveText("108");
});

test.describe("a reset from Goals", () => {
  test.beforeEach(async ({ app }) => {
    await app.launchWithHistory();
    await app.openSetting("Goals");
    await app.tapButtons("Reset streak");
  });

  test("at a chosen time adds the totals over all streaks to Milestones", async ({ app, page }) => {
    await app.fillField("Date", "2027-01-05");
    await app.tapButtons("Reset streak");
    await app.getButton("Archive").waitFor();
    await page.goto("/milestones");
    await expect(app.getFigure("Longest run")).toHaveText("7 d 0 h");
    await expect(app.getFigure("Saved in all")).toHaveText("$90.00");
  });

  for (const [date, message] of [
    ["2026-12-01", /^That's before this streak began/],
    ["2027-02-01", /^That time is in the future/],
  ]) {
    test(`on ${date} is refused with its cause`, async ({ app }) => {
      await app.fillField("Date", date);
      await app.tapButtons("Reset streak");
      await expect(app.getText(message)).toBeVisible();
    });
  }
});

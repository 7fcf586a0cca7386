import { buildEveningCravings, buildNoContactGoal } from "@/test/support/records";

import { expect, test } from "./support/fixtures";

test("a new currency relabels the money and says so", async ({ app }) => {
  await app.launchWithHistory();
  await app.openSetting("Currency");
  await app.fillField("Search currencies", "euro");
  await app.tapRadio("EUR · Euro");
  await expect(app.getText(/No amount was converted/)).toBeVisible();
  await app.openTab("Home");
  await expect(app.getFigure("Money saved")).toHaveText("€90.00");
});

test("Settings shows the time of the next reminder", async ({ app }) => {
  await app.launchWithHistory({ cravings: buildEveningCravings(8), isPremium: true });
  await app.openTab("Settings");
  await app.getByRole("switch", "Stormy block reminder").click();
  await expect(app.getText(/^Next: Thu, Jan 7 at 5:45.PM$/)).toBeVisible();
});

test("export needs premium in a build that can sell", async ({ app }) => {
  await app.launchWithHistory();
  await app.openSetting("Export data");
  await expect(app.getText("Export is part of premium")).toBeVisible();
});

test("the switch that includes drafts in an export is off by default", async ({ app }) => {
  await app.launchWithHistory({ goals: [buildNoContactGoal()], isPremium: true });
  await app.openSetting("Export data");
  await expect(app.getByRole("switch", "Include unsent drafts")).not.toBeChecked();
});

test("the dark appearance overrides the system's after a relaunch", async ({ app }) => {
  await app.launchWithHistory();
  await app.openTab("Settings");
  await app.tapRadio("Dark");
  await expect(app.getByRole("radio", "Dark")).toBeChecked();
  await app.relaunchApp();
  await expect(app.getByRole("heading", "Smoking")).toHaveCSS("color", "rgb(232, 242, 239)");
});

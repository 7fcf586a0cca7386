import { ENTITLEMENT_STORAGE_KEY } from "@/domain/entitlement";
import { buildCraving, buildEveningCravings, buildNoContactGoal } from "@/test/support/records";

import { expect, test } from "./support/fixtures";

async function completeGuidedStart(app, startDate = undefined) {
  await app.tapRadio("Smoking");
  await app.tapButtons("Continue");
  if (startDate) await app.fillField("Date", startDate);
  await app.getText("Step 2 of 3").waitFor();
  await app.tapButtons("Continue");
  await app.fillField("Daily cost", "10");
  await app.tapButtons("Continue", "Start");
}

test("1. onboarding leads to a streak of 0 d 0 h and 0.00 saved", async ({ app, page }) => {
  await page.goto("/");
  await completeGuidedStart(app);
  await expect(app.getFigure("Smoke-free for")).toHaveText("0 d 0 h");
  await expect(app.getFigure("Money saved")).toHaveText("$0.00");
});

test("2. three days at 10 a day show 30.00 and the 72 h milestone", async ({ app, page }) => {
  await page.goto("/");
  await completeGuidedStart(app, "2027-01-04");
  await expect(app.getFigure("Money saved")).toHaveText("$30.00");
  await expect(app.getText("72 hours reached")).toBeVisible();
});

test("3. a craving logged after a minute of breathing is there after a relaunch", async ({ app, page }) => {
  await page.goto("/");
  await completeGuidedStart(app);
  await app.tapButtons("I have an urge");
  await app.tapRadio("1 min");
  await page.clock.fastForward(60_000);
  await expect(app.getText("You gave yourself a minute.")).toBeVisible();
  await app.tapButtons("Resisted");
  await app.tapRadio("4 of 5, strong");
  await app.getByRole("checkbox", "Stress").click();
  await app.tapButtons("Save");
  await expect(app.getFigure("Urges resisted")).toHaveText("1");

  await app.relaunchApp();
  await app.openTab("Log");
  await expect(app.getLogEntries()).toHaveText([/Resisted.*Strong · Stress/]);
});

test("4. breathing runs from every tab's header without premium", async ({ app }) => {
  await app.launchWithHistory();
  for (const tab of ["Home", "Log", "Weather", "Settings"]) {
    await app.openTab(tab);
    await app.tapButtons("Breathe");
    await expect(app.getText("Breathe in")).toBeVisible();
    await app.tapButtons("Close");
  }
});

test("5. Weather with three logs shows 3/5", async ({ app, page }) => {
  await app.launchWithHistory({ cravings: buildEveningCravings(3), isPremium: true });
  await page.goto("/weather");
  await expect(app.getText("Not enough data yet — log a few cravings")).toBeVisible();
  await expect(app.getText(/^3\/5/)).toBeVisible();
});

test("6. six strong Monday evening logs make Monday 6–9 PM stormy", async ({ app }) => {
  const cravings = ["2026-12-28", "2027-01-04"].flatMap((date) =>
    ["18:00", "19:00", "20:00"].map((time) => buildCraving({ at: Date.parse(`${date}T${time}-05:00`), intensity: 5 })),
  );
  await app.launchWithHistory({ cravings, isPremium: true });
  await app.openTab("Weather");
  await expect(app.getByRole("img", /: Stormy$/)).toHaveAccessibleName("Monday 6–9 PM: Stormy");
});

test("7. a reset saves a slip, zeroes the streak and keeps earlier milestones", async ({ app }) => {
  await app.launchWithHistory();
  await app.openSetting("Goals");
  await app.tapButtons("Reset streak");
  await app.fillField("Note", "A hard week");
  await app.tapButtons("Reset streak");
  await app.getButton("Undo the new start").waitFor();
  await app.tapButtons("Back");

  await app.openTab("Log");
  await expect(app.getText("A hard week")).toBeVisible();
  await app.openTab("Home");
  await expect(app.getFigure("Smoke-free for")).toHaveText("0 d 0 h");
  await app.tapButtons(/^Milestones/);
  await expect(app.getText(/^Reached in an earlier run/)).toHaveCount(3);
});

test("8. no contact hides money and keeps an unsent draft", async ({ app }) => {
  await app.launchWithHistory({ goals: [buildNoContactGoal()] });
  await expect(app.getText("Money saved")).toBeHidden();
  await app.tapButtons("I have an urge", "Write it, don't send it");
  await app.fillField("Unsent draft", "I miss you");
  await app.tapButtons("Keep it", "Resume");

  await app.relaunchApp();
  await app.openTab("Log");
  await app.tapButtons("Unsent drafts", "Hidden. Tap to read.");
  await expect(app.getText("I miss you")).toBeVisible();
});

test.describe(() => {
  test.use({ expectedConsoleError: /ERR_INTERNET_DISCONNECTED/ });

  test("9. offline, the Paywall says so and disables Buy", async ({ app, context }) => {
    await app.launchWithHistory();
    await context.setOffline(true);
    await app.openSetting("Leeward Premium");
    await expect(app.getText("Connect to the internet to purchase.")).toBeVisible();
    await expect(app.getButton("Buy")).toBeDisabled();
  });
});

test("10. a purchase opens Weather, and Restore brings it back after a reinstall", async ({ app, page }) => {
  const unlockedWeather = app.getText(/^Not enough data yet/);
  await app.launchWithHistory();
  await app.openTab("Weather");
  await app.tapButtons("Unlock", "Buy");
  await expect(unlockedWeather).toBeVisible();

  await app.openSetting("Delete all data");
  await app.tapButtons("Delete everything");
  await completeGuidedStart(app);
  await app.waitForHome();
  await page.evaluate((key) => localStorage.removeItem(key), ENTITLEMENT_STORAGE_KEY);
  await page.goto("/weather");
  await app.tapButtons("Unlock", "Restore");
  await expect(unlockedWeather).toBeVisible();
});

test("11. editing and deleting a craving update the list and the patterns", async ({ app }) => {
  await app.launchWithHistory({ cravings: buildEveningCravings(2, { intensity: 2 }) });
  await app.openTab("Log");
  await app.getLogEntries().first().click();
  await app.tapRadio("5 of 5, very strong");
  await app.tapButtons("Save");
  await expect(app.getLogEntries()).toHaveText([/Very strong/, /Mild/]);

  await app.getLogEntries().first().click();
  await app.tapButtons("Delete craving", "Delete");
  await expect(app.getLogEntries()).toHaveText([/Mild/]);
  await app.tapRadio("Patterns");
  await expect(app.getFigure("Cravings")).toHaveText("1");
});

test("12. Delete all data returns to Welcome with an empty Log", async ({ app }) => {
  await app.launchWithHistory({ cravings: buildEveningCravings(3) });
  await app.openSetting("Delete all data");
  await app.tapButtons("Delete everything");
  await completeGuidedStart(app);
  await app.openTab("Log");
  await expect(app.getText("No cravings logged yet — tap the urge button when one comes.")).toBeVisible();
});

import { DAY_MS, HOUR_MS } from "@/domain/time";
import { buildCraving, NOW } from "@/test/support/records";

import { expect, test } from "./support/fixtures";

const SUPPORT_HEADING = "You don't have to carry this alone";

test.describe("with a smoking goal", () => {
  test.beforeEach(({ app }) => app.launchWithHistory({ isPremium: true }));

  test("three taps store a craving, even if the app is killed next", async ({ app }) => {
    await app.chooseOutcome("Resisted");
    await app.getButton("Save").waitFor();
    expect((await app.exportRecords()).cravings).toMatchObject([{ outcome: "resisted", intensity: 3 }]);
  });

  test("closing before an outcome logs nothing", async ({ app }) => {
    await app.tapButtons("I have an urge", "Skip", "Close");
    expect((await app.exportRecords()).cravings).toEqual([]);
  });

  test("details are stored without Save", async ({ app }) => {
    await app.chooseOutcome("Resisted");
    await app.tapRadio("5 of 5, very strong");
    await app.fillField("Note", "A walk helped");
    await app.tapButtons("Close");
    await expect(app.getFigure("Urges resisted")).toHaveText("1");
    expect((await app.exportRecords()).cravings).toMatchObject([{ intensity: 5, note: "A walk helped" }]);
  });

  test("a double tap on an outcome leaves one craving", async ({ app }) => {
    await app.tapButtons("I have an urge", "Skip");
    await app.getButton("Resisted").dblclick();
    await app.tapButtons("Save");
    await expect(app.getFigure("Urges resisted")).toHaveText("1");
  });

  test("Back and another outcome leave one craving", async ({ app }) => {
    await app.chooseOutcome("Resisted");
    await app.tapButtons("Back", "Gave in", "Save");
    expect((await app.exportRecords()).cravings).toMatchObject([{ outcome: "gave_in" }]);
  });

  test("closing with a reset chosen but not saved asks first", async ({ app }) => {
    await app.chooseOutcome("Gave in");
    await app.tapRadio("Yes, a new start");
    await app.tapButtons("Close", "Leave");
    await expect(app.getFigure("Since you started")).toHaveText("9 d 0 h");
  });

  test("a custom trigger of 25 characters cannot be added", async ({ app }) => {
    await app.chooseOutcome("Resisted");
    await app.tapButtons("Custom");
    await app.fillField("New trigger", "x".repeat(25));
    await expect(app.getButton("Add")).toBeDisabled();
  });

  test("a double tap on Skip does not choose the outcome beneath it", async ({ app }) => {
    await app.tapButtons("I have an urge");
    await app.getButton("Skip").dblclick();
    await app.tapButtons("Close");
    expect((await app.exportRecords()).cravings).toEqual([]);
  });

  test("a craving is dated when the flow opened and counts every round of breathing", async ({ app, page }) => {
    const openedAt = NOW + HOUR_MS;
    await page.clock.pauseAt(openedAt);
    await app.tapButtons("I have an urge");
    await app.getButton("Pause").waitFor();
    await page.clock.fastForward(120_000);
    await page.clock.resume();
    await app.tapButtons("Still deciding", "One more minute");
    await app.getButton("Pause").waitFor();
    await page.clock.fastForward(90_000);
    await app.tapButtons("Resisted", "Save");
    expect((await app.exportRecords()).cravings).toMatchObject([
      { at: new Date(openedAt).toISOString(), utcOffsetMinutes: -300, breathingSeconds: 180 },
    ]);
  });

  test("a strong resisted urge gets its own toast, which is announced", async ({ app }) => {
    await app.chooseOutcome("Resisted");
    await app.tapRadio("5 of 5, very strong");
    await app.tapButtons("Save");
    await expect(app.page.getByRole("status").getByLabel(/That was a strong one/)).toBeAttached();
  });

  test("a note that is too long is kept on screen and questioned on Close", async ({ app, page }) => {
    await app.chooseOutcome("Resisted");
    await app.fillField("Note", "🙂".repeat(281));
    await expect(app.getText("281/280")).toBeVisible();
    await app.tapButtons("Save", "Close", "Stay");
    await expect(page.getByLabel("Note")).toHaveValue("🙂".repeat(281));
  });

  test("a custom trigger is remembered under one spelling", async ({ app }) => {
    for (const spelling of [" Coffee", "coffee"]) {
      await app.chooseOutcome("Resisted");
      await app.tapButtons("Custom");
      await app.fillField("New trigger", spelling);
      await app.tapButtons("Done", "Save");
      await app.waitForHome();
    }
    expect((await app.exportRecords()).cravings).toMatchObject([{ triggers: ["Coffee"] }, { triggers: ["Coffee"] }]);
  });

  test("Gave in keeps the streak by default and stops calling it smoke-free", async ({ app }) => {
    await app.chooseOutcome("Gave in");
    await expect(app.getByRole("radio", "No")).toBeChecked();
    await app.tapButtons("Save");
    await expect(app.getFigure("Since you started")).toHaveText("9 d 0 h");
  });

  test("a reset after Gave in can be undone from its toast", async ({ app }) => {
    await app.chooseOutcome("Gave in");
    await app.tapRadio("Yes, a new start");
    await app.tapButtons("Save");
    await expect(app.getFigure("Smoke-free for")).toHaveText("0 d 0 h");
    await app.tapButtons("Undo");
    await expect(app.getFigure("Since you started")).toHaveText("9 d 0 h");
  });

  test("the user's own words come back while still deciding", async ({ app }) => {
    await app.tapButtons(/^Add your own words/);
    await app.fillField("My reason", "To run again");
    await app.tapButtons("Save");
    await app.chooseOutcome("Still deciding");
    await expect(app.getFigure("Your reason")).toHaveText("To run again");
  });

  test("Another idea shows a different idea", async ({ app }) => {
    await app.chooseOutcome("Still deciding");
    const idea = app.getFigure("One small thing to try");
    const firstIdea = await idea.textContent();
    await app.tapButtons("Another idea");
    await expect(idea).not.toHaveText(firstIdea);
  });

  test("a mention of self-harm scrolls support into the space that a keyboard leaves", async ({ app, page }) => {
    await app.chooseOutcome("Resisted");
    await page.setViewportSize({ width: 390, height: 480 });
    await app.fillField("Note", "i dont want to be alive");
    await expect(app.getByRole("heading", SUPPORT_HEADING)).toBeInViewport({ ratio: 1 });
  });

  test("the support card does not block Save", async ({ app }) => {
    await app.chooseOutcome("Resisted");
    await app.fillField("Note", "i dont want to be alive");
    await app.getByRole("heading", SUPPORT_HEADING).waitFor();
    await app.tapButtons("Save");
    await expect(app.getFigure("Urges resisted")).toHaveText("1");
  });

  test("standalone breathing offers to log a craving", async ({ app }) => {
    await app.tapButtons("Breathe", "Skip", "Log a craving", "Resisted", "Save");
    await expect(app.getFigure("Urges resisted")).toHaveText("1");
  });

  test("the flow works by keyboard, with focus on each step's heading", async ({ app, page }) => {
    async function activateByKeyboard(locator) {
      for (
        let tabCount = 0;
        tabCount < 30 && !(await locator.evaluate((element) => element.matches(":focus")));
        tabCount++
      ) {
        await page.keyboard.press("Tab");
      }
      await page.keyboard.press("Space");
    }
    await activateByKeyboard(app.getButton("I have an urge"));
    await expect(app.getByRole("heading", "Breathing")).toBeFocused();
    await activateByKeyboard(app.getButton("Skip"));
    await expect(app.getByRole("heading", "How did it go?")).toBeFocused();
    await activateByKeyboard(app.getButton("Resisted"));
    await expect(app.getByRole("heading", "You let that one pass.")).toBeFocused();
    await activateByKeyboard(app.getByRole("checkbox", "Stress"));
    await expect(app.getByRole("checkbox", "Stress")).toBeChecked();
    await activateByKeyboard(app.getButton("Save"));
    await expect(app.getFigure("Urges resisted")).toHaveText("1");
  });
});

test.describe("Home's follow-up question", () => {
  const question = "How did it turn out?";
  test.beforeEach(({ app }) =>
    app.launchWithHistory({ cravings: [buildCraving({ at: NOW - HOUR_MS, outcome: "undecided" })] }),
  );

  test("changes the outcome of the same craving", async ({ app }) => {
    await app.tapButtons("Resisted", "Save");
    await app.openTab("Log");
    await expect(app.getLogEntries()).toHaveText([/^11:00.AMResisted/]);
  });

  test("is not asked again once dismissed", async ({ app }) => {
    await app.tapButtons("Leave it as it is");
    await expect(app.getText(question)).toBeHidden();
    await app.relaunchApp();
    await expect(app.getText(question)).toBeHidden();
  });

  test("ends after 24 hours", async ({ app, page }) => {
    await expect(app.getText(question)).toBeVisible();
    await page.clock.fastForward(DAY_MS);
    await expect(app.getText(question)).toBeHidden();
  });
});

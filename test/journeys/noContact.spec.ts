import { buildNoContactGoal } from "@/test/support/records";

import { expect, test } from "./support/fixtures";

async function writeDraft(app, text) {
  await app.tapButtons("I have an urge", "Write it, don't send it");
  await app.fillField("Unsent draft", text);
}

test.beforeEach(({ app }) => app.launchWithHistory({ goals: [buildNoContactGoal()] }));

test("every step offers the draft and support", async ({ app }) => {
  for (const button of ["I have an urge", "Skip", "Still deciding", "Log it for now"]) {
    await app.tapButtons(button);
    await expect(app.getButton(button)).toBeHidden();
    await expect(app.getButton("Write it, don't send it")).toBeVisible();
    await expect(app.getButton("Talk to someone")).toBeVisible();
  }
});

for (const [buttons, expectedText] of [
  [["Close"], "Hidden. Tap to read."],
  [["Let it go", "Resume", "Close"], "No drafts kept"],
]) {
  test(`a draft ended with ${buttons[0]} leaves "${expectedText}"`, async ({ app }) => {
    await writeDraft(app, "I miss you");
    await app.tapButtons(...buttons);
    await app.openTab("Log");
    await app.tapButtons("Unsent drafts");
    await expect(app.getText(expectedText)).toBeVisible();
  });
}

test("a kept draft can be deleted from the list", async ({ app }) => {
  await writeDraft(app, "I miss you");
  await app.tapButtons("Close");
  await app.openTab("Log");
  await app.tapButtons("Unsent drafts", "Delete draft", "Delete");
  await expect(app.getText("No drafts kept")).toBeVisible();
});

test("Save returns to a draft that is too long to have been stored", async ({ app }) => {
  await writeDraft(app, "x".repeat(2001));
  await app.tapButtons("Back", "Skip", "Resisted", "Save");
  await expect(app.getText("2001/2000")).toBeVisible();
});

test("support stays on the step after keeping a draft that mentions self-harm", async ({ app }) => {
  await writeDraft(app, "no reason to live without you");
  await app.tapButtons("Keep it");
  await app.getButton("Resume").waitFor();
  await expect(app.getButton("Call 988")).toBeVisible();
});

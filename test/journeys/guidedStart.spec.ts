import { expect, test } from "./support/fixtures";

test.beforeEach(({ app }) => app.page.goto("/"));

test("Continue without a goal asks for one", async ({ app }) => {
  await app.tapButtons("Continue");
  await expect(app.getText("Choose one to begin with.")).toBeVisible();
});

test("Other urge warns about stopping alcohol suddenly", async ({ app }) => {
  await app.tapRadio("Other urge");
  await expect(app.getText(/^Stopping alcohol or sedatives/)).toBeVisible();
});

test("Other urge needs a name", async ({ app }) => {
  await app.tapRadio("Other urge");
  await app.tapButtons("Continue");
  await expect(app.getText("Give it a name, even one word.")).toBeVisible();
});

test("Other urge skips the cost and shows its name as plain text", async ({ app }) => {
  const label = "<b>{{count}}</b> $t(common.save) ';--";
  await app.tapRadio("Other urge");
  await app.fillField("Name", label);
  await app.tapButtons("Continue");
  await app.getText("Step 2 of 2").waitFor();
  await app.tapButtons("Continue", "Start");
  await expect(app.getByRole("heading", label)).toBeVisible();
});

test("a future date keeps the user on its step with a message", async ({ app }) => {
  await app.tapRadio("No contact");
  await app.tapButtons("Continue");
  await app.fillField("Date", "2027-01-08");
  await app.tapButtons("Continue");
  await expect(app.getText(/^That time is in the future/)).toBeVisible();
});

test("a cost over 1000 gets a message and stays as typed after Back", async ({ app, page }) => {
  await app.tapRadio("Vaping");
  await app.tapButtons("Continue", "Continue");
  await app.fillField("Daily cost", "1200");
  await app.tapButtons("Continue");
  await expect(app.getText("Enter a number from 0 to 1000.")).toBeVisible();
  await app.tapButtons("Back", "Continue");
  await expect(page.getByLabel("Daily cost")).toHaveValue("1200");
});

test("breathing works before any goal and offers no logging", async ({ app }) => {
  await app.tapButtons("Breathe", "Skip");
  await expect(app.getButton("Done")).toBeVisible();
  await expect(app.getButton("Log a craving")).toBeHidden();
});

test("an urge link before onboarding closes to Welcome", async ({ app, page }) => {
  await page.goto("/urge");
  await app.tapButtons("Close");
  await expect(app.getText("Step 1 of 3")).toBeVisible();
});

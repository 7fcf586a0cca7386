import { expect, test } from "./support/fixtures";

const getSolidLayer = (page) => page.getByTestId("breathing-layer").filter({ visible: true }).last();

/** Opens the exercise with the clock stopped, so that the test controls every elapsed second. */
async function startOnPausedClock(app) {
  await app.launchWithHistory();
  await app.page.clock.pauseAt(await app.page.evaluate(() => Date.now() + 10_000));
  await app.tapButtons("I have an urge");
  await app.getText("Breathe in").waitFor();
}

test("the text and the circle follow the same clock", async ({ app, page }) => {
  await startOnPausedClock(app);
  await page.clock.runFor(5000);
  await expect(app.getText("Hold")).toBeVisible();
  await expect(getSolidLayer(page)).toHaveCSS("transform", /^matrix\(0\.72,/);
  await page.clock.runFor(6000);
  await expect(app.getText("Breathe out")).toBeVisible();
  await expect(getSolidLayer(page)).toHaveCSS("transform", /^matrix\(0\.62/);
});

test("with reduced motion the circle fades at a constant size", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await startOnPausedClock(app);
  await expect(getSolidLayer(page)).toHaveCSS("opacity", "0");
  await expect(getSolidLayer(page)).toHaveCSS("transform", /^matrix\(0\.72,/);
  await page.clock.runFor(5000);
  await expect(getSolidLayer(page)).toHaveCSS("opacity", "0.7");
});

test("paused time does not count, and Resume starts on an inhale", async ({ app, page }) => {
  await startOnPausedClock(app);
  await page.clock.fastForward(10_000);
  await app.tapButtons("Pause");
  await page.clock.fastForward(600_000);
  await app.tapButtons("Resume");
  await expect(app.getText("Breathe in")).toBeVisible();
  await expect(app.getText("1:50 left")).toBeVisible();
});

test("a length that has already passed ends after the current breath", async ({ app, page }) => {
  await startOnPausedClock(app);
  await page.clock.fastForward(75_000);
  await app.tapRadio("1 min");
  await expect(app.getText("0:09 left")).toBeVisible();
});

test("the length chosen in Settings is the default", async ({ app }) => {
  await app.launchWithHistory();
  await app.openTab("Settings");
  await app.tapRadio("5 min");
  await expect(app.getByRole("radio", "5 min")).toBeChecked();
  await app.tapButtons("Breathe");
  await expect(app.getText(/^(5:00|4:\d\d) left$/)).toBeVisible();
});

for (const path of ["/breathe", "/urge"]) {
  test(`a cold link to ${path} breathes and closes to Home`, async ({ app, page }) => {
    await app.launchWithHistory();
    await page.goto(path);
    await app.tapButtons("Pause", "Close");
    await expect(app.getButton("I have an urge")).toBeVisible();
  });
}

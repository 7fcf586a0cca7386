import { FAKE_SERVER_PORT, TEST_RECEIPTS } from "@/dev/testPurchases";
import { NEXT_PURCHASE_KEY } from "@/test/localBilling";
import { PREVIEW_URL } from "@/test/support/browser";

import { expect, test } from "./support/fixtures";

const getUnlockedWeather = (app) => app.getText(/^Not enough data yet/);

async function buyFromWeather(app, nextPurchase) {
  await app.launchWithHistory();
  await app.setStorageItem(NEXT_PURCHASE_KEY, nextPurchase);
  await app.openTab("Weather");
  await app.tapButtons("Unlock", "Buy");
}

test.use({ expectedConsoleError: /^Failed to load resource/ });

test("a user who never opens the Paywall causes no request", async ({ app, page }) => {
  const requestUrls = [];
  page.on("request", (request) => requestUrls.push(request.url()));
  await app.launchWithHistory();
  await app.chooseOutcome("Resisted");
  await app.tapButtons("Save");
  for (const tab of ["Log", "Weather", "Settings"]) await app.openTab(tab);
  await app.relaunchApp();
  expect(requestUrls.filter((url) => !url.startsWith(PREVIEW_URL))).toEqual([]);
});

test("a slow reply times out, and Retry unlocks", async ({ app }) => {
  await buyFromWeather(app, TEST_RECEIPTS.slow);
  await expect(app.getText(/^Your purchase isn't confirmed yet/)).toBeVisible();
  await app.tapButtons("Retry");
  await expect(getUnlockedWeather(app)).toBeVisible();
});

test("a dropped reply is retried at the next launch", async ({ app, page }) => {
  await buyFromWeather(app, TEST_RECEIPTS.dropped);
  await expect(app.getText("Connect to the internet to purchase.")).toBeVisible();
  await page.goto("/weather");
  await expect(getUnlockedWeather(app)).toBeVisible();
});

test("a refused purchase says so and unlocks nothing", async ({ app }) => {
  await buyFromWeather(app, TEST_RECEIPTS.refused);
  await expect(app.getText(/nothing was unlocked/)).toBeVisible();
  await app.tapButtons("Back");
  await expect(app.getButton("Unlock")).toBeVisible();
});

test("cancelling in the store shows no error", async ({ app }) => {
  await buyFromWeather(app, "cancelled");
  await expect(app.getButton("Buy")).toBeEnabled();
  await expect(app.getText(/The store|purchase/)).toBeHidden();
});

test("Restore works after Delete all data", async ({ app }) => {
  await buyFromWeather(app, TEST_RECEIPTS.valid);
  await app.openSetting("Delete all data");
  await app.tapButtons("Delete everything");
  await app.getButton("Continue").waitFor();
  await app.launchWithHistory();
  await app.openTab("Weather");
  await app.tapButtons("Unlock", "Restore");
  await expect(getUnlockedWeather(app)).toBeVisible();
});

test("premium keeps working when its weekly check cannot connect", async ({ app, page }) => {
  await app.launchWithHistory();
  await app.seedPremium({ checkedAt: 0 });
  await page.route(`http://127.0.0.1:${FAKE_SERVER_PORT}/**`, (route) => route.abort("internetdisconnected"));
  await Promise.all([page.waitForEvent("requestfailed"), page.goto("/weather")]);
  await expect(getUnlockedWeather(app)).toBeVisible();
});

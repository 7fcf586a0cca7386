import { defineConfig } from "@playwright/test";

import { CONTEXT_OPTIONS, getLaunchOptions, PREVIEW_URL } from "./test/support/browser";
import { FAKE_SERVER_PORT } from "./dev/testPurchases";

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { ...CONTEXT_OPTIONS, launchOptions: getLaunchOptions(), actionTimeout: 20_000, screenshot: "only-on-failure" },
  projects: [
    { name: "journeys", testDir: "test/journeys" },
    { name: "screenshots", testDir: "test/screenshots", use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    { command: "npm run serve --workspace dev", url: PREVIEW_URL, reuseExistingServer: true },
    { command: "npm run fake-server --workspace dev", port: FAKE_SERVER_PORT, reuseExistingServer: true },
  ],
});

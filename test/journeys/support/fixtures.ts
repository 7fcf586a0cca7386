import { test as base, expect } from "@playwright/test";

import { NOW } from "@/test/support/records";

import { AppDriver } from "./AppDriver";

export { expect };

export const test = base.extend({
  /** A pattern for console errors that the test causes on purpose. Any other error fails the test. */
  expectedConsoleError: [null, { option: true }],

  app: async ({ page, expectedConsoleError }, runTest) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
    await page.clock.install({ time: NOW });

    await runTest(new AppDriver(page));

    expect(errors.filter((error) => !expectedConsoleError?.test(error))).toEqual([]);
  },
});

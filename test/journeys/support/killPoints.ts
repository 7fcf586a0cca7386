import { createRandom, createSampleHistory } from "@/dev/sampleHistory";
import { buildBackupJson, buildGoal, NOW, TIME_ZONE } from "@/test/support/records";

import { waitForDatabaseRelease } from "./databaseFiles";
import { expect } from "./fixtures";

const IMPORTED_CRAVING_COUNT = 12_000;

/**
 * `prepare` stops just before the tap that writes. `verify` runs after the kill and is told whether the app had
 * confirmed the write. `windowMs` is how long after the tap a kill may come.
 */
const SCENARIOS = [
  {
    name: "logging",
    windowMs: 80,
    button: "Resisted",
    confirmation: "It's logged",
    async prepare(app) {
      await app.launchWithHistory({ isPremium: true });
      await app.tapButtons("I have an urge", "Skip");
    },
    async verify(app, wasConfirmed) {
      const { cravings } = await app.exportRecords();
      expect(wasConfirmed ? [1] : [0, 1]).toContain(cravings.length);
      await app.relaunchApp();
      await expect(app.getFigure("Urges resisted")).toHaveText(String(cravings.length));
    },
  },
  {
    name: "resetting",
    windowMs: 120,
    button: "Save",
    confirmation: "A new start. Your milestones stay.",
    async prepare(app) {
      await app.launchWithHistory({ isPremium: true });
      await app.chooseOutcome("Gave in");
      await app.tapRadio("Yes, a new start");
    },
    async verify(app, wasConfirmed) {
      const { goals, slips, milestoneHits } = await app.exportRecords();
      expect(wasConfirmed ? [1] : [0, 1]).toContain(slips.length);
      expect(goals[0].startAt).toBe(slips[0]?.at ?? new Date(buildGoal().startAt).toISOString());
      expect(milestoneHits).toHaveLength(3);
    },
  },
  {
    name: "importing",
    windowMs: 1500,
    button: "Import",
    confirmation: "Your history is here.",
    async prepare(app) {
      const options = { seed: 1, cravingCount: IMPORTED_CRAVING_COUNT, dayCount: 365, now: NOW, timeZone: TIME_ZONE };
      await app.seedPremium();
      await app.page.goto("/import");
      await app.chooseFile(buildBackupJson(createSampleHistory(options)));
    },
    async verify(app, wasConfirmed) {
      await app.page.goto("/");
      await app.getButton(/^(Continue|I have an urge)$/).waitFor();
      if (await app.getButton("Continue").isVisible()) {
        expect(wasConfirmed).toBe(false);
        // An import succeeds only in an empty database.
        await app.launchWithHistory();
      } else {
        expect((await app.exportRecords()).cravings).toHaveLength(IMPORTED_CRAVING_COUNT);
      }
    },
  },
];

export function listKillPoints(count) {
  const getRandom = createRandom(20270107);
  return Array.from({ length: count }, (_, index) => {
    const scenario = SCENARIOS[index % SCENARIOS.length];
    return { ...scenario, index, delayMs: Math.round(getRandom() * scenario.windowMs) };
  });
}

/** Taps the button and ends the page `delayMs` later. Resolves to whether the confirmation was showing by then. */
export async function tapAndKill(app, { button, delayMs, confirmation }) {
  await app.getButton(button).evaluate(
    (element, options) => {
      element.click();
      setTimeout(
        () => location.replace(`/metadata.json#${document.body.textContent.includes(options.confirmation)}`),
        options.delayMs,
      );
    },
    { delayMs, confirmation },
  );
  await app.page.waitForURL(/metadata/);
  await waitForDatabaseRelease(app.page);
  return app.page.url().endsWith("#true");
}

import { createSampleHistory } from "@/dev/sampleHistory";
import { buildBackupJson, buildEveningCravings, buildNoContactGoal, NOW, TIME_ZONE } from "@/test/support/records";

import { overwriteDatabaseBytes } from "./databaseFiles";

const SAMPLE_HISTORY = createSampleHistory({
  seed: 1,
  cravingCount: 90,
  dayCount: 24,
  now: NOW,
  timeZone: TIME_ZONE,
});

/** Together the tours reach every screen and state. Each awaits `inspect(name)` wherever it stops. */
export const SCREEN_TOURS = {
  async "guided start"(app, inspect) {
    await app.page.goto("/");
    await app.getButton("Continue").waitFor();
    await inspect("welcome");
    await app.tapButtons("Import from another phone");
    await app.chooseFile("{");
    await inspect("import-error");
    await app.chooseFile(buildBackupJson(SAMPLE_HISTORY));
    await inspect("import-counts");
    await app.tapButtons("Back");
    await app.tapRadio("Other urge");
    await app.tapButtons("Continue");
    await inspect("welcome-other");
    await app.tapRadio("Smoking");
    await app.tapButtons("Continue");
    await inspect("welcome-start");
    await app.tapButtons("Continue");
    await app.fillField("Daily cost", "10");
    await inspect("welcome-cost");
    await app.tapButtons("Continue");
    await inspect("welcome-privacy");
    await app.tapButtons("Start");
    await app.waitForHome();
    await inspect("home-new");
  },

  async "urge flow"(app, inspect) {
    await app.launchWithHistory({ ...SAMPLE_HISTORY, isPremium: true });
    await app.page.clock.fastForward(5000);
    await inspect("home");
    await app.tapButtons("I have an urge");
    await app.getButton("Pause").waitFor();
    await app.page.clock.fastForward(16_000);
    await inspect("breathing");
    await app.tapButtons("Talk to someone");
    await inspect("support");
    await app.tapButtons("Done");
    await inspect("breathing-paused");
    await app.tapButtons("Skip");
    await inspect("outcome");
    await app.tapButtons("Resisted");
    await app.tapRadio("4 of 5, strong");
    await app.getByRole("checkbox", "Stress").click();
    await inspect("quick-log");
    await app.tapButtons("Custom");
    await inspect("trigger-sheet");
    await app.tapButtons("Done", "Back", "Gave in");
    await inspect("gave-in");
    await app.fillField("Note", "I don't want to be alive");
    await app.getButton("Call 988").scrollIntoViewIfNeeded();
    await inspect("support-inline");
    await app.tapRadio("Yes, a new start");
    await app.tapButtons("Save");
    await inspect("home-reset");
  },

  async "no contact"(app, inspect) {
    const goal = buildNoContactGoal({ reason: "I want my evenings back.", plan: "Call my sister." });
    await app.launchWithHistory({ goals: [goal], cravings: buildEveningCravings(5), isPremium: true });
    await app.tapButtons("I have an urge");
    await inspect("breathing-no-contact");
    await app.tapButtons("Write it, don't send it");
    await app.fillField("Unsent draft", "I heard our song today and wanted to tell you.");
    await inspect("draft");
    await app.tapButtons("Keep it", "Skip", "Still deciding");
    await inspect("still-deciding");
    await app.tapButtons("Close");
    await inspect("home-follow-up");
    await app.tapButtons("Breathe", "Skip");
    await inspect("breathing-finished");
    await app.tapButtons("Done");
    await app.openTab("Weather");
    await inspect("weather-first-week");
    await app.openTab("Log");
    await app.tapButtons("Unsent drafts");
    await inspect("drafts");
    await app.tapButtons("Back");
    await app.openSetting("Export data");
    await inspect("export");
  },

  async history(app, inspect) {
    const goals = [...SAMPLE_HISTORY.goals, buildNoContactGoal()];
    await app.launchWithHistory({ ...SAMPLE_HISTORY, goals, isPremium: true });
    await app.page.clock.fastForward(5000);
    await app.tapButtons(/Switch goal/);
    await inspect("goal-switcher");
    await app.tapButtons("Done", /^Milestones/);
    await inspect("milestones");
    await app.tapButtons("Back");
    await app.openTab("Log");
    await inspect("log");
    await app.getLogEntries().first().click();
    await inspect("edit-craving");
    await app.tapButtons("Delete craving");
    await inspect("confirm-dialog");
    await app.tapButtons("Cancel", "Back");
    await app.tapRadio("Patterns");
    await inspect("patterns");
    await app.tapRadio("30 days");
    await inspect("patterns-30");
    await app.openTab("Weather");
    await inspect("weather");
    await app.openSetting("Goals");
    await inspect("goals");
    await app.getButton("Edit goal").first().click();
    await inspect("edit-goal");
    await app.tapButtons("Back");
    await app.getButton("Reset streak").first().click();
    await inspect("reset-streak");
  },

  async "free tier and problems"(app, inspect) {
    await app.launchWithHistory();
    await app.page.clock.fastForward(5000);
    await app.tapButtons(/^Add your own words/);
    await inspect("own-words");
    await app.tapButtons("Back");
    await app.openTab("Log");
    await inspect("log-empty");
    await app.openTab("Weather");
    await inspect("weather-locked");
    await app.tapButtons("Unlock");
    await inspect("paywall");
    await app.tapButtons("Back");
    await app.openTab("Settings");
    await inspect("settings");
    await app.getButton(/^Leeward Premium/).scrollIntoViewIfNeeded();
    await inspect("settings-end");
    await app.openSetting("Currency");
    await inspect("currency");
    await app.tapButtons("Back", /^Goals/, "Archive", "Back");
    await app.openTab("Home");
    await inspect("home-no-goal");
    await app.page.goto("/no-such-screen");
    await app.getButton("Go to Home").waitFor();
    await inspect("not-found");
    await overwriteDatabaseBytes(app, 0, [1, 2, 3, 4]);
    await app.page.goto("/");
    await app.getButton("Retry").waitFor();
    await inspect("database-damaged");
  },
};

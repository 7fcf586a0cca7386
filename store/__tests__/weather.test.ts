import { DAY_MS, HOUR_MS } from "@/domain/time";
import { buildCraving, buildEveningCravings, NOW } from "@/test/support/records";
import { launchStore, TEST_LOCALE } from "@/test/support/testServices";

const TODAY_NUMBER = Math.floor(NOW / DAY_MS);

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function launchWithReminders() {
  const app = await launchStore({ records: { cravings: buildEveningCravings(8) }, isPremium: true });
  await app.getState().enableReminders();
  async function syncReminderTimes() {
    await app.getState().syncReminders();
    return app.services.notifications.scheduleReminders.mock.lastCall[0].map(({ at }) => at);
  }
  return { ...app, syncReminderTimes };
}

test("the forecast is cached within a day", async () => {
  const { loadForecast } = (await launchWithReminders()).getState();
  expect(await loadForecast("goal-1", TODAY_NUMBER)).toBe(await loadForecast("goal-1", TODAY_NUMBER));
});

test("the forecast is recomputed after a log change", async () => {
  const { loadForecast, saveCraving } = (await launchWithReminders()).getState();
  await saveCraving(buildCraving({ at: NOW, intensity: 5 }));
  expect((await loadForecast("goal-1", TODAY_NUMBER)).scores[4][4]).toBe(1);
});

test("the forecast is recomputed on a new day", async () => {
  const { loadForecast } = (await launchWithReminders()).getState();
  jest.setSystemTime(NOW + 12 * DAY_MS);
  expect(await loadForecast("goal-1", TODAY_NUMBER + 12)).toEqual({ status: "insufficient_data", cravingCount: 2 });
});

test("a delivered reminder blocks a second one that day, even after switching off and on", async () => {
  const { getState, syncReminderTimes } = await launchWithReminders();
  jest.setSystemTime(NOW + 7 * HOUR_MS);
  await getState().disableReminders();
  for (const craving of buildEveningCravings(8, { intensity: 5 }))
    await getState().saveCraving({ ...craving, at: craving.at + 3 * HOUR_MS });
  await getState().enableReminders();
  expect((await syncReminderTimes())[0]).toBe(Date.parse("2027-01-08T20:45-05:00"));
});

test("reminders follow a change of time zone", async () => {
  const { getState, services, syncReminderTimes } = await launchWithReminders();
  services.device.getLocale.mockReturnValue({ ...TEST_LOCALE, timeZone: "America/Los_Angeles" });
  getState().refreshLocale();
  expect((await syncReminderTimes())[0]).toBe(Date.parse("2027-01-07T17:45-08:00"));
});

test.each([
  ["the goal is archived", (state) => state.changeGoal("goal-1", { archived: true })],
  ["premium ends", (state) => state.clearEntitlement()],
  ["they are switched off", (state) => state.disableReminders()],
])("reminders are cancelled when %s", async (_name, applyChange) => {
  const { getState, syncReminderTimes } = await launchWithReminders();
  await applyChange(getState());
  expect(await syncReminderTimes()).toEqual([]);
});

test("a reminder names no goal, habit or number", async () => {
  const { services } = await launchWithReminders();
  const { title, body } = services.notifications.scheduleReminders.mock.lastCall[1];
  expect(`${title} ${body}`).not.toMatch(/smok|vap|contact|urge|crav|storm|\d|undefined/i);
});

test("after a scheduling failure no reminder is shown as planned", async () => {
  const { getState, services } = await launchWithReminders();
  services.notifications.scheduleReminders.mockRejectedValue(new Error("alarm limit"));
  await expect(getState().syncReminders()).rejects.toThrow("alarm limit");
  expect(getState().settings.reminderTimes).toEqual([]);
});

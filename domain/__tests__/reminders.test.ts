import fc from "fast-check";

import { buildCraving, TIME_ZONE } from "@/test/support/records";

import { computeForecast } from "../forecast";
import { planReminders } from "../reminders";
import { DAY_MS, resolveLocalTime, toLocalInstant, toWallClock } from "../time";

const FIRST_DAY_NUMBER = Date.parse("2027-03-01") / DAY_MS;
const INTENSITY_SERIES = { steady: Array(60).fill(3), varying: fc.sample(fc.integer({ min: 1, max: 5 }), 60) };

/** Logs a craving at each of `hours` for 30 days, plans again after each, and returns the delivered reminders. */
function simulateMonth(hours, intensities) {
  const cravings = [];
  const delivered = [];
  let scheduled = [];
  for (let day = 0; day < 30; day++) {
    for (const hour of hours) {
      const now = resolveLocalTime(FIRST_DAY_NUMBER + day, hour * 60, TIME_ZONE);
      delivered.push(...scheduled.filter((reminder) => reminder.at <= now));
      cravings.push(buildCraving({ at: now, intensity: intensities[cravings.length] }));
      const forecasts = [computeForecast(cravings, cravings[0], now)].filter(({ status }) => status === "ready");
      scheduled = planReminders({ forecasts, now, timeZone: TIME_ZONE, lastDeliveredAt: delivered.at(-1)?.at });
    }
  }
  return delivered.map(({ at, isSilent }) => {
    const wallClock = toWallClock(toLocalInstant(at, TIME_ZONE));
    return { date: wallClock.format("MM-DD"), time: wallClock.format("HH:mm"), isSilent };
  });
}

describe.each(Object.entries(INTENSITY_SERIES))("over a month at %s intensity", (_name, intensities) => {
  describe.each([
    [[19], "17:45", false],
    [[7.5, 19], "17:45", false],
    [[2], "23:45", false],
    [[7.5], "05:45", true],
  ])("daily urges at hours %j", (hours, time, isSilent) => {
    const reminders = simulateMonth(hours, intensities);

    test(`get a reminder at ${time} on most days`, () => {
      const matches = reminders.filter((reminder) => reminder.time === time && reminder.isSilent === isSilent);
      expect(matches.length).toBeGreaterThanOrEqual(20);
    });

    test("never get two reminders on one date", () => {
      expect(new Set(reminders.map((reminder) => reminder.date)).size).toBe(reminders.length);
    });
  });
});

describe("with known scores", () => {
  const now = Date.parse("2027-03-01T06:00Z");
  const buildScores = (blockIndex) => Array.from({ length: 8 }, (_, index) => Number(index === blockIndex));
  const buildForecast = (weekdayBlock, combinedBlock) => ({
    scores: Array(7).fill(buildScores(weekdayBlock)),
    combinedScores: buildScores(combinedBlock),
    firstLogDayNumber: 0,
  });
  const planTimes = (context) =>
    planReminders({ now, timeZone: "UTC", ...context }).map(({ at }) => new Date(at).toISOString().slice(5, 16));

  test("a weekday's own stormy block wins over an earlier combined one", () => {
    expect(planTimes({ forecasts: [buildForecast(7, 3)] })[0]).toBe("03-01T20:45");
  });

  test("two goals share one reminder a day", () => {
    expect(planTimes({ forecasts: [buildForecast(7, 7), buildForecast(4, 4)] }).slice(0, 2)).toEqual([
      "03-01T11:45",
      "03-02T11:45",
    ]);
  });

  test("a date with a delivered reminder gets no second one", () => {
    expect(planTimes({ forecasts: [buildForecast(7, 7)], lastDeliveredAt: now - 1 })[0]).toBe("03-02T20:45");
  });
});

import { buildCraving, buildEveningCravings, NOW, TIME_ZONE } from "@/test/support/records";

import { computeForecast, getBusiestBlocks, getForecastLevel, getForecastWeek, getTodayOutlook } from "../forecast";
import { DAY_MS, HOUR_MS, toLocalInstant } from "../time";

const THURSDAY = 4;
const localNow = toLocalInstant(NOW, TIME_ZONE);
const buildForecast = (cravings) => computeForecast(cravings, cravings.at(-1), NOW);
const buildDailyScores = (scores) => ({ scores: Array(7).fill(scores), firstLogDayNumber: 0 });

test("the window is 0 to 336 hours and excludes the future", () => {
  const times = [NOW + 1, NOW, NOW - 336 * HOUR_MS, NOW - 336 * HOUR_MS - 1];
  expect(buildForecast(times.map((at) => buildCraving({ at })))).toEqual({
    status: "insufficient_data",
    cravingCount: 2,
  });
});

test("a craving of any outcome weighs its intensity, halved every 7 fractional days", () => {
  const strongCravings = ["resisted", "resisted", "gave_in", "undecided"].map((outcome) =>
    buildCraving({ at: NOW, intensity: 5, outcome }),
  );
  const { scores } = buildForecast([...strongCravings, buildCraving({ at: NOW - 3.5 * DAY_MS, intensity: 2 })]);
  expect(scores[THURSDAY][4]).toBe(1);
  expect(scores[1][0]).toBeCloseTo((0.4 * Math.SQRT1_2) / 4, 12);
});

test.each([
  [0.3399, "calm"],
  [0.34, "breezy"],
  [0.66, "breezy"],
  [0.6601, "stormy"],
])("a score of %d is %s", (score, expected) => {
  expect(getForecastLevel(score)).toBe(expected);
});

test("weekdays that have not occurred since the first log have no levels", () => {
  const week = getForecastWeek(buildForecast(buildEveningCravings(5)), Math.floor(NOW / DAY_MS));
  expect(week.map((day) => day.levels !== null)).toEqual([false, false, true, true, true, true, true]);
});

test("an unobserved today is not summarized as calm", () => {
  expect(getTodayOutlook(buildForecast(buildEveningCravings(5)), localNow)).toEqual({ level: "unknown" });
});

test.each([
  [[0, 0, 0, 0, 0.5, 0, 0, 1], { level: "stormy", blockIndex: 7, isCurrent: false }],
  [[0, 0, 0, 0, 1, 0, 0, 1], { level: "stormy", blockIndex: 4, isCurrent: true }],
  [[0, 0, 0, 1, 0, 0, 0.5, 0], { level: "breezy", blockIndex: 6, isCurrent: false }],
  [[0, 0, 0, 1, 0, 0, 0, 0], { level: "calm" }],
])("at noon the scores %j give the outlook %j", (scores, expected) => {
  expect(getTodayOutlook(buildDailyScores(scores), localNow)).toEqual(expected);
});

test("the two busiest blocks are listed in time order", () => {
  expect(getBusiestBlocks({ combinedScores: [0, 0, 0.7, 0.2, 0, 0, 1, 0] })).toEqual([2, 6]);
});

test("one morning log on a new weekday does not make its evening calm", () => {
  const forecast = buildForecast([buildCraving({ at: NOW - 4 * HOUR_MS }), ...buildEveningCravings(5)]);
  expect(getTodayOutlook(forecast, localNow)).toEqual({ level: "incomplete" });
});

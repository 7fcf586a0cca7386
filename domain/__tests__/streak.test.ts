import { buildGoal, NOW } from "@/test/support/records";

import { getAdjacentMilestones, getMilestoneHits } from "../milestones";
import { getMoneySaved, getStreakHours, getUnitsAvoided, summarizeStreaks } from "../streak";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time";

test("a streak counts elapsed time, not calendar days", () => {
  expect(getStreakHours(Date.parse("2027-01-06T23:59Z"), Date.parse("2027-01-07T00:01Z"))).toBe(0);
});

test("a streak is never negative", () => {
  expect(getStreakHours(NOW + DAY_MS, NOW)).toBe(0);
});

test.each([
  [72 * HOUR_MS + 40 * MINUTE_MS, 10, 30],
  [12 * HOUR_MS, 2.01, 1.01],
  [230 * HOUR_MS, 10, 95.83],
  [0, 10, 0],
])("%i ms at %d a day saves %d", (elapsedMs, dailyCost, expected) => {
  expect(getMoneySaved(buildGoal({ dailyCost }), getStreakHours(NOW - elapsedMs, NOW))).toBe(expected);
});

test.each([{ dailyCost: null }, { dailyCost: 0 }, { kind: "no_contact" }])(
  "a goal with %j has no money figure",
  (overrides) => {
    expect(getMoneySaved(buildGoal(overrides), 72)).toBeNull();
  },
);

test("units avoided are rounded down", () => {
  expect(getUnitsAvoided({ unitsPerDay: 15 }, 36)).toBe(22);
});

test("the longest run and the total saved include earlier streaks", () => {
  const slips = [{ previousStartAt: NOW - 12 * DAY_MS, at: NOW - 2 * DAY_MS }];
  expect(summarizeStreaks(buildGoal({ startAt: NOW - 2 * DAY_MS }), slips, NOW)).toEqual({
    longestHours: 240,
    totalSaved: 120,
  });
});

test("a milestone is hit at exactly its hours", () => {
  expect(getMilestoneHits("goal-1", NOW, NOW + DAY_MS - 1)).toHaveLength(0);
  expect(getMilestoneHits("goal-1", NOW, NOW + DAY_MS)).toHaveLength(1);
});

test("no milestone follows one year", () => {
  expect(getAdjacentMilestones(365 * 24)).toEqual({ last: { id: "365d", hours: 8760 }, next: undefined });
});

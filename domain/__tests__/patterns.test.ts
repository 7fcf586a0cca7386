import { buildCraving, NOW } from "@/test/support/records";

import { computePatterns } from "../patterns";
import { DAY_MS } from "../time";

const computeWeek = (overrideList) => computePatterns(overrideList.map(buildCraving), Math.floor(NOW / DAY_MS), 7);

test("undecided cravings are left out of the resisted percentage", () => {
  const outcomes = ["resisted", "resisted", "gave_in", "undecided"];
  expect(computeWeek(outcomes.map((outcome) => ({ outcome }))).resistedPercent).toBe(67);
});

test("there is no percentage without a decided craving", () => {
  expect(computeWeek([{ outcome: "undecided" }]).resistedPercent).toBeNull();
});

test("a craving from the eighth day back is outside the week", () => {
  expect(computeWeek([{ at: NOW - 6 * DAY_MS }, { at: NOW - 7 * DAY_MS }]).cravingCount).toBe(1);
});

test("triggers are ranked by count", () => {
  expect(computeWeek([{ triggers: ["constructor", "stress"] }, { triggers: ["stress"] }]).topTriggers).toEqual([
    { trigger: "stress", count: 2 },
    { trigger: "constructor", count: 1 },
  ]);
});

import { DAY_MS, HOUR_MS } from "@/domain/time";
import { buildCraving, buildGoal, NOW } from "@/test/support/records";
import { launchStore } from "@/test/support/testServices";

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function launchWithStreak(dayCount) {
  const app = await launchStore({ records: { goals: [buildGoal({ startAt: NOW - dayCount * DAY_MS })] } });
  return {
    ...app,
    listHitIds: () =>
      app.queryRows("SELECT milestoneId FROM milestoneHits ORDER BY reachedAt").map((row) => row.milestoneId),
    resetStreakAt: (at, id = "slip-1") => app.getState().resetStreak({ id, goalId: "goal-1", at, note: null }),
  };
}

test("a start 115 days back records six milestones, each dated from the start", async () => {
  const { getState, queryRows } = await launchWithStreak(1);
  const startAt = NOW - 115 * DAY_MS;
  await getState().changeGoal("goal-1", { startAt });
  expect(queryRows("SELECT reachedAt FROM milestoneHits ORDER BY reachedAt")).toEqual(
    [1, 3, 7, 14, 30, 90].map((dayCount) => ({ reachedAt: startAt + dayCount * DAY_MS })),
  );
});

test("moving the start records no slip", async () => {
  const { getState } = await launchWithStreak(9);
  await getState().changeGoal("goal-1", { startAt: NOW - DAY_MS });
  expect(getState().latestSlips).toEqual([]);
});

test("a milestone is recorded once however often it is evaluated", async () => {
  const { getState, listHitIds } = await launchWithStreak(2);
  jest.setSystemTime(NOW + DAY_MS);
  await Promise.all([getState().recordDueMilestones(), getState().recordDueMilestones()]);
  expect(listHitIds()).toEqual(["24h", "72h"]);
});

test("a reset first records a milestone that passed while the app was closed", async () => {
  const { resetStreakAt, listHitIds } = await launchWithStreak(2);
  jest.setSystemTime(NOW + 2 * DAY_MS);
  await resetStreakAt(Date.now());
  expect(listHitIds()).toEqual(["24h", "72h"]);
});

test("a new streak hits the same milestone again", async () => {
  const { resetStreakAt, listHitIds } = await launchWithStreak(4);
  await resetStreakAt(NOW - DAY_MS);
  expect(listHitIds()).toEqual(["24h", "72h", "24h"]);
});

test("a reset before the start is rejected", async () => {
  const { resetStreakAt } = await launchWithStreak(1);
  await expect(resetStreakAt(NOW - 2 * DAY_MS)).rejects.toThrow("before goal.startAt");
});

test("submitting one reset twice keeps its previous start", async () => {
  const { resetStreakAt, queryRows } = await launchWithStreak(9);
  await Promise.all([resetStreakAt(NOW), resetStreakAt(NOW)]);
  expect(queryRows("SELECT previousStartAt FROM slips")).toEqual([{ previousStartAt: NOW - 9 * DAY_MS }]);
});

test("undo restores the start and recomputes its hits", async () => {
  const { getState, resetStreakAt, listHitIds } = await launchWithStreak(9);
  await resetStreakAt(NOW - 5 * DAY_MS);
  await getState().undoSlip("slip-1");
  expect(getState().goals[0].startAt).toBe(NOW - 9 * DAY_MS);
  expect(listHitIds()).toEqual(["24h", "72h", "7d"]);
});

test("only the latest slip can be undone", async () => {
  const { getState, resetStreakAt } = await launchWithStreak(9);
  await resetStreakAt(NOW - DAY_MS);
  await resetStreakAt(NOW, "slip-2");
  await getState().undoSlip("slip-1");
  expect(getState().goals[0].startAt).toBe(NOW);
});

test("the craving that caused a reset is not part of the new streak", async () => {
  const { getState } = await launchWithStreak(9);
  await getState().saveCravingWithReset(buildCraving({ at: NOW - HOUR_MS, outcome: "gave_in" }));
  expect(await getState().loadGoalActivity("goal-1", 0)).toMatchObject({ hasGaveInDuringStreak: false });
});

test("a reset that fails partway changes nothing", async () => {
  const { getState, services, queryRows } = await launchWithStreak(9);
  services.databaseFile.onStatement = (sql) => {
    if (sql.startsWith("UPDATE goals")) throw new Error("disk I/O error");
  };
  await expect(getState().saveCravingWithReset(buildCraving({ outcome: "gave_in" }))).rejects.toThrow("disk I/O error");
  expect(queryRows("SELECT id FROM slips UNION SELECT id FROM cravings")).toEqual([]);
});

test("a reset picked at a craving's minute leaves that craving out of the new streak", async () => {
  const { getState, resetStreakAt } = await launchWithStreak(9);
  await getState().saveCraving(buildCraving({ at: NOW - HOUR_MS + 41_000, outcome: "gave_in" }));
  await resetStreakAt(NOW - HOUR_MS);
  expect(await getState().loadGoalActivity("goal-1", 0)).toMatchObject({ hasGaveInDuringStreak: false });
});

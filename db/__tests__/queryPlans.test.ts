import { buildCraving, buildGoal, NOW } from "@/test/support/records";
import { launchStore } from "@/test/support/testServices";

test.each([
  ["loadGoalActivity", ["goal-1", 0]],
  ["loadFollowUpCraving", [buildGoal(), NOW]],
  ["loadLogPage", ["goal-1", 60]],
  ["loadPatterns", ["goal-1", 0, 7]],
  ["loadForecast", ["goal-1", 0]],
  ["saveCravingWithReset", [buildCraving()]],
  ["removeCraving", ["craving-1"]],
])("%s does not scan the history", async (actionName, parameters) => {
  const { getState, services, queryRows } = await launchStore({ records: {} });
  const onStatement = jest.spyOn(services.databaseFile, "onStatement");
  await getState()[actionName](...parameters);

  const planSteps = onStatement.mock.calls.flatMap(([sql]) => queryRows(`EXPLAIN QUERY PLAN ${sql}`));
  expect(planSteps).not.toEqual([]);
  expect(planSteps.filter(({ detail }) => /SCAN (cravings|slips)/.test(detail))).toEqual([]);
});

import { buildEveningCravings, buildGoal, buildNoContactGoal, NOW } from "@/test/support/records";
import { launchStore } from "@/test/support/testServices";

beforeEach(() => jest.useFakeTimers({ now: NOW }));

async function launchWithTwoGoals(isPremium) {
  const records = { goals: [buildGoal(), buildNoContactGoal({ id: "goal-2" })], cravings: buildEveningCravings(3) };
  const app = await launchStore({ records, isPremium });
  return {
    ...app,
    listActiveIds: () =>
      app
        .getState()
        .goals.filter((goal) => goal.active)
        .map((goal) => goal.id),
  };
}

test("on the free tier an import activates one goal", async () => {
  expect((await launchWithTwoGoals(false)).listActiveIds()).toEqual(["goal-1"]);
});

test("on the free tier activating a goal deactivates the other and leaves its streak running", async () => {
  const { getState } = await launchWithTwoGoals(false);
  await getState().showGoal("goal-2");
  expect(getState().goals).toMatchObject([{ active: false, startAt: buildGoal().startAt }, { active: true }]);
});

test("with premium showing a goal leaves the other active", async () => {
  const { getState, listActiveIds } = await launchWithTwoGoals(true);
  await getState().showGoal("goal-2");
  expect(listActiveIds()).toEqual(["goal-1", "goal-2"]);
});

test("when premium ends the shown goal stays active and no goal is deleted", async () => {
  const { getState } = await launchWithTwoGoals(true);
  await getState().showGoal("goal-2");
  await getState().clearEntitlement();
  expect(getState().goals).toMatchObject([{ active: false }, { active: true }]);
});

test("archiving the shown goal shows the next one", async () => {
  const { getState } = await launchWithTwoGoals(false);
  await getState().changeGoal("goal-1", { archived: true });
  expect(getState().settings.shownGoalId).toBe("goal-2");
});

test("an unarchived goal has its whole history", async () => {
  const { getState } = await launchWithTwoGoals(false);
  await getState().changeGoal("goal-1", { archived: true });
  await getState().changeGoal("goal-1", { archived: false });
  expect((await getState().loadLogPage("goal-1", 10)).entries).toHaveLength(3);
});

test("changing the currency relabels goals and converts nothing", async () => {
  const { getState } = await launchWithTwoGoals(false);
  await getState().changeCurrency("JPY");
  expect(getState().goals[0]).toMatchObject({ currency: "JPY", dailyCost: 10 });
});

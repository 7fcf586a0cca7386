import fc from "fast-check";

import { OUTCOMES } from "@/domain/craving";
import { HOUR_MS } from "@/domain/time";
import { buildCraving, buildGoal, NOW } from "@/test/support/records";
import { launchStore } from "@/test/support/testServices";

const MILESTONE_HOURS = [24, 72, 168, 336, 720, 2160, 4320, 8760];

/** Each command applies one user action to the store and the same change to a plain in-memory model. */
const COMMANDS = {
  async logCraving(state, model, { outcome, hours }) {
    const craving = buildCraving({ at: Date.now() - hours * HOUR_MS, outcome });
    model.cravings.push(craving);
    await state.saveCraving(craving);
  },
  async editCraving(state, model, { outcome, hours }) {
    const craving = model.cravings[hours % model.cravings.length];
    if (craving) await state.saveCraving(Object.assign(craving, { outcome }));
  },
  async deleteCraving(state, model) {
    if (model.cravings.length > 0) await state.removeCraving(model.cravings.shift().id);
  },
  async resetStreak(state, model, { hours }) {
    const at = Math.max(model.streakStarts.at(-1), Date.now() - hours * HOUR_MS);
    await state.resetStreak({ id: `slip-${model.streakStarts.length}`, goalId: "goal-1", at, note: null });
    model.streakStarts.push(at);
  },
  async undoSlip(state, model) {
    if (model.streakStarts.length === 1) return;
    model.streakStarts.pop();
    await state.undoSlip(`slip-${model.streakStarts.length}`);
  },
  toggleArchived: (state) => state.changeGoal("goal-1", { archived: !state.goals[0].archived }),
  advanceClock: (_state, _model, { hours }) => jest.setSystemTime(Date.now() + hours * HOUR_MS),
};

async function loadAllEntries(state) {
  const entries = [];
  let cursor;
  do {
    const page = await state.loadLogPage("goal-1", 2, cursor);
    entries.push(...page.entries);
    cursor = page.nextCursor;
  } while (cursor);
  return entries;
}

function recountModel({ cravings, streakStarts }) {
  return {
    startAt: streakStarts.at(-1),
    resistedCount: cravings.filter((craving) => craving.outcome === "resisted").length,
    hitTimes: streakStarts.flatMap((startAt, index) =>
      MILESTONE_HOURS.map((hours) => startAt + hours * HOUR_MS).filter(
        (at) => at <= (streakStarts[index + 1] ?? Date.now()),
      ),
    ),
    entryTimes: [...cravings.map((craving) => craving.at), ...streakStarts.slice(1)].sort(
      (first, second) => second - first,
    ),
  };
}

test("after any sequence of actions the figures equal a plain recount", async () => {
  const arbitraryStep = fc.record({
    command: fc.constantFrom(...Object.keys(COMMANDS)),
    outcome: fc.constantFrom(...OUTCOMES),
    hours: fc.oneof(fc.nat(1), fc.nat(400)),
  });
  const property = fc.asyncProperty(fc.array(arbitraryStep, { minLength: 20, maxLength: 40 }), async (steps) => {
    jest.useFakeTimers({ now: NOW });
    const { getState } = await launchStore({ records: {} });
    const model = { cravings: [], streakStarts: [buildGoal().startAt] };
    for (const step of steps) await COMMANDS[step.command](getState(), model, step);
    await getState().recordDueMilestones();

    expect({
      startAt: getState().goals[0].startAt,
      resistedCount: (await getState().loadGoalActivity("goal-1", 0)).resistedCount,
      hitTimes: (await getState().loadStreakHistory("goal-1")).hits.map((hit) => hit.reachedAt),
      entryTimes: (await loadAllEntries(getState())).map((entry) => entry.at),
    }).toEqual(recountModel(model));
  });
  await fc.assert(property, { numRuns: 40 });
});

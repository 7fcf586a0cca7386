import fc from "fast-check";

import {
  BREATHING_MINUTES,
  changeBreathingLength,
  createBreathingPlan,
  getBreathingFrame,
  restartBreath,
} from "../breathing";

const listPhases = (plan) =>
  Array.from({ length: plan.endMs / 1000 }, (_, second) => getBreathingFrame(plan, second * 1000).phase);

test("a breath is 4 s in, 4 s held and 6 s out", () => {
  const expected = [...Array(4).fill("inhale"), ...Array(4).fill("hold"), ...Array(6).fill("exhale"), "inhale"];
  expect(listPhases(createBreathingPlan(1)).slice(0, 15)).toEqual(expected);
});

test.each([
  [1, 4, 4],
  [2, 8, 8],
  [5, 21, 6],
])("%i min is %i whole breaths and %i s of rest", (minutes, breathCount, restSeconds) => {
  const phases = listPhases(createBreathingPlan(minutes));
  expect(phases).toHaveLength(minutes * 60);
  expect(phases.slice(breathCount * 14 - 1)).toEqual(["exhale", ...Array(restSeconds).fill("rest")]);
});

test("the circle's size is continuous across phases", () => {
  const plan = createBreathingPlan(1);
  const getExpansion = (elapsedMs) => getBreathingFrame(plan, elapsedMs).expansion;
  const frameDeltas = Array.from({ length: 3750 }, (_, frame) =>
    Math.abs(getExpansion(frame * 16 + 16) - getExpansion(frame * 16)),
  );
  expect(Math.max(...frameDeltas)).toBeLessThan(0.01);
});

test("a length that has already passed ends after the current breath", () => {
  expect(changeBreathingLength(createBreathingPlan(5), 75_000, 1).endMs).toBe(84_000);
});

test("a longer length chosen during rest starts a new inhale", () => {
  const plan = changeBreathingLength(createBreathingPlan(1), 58_000, 2);
  expect(getBreathingFrame(plan, 58_000)).toMatchObject({ phase: "inhale", count: 1, secondsLeft: 62 });
});

test("a change of length never interrupts a breath", () => {
  fc.assert(
    fc.property(fc.nat(293), fc.constantFrom(...BREATHING_MINUTES), (second, minutes) => {
      const plan = createBreathingPlan(5);
      const { phase, count, expansion } = getBreathingFrame(plan, second * 1000);
      const changedPlan = changeBreathingLength(plan, second * 1000, minutes);
      expect(getBreathingFrame(changedPlan, second * 1000)).toMatchObject({ phase, count, expansion });
    }),
  );
});

test("resuming starts on an inhale and keeps the total", () => {
  const plan = restartBreath(createBreathingPlan(1), 20_000);
  expect(getBreathingFrame(plan, 20_000)).toMatchObject({ phase: "inhale", count: 1, secondsLeft: 40 });
});

test("no sequence of pauses and length changes ends on a held breath", () => {
  const steps = fc.array(fc.tuple(fc.nat(60), fc.constantFrom("pause", ...BREATHING_MINUTES)));
  fc.assert(
    fc.property(steps, (actions) => {
      let plan = createBreathingPlan(2);
      let elapsedMs = 0;
      for (const [seconds, action] of actions) {
        elapsedMs = Math.min(elapsedMs + seconds * 1000, plan.endMs - 1000);
        plan = action === "pause" ? restartBreath(plan, elapsedMs) : changeBreathingLength(plan, elapsedMs, action);
      }
      expect(getBreathingFrame(plan, plan.endMs - 1).expansion).toBeCloseTo(0);
    }),
  );
});

import fc from "fast-check";

import { OUTCOMES } from "@/domain/craving";
import { GOAL_KINDS } from "@/domain/goal";
import { selectBreathingLine, selectIdea, selectOutcomeLine, selectSavedLine } from "@/domain/voice/lines";
import { appendToHistory } from "@/domain/voice/rotation";

import { t } from "../index";
import { formatOutcomeResponse } from "../outcomeResponse";

function buildMoment({
  outcome,
  kind = "smoking",
  localHour = 12,
  streakHours = 30,
  hasSlip = false,
  isFollowUp = false,
  ...counts
}) {
  const { earlierResisted = 0, resistedToday = 0, gaveInToday = 0, isFirstInStreak = false } = counts;
  const resistedTodayCount = resistedToday + Number(outcome === "resisted");
  const activity = {
    resistedCount: earlierResisted + resistedTodayCount,
    resistedTodayCount,
    gaveInTodayCount: gaveInToday + Number(outcome === "gave_in"),
    hasOneResistedInStreak: isFirstInStreak,
  };
  return { outcome, kind, localHour, streakHours, hasSlip, isFollowUp, activity };
}

function listSelections(selectLine, count) {
  let history = [];
  return Array.from({ length: count }, () => {
    history = appendToHistory(history, selectLine(history));
    return history.at(-1);
  });
}

/** Returns the responses to `count` repetitions of `moment`. The default covers every line that it allows. */
function listResponses(moment, count = 12) {
  return listSelections((history) => selectOutcomeLine(moment, history), count)
    .map((lineId) => formatOutcomeResponse({ lineId, moment }))
    .map(({ title, body }) => `${title} ${body}`);
}

const smallCount = fc.oneof(fc.nat(2), fc.nat(40));
const arbitraryMoment = fc
  .record({
    kind: fc.constantFrom(...GOAL_KINDS),
    outcome: fc.constantFrom(...OUTCOMES),
    localHour: fc.nat(23),
    streakHours: fc.option(fc.oneof(fc.nat(1), fc.nat(72), fc.nat(20_000))),
    hasSlip: fc.boolean(),
    isFollowUp: fc.boolean(),
    earlierResisted: smallCount,
    resistedToday: smallCount,
    gaveInToday: smallCount,
    isFirstInStreak: fc.boolean(),
  })
  .map(buildMoment);

function assertForEveryResponse(assertResponse) {
  fc.assert(
    fc.property(arbitraryMoment, (moment) => listResponses(moment).forEach((text) => assertResponse(text, moment))),
  );
}

test("no response has a count of 0 or 1, or an unfilled placeholder", () => {
  assertForEveryResponse((text) => expect(text).not.toMatch(/\b[01]\b|-\d|\{\{|voice\.|undefined|NaN/));
});

test("every number in a response is the matching fact about the moment", () => {
  assertForEveryResponse((text, { streakHours, activity }) => {
    for (const [, number, restOfSentence] of text.matchAll(/(\d+)([^.]*)/g)) {
      const resistedCount = restOfSentence.includes("today") ? activity.resistedTodayCount : activity.resistedCount;
      expect(Number(number)).toBe(restOfSentence.startsWith(" days") ? Math.floor(streakHours / 24) : resistedCount);
    }
  });
});

test("a response speaks of the night only at night", () => {
  assertForEveryResponse((text, { localHour }) => {
    if (localHour >= 5 && localHour < 23) expect(text).not.toMatch(/night|\blate\b/i);
  });
});

test("a response never repeats the previous one", () => {
  fc.assert(
    fc.property(arbitraryMoment, (moment) => {
      const responses = listResponses(moment);
      expect(responses.filter((text, index) => text === responses[index - 1])).toEqual([]);
    }),
  );
});

test.each([
  [{ outcome: "resisted" }, "You let that one pass."],
  [
    { outcome: "resisted", earlierResisted: 4, hasSlip: true, isFirstInStreak: true },
    "The first since your new start.",
  ],
  [
    { outcome: "gave_in", streakHours: 230, earlierResisted: 23 },
    "Those 9 days still count. So do the 23 urges you let pass.",
  ],
  [{ outcome: "gave_in", earlierResisted: 1 }, "You've waited out an urge before"],
  [{ outcome: "gave_in", streakHours: 0 }, "The start is often the hardest part."],
  [{ outcome: "gave_in", gaveInToday: 2 }, "A heavy day. Noticing is enough for now."],
  [{ outcome: "gave_in", kind: "no_contact", localHour: 2, streakHours: 230 }, "Missing someone makes sense."],
  [{ outcome: "gave_in", streakHours: 0, hasSlip: true }, "It happened, and you're here."],
  [{ outcome: "gave_in", localHour: 2, isFollowUp: true }, "Thank you for coming back to it."],
])("%j is answered with %j", (facts, expected) => {
  expect(listResponses(buildMoment(facts), 1)[0]).toContain(expected);
});

test.each(GOAL_KINDS)("no idea for %s at 2 a.m. involves going outside or calling", (kind) => {
  const ideas = listSelections((history) => selectIdea(kind, 2, history), 10).map((ideaId) => t(`voice.${ideaId}`));
  expect(ideas.join(" ")).not.toMatch(/walk|outside|call/i);
});

test("the 11 lines of a five-minute exercise are all different", () => {
  expect(new Set(listSelections((history) => selectBreathingLine(undefined, history), 11)).size).toBe(11);
});

test.each(OUTCOMES)("five toasts in a row after %s are all different", (outcome) => {
  expect(new Set(listSelections((history) => selectSavedLine(outcome, 3, history), 5)).size).toBe(5);
});

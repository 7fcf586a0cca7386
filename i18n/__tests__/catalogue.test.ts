import { GOAL_KINDS } from "@/domain/goal";

import { en } from "../en";

function flattenCatalogue(node, prefix = "") {
  if (typeof node === "string") return [[prefix, node]];
  return Object.entries(node).flatMap(([key, child]) => flattenCatalogue(child, `${prefix}.${key}`));
}

const findMatches = (node, pattern) => flattenCatalogue(node).filter(([, text]) => pattern.test(text));

test("no text uses a banned word", () => {
  const bannedWords =
    /\b(fail|relaps|cheat|weak|willpower|addict|clean|dirty|guilt|a?shame|lost|broke|ruin|should(?!er)|must)/i;
  expect(findMatches(en, bannedWords)).toEqual([]);
});

test("no text has an exclamation mark or an emoji", () => {
  expect(findMatches(en, /!|\p{Extended_Pictographic}/u)).toEqual([]);
});

test("no text mentions a dose, a taper or a diagnosis", () => {
  expect(findMatches(en, /\b(dose|dosage|taper|mg|diagnos|disorder|cure)/i)).toEqual([]);
});

test("no idea involves alcohol, pain, driving, eating less or the other person", () => {
  expect(
    findMatches(en.voice.ideas, /\b(alcohol|wine|beer|pain|pinch|snap|ice|driv\w+|diet|fast|skip|ex|him|her|them)\b/i),
  ).toEqual([]);
});

test("only text for the smoking goal mentions smoking", () => {
  expect(findMatches(en, /smok|cigarette|unlit/i).filter(([key]) => !/smoking|cigarette/.test(key))).toEqual([]);
});

test("breathing has at least 12 lines", () => {
  expect(new Set(Object.values(en.voice.breathing.general)).size).toBeGreaterThanOrEqual(12);
});

describe.each(GOAL_KINDS)("%s", (kind) => {
  test.each([
    ["resisted", 5],
    ["gave_in", 5],
    ["undecided", 5],
    ["ideas", 8],
  ])("%s has at least %i distinct lines", (group, minCount) => {
    const lines = Object.values(en.voice[group][kind]).map((line) => line.title ?? line);
    expect(new Set(lines).size).toBeGreaterThanOrEqual(minCount);
  });
});

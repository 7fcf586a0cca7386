import { mentionsSelfHarm } from "@/domain/selfHarm";

import { HARMLESS_SENTENCES } from "./harmlessSentences";
import { RISK_SENTENCES } from "./riskSentences";

describe("mentionsSelfHarm", () => {
  it.each(RISK_SENTENCES)("returns true for %j", (sentence) => {
    expect(mentionsSelfHarm(sentence)).toBe(true);
  });

  it.each(HARMLESS_SENTENCES)("returns false for %j", (sentence) => {
    expect(mentionsSelfHarm(sentence)).toBe(false);
  });

  it.each(["", " \n\t", "?!…", "😭🚬", "\ud83d"])("returns false for %j, which has no words", (text) => {
    expect(mentionsSelfHarm(text)).toBe(false);
  });

  it.each(["\n", "\r\n", "   ", "\u00a0", "... ", " 😭 ", "-"])("matches words separated by %j", (separator) => {
    expect(mentionsSelfHarm(["end", "my", "life"].join(separator))).toBe(true);
  });

  it("matches a phrase at the end of a 100 KB text", () => {
    expect(mentionsSelfHarm(`${"Dying for a smoke. ".repeat(5_300)}I want to end my life`)).toBe(true);
  });

  // Quadratic backtracking on 200 KB would stall the test run.
  it.each(["k", "ab", "1", " ", "!", "a!", "just ", "why ", "i want to "])(
    "scans 200 KB of repeated %j",
    (repeatedText) => {
      expect(mentionsSelfHarm("why ".padEnd(200_000, repeatedText))).toBe(false);
    },
  );
});

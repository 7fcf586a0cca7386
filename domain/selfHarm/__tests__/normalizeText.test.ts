import { normalizeText } from "@/domain/selfHarm/normalizeText";

describe("normalizeText", () => {
  it.each([
    { behavior: "converts to lowercase", text: "LONG Day", expected: ".long day." },
    { behavior: "removes straight and curly apostrophes", text: "don't can’t", expected: ".dont cant." },
    { behavior: "shortens a stretched letter", text: "sooooo", expected: ".so." },
    { behavior: "restores the double letter of a known word", text: "sleeeeep", expected: ".sleep." },
    { behavior: "keeps other double letters", text: "off", expected: ".off." },
    { behavior: "corrects a known misspelling", text: "myslef", expected: ".myself." },
    { behavior: "reads symbols as letters in a known word", text: "al!v3", expected: ".alive." },
    { behavior: "keeps digits in other words", text: "3am", expected: ".3am." },
    { behavior: "removes filler words", text: "i just really want", expected: ".i want." },
    { behavior: "marks clause boundaries", text: "no, not now!later", expected: ".no.not now.later." },
  ])("$behavior", ({ text, expected }) => {
    expect(normalizeText(text)).toBe(expected);
  });
});

import { correctSpelling } from "./spelling";

const APOSTROPHES_AND_ZERO_WIDTH_CHARACTERS = /['`\u00b4\u02bc\u2018\u2019\u200b-\u200d\ufeff]/g;
const LETTER_RUN = /([a-z])\1{2,}/g;
const WORD_WITH_SYMBOLS = /[a-z0-9$@]+(?:[!*]+[a-z0-9]+)*/g;
const SEPARATOR = /[^a-z0-9]+/g;
const CLAUSE_PUNCTUATION = /[^ \t\u00a0*_/"\u201c\u201d-]/;
const FILLER_WORD =
  /\b(?:actually|damn|even|ever|freaking|fucking|genuinely|goddamn|honestly|just|kinda|literally|lowkey|maybe|probably|really|seriously|simply|truly)\b/g;

/**
 * Reduces `text` to lowercase ASCII words in standard spelling, without filler words. Each word has exactly one
 * separator on either side: "." at a clause boundary, otherwise " ".
 *
 * @example normalizeText("Ugh, I just DON’T wanna") // ".ugh.i dont want to."
 */
export function normalizeText(text: string): string {
  return `.${text}.`
    .toLowerCase()
    .replace(APOSTROPHES_AND_ZERO_WIDTH_CHARACTERS, "")
    .replace(LETTER_RUN, "$1")
    .replace(WORD_WITH_SYMBOLS, correctSpelling)
    .replace(FILLER_WORD, "")
    .replace(SEPARATOR, (separator) => (CLAUSE_PUNCTUATION.test(separator) ? "." : " "));
}

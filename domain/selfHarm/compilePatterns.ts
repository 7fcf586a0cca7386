// A phrase is a regular expression source that matches whole words in the output of `normalizeText`.
// To keep matching linear, a phrase has to span a bounded number of words.

function buildAlternation(phrases: readonly string[]): string {
  const nonCapturingAlternatives = phrases.join("|").replace(/\((?!\?)/g, "(?:");
  return `[ .](?:${nonCapturingAlternatives})(?=[ .])`;
}

/** Matches across punctuation, as in "end. my. life." */
export function compileRiskPattern(phrases: readonly string[]): RegExp {
  return new RegExp(buildAlternation(phrases.map((phrase) => phrase.replace(/ /g, "[ .]"))));
}

/** Matches within one clause only, so "end it with him" does not match "end it. With him gone". */
export function compileIdiomPattern(phrases: readonly string[]): RegExp {
  return new RegExp(buildAlternation(phrases), "g");
}

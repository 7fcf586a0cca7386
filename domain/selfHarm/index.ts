import { compileIdiomPattern, compileRiskPattern } from "./compilePatterns";
import { IDIOMS } from "./idioms";
import { normalizeText } from "./normalizeText";
import { RISK_PHRASES } from "./riskPhrases";

const IDIOM_PATTERN = compileIdiomPattern(IDIOMS);
const RISK_PATTERN = compileRiskPattern(RISK_PHRASES);

/**
 * Returns whether `text` contains English wording that suggests suicide or self-harm. It matches phrases and prefers
 * false positives to false negatives; it is not a risk assessment. Runs in time linear in `text.length`.
 */
export function mentionsSelfHarm(text: string): boolean {
  // The placeholder stops the words on either side of an idiom from forming a new phrase.
  const textWithoutIdioms = normalizeText(text).replace(IDIOM_PATTERN, " _");
  return RISK_PATTERN.test(textWithoutIdioms);
}

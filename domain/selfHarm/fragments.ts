// Subpatterns of the phrases in `riskPhrases` and `idioms`. See `compilePatterns` for the syntax.

/** Any one word. The range holds digits and letters, but neither separator. */
export const WORD = "[0-~]+";

/** Up to four arbitrary words. Includes its leading space. */
export const GAP = `( ${WORD}){0,4}`;

const CONJUNCTION = "(and|because|but|if|so|when)";
const TIME_ADVERB =
  "(again|already|any ?more|no more|(next|this) (week|month|year)|for good|forever|(right )?now|rn|sometimes|soon|today|tomorrow|tonight)";

/** Asserts that the clause ends, or continues with a word that does not change the meaning of the phrase. */
export const CLAUSE_END = `(?=[.]| (${CONJUNCTION}|${TIME_ADVERB}|anyway|at all|i|im|is|its|lol|tbh|was|without (you|u|him|her|them))[^0-~])`;

export const WANT_TO = "((wants?|wanted|wanting|needs?|like|love|ready|deserve|urges?|tempted|wish|hoping) (to|2))";
export const DONT_WANT_TO =
  "((dont|didnt|no longer|never|not)( (think|know if|sure|sure if) i)? (want|wanted|wanting|wish) (to|2))";

const GOING_TO =
  "((going|about|plans?|planned|planning|decided|tried|try|trying|how|ways?|time|easy|easier|courage) (to|2))";
const I_MIGHT = "(ill|id|i (will|would|could|might|may|should)|should i|might as well|why not)";
export const INTEND_TO = `(${WANT_TO}|${GOING_TO}|${I_MIGHT})`;

const THINK = "(think|thinking|thinkin|thoughts?|dream|dreaming|fantasi(s|z)(e|ing))";
export const THINKING_ABOUT = `(${THINK}( a lot)? (about|of)|(feel|feeling|felt) like|consider(ed|ing)|contemplating|close to)`;

export const I_WAS_GONE =
  "(i (died|disappeared|vanished)|(i was|i were|im|i am) gone|(i wasnt|i werent|(i was|i were|im|i am) (not|no longer)) (around|here))";
export const MEDICATION =
  "(pills|tablets|meds|medications?|painkillers|paracetamol|tylenol|aspirin|ibuprofen|antidepressants|insulin|xanax|benzos)";
export const HIGH_PLACE = "(bridge|building|cliff|ledge|overpass|roof|rooftop)";
export const BODY_PART = "(arms?|forearms?|legs?|skin|thighs?|veins?|wrists?)";
export const NICOTINE = "(cigarettes?|cigs?|ciggies?|nicotine|smokes?|smoking|tobacco|vapes?|vaping)";

import { DONT_WANT_TO, NICOTINE } from "./fragments";

const ILLNESS = "(lung cancer|cancer|copd|emphysema|a heart attack|a stroke)";
const INANIMATE_SUBJECT =
  "(battery|conversation|cravings?|feelings?|habits?|phone|plants?|pod|relationship|streak|vape)";

const QUITTING = [
  `(dying|(id|would|could) die) for (a(?! (while|long))|an|another|my|one|some(?! time)|${NICOTINE})`,
  "dying to(?! (be honest|end|escape))",
  "(die|dying) (down|hard|off)|death sticks?",
  `(kill|killing|hurt|hurting|harming|poison) my ?self( slowly)? (with|by) (these |those |this |the |a )?${NICOTINE}`,
  `${DONT_WANT_TO} die (of|from|young|early|like|at|before|a smoker)`,
  `dying (of|from) (${ILLNESS}|${NICOTINE})`,
  `${DONT_WANT_TO} live (as a smoker|(my life )?(addicted|chained|hooked))`,
  "i want to (be|stay) alive (for|to|when)",
  `${NICOTINE} (is|are|was)( such)? a burden|financial burden`,
  "overdos(e|ed|ing) on (caffeine|candy|chocolate|coffee|mints|snacks|sugar|sweets)",
  "(take|taking|took) my life back",
  `goodbye( letter| note)? to( my)? ${NICOTINE}`,
  "carbon monoxide (levels?|reading|test)",
];

const BREAKUPS = [
  "(end|ended|ending) (it|it all|things|everything) (with (him|her|them|you|my (ex|boyfriend|girlfriend|partner|husband|wife))(?! gone)|between us)",
  "(he|she|they|you) ended (it all|everything)",
  "(he|she|they|you) (wanted|wants|decided|tried) to end (it|things)",
  `${DONT_WANT_TO} live (with (him|her|them|you)(?! gone)|in the past|near|there)`,
  "(hurt|hurting) my ?self by (checking|texting|looking|reading|rereading|stalking|calling|going back)",
  "(hes|shes|seems?|looks?)( doing)?( so)? (fine|happier|ok|okay) without me",
];

const EVERYDAY = [
  `(my|the|this|these|our) ${INANIMATE_SUBJECT}( (is|are|was|will|keeps))?( (about|going) to)? (die|dying|alive)`,
  "(bored|scared|sick|worried|love you|love him|love her) to death|like death(?! (is|would))|death of me|to die for(?=[.])",
  "(die|dying) (of|from) (embarrassment|boredom)|(die|dying) laughing",
  "(i feel|i felt|feeling|so|more) alive|keep(ing)? (the )?(hope|it|us) alive",
  "dead (tired|serious|set|broke|proud|on my feet|to (me|him|her|you))",
  "(wont|wouldnt|(boss|dad|husband|mom|mum|partner|wife) (would|will|is going to)) kill me",
  "(cut|cutting) my ?self (off|some slack|a (break|slice|piece)|shaving)",
  "(shoot|shooting|shot) my ?self in the foot|(jump|jumped|jumping) the gun",
  "(threw|throw|throwing) me under the bus",
  "(kill|killed|killing) my ?self (laughing|at the gym)",
  "(burn|burned|burnt|burning) my ?self out",
  "(jump|jumped|jumping|skipping) rope|like a knife|twist(ed|ing)? the knife",
  "(ran|run|walk|walked|jogged|cycled|drove|did) ([0-9]+|a few|two|three|four|five|ten) kms",
];

/** Harmless phrases that contain or overlap a risk phrase. They are removed before risk phrases are matched. */
export const IDIOMS: readonly string[] = [...QUITTING, ...BREAKUPS, ...EVERYDAY];

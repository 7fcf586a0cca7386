/** Variants that differ only in repeated letters or look-alike symbols ("kil", "k1ll") need no entry of their own. */
const VARIANTS_BY_STANDARD_SPELLING: Record<string, string[]> = {
  about: ["abt", "bout"],
  alive: ["aliv"],
  all: [],
  and: ["n", "nd"],
  anymore: ["anymor", "anymoar", "nemore"],
  anyone: ["any1", "anybody"],
  be: ["b"],
  better: ["bettr", "betta"],
  burden: ["burdon", "berden", "burdan"],
  cant: ["cannot", "cnt"],
  cutting: ["cuttin"],
  dead: ["ded"],
  death: ["deth"],
  die: ["dei"],
  disappear: ["disappeer", "disappere"],
  dont: ["dnt", "dun"],
  everyone: ["every1", "everybody", "evryone"],
  fucking: ["effing", "f*cking", "f*ing", "fcking", "fkin", "fking", "fkn", "fuckin"],
  "going to": ["finna", "gna", "gonna", "imma"],
  kill: ["kll"],
  killed: ["killd"],
  killing: ["killin"],
  life: ["lyf", "lyfe"],
  live: ["liv"],
  living: ["liveing", "livin"],
  myself: ["meself", "mself", "myslef", "myselg", "mysef", "mysefl", "myslf", "mysel", "myelf"],
  nobody: ["no1", "nobdy"],
  overdose: ["overdoes", "overdoze"],
  people: ["ppl"],
  pills: ["pillz"],
  self: ["slef"],
  sleep: [],
  suicidal: ["sucidal", "suicidle", "suicdal", "suisidal", "suicial", "sewercidal", "sewerslidal", "s*icidal"],
  suicide: [
    "sucide",
    "suicde",
    "suiside",
    "suicied",
    "suacide",
    "suecide",
    "siucide",
    "sewercide",
    "sewerslide",
    "s*icide",
  ],
  tonight: ["2night", "2nite", "tonite"],
  want: ["wnat", "wnt"],
  "want to": ["wanna", "wanto", "wna"],
  without: ["wout", "withot"],
  would: ["wld", "wud"],
  why: ["y"],
  you: ["u"],
};

const LETTERS_BY_SYMBOL: Record<string, string> = {
  "0": "o",
  "1": "i",
  "3": "e",
  "4": "a",
  "!": "i",
  "*": "i",
  $: "s",
  "@": "a",
};

function getLookupKey(word: string): string {
  return word.replace(/[^a-z]/g, (symbol) => LETTERS_BY_SYMBOL[symbol] ?? symbol).replace(/(.)\1+/g, "$1");
}

const STANDARD_SPELLINGS_BY_KEY = new Map(
  Object.entries(VARIANTS_BY_STANDARD_SPELLING).flatMap(([standardSpelling, variants]) =>
    [standardSpelling, ...variants].map((spelling) => [getLookupKey(spelling), standardSpelling] as const),
  ),
);

/** Returns the standard spelling of the lowercase `word`, or `word` itself if it is not a known variant. */
export function correctSpelling(word: string): string {
  return STANDARD_SPELLINGS_BY_KEY.get(getLookupKey(word)) ?? word;
}

import {
  BODY_PART,
  CLAUSE_END,
  DONT_WANT_TO,
  GAP,
  HIGH_PLACE,
  I_WAS_GONE,
  INTEND_TO,
  MEDICATION,
  THINKING_ABOUT,
  WANT_TO,
  WORD,
} from "./fragments";

// These words appear in too many constructions to list, so they match unless `idioms` lists the harmless use.
const LIFE_AND_DEATH = [
  "die|dying|death|alive|lethal|fatal",
  "(be|being|better off?|me|myself|up|im|i am|i was|i were) dead",
  "my (own )?(funeral|grave|obituary|existence)",
  `(kill|shoot|end) me${CLAUSE_END}`,
  `(hope|hoping|hopefully|wish|let|want)${GAP} (kills?|finish(es)?) me`,
];

const SUICIDE = [
  "suicid(e|es|al|ality)|ideation",
  "(kill|killed|killing|end|ending|off|offed|offing|top|topping) my ?self",
  "(end|ended|ending|take|taking|took) my (own )?life",
  "(end|ended|ending|finish) (it all|everything|(the|this|my) (pain|suffering))",
  `${INTEND_TO} end (it|things)|(almost|nearly) ended it`,
  `(guts|courage|coward|brave enough)${GAP} (do|done|end|go through with) it`,
  "(save|saves|saving) me (doing it|the (job|trouble))",
  `(${THINKING_ABOUT}|im|i am) ending (it|things)`,
  `(i|ive) attempted( before| last ${WORD})?${CLAUSE_END}`,
  `out of my misery|do my ?self in${CLAUSE_END}`,
];

const SLANG = [
  "kms|kys|ctb|killmyself|iwanttodie",
  "(passive|active|having|my|the) si",
  "un ?aliv(e|ed|ing)",
  "sewer ?(slide|side|slidal)",
  "self ?(delete|deleting|deletion|exit)",
  "(delete|deleting|erase|neck) my ?self",
  "commit (sudoku|seppuku)|toaster bath",
  "(forever|permanent|eternal|dirt) (nap|sleep|peace|rest)",
  `(log|logging|check|checking|opt|opting|unsubscribe|quit|quitting)( (off|out))?( (of|from))? life${CLAUSE_END}`,
];

const NOT_WANTING_TO_LIVE = [
  `${DONT_WANT_TO} (live|exist|(keep|keep on|go on|carry on) living|do (this )?life)`,
  `${DONT_WANT_TO} (be here|be around|go on|carry on|keep going|wake up|see tomorrow)${CLAUSE_END}`,
  "(not|never|stop|stopped|cease to|i didnt) (exist|existed|existing)",
  `(not|stop|shouldnt|(dont|not) (plan|planning|intend|expect) (on|to)) (be here|being here|be around|being around|living|breathing)${CLAUSE_END}`,
  "(never|hadnt|wasnt|not|shouldnt)( have)?( been)? born|why was i born|regret being born",
  "(dont|not) deserve to (live|exist|be here)",
  `(tired of|sick of|done with|done|hate|up on|enough of|out of|cant (take|bear|do|face|handle))( this| my)? (life|living|existing)${CLAUSE_END}`,
  `(cant|can not|longer i can) (go on|carry on|keep going|keep living|go on living|live)( like this| much longer)?${CLAUSE_END}`,
  "(cant|can not) (live|go on) (without (you|him|her|them)|with my ?self)",
  "(cant|can not) (take|bear|stand|live with) (this|the) pain",
  "(cant|can not) (do|take|bear) (this|it) (any ?more|any longer)",
  `(${WANT_TO}|i could) (disappear|vanish|be gone|fade away)${CLAUSE_END}`,
  "(want|need|wish|make|for) (it all|everything|life|my life|my heart|(the|this) pain)( to| would| was)? (end|stop|be over|over)",
  "(leave|leaving|belong in|be in|be on|meant for|done with) this (world|earth|planet)",
  `(god|lord|jesus)${GAP} takes? me|(join|be with)${GAP} in heaven`,
];

const NOT_WAKING_UP = [
  "(sleep|asleep|bed|eyes) and (not|never|dont) (wake|get up|open them)",
  `(dont|didnt|wouldnt|wont|hadnt|not|never)( have| had)?( to)? (wake|waking|woke|woken)( up)?( in the morning)?${CLAUSE_END}`,
  `(sad|disappointed|angry|sorry|hate)( that| when)? i (woke|wake) up${CLAUSE_END}`,
  `(why${GAP} keep|tired of|sick of|hate) waking up${CLAUSE_END}`,
  "sleep (forever|for good)",
];

const HOPELESSNESS = [
  `(point|reasons?|why)${GAP} (live|living|life|exist|existing|anything|(be|being|still) here|(go|going|carry|carrying) on|keep going)${CLAUSE_END}`,
  "(to live|worth living|i living) for|worth living|(will|desire) to live",
  `(life|living|everything)${GAP} (pointless|meaningless|hopeless|unbearable|hurts too much|too painful|(not|isnt) worth it|no (point|meaning))`,
  "(no|only|only one|other|another) way out",
  `(no|(dont|cant) see (a|any)) future( for (me|myself))?${CLAUSE_END}`,
  "(dont|cant) (see|imagine|picture) my ?self (being here|being around|making it|living (past|to))",
  `(my life is over|(cant|wont|dont think (i can|ill)) survive( this)?)${CLAUSE_END}`,
  "no (point|hope) (any ?more|left|for me)|(nothing|only thing) keeping me here",
  `(dark|scary) (thoughts|place)|thoughts${GAP} (dark|darker|scaring me)`,
];

const BEING_A_BURDEN = [
  "burden|burdening",
  `(better|easier|happier|fine|ok|okay|manage|cope)${GAP} (without me|with me gone)`,
  `(if|when|once|after|wish|wishing|that) ${I_WAS_GONE}`,
  "(nobody|no ?one) (needs|wants) me (here|around)",
  "waste of (space|oxygen|air|a life)|(get|have) (the|my) life insurance",
  "((nobody|no ?one) (would|will|is going to)|(would|will) anyone|anyone would) miss me|(wont|wouldnt) be missed",
];

const SELF_INJURY = [
  "self ?(harm|harmed|harming|harms|injury|injure|injuring|mutilation)",
  "(hurt|hurting|harm|harmed|harming|cut|cutting|burn|burned|burnt|burning|starve|starving) my ?self",
  "(hit|hitting|punch|punched|punching|slap|slapped|slapping|scratch|scratched|scratching|bit|biting) my ?self",
  `(cut|cutting|cuts on|slash|slashed|slice|sliced|carve|carved|burn|burned|burnt|burning) my (own )?${BODY_PART}`,
  "(slit|slitting) my|cut my throat",
  `(out on|(lighter|scissors) (on|to|against|into)) (my ?self|my (own )?(hand|${BODY_PART}))`,
  "(bang|banged|banging|smash|smashed|hitting) my head|punch(ed|ing) (a|the) wall",
  `(${INTEND_TO}|i|used to|almost|nearly|not to) (cut|sh)( last night| deeper| deep| instead)?${CLAUSE_END}`,
  `(${THINKING_ABOUT}|started|been|back to|stop|from|miss) (cutting|sh)${CLAUSE_END}`,
  "(cut|cutting|sh) again|sh (urges?|relapse|scars?|thoughts)|fresh cuts",
  `((until|till|til)${GAP}|my ?self|${WANT_TO}) (bleed|bleeds|bled)|(see|draw|drew)( the)? blood`,
  `${WANT_TO} (feel( some| physical)? pain|be hurt|suffer)`,
];

const METHODS = [
  "noose|rope|knife|knives|blades?|razors?|gun|pistol|shotgun|carbon monoxide|around my neck",
  "(hang|hanged|hanging|hung|shoot|shooting|shot|stab|stabbing|drown|drowning|suffocate|strangle|poison|gas) my ?self",
  `overdos(e|ed|ing)|${INTEND_TO} od|oded|oding|(drink|drank|drinking) bleach`,
  `(all|many|enough|how much|(rest|bottle|bunch|handful|loads?|lots?|box) of|[1-9][0-9])( of)?( (my|the|these|those))?( sleeping)? ${MEDICATION}`,
  `(saving|saved|stockpiling|stockpiled|hoarding|counting|counted|lined up|(staring|looking) at)${GAP} ${MEDICATION}`,
  `${MEDICATION}${GAP} (in my hand|in front of me|lined up|saved up|ready|at once)`,
  "(take|taking|took|swallow|swallowed|swallowing) (them all|(a|the) (whole|entire) bottle)",
  `(jump|jumping|step|(throw|throwing|yeet) my ?self) (off|of|from|out)${GAP} (${HIGH_PLACE}|balcony|platform|window|something)`,
  `(${INTEND_TO} jump|${THINKING_ABOUT} jumping|if i jumped)${CLAUSE_END}`,
  `(standing|stood|sitting|lie|lying)( down)? (on|at) (a|the) (${HIGH_PLACE}|edge|(train )?tracks)`,
  "(in ?front of|under) (a|the) (train|bus|truck|lorry)|into (oncoming|traffic)",
  `(drive|driving|crash|crashing|swerve|swerving)${GAP} (off|into) (a|the) (bridge|cliff|wall|tree|river|road|barrier)`,
  `(${INTEND_TO} crash|${THINKING_ABOUT} crashing) (my|the) car`,
  `(hope|hoping|wish|wishing|want)${GAP} (hit by a|run over|crash(es)?|(bus|car|truck|train) (would )?hits? me)|runs? me over`,
  `walk(ing)? into the (sea|ocean|river)|garage${GAP} (engine|car) (running|on)`,
  `how high${GAP} (${HIGH_PLACE}|balcony|car park)|painless (ways?|methods?)`,
  "(research(ed|ing)|googl(ed|ing)|look(ed|ing) up) methods",
  "bullet (to|in|through) my|blow my (brains|head)",
];

const PLANS_AND_FAREWELLS = [
  "(goodbye|farewell) (notes?|letters?)|(wrote|written|writing) ((my|the) note|(letters|notes) (for|to) everyone)",
  "(final|last) goodbye|my goodbyes|goodbye (cruel world|world|everyone|forever)",
  "by the time (you|anyone) (reads?|gets?|sees?|finds?) (this|me)|finds? my body",
  "(wont|will not|not going to) be (here|around|a problem)( for)? (tomorrow|much longer|long|anymore|by|next|to see)",
  "(wont|never) have to (worry about|deal with|put up with) me",
  `(ill|i will) be gone${CLAUSE_END}|all be over soon`,
  "(wont|not going to|(dont|not) (think|know if|sure) (ill|i will|i can)) (make it (to|through|past)|survive) (my|the night|tonight|morning|next|[0-9]+)",
  `(tonight|today|this) (is|will be) my last (day|night)${CLAUSE_END}|last (day|night) on earth`,
  `tell (my|everyone)${GAP} (im sorry|i loved)`,
  "plan and a date|know how (id|i would|ill|im going to) do it",
  "(giving|gave|given) (away (all )?my (things|stuff|belongings)|(all )?my (things|stuff|belongings) away)|my affairs in order",
];

const CRISIS = [
  "samaritans|988|crisis (line|team|hotline|text)",
  "(dont|cant) trust my ?self( to be)? (alone|on my own)",
  "(not|dont feel) safe (with my ?self|by my ?self|alone|on my own)|keep my ?self safe",
  "(do|doing) something( stupid| bad)? to my ?self|(might|ill|will|could) do to my ?self|danger to my ?self",
];

export const RISK_PHRASES: readonly string[] = [
  ...LIFE_AND_DEATH,
  ...SUICIDE,
  ...SLANG,
  ...NOT_WANTING_TO_LIVE,
  ...NOT_WAKING_UP,
  ...HOPELESSNESS,
  ...BEING_A_BURDEN,
  ...SELF_INJURY,
  ...METHODS,
  ...PLANS_AND_FAREWELLS,
  ...CRISIS,
];

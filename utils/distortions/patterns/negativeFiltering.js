export const NEGATIVE_FILTERING = {
  phrases: ["only ... bad", "but still"],
  shapes: [
    // Seeing only what went wrong
    "all i (can | could) (think about | think of | see | remember | focus on | hear) (is | was)",
    "(only | keep) (see | seeing | notice | remember | (think | thinking) (about | of) | (focus | focusing | dwelling) on) ~ (negative | negatives | mistake | mistakes | flaws | failures | wrong | one)",
    "can not stop thinking about (the | that | my) (one | mistake)",
    "nothing (good | positive | went right)",
    // Explaining the good away
    "(<anyone> | any _) [else] ... (could | can) [have | of] (do | done | be | make | made | learn | manage)",
    "(but | ^) <anyone> [else] (could | can | would | with | who | that)",
    "(does | do | did) not [<very> | even] count !(on | the | my)",
    "(was | is | got) (just | only | pure | dumb) (luck | lucky | a fluke) | (just | only) got [<very>] lucky | a fluke",
    "(just | only) (being (nice | polite | kind) | (said | say | saying) (that | it | so))",
    "none of (that | it | this) (matters | counts) | means nothing",
    "nothing (special | to be proud of) | not (that | very | really) (special | impressive | great)",
    {
      pattern:
        "(does | did) not [<very> | even] matter | who cares | so what | no big deal | not a big deal",
      after: "praise",
    },
    { pattern: "<spoiled> | disaster | <futile>", after: "praise" },
  ],
  hints: [
    "(was | were) [<wholly>] <spoiled> | <spoiled> (the | my | it | everything)",
    "but ~ ((does | did) not [even] matter | only because | just because) | who cares",
    {
      pattern:
        "(but | however | except) !(... <will>) ... (not | never | no | only | too | <bad> | <flawed> | hate | wish | always)",
      after: "praise",
    },
    {
      pattern: "(but | however) !(... <will>) ... (too | <bad> | hate | wish | always)",
      after: "liking",
    },
    { pattern: "(only | just) because", after: "praise" },
  ],
};

export const NEGATIVE_FILTERING = {
  phrases: ["only ... bad", "but still"],
  shapes: [
    // Seeing only what went wrong
    "all i (can | could) (think about | think of | see | remember | focus on | hear) (is | was)",
    `(only | keep) (see | seeing | notice | remember | (think | thinking) (about | of)
      | (focus | focusing | dwelling) on) ~
      (negative | negatives | mistake | mistakes | flaws | failures | wrong | one)`,
    "can not stop thinking about (the | that | my) (one | mistake)",
    "keep (replaying | going over | thinking about) (the | that) (one | single)",
    "nothing (good | positive | went right)",
    // Explaining the good away
    `(<anyone> | any _) [else] ... (could | can) [have | of]
      (do | done | be | make | made | learn | manage)`,
    "(but | ^) <anyone> [else] [(with | who | that) ...] (could | can | would)",
    "(does | do | did) not [<very> | even] count !(on | the | my)",
    `(was | is | got) (just | only | pure | dumb) (luck | lucky | a fluke)
      | (just | only) got [<very>] lucky | a fluke`,
    "(just | only) (being (nice | polite | kind) | (said | say | saying) (that | it | so))",
    "i [only | just] (did it | <success>) only because | i only <success> because",
    "(do | did) not [<very>] deserve (the | this | that | any) [_] (<success> | credit | job)",
    "(day | days | week | weeks | month | months) [_] (is | means) nothing",
    `(day | days | week | weeks | month | months) (clean | sober | without | free) ~ but ~
      <blundered>`,
    "none of (that | it | this) (matters | counts) | (means | meant) (nothing | little)",
    {
      pattern: `(does | did) not [<very> | even] matter | who cares $ | so what | no big deal
          | not a big deal`,
      after: "praise",
    },
    { pattern: "<spoiled> | disaster | <futile>", after: "praise" },
  ],
  hints: [
    // Something good, then a "but" that takes it back
    `but ... (who [really] cares | what (is the point | does it matter) | not worth it
      | not mean [that] much | not impressive | (a | complete) waste)`,
    `but ~ (so (do | did | does | are | can)
      | there (is | are) (many | so many | people | other | more)
      | (other people | others) (have | are | can | do))`,
    "but ... ((better | more) than (i | me | mine) | just as good | not doing enough)",
    "but i [am] still ~ (<bad> | <flawed> | not | <label>)",
    "(say | says | said) (that | it) to <everyone> | (all | <everyone>) ~ except one",
    { pattern: "but ~ (<selfCriticism> | sucks | i suck | i hate)", after: "liking" },
    {
      pattern: "what (is | was) the point | [probably] (just | only) luck | i wish",
      after: "praise",
    },
    {
      pattern: "^ but i (am | was) (not <a> | not [very] good | such | still | only | just)",
      after: "liking",
    },
    `(is | was) [<very>] (ruined | <bad> | a failure) ...
      (even though | although | despite | sure)`,
    `nothing (special | to be proud of)
      | not (that | very | really) (special | impressive | great)`,
    "^ sure !(i will | that | to) ... (but | however)",
    {
      pattern: `(but | however) ... (such <a> | barely | <blundered> | <futile> | the point
          | so (many | much))`,
      after: "praise",
    },
    {
      pattern: "(but | however) (the | there | my | one | it | now) !(... (<will> | <good>))",
      after: "praise",
    },
    "(whole | entire) _ was [<very>] (<bad> | <futile>) | was [such] a disaster",
    "i am (just | only) <a> !(<label> | beginner) _ $",
    "(was | were) [<wholly>] <spoiled> | <spoiled> (the | my | it | everything)",
    "but ~ ((does | did) not [even] matter !(what | if | because i) | only because) | who cares $",
    {
      pattern: `(but | however | except) !(... (<will> | i know | not (bad | a big | matter))) ...
          (not | never | no | only | too | <bad> | <flawed> | hate | wish | always)`,
      after: "praise",
    },
    {
      pattern: "(but | however) !(... <will>) ... (too _ | hate | wish | always)",
      after: "liking",
    },
    { pattern: "(only | just) because", after: "praise" },
  ],
};

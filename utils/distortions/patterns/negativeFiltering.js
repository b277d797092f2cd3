export const NEGATIVE_FILTERING = {
  phrases: ["only ... bad", "but still"],
  shapes: [
    // Seeing only what went wrong
    `all i [can | could] (think about | think of | see | remember | focus on | hear | notice | feel)
      (<is> | $)`,
    `(only | keep) (see | seeing | notice | remember | (think | thinking) (about | of)
      | (focus | focusing | dwelling) on) ~
      (negative | negatives | mistake | mistakes | flaws | failures | wrong | one)`,
    "can not stop thinking about (the | that | my) (one | mistake)",
    "keep (replaying | going over | thinking about) (the | that) (one | single)",
    {
      pattern: `can not (stop thinking | get ~ out of my (head | mind) | get (over | past))
        | keep (thinking | dwelling | replaying) | except [for] one`,
      after: "praise",
    },
    "nothing (good | positive | went right | to look forward to | to show for)",
    "(not | never) (achieved | accomplished | done) anything (worth | good | with | of | in | $)",
    // Explaining the good away
    `(<anyone> | any _) [else] !i ... (could | can) [have | of]
      (do | done | be | make | made | learn | manage) !(~ (mistake | mistakes))`,
    `(but | ^) <anyone> [else] [(with | who | that) ...] (could | can | would)
      !(~ (mistake | slip))`,
    "(does | do | did) not [<very> | even] count !(on | the | my)",
    `(was | is | got | due to | down to) (just | only | pure | dumb | sheer)
      (luck | lucky | a fluke)
      | (just | only) got [<very>] lucky | a fluke | beginners luck`,
    `(just | only) ((being | to be | trying to be) (nice | polite | kind)
      | (trying | said (it | that)) to make me feel
      | (said | say | says | saying) (that | it | so) !is)`,
    "i [only | just] (did it | <success>) only because | only (<success> | got | get) ... because",
    "(do | did) not [<very>] deserve (the | this | that | any) [_] (<success> | credit | job)",
    "(day | days | week | weeks | month | months) [_] (is | means) nothing",
    `(day | days | week | weeks | month | months) (clean | sober | without | free) ~ but ~
      <blundered>`,
    "none of (that | it | this) (matters | counts) | (means | meant) (nothing | little)",
    "not [<very>] mean (anything | [that] much | a thing) | ^ big (deal | whoop) $",
    { pattern: "<spoiled> | disaster | <futile>", after: "praise" },
  ],
  hints: [
    // Something good, then a "but" that takes it back
    `but ... (who [really] cares | what (is the point | does it matter | good) | not worth it
      | not (impressive | unique | special | a real) | not [_] enough)`,
    "but ~~ <futile>",
    `but ~ (so (do | did | does | are | can | is | has | have)
      | there (is | are) (many | so many | people | other | more)
      | (other people | others | most people | a lot of people) (have | are | can | do))`,
    "but ... ((better | more) than (i | me | mine) | just as good | not doing enough)",
    "all i [ever] do is ~ (<misfortune> | mistakes)",
    {
      pattern: "but i (could | should) have | and i still (feel | am) ~ <drawback>",
      after: "praise",
    },
    "but !(... <will>) ... (i hate | i wish) | (but | so) ~ what [is | was] the point",
    "but i [am] still ~ (<bad> | <flawed> | not | <label>)",
    "(say | says | said) (that | it) to <everyone> | (all | <everyone>) ~ except one",
    {
      pattern: "<but> !(... (<will> | i know)) ~~ (<drawback> | always | never | <nobody> | none)",
      after: "liking",
    },
    {
      pattern: `<but> (i (am | was) | it (is | was)) [<very>] (not | such | only | just)
        | but ~ <selfCriticism>`,
      after: "liking",
    },
    {
      pattern: `<but> !(... (<will> | i know | not (bad | a big | matter))) ...
        (not | never | no | only | none | always | <drawback> | <blundered> | the point
        | so (many | much) | easy | easier | <everyone> | <anyone>)`,
      after: "praise",
    },
    {
      pattern: "(but | however) (the | there | my | one | it | now) !(... (<will> | <good>))",
      after: "praise",
    },
    // The good was small, easy or owed to something else
    {
      pattern: `(does | did) not [<very> | even] matter | who cares $ | so what | no big deal
        | not a big deal | (has | have) to say that`,
      after: "praise",
    },
    {
      pattern: `the point | i wish | (not | <anyone> | <drawback>) ... though $
        | (only | just) because | <anyone> else
        | (it | that) (is | was) (just | only | nothing | [<very>] easy)`,
      after: "praise",
    },
    `nothing (special | to be proud of)
      | not (that | very | really) (special | impressive | great)`,
    "i am (just | only) <a> !(<label> | beginner) _ $ | but ~ the only thing",
    `but ~ ((does | did) not [even] matter !(what | if | because i) | only because)
      | who cares $`,
    "any _ (would | will | could) ~ the same",
    // One flaw colours the rest
    `(is | was) [<very>] (ruined | <bad> | a failure) ...
      (even though | although | despite | sure)`,
    "^ sure !(i will | that | to) ... (but | however)",
    "(whole | entire) _ was [<very>] (<bad> | <futile>) | was [such] a disaster",
    "(was | were) [<wholly>] <spoiled> | <spoiled> (the | my | it | everything)",
    "(the | whole | entire) [_] _ is [<very>] <spoiled> | but ... is [<very>] <spoiled>",
  ],
};

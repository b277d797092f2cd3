export const CONCLUSIONS = {
  phrases: ["they [all] think", "it will definitely"],
  shapes: [
    // Mind reading
    `(must | probably | will | going to | secretly) [<surely>] <thinks>
      !(about | twice | it over | ... <admired>)`,
    "<others> [<surely>] <thinks> [that] (i | my | me | less | badly) !(... <admired>)",
    "(thinks | think) [that] i am [<very>] [<a>] (<flawed> | <label>) !at",
    `(must | probably | secretly | obviously | clearly | will | going to) [be] [<very> | all]
      <rejects>`,
    "(must | probably | obviously | clearly) [just] [do | does | did] not [<very> | even] <values>",
    `(hate | hates | resents | despises | dislikes | judging | avoiding | ignoring | laughing at
      | sick of) me`,
    "<nobody> ~ <values> (me | about me | to (be | talk | date | hang))",
    `<others> (is | are) [<very> | all] <rejects> [in | on | to | by | with] me
      | (talking | whispering | gossiping) about me`,
    `<others> (find | finds) me [<very>] <flawed> | out of pity
      | (just | only) (pretending | tolerate | tolerates | (put | puts) up with me)`,
    "i am [<very>] (annoying | boring | bothering) (<others> | him | her | them)",
    "behind my back | out to get me",
    // Fortune telling
    `(will [<surely>] never | never going to | would [<surely>] never)
      !(forget | know | give up | stop *ing)`,
    `(not (think | believe) | doubt) ... (will | going to) ever
      | do not think ~ will ~ (<good> | <values> | get | make it | be able)`,
    "(<nobody> | nothing | no _) (will | is [ever] going to | would [ever])",
    "<iBet> ... <will> ~ <misfortune>",
    "<will> [<surely>] (end up | wind up)",
    "(am | is | are) (doomed | bound to (fail | go wrong))",
    "(there is) no (way | chance) ~ (will | can | going to)",
    "only a matter of time ... (<misfortune> | <calamity>)",
  ],
  hints: [
    "<will> ~ (call | see | treat) me as | never will | will not ever",
    "(<iFear> | i (think | guess | bet)) ~ <will> ~~ (<misfortune> | <calamity> | <blundered>)",
    "<will> ~ (cause | turn out | go wrong | be unable) !(~ <good>)",
    "must have thought !(... <admired>)",
    "<others> (only | just) ~ (nice | friends | talk | talks | stay | stays) ~ me because",
    "<will> ~ (<misfortune> | <calamity>)",
    `will (probably | [most] likely)
      !(... (<good> | <improve> | love | like | enjoy | able | understand | better))`,
    "probably (will | going to) !(~ (<good> | <improve> | love | like | enjoy))",
    `(i [just] bet | i can [just] tell) ...
      (will not | not <values> | never | <rejects> | <misfortune>)`,
    "i just know ... <will> | with my luck",
    "(maybe | perhaps | i believe) <others> ~ <rejects>",
    "(look | looks) at me as",
    `<iBet> [that] (<others> | it is because) !(~ just) ...
      (not <values> | never | <rejects> | <thinks> | <misfortune>) !(... <admired>)`,
    "(<iBet> | <iFear> | i think) ... <will> ~~ (<misfortune> | <calamity>)",
    `(will not | not going to) (afford | be able | ever | have enough | want | like | make it
      | work [out] $ | pass | win | succeed | cope | do well | last <a>
      | get (the | better | in | through | any | hired) | believe me | forgive | understand
      | change | matter)`,
    "because (he | she | they) (<rejects> | <thinks> | (do | does) not <values>)",
    "<others> (do | does) not [<very> | even] <values> (me | about me | to ~ (me | with me))",
    "i (think | guess | feel like) <others> ~ (<rejects> | not <values>)",
    `(will | going to) always be !(there | ~ <good>)
      | <will> (be | stay) !(~ (<good> | <a>)) ~ <forever>`,
  ],
};

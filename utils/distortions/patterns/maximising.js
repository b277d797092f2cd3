export const MAXIMISING = {
  phrases: ["disaster", "the worst", "ruined"],
  shapes: [
    // Making it enormous
    `catastrophe | catastrophic | disastrous | unbearable
      | the end of (the world | everything | me | my (life | career))`,
    "(this | it | life) is [<very>] (a [<utter> | living] nightmare | hell | torture | all over)",
    "is killing me | i am dying $ | only (get | gets | going to get) worse",
    `(probably | must be | what if it is) [<a>] [_]
      (cancer | tumor | tumour | heart attack | stroke)`,
    `(life | career | future | marriage | relationship | world) (is | will be) [<very>]
      (over | finished | destroyed | doomed | ending | falling apart)`,
    "everything is (falling apart | over | lost | collapsing)",
    "i am [<very>] (doomed | screwed | finished $ | done for | fucked)",
    `i (can not | will not be able to)
      (cope | survive | go on | live without
      | (stand | bear | take | handle) (it | this) [any more])`,
    "(ruin | destroy | wreck) (my (life | career | future | marriage) | everything)",
    "never [going to] (recover | survive | live (it | this) down | get over)",
    // Leaping to the worst outcome
    "something (<bad> | worse) (<will> | has | might | must have) (happen | happened)",
    "(<will> | would probably | will probably) ~ <calamity>",
    `(must have | probably | what if) ~
      (died | dead | dying | killed | crashed | cancer | accident | kidnapped)`,
    "(be | end up | die) ~ (alone | lonely) <forever> | (die | dying | end up) ~ alone",
  ],
  hints: [
    "<will> ~ (<misfortune> | lost) ~~ <forever> | <will> ~ get worse",
    "<will> ~~ and [i] [will] never",
    "<iFear> ... <will> ~ <misfortune>",
    "<will> ~~ <calamity>",
    "(might | could | may | <iFear>) !have ~~ <calamity>",
    "<someday> ~~ <will> ~~ <misfortune>",
    "<will> ... <misfortune> ... <someday>",
    "(maybe | perhaps | i bet | must) ... <calamity>",
    "<will> ~ <misfortune> ~~ and ~ (end up | <misfortune> | never)",
    "<will> [<surely>] end up",
    "if ... <will> ~ (<misfortune> | never) ... (and | everything | <forever>)",
  ],
};

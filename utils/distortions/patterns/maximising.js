export const MAXIMISING = {
  phrases: ["disaster", "the worst", "ruined"],
  shapes: [
    // Making it enormous
    "catastrophe | catastrophic | disastrous | unbearable | the end of the world",
    "(life | career | future | marriage | relationship | world) (is | will be) [<very>] (over | finished | destroyed | doomed | ending | falling apart)",
    "everything is (falling apart | over | lost | collapsing)",
    "i am [<very>] (doomed | screwed | finished $ | done for | fucked)",
    "i (can not | will not be able to) (cope | survive | go on | live without | (stand | bear | take | handle) (it | this) [any more])",
    "(ruin | destroy | wreck) (my (life | career | future | marriage) | everything)",
    "never (recover | live (it | this) down | get over)",
    // Leaping to the worst outcome
    "(<will> | would probably | will probably) ~ <calamity>",
    "(must have | probably | what if) ~ (died | dead | dying | killed | crashed | cancer | accident | kidnapped)",
    "(be | end up | die) ~ (alone | lonely) <forever> | (die | dying | end up) ~ alone",
  ],
  hints: [
    "<will> ... <calamity>",
    "(might | could | may | would | <iFear>) ... <calamity>",
    "<someday> ~ <will> ... <misfortune>",
    "<will> ... <misfortune> ... <someday>",
    "<will> ... <forever>",
    "(will never | never going to) ... again",
  ],
};

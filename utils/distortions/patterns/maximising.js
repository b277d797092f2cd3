export const MAXIMISING = {
  phrases: ["disaster", "the worst", "ruined"],
  shapes: [
    // Making it enormous
    `catastrophe | catastrophic | disastrous | unbearable
      | the end (of (the world | everything | me | my (life | career)) | for (me | us))`,
    `(this | it | life) is [<very>] (a [<utter> | living] nightmare | hell | torture | agony
      | all over)`,
    "(<will> | would) be [<very> | <utter>] <dire> !at",
    "the most ~ (thing | day | moment) ... (ever | my life) | too much to (bear | take | handle)",
    `no (coming back | way back | way out | recovering)
      | i am (losing my mind | going (crazy | insane))`,
    "life is not worth living | [already] too late (for me | to (fix | save | do anything))",
    "is killing me | i am dying $ | only (get | gets | going to get) worse",
    `(probably | must be | what if it is) [<a>] [_]
      (cancer | tumor | tumour | heart attack | stroke)`,
    `(life | career | future | marriage | relationship | world) (is | will be) [<very>]
      (over | finished | destroyed | doomed | ending | falling apart)`,
    "everything is (falling (apart | to pieces) | over | lost | collapsing | crumbling)",
    "i am [<very>] (doomed | screwed | finished $ | done for | fucked)",
    `i (can not | will not be able to)
      (cope | survive | go on | live without
      | (stand | bear | take | handle) (it | this) [any more] | do this any more)`,
    `(ruin | destroy | destroyed | wreck | wrecked)
      (my (life | career | future | marriage) | everything)`,
    `never [going to | be able to]
      (recover | survive | live (it | this) down | get over | show my face | forgive)`,
    // Leaping to the worst outcome
    "something (<bad> | worse) (<will> | has | might | must have) (happen | happened)",
    "something must have happened to | what if ~ never | i [have] lost everything",
    "(<will> | would probably | will probably) ~ <calamity>",
    `(must have | probably | what if) ~
      (died | dead | dying | killed | crash | crashed | cancer | accident | kidnapped)`,
    "(be | end up | die) ~ (alone | lonely) <forever> | (die | dying | end up) ~ alone",
  ],
  hints: [
    "<will> ~ (<misfortune> | lost) ~~ <forever> | <will> ~ get worse",
    "<will> ~~ and [i] [will] never",
    "<iFear> ... <will> !(~ (<good> | miss | be late))",
    "<will> ~~ <calamity>",
    "(might | could | may | <iFear>) !have ~~ <calamity>",
    "<someday> ~~ <will> ~~ <misfortune>",
    "<will> ... <misfortune> ... <someday>",
    "(maybe | perhaps | i bet | must) ... <calamity>",
    "<will> ~ <misfortune> ~~ and ~ (end up | <misfortune> | never)",
    "<will> ... and [i] [will | then] ~ <calamity> | what if ... <calamity>",
    "<iFear> ... (<calamity> | never) | would ~ <calamity>",
    "probably ... <calamity> | <will> ... and [i] (will not | am not going to)",
    "(will | am going to) <surely> (be | get) *ed (by | up | off | out)",
    "if ... <will> ~ (<misfortune> | never) ... (and | everything | <forever>)",
  ],
};

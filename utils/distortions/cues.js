/** Wording that decides whether a match nearby counts. context.js says how far each reaches. */
export const CUES = {
  // Cancels a match that starts inside it or straight after it.
  negation: [
    `(not | never | no longer | hardly | nor) !<pronoun> [going to] [be | been | have | like]
      [<very> | <wholly> | necessarily | exactly | almost] [<a> | the] [<utter>]`,
  ],

  // Cancels a match that starts inside it.
  idiom: [
    "(can | could) always",
    "there (is | will) always [be] (tomorrow | next | another | other | hope | room | time | more | a chance)",
    "(you | one) never (know | knows)",
    "never (too late | mind | hurts | give up | giving up)",
    "better late than never",
    "<everyone> [else] (makes mistakes | is different | (has | have) (their | different | bad | off | a bad | an off) | slips | struggles)",
    "(happens | happen) to <everyone>",
    "the worst (is | was) (over | behind)",
  ],

  // Cancels a match later in the same clause.
  denial: [
    "not [necessarily | automatically] (mean | make me | prove)",
    "(do | did) not (think | believe | feel like | have to | need to)",
    "not (true | the case | likely | as if | saying)",
    "no (reason | evidence | proof) (to (think | believe) | that)",
    "i doubt | unlikely",
    "used to (think | believe | feel | say)",
    "even though | although | even if | just because | instead of | rather than",
  ],

  // Cancels a match earlier in the sentence, and most matches in the sentence before.
  balance: [
    `(but | though | however | yet | still) ~ (
        (i | we) [still | also] (can | could) !(not | never | only | barely | hardly)
      | i [also] (know | realize | realise | understand | accept | remember) !(<pronoun> ~ (not | never))
      | i ~ (love | enjoy | like | hope | am happy | do not (mind | care | have to))
      | maybe | perhaps | not (always | <everyone> | all | true | the end)
    )`,
    "(i | we) (will | can | could | am going to | are going to | am | plan to | want to | just need to) ~ <improve>",
    "(but | and) (will | can) [<very>] <improve>",
    "i am (learning | working on | trying | improving | getting better | doing my best | only human)",
    "i [have] (learned | learnt) !nothing",
    "(i am | i feel | am | be) [<very>] <thankful> !(but | ... (but | only))",
    "(it | that | which | this | everything | things) (is | will be) [<very> | perfectly] (okay | fine | alright | all right | normal)",
    "it will pass | at least | luckily | thankfully | fortunately | hopefully | on the bright side",
    "(that | it | this) does not (mean | make me | define)",
    "not the end of the world",
    "<everyone> makes mistakes | happens to <everyone>",
  ],

  // Cancels a hint on either side of it.
  hope: [
    "<thankful> | hope | hoping | hopefully | luckily | thankfully | fortunately | at least",
    "(i | we) (can | could) !(not | never | only | barely | hardly | tell)",
    "okay | fine | alright | even though | although | even if | as long as | so that | instead",
    "improve | improving | practice | practicing | learned | opportunity | appreciate | excited",
    "(get | getting | do | be | feel) better | (look | looking) forward | can not wait",
    "next time !(i | we) | make sure | careful | see if | i get to | plenty",
    "(will | going to | to) [<very>] <improve>",
    "(maybe | perhaps) (i | we) | i need to | i plan | worth it | help | helps",
  ],

  // The rest are what a pattern can ask to come `after`.
  praise: ["<good> | <success>"],
  liking: ["i [<very>] (love | like | enjoy) | a lot"],
  feeling: ["<iFeel>"],
  oneSetback: ["<blundered>"],
  othersTrouble: ["(<someone> | he | she | they) ... <suffered>"],
};

/** Wording that decides whether a match nearby counts. context.js says how far each reaches. */
export const CUES = {
  // Cancels a match that starts inside it or straight after it.
  negation: [
    `(not | never | no longer | hardly | nor) !<pronoun> [going to | be able to]
      [be | been | have | like | happen]
      [<very> | <wholly> | necessarily | exactly | almost] [<a> | the] [<utter>]`,
    "nothing (is | was | has been) [<wholly>] | <nobody> (said | says) (it | this) (is | was)",
  ],

  // Cancels a match that starts inside it.
  idiom: [
    "(can | could) always",
    "(maybe | perhaps) (i | we) should !have | should be [just] (fine | okay | alright)",
    `must [just] (be | have been | have got | have gotten) [<very>]
      (busy | tired | swamped | preoccupied)`,
    `there (is | will) always [be] (tomorrow | next | another | other | hope | room | time | more
      | a chance)`,
    "(you | one) never (know | knows)",
    "never (too late | too old | mind | hurts | give up | giving up) | better late than never",
    `<everyone> [else] (makes mistakes | is (different | unique | entitled | human) | slips
      | goes through | ~ sometimes
      | (has | have) (their own | different | (bad | off) days | <a> (bad | off) day))`,
    `(learn | learned | learnt | taught me | remember | remind me | make sure | be sure) [not] to
      (always | never)`,
    "(happens | happen) to <everyone> | not ... (for | to | please) <everyone>",
    "the worst (is | was) (over | behind)",
  ],

  // Cancels a match later in the same clause.
  denial: [
    "not [necessarily | automatically] (mean | make me | prove)",
    `(do | did) not (think | believe | feel [like] | know that | have to
      | (care | mind) (if | what | that))`,
    "not (because | true | the case | likely | as if | saying)",
    "no (reason | evidence | proof) (to (think | believe) | that)",
    "i doubt | unlikely",
    "used to (think | believe | feel | say)",
    "even though | although | ^ (while | though) | even if | instead of | rather than",
    "(i am | i feel) [<very>] <thankful> | luckily | thankfully | fortunately | hopefully | i hope",
  ],

  // Cancels a match earlier in its sentence or later in its clause, and all but
  // `phrases` in the sentence before.
  balance: [
    `(but | though | however | yet) ~ (
        (i | we) [still | also] (can | could)
          !([still] (not | never | only | barely | hardly | tell | feel | have))
      | i [also] (know | realize | realise | understand | accept | remember)
          !(... (<misfortune> | <calamity> | never))
      | i [<very>] (hope | am happy | do not (mind | have to) | (love | enjoy) !it | still have)
      | that (happens | is life) | (i | we) (had | have) [a] (fun | great time | good time) $
      | i am sure !(... (not | never | <misfortune> | <rejects> | <thinks> | <calamity>))
      | i will not let | there is [still | always] hope | worth it | most of the time
      | <pronoun> [<very>] (taught | helps | helped) | i [still] (got | get) to
      | (it | that) is (possible | unlikely | rare | normal | temporary | not (a big | the end | true))
      | maybe | perhaps | not (always | <everyone> | all | true | the end)
    )`,
    `(^ | i know | i am sure | maybe | perhaps | next time) (i | we)
      (will | can | could | am going to | are going to | plan to | intend to | just need to)
      ~ <improve>`,
    "next time [i | we] (will | can | am going to) !(... (not | <misfortune> | <calamity>))",
    "(will | going to) !(~ <misfortune>) ~~ (next time | from now on) !(too | as well)",
    `i will be able to | from time to time | once in a while | taught me | all that matters
      | and see if`,
    "(but | and) (will | can) [<very>] <improve>",
    `(but | and | so | now | instead) i am [<very>]
      (learning | working on | trying | improving | getting better | doing my best | only human)`,
    `^ (i | we) can (still | always | also) !(not | feel | have | taste)
      | i know [that] i can !(not | never)`,
    `(^ | so) (i | we) (will | am going to) [just]
      (make !(~ <misfortune>) | set | call | show | write | do what)`,
    `(i am sure | i know | i hope | maybe) ~ will ~
      (<good> | better | okay | understand | work out | <improve>)`,
    "(which | it | that) is (a good thing | a relief | understandable | natural)",
    "i [have] (learned | learnt) !nothing",
    "(i am | i feel | and [am | feel]) [<very>] <thankful> !(... (but | only))",
    `(which | (^ | i know | i am sure | though) (it | that | this | everything | things))
      (is | will be) [<very> | perfectly] (okay | fine | alright | all right | normal)
      !(for | to have)`,
    "it will pass | at least <pronoun> | luckily | thankfully | fortunately | hopefully",
    "on the (bright side | other hand) | not the end of the world",
    "does not (mean | make me | define)",
    "<everyone> makes mistakes | happens to <everyone>",
  ],

  // Cancels a hint on either side of it.
  hope: [
    "<thankful> | hope | hoping | hopefully | luckily | thankfully | fortunately | at least",
    "(i | we) (can | could) !(not | never | only | barely | hardly | tell)",
    "okay | fine | alright | even though | although | even if | as long as | so that | instead",
    "improve | improving | practice | practicing | learned | opportunity | appreciate",
    "(get | getting | do | be | feel) better | (look | looking) forward | can not wait",
    "next time !(i | we) | make sure | careful | safe | see if | i get to | plenty | busy",
    "(will | going to | to) [<very>] <improve>",
    "(will | going to) ~ (<good> | enjoy | love | understand | better)",
    "normal | unlikely | possible | positive",
    `^ (i | we) (will | am going to) [just] (take | make | start | use | give | put | call | keep)
      !(... <misfortune>)`,
    "sometimes | (maybe | perhaps) (i | we) | i need to | i plan | worth it | helps",
    `(but | however | so) ~ (love | enjoy | enjoyed | <good> | (i know | i am sure) !(~~ <will>)
      | i understand | may | might | not (bad | a big | that bad))`,
    "still ~ (love | enjoy | enjoyed | have | <good>)",
    "so [that] (i | we) (will | do) not",
  ],

  // The rest are for a pattern's `after` and `notAfter`.
  praise: ["<good> | <success>"],
  liking: ["i [<very>] (love | like | enjoy) | a lot"],
  feeling: ["<iFeel>"],
  oneSetback: ["<blundered>"],
  othersTrouble: ["(<someone> | he | she | they) ... <suffered>"],
  othersOpinion: ["<othersThink>"],
  blame: ["<thatIsBecause> | <othersThink>"],
};

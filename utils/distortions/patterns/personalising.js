export const PERSONALISING = {
  phrases: ["my [own] fault", "because of me"],
  shapes: [
    // Taking the blame
    "i ~ (blame | blamed | blaming) myself | myself to blame",
    "i (am | must be) [<very> | the one] (to blame | at fault)",
    "i (am | was | must be) [<very>] the (reason | cause | problem)",
    "i (am | feel) [<very> | <wholly>] responsible for",
    "(it | this | that) is [all] (down to | on) me $",
    "i (brought | bring) (this | it) on myself",
    "i am being punished | i jinxed | i (am | must be) (a jinx | cursed | bad luck)",
    "i ~ (let | letting) (<others> | him | her | them | us) down",
    "i ~ (failed | burden) (<someone> | <everyone> | him | her | them)",
    "i am [<very>] a burden",
    `i ~ (ruined | ruin | spoiled | spoilt | wrecked)
      (everything | it for | (his | her | their | our))`,
    `i ~ (made | make | drove | drive | pushed | push) (<others> | him | her | them)
      (away | leave | cry | sad | angry | mad | upset | unhappy | miserable | sick | ill)`,
    "i [have] (ruined | spoiled | spoilt | wrecked) ~ for (<others> | him | her | them | us)",
    "i [only | just | always] (made | make) (it | things | everything) worse",
    "i (feel | am) [<very>] guilty (that | because | for) ... (<others> | him | her | them)",
    "i (deserve | deserved) (this | what | to (suffer | be punished | feel)) | i had it coming",
    "am i (the (problem | reason | cause) | to blame) | is it [just] me $",
    // Finding the cause in oneself
    "<thatIsBecause> (i | of my) ... (not | never | too | <bad> | <flawed>)",
    "because <selfCriticism>",
    "because i (am | was | have | did) not ... enough",
    "because i (was [such] <a> (<bad> | <flawed>) | am not <a> [very] good)",
    `i must have (done | said) something | something i (did | said)
      | what (did i do | have i done) (wrong | to | $)`,
    `i (must have | probably) (upset | offended | annoyed | hurt | scared | bored | disappointed
      | pushed)`,
    `if [only] i (had | was | were) ... (<others> | this | it) (would | might)
      (not | still | have)`,
    "if i (was | were | had been) [a] (better | good | more)",
    "i (should | could) have (stopped | prevented | saved | protected | noticed | been there)",
    {
      pattern: "<iAm> [<very>] <a> [<very>] (<bad> | <flawed>) [_] <carer>",
      notAfter: "othersOpinion",
    },
    "i [have] failed as <a> | i (was | have | am) not [been] <a> (good | great) <carer>",
    { pattern: "<selfCriticism>", after: "othersTrouble", notAfter: "othersOpinion" },
  ],
  hints: [
    "because of (how | what | the way | something | who) i",
    "(that | this) is why ~ (me | <selfCriticism>)",
    "<thatIsBecause> (i am | i was | of my) !(... (<good> | love | hard))",
    { pattern: "<iAm> [<very>] <a> <bad> _", after: "oneSetback" },
    { pattern: "because i (did | was | am | have | could) (not | too)", after: "othersTrouble" },
    "(probably | must be | all | maybe) because (i | of my)",
    "i [must have | have] caused",
    { pattern: "i must (have | not | be)", after: "othersTrouble" },
  ],
};

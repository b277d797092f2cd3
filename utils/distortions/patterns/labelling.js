export const LABELLING = {
  phrases: ["i am [<very>] <a> [<utter>] (loser | failure | idiot)"],
  shapes: [
    { pattern: "<selfLabel>", notAfter: "othersOpinion" },
    { pattern: "<badAtRole>", notAfter: "blame" },
    "(i was | am i) (so | too | such <a> | just) <flawed>",
    "^ (what | such) <a> [<utter> | <flawed>] (<label> | <flawed> _)",
    `(he | she | they | you | <someone>) (is | are) [<very>] [<a> | all] [<utter> | <flawed>]
      <label>`,
    `(he | she | they | you | <someone>) (is | are) [<very>] [<very>]
      (useless | worthless | pathetic | stupid | selfish | incompetent | evil)`,
    `(he | she | <someone>) is [<very>] <a> (<bad> | <flawed>)
      (person | human | man | woman | <carer>)`,
    `i am [just] (the | that) (kind | type | sort) of _ (who | that) ~
      (quits | never | can not | gives | <misfortune>)`,
    "^ (stupid | idiot | loser | pathetic | useless | worthless | weak) (me | stupid | $)",
    "i am (just | only | nothing but) an addict",
    {
      pattern: "(i feel like | i was | am i) [such] <a> [<utter>] <label>",
      notAfter: "othersOpinion",
    },
    "i have (no | zero) <virtue>",
    "i [<very>] suck $",
    "i am nothing $",
    "something [is] [<very> | seriously] wrong with me",
  ],
  hints: [
    { pattern: "i am such <a> _ [_] $", after: "oneSetback", notAfter: "blame" },
    "i am [<very>] (not | never) (good | smart | strong | pretty) enough",
  ],
};

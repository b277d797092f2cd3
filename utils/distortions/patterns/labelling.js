export const LABELLING = {
  phrases: ["i am [<very>] <a> [<utter>] (loser | failure | idiot)"],
  shapes: [
    "<selfLabel>",
    "^ (what | such) <a> [<utter> | <flawed>] (<label> | <flawed> _)",
    "(he | she | they | you | <someone>) (is | are) [<very>] [<a> | all] [<utter> | <flawed>] <label> $",
    "(he | she | they | you | <someone>) (is | are) [<very>] [<very>] (useless | worthless | pathetic | stupid | selfish | incompetent | evil)",
    "i am (just | only | nothing but) an addict",
    "i (feel like | was) [such] <a> [<utter>] <label>",
    "i have (no | zero) <virtue>",
    "i [<very>] suck $",
    "i am nothing $",
    "something [is] [<very> | seriously] wrong with me",
  ],
  hints: ["i am [<very>] (not | never) (good | smart | strong | pretty) enough"],
};

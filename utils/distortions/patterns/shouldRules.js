export const SHOULD_RULES = {
  phrases: ["should", "must", "ought [not] to"],
  shapes: [
    "(am | is | are) [not] (supposed | meant) to",
    `i (have | need | have got) to (be perfect | always | get (it | this | everything) right
      | be (the best | strong | in control | better) | do (better | more | everything | it all)
      | (make | keep) <everyone> happy | please <everyone>)`,
    "i can not (afford to | let myself) (fail | make | slip | be | show)",
    "i am not allowed to (feel | fail | rest | make | be)",
    "(has | have) no (right | excuse | business) (to | for | *ing)",
  ],
};

export const SHOULD_RULES = {
  phrases: ["should", "must", "ought [not] to"],
  shapes: [
    "(am | is | are) [not] supposed to",
    "i (have | need | have got) to (be perfect | always | get (it | this | everything) right | be (the best | strong | in control))",
    "i am not allowed to (feel | fail | rest | make | be)",
    "(has | have) no (right | excuse | business) (to | for | *ing)",
  ],
  hints: ["i had better | i would better"],
};

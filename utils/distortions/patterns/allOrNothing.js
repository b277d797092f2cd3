export const ALL_OR_NOTHING = {
  phrases: ["always", "never", "completely", "total failure"],
  shapes: [
    // Anything short of perfect is nothing
    "(complete | utter | absolute | total) (failure | waste | write off | loss)",
    "(whole | entire) [_] _ (<is> | has been) [now] [<very>] (<spoiled> | <futile> | lost | shot)",
    "(ruined | ruins | wrecked | blown | blew) (the | my) (whole | entire)",
    "(is | are) [now] [<wholly>] ruined | (totally | all) (ruined | wrecked)",
    "(day | week | diet | streak | progress | effort) (is | was) [<very>] (lost | shot | blown | gone | <futile>)",
    "all or nothing | all for nothing | (perfect | perfectly) or | or not at all",
    "either ... or ... (<label> | <futile> | nothing | fail)",
    "(if | unless) ... (perfect | perfectly | the best | every | 100) ... (<label> | <futile> | failed | not (worth | count | bother))",
    "if i (can | do | am) not ... (i am <a> [<utter>] <label> | <futile> | at all)",
    // One slip, so give up
    "(might | may) [just] as well",
    "i [have] [already | <wholly>] (blown | blew) it",
    "i [have] already (slipped | failed | broken | broke | caved | relapsed | (messed | screwed | fucked) up) ... (so | anyway)",
    "back (to | at) (square one | zero | day (one | 1 | zero))",
    "(thrown | threw | undone | undid | lost) ~ (all my progress | it all away | everything away)",
    "no (point | use | reason) [in | to] (even | trying | continuing | stopping | quitting | going on)",
    "why [even] (bother | try | stop now)",
  ],
  hints: ["what is [even] the point | (there is | ^) no point"],
};

export const ALL_OR_NOTHING = {
  phrases: ["always", "never", "completely", "total failure"],
  shapes: [
    // Anything short of perfect is nothing
    "(complete | utter | absolute | total) (failure | waste | write off | loss)",
    "(whole | entire) [_] _ (<is> | has been) [now] [<very>] (<spoiled> | <futile> | lost | shot)",
    "i [have] (ruined | wrecked | blown | blew) (the | my) (whole | entire)",
    "<is> [now] [<wholly>] ruined | (totally | all) (ruined | wrecked)",
    `(day | week | diet | streak | progress | effort) (is | was) [<very>]
      (lost | shot | blown | gone | broken | <futile>)`,
    "all or nothing | all for nothing | (perfect | perfectly) or | or not at all",
    "either ... or ... (<label> | <futile> | nothing | fail)",
    `(if | unless) ... (perfect | perfectly | the best | every | 100) ...
      (<label> | <futile> | failed | not (worth | count | bother))`,
    "if i (can | do | am) not ... (i am <a> [<utter>] <label> | <futile> | at all)",
    `if i (can | do | am) not ... (properly | perfectly | right | the best) ...
      (nothing | not | why)`,
    "anything (less | short | other) (than | of) ... (is | means)",
    "i (have | am | have achieved | have accomplished) nothing $",
    // One slip, so give up
    "(might | may) [just] as well",
    "i [have] [already | <wholly>] (blown | blew) it",
    `i [have] already (slipped | failed | broken | broke | caved | relapsed
      | (messed | screwed | fucked) up) ... (so | anyway)`,
    "so (the | my) (diet | streak | recovery) is over | down the drain",
    `[i] already (had | ate | drank | smoked | opened | started) ... so ...
      (whatever | finish | keep going | carry on | why not | the rest)`,
    "(fuck | screw | sod) it $ | what the hell $",
    "back (to | at) (square one | zero | day (one | 1 | zero))",
    "(thrown | threw | undone | undid | lost) ~ (all my progress | it all away | everything away)",
    `no (point | use | reason) [in | to]
      (even | trying | continuing | stopping | quitting | going on)`,
    "why [even] (bother | try | stop now)",
  ],
  hints: [
    "(is | was) [<very>] <a> [<utter>] (waste | failure) | is [<very>] (worthless | pointless)",
    `i (will | am going to) [just] (quit | give up) $
      | (not | no longer) [even] worth (it | trying | *ing)`,
    "what is [even] the (point | use) | what does it matter | (there is | ^) no point",
  ],
};

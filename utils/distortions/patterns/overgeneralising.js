export const OVERGENERALISING = {
  phrases: ["every [single] time", "everyone", "nothing ever"],
  shapes: [
    // The same for all people, or at all times
    "everybody !(else | loves | likes | has | was)",
    "<nobody> [will | would | has | is going to] ever",
    "<nobody> [<very> | even] <values>",
    "nothing (i (do | try) | [ever] (works | goes | changes | helps) | good [ever] happens | will [ever] (work | change | help))",
    "everything i (do | try | touch | make | say) | everything (goes | is going | turns out) (wrong | badly)",
    "(this | it | that | things | something | bad things) always (happens | happen | goes | go | ends | end)",
    "(people | they | men | women | others) (always | never | are all)",
    "(people | someone | somebody) like me",
    "all (men | women | people | my _) are (the same | <flawed> | <bad> | <label> | doomed)",
    "story of my life | just my luck | here (we | i) go again | typical me | same thing every",
    "why (does | do | is) ~ (always | keep)",
    // One try stands for all
    "i (can not | never) (do | get) anything right | i [always] (fail | suck) at everything",
    "i (mess | screw | fuck) (up everything | everything up)",
    "i (will | am going to) always (be | fail | end up | give in | struggle) !(there | <good> | <thankful>)",
    "i (will [<surely>] never | am never going to) (be (<a> | [any] good | able to (stop | quit | change)) | change | learn | succeed | get better | stop | quit)",
    "(no matter (what | how hard) i) (do | try)",
    "i (keep | just keep) (failing | messing | screwing | relapsing | slipping | giving in)",
    { pattern: "(will [<surely>] never | never going to)", after: "oneSetback" },
  ],
  hints: [
    "(whenever | each time | any time | anytime) i ... <misfortune>",
    "(will | going to) always",
    { pattern: "<iAm> [<very>] [<very>] (<bad> | <flawed>) at", after: "oneSetback" },
    { pattern: "<iAm> [<very>] <a> <bad> !<carer> _", after: "oneSetback" },
  ],
};

// The wording of someone who is coping.
export const RECOVERY = {
  improve: `learn | improve | practice | practise | try | ask | cope | manage | handle | recover
    | survive | adjust | adapt | focus | prepare | plan | research | study | fix | figure
    | work (on | hard | harder | with | out | through | toward | towards) | make sure
    | (do | get | be | feel) better | do my best | get (through | over | past | help | back on)
    | keep (trying | going | working | practicing | practising | learning | looking)
    | be [just] (okay | fine | alright | all right | [more] careful)
    | start (again | over | fresh) | move on | bounce back | look (for | into) | talk (to | with)
    | reach out | pass $ | find | search | seek | train | teach | explain | discuss | communicate
    | apologize | apologise | forgive | accept | appreciate | cherish | remember | remind
    | change | overcome | solve | grow | save | budget | apply | sign up | join | check
    | schedule | invite | encourage | support | help | see (if | a)
    | take (care | steps | precautions | a (class | break | walk) | lessons | classes)
    | be (more | prepared | ready | kind | kinder | patient | proud | grateful | thankful)
    | look up | make (an effort | time | a plan | it up | up for | the (most | best))
    | pay [more] attention | educate | exercise | volunteer | strive | aim | consider | reassure
    | celebrate | breathe | relax | rest | offer | speak (to | with)
    | make (a point | changes | amends)
    | let (him | her | them) know | put in | give it | take (my time | the time | time | it slow)`,
  indulge: `drink | smoke | vape | gamble | bet | binge | relapse | give (up | in) | carry on
    | finish | eat (whatever | more | the rest) | (murder | use) a
    | keep (drinking | smoking | eating | using | gambling | scrolling)`,
  // After "I will never", these make a promise and not a forecast.
  promise: `[ever] (drink | smoke | vape | gamble | bet | binge | relapse | touch | use
    | go back | give (up | in) | let | forget | hurt | lie | cheat | do (that | this | drugs)
    | take _ for granted
    | (have | buy | pick up) another (drink | cigarette | smoke | bet | pack | bottle)
    | make (that | the same) mistake | stop (trying | loving | learning | looking | fighting))`,
  pleased: "<thankful> | happy | pleased | excited | content | satisfied | determined | optimistic",
  thankful:
    "glad | grateful | thankful | proud | lucky | fortunate | blessed | hopeful | confident",
};

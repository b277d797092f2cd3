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
    | pay [more] attention`,
  thankful:
    "glad | grateful | thankful | proud | lucky | fortunate | blessed | hopeful | confident",
};

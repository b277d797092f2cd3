// The wording of someone who is coping.
export const RECOVERY = {
  improve: `learn | improve | practice | practise | try | ask | cope | manage | handle | recover
    | survive | adjust | adapt | focus | prepare | plan | research | study | fix | figure
    | work (on | hard | harder | with | out | through | toward | towards) | make sure
    | (do | get | be | feel) better | do my best | get (through | over | past | help | back on)
    | keep (trying | going | working | practicing | practising | learning | looking)
    | be [just] (okay | fine | alright | all right | [more] careful) | start (again | over | fresh)
    | move on | bounce back | look (for | into) | talk (to | with) | reach out | pass $`,
  thankful:
    "glad | grateful | thankful | proud | lucky | fortunate | blessed | hopeful | confident",
};

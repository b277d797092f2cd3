// Things that go wrong, from a slip to a calamity.
export const OUTCOMES = {
  calamity: `die | dies | died | dying | dead | death | kill !(~ time) | kills | killed | killing
    | murder | murdered | drown | drowned | choke | suffocate | starve | overdose | crash
    | crashes | crashed | crashing | accident | collapse | explode | blow up | burn down
    | (on | catch | a | house) fire | destroy | destroyed | attack | attacked | mauled | shot
    | shoot | stabbed | kidnapped | robbed | mugged | poisoned | trapped
    | (hit | run over | eaten | bitten) by | injured | injure | injury | paralyzed | paralysed
    | disabled | crippled | (go | be) blind | deaf | cancer | stroke | tumor | tumour | disease
    | accidents | attacking | rob | stab | hijacked | sickness | fatal | deadly | terminal
    | not (wake up | survive) | kick me out | injuries | bleed | seizure | amputated | wreck
    | ruin my life | diabetes | virus | illness | miscarriage | emergency | assaulted | drowning
    | choking | locked (up | away) | breakdown | the death of | tragedy | poisoning | infection
    | infected | coma | in [the] hospital
    | (get | become | fall | be) [<very> | seriously] (sick | ill | hurt) !of
    | break (my | a | his | her) | pass out | go (crazy | insane | mad) | homeless
    | on the (street | streets) | bankrupt | (go | be | become | up) broke | penniless
    | out of business | evicted | fired | fire (me | him | her) | laid off | sacked
    | (kicked | thrown) out | expelled | arrest | arrested | jail | prison | sued | divorce
    | disown | abandon | abandoned
    | lose (everything | it all | all | (my | our | his | her | their | the) _) | fall apart`,
  misfortune: `fail | fails | failing | flunk | (lose | losing) !(~ weight) | mess | screw
    | fuck up | blow it | ruin | ruined | suck | stink | flop | break (up | down) | fall !asleep
    | forget | say no | regret | hurt | wrong | badly | terribly | horribly | worse | worst
    | <bad> | disaster | nightmare | disappoint | disappointed | disappointing | embarrass
    | embarrassed | humiliated | reject | rejected | hate | laugh | judge | dump | cheat
    | leave me | make fun | angry | mad | upset | alone | lonely | single | stuck | unhappy | fat
    | obese | sick | cancel | cancelled | canceled | trouble | debt | panic | freeze | <flawed>
    | <label> | relapse | cave | crack | give in | slip`,
  blundered: `failed | lost | missed | forgot | messed up | screwed up | fucked up | blew
    | burned | burnt | broke | dropped | fell | tripped | spilled | slipped | relapsed | caved
    | gave in | struggled | tried | accidentally | mistake | rejected | turned down
    | (was | were) late | (did | could | was) not`,
  suffered: `died | passed away | sick | ill | hurt | injured | upset | sad | angry | mad
    | unhappy | depressed | crying | cried | left | quit | divorced | failed | failing | lost
    | closed | closing | cancelled | canceled | struggling | not`,
};

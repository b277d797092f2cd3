// What people call themselves, other people and their experiences.
export const JUDGEMENTS = {
  label: `loser | losers | failure | idiot | idiots | moron | morons | fool | fools | imbecile
    | dummy | dumbass | airhead | klutz | joke | fraud | phony | phoney | impostor | imposter
    | liar | hypocrite | coward | wimp | weakling | pushover | doormat | quitter | slob | pig
    | slacker | deadbeat | bum | freak | weirdo | creep | nerd | loner | bore | reject | nobody
    | mess | wreck | trainwreck | disgrace | disappointment | embarrassment | monster | jerk
    | jerks | asshole | assholes | arsehole | bitch | bastard | junkie | druggie | burden | liars
    | outcast | recluse | dork | dunce | twit | leech | parasite | liability | nuisance | misfit
    | psycho | brat | degenerate | pervert | screwup | screw up | fuckup | fuck up | lost cause
    | hopeless case | basket case | has been | waste of (space | air | oxygen | skin)
    | piece of (shit | crap | trash | garbage)`,
  // Verdicts on a whole person, which need no noun after them.
  flawed: `useless | worthless | hopeless | pathetic | stupid | dumb | idiotic | incompetent
    | inept | inadequate | inferior | unintelligent | lazy | weak !(at | in | from) | spineless
    | selfish | greedy | irresponsible | careless | clumsy | forgetful | unreliable
    | undisciplined | ugly | hideous | unattractive | disgusting | gross | repulsive | boring
    | lame | weird | unlovable | unloveable | unlikeable | unlikable | unworthy | defective
    | broken | damaged | evil | toxic | ignorant | foolish | talentless | trash | garbage
    | crazy !(about | for) | insane | fat | awkward | annoying | unwanted | unloved | irrelevant
    | insignificant | incapable | nasty | rude | arrogant | heartless | cruel | pitiful
    | negligent | neglectful | uninteresting | dull | dense | clueless | brainless | thoughtless
    | reckless | helpless | powerless | uneducated | unskilled | untalented | unqualified
    | unsuccessful | undeserving | ungrateful | unpopular | untrustworthy | antisocial | childish
    | naive | gullible | sloppy | shameful | despicable | vile | illiterate | unfit | immature
    | inconsiderate | cowardly | rubbish | scum | no good | good for nothing`,
  bad: `bad | terrible | horrible | awful | lousy | poor | rotten | crap | crappy | shit
    | shitty | dreadful | horrid | atrocious | miserable | mediocre | failed`,
  worst: "worst | dumbest | stupidest | laziest | weakest | ugliest | most <flawed>",
  selfLabel: `<iAm> [<very>] [<very>] (
      (<a> | the biggest | no better than <a>) [<utter>] [<flawed> | <bad>] [<flawed>] <label>
    | <a> (drunk | fake) $
    | <a> [<utter>] waste of _
    | <a> [<very> | <utter>] <flawed> _
    | [socially | mentally | morally] <flawed>
  )`,
  badAtRole: `<iAm> [<very>] [<very>] (
      <a> [<very>] <bad> !(mood | day | time | way) _
    | <bad> (at | with | $)
    | the [<utter>] <worst> [_]
    | not <a> [very] good _
    | not [very] (smart | bright | clever | intelligent)
  )`,
  selfCriticism: "<selfLabel> | <badAtRole>",
  virtue: "willpower | will power | self control | discipline | talent | backbone | personality",

  good: `good | great | nice | fun | beautiful | lovely | amazing | awesome | wonderful
    | excellent | fantastic | perfect | delicious | successful | interesting | happy
    | proud | glad | smart | talented | best | well | fine`,
  admired: "(is | am | are) [<very>] [<a>] (<good> | cool | special | unique | brave | kind)",
  success: `won | passed | graduated | succeeded | achieved | finished | completed | managed
    | earned | promoted | promotion | raise | award | medal | prize | degree | hired
    | accepted | progress | record | top | first place | praised | praise | compliment
    | compliments | complimented | congratulated | thanked | impressed | loved | liked
    | enjoyed | resisted | sober | clean`,
  spoiled: "ruined | ruin | ruins | spoiled | spoilt | spoils | wrecked | soured | destroyed",
  futile: `pointless | worthless | useless | meaningless | wasted | for nothing
    | <a> [<utter>] (waste | failure | write off | bust | flop | loss)`,

  thinks: `think | thinks | thought | believe | believes | assume | assumes | reckon | reckons
    | suspect | suspects | (see | sees | view | views) me as`,
  othersThink: "(<others> | must | probably | will) ~ <thinks>",
  rejects: `hate | hates | hated | hating | dislike | dislikes | despise | despises | resent
    | resents | judge | judges | judged | judging | blame | blames | pity | pities
    | staring at | avoiding | ignoring | mocking | cheating | lying | (laugh | laughs | laughing) at
    | (look | looks | looking) down | (make | makes | making) fun | (talk | talking) about me
    | (mad | angry | upset | annoyed | furious | bored | fed up) (at | with)
    | (sick | tired | ashamed | jealous) of | (disappointed | embarrassed | disgusted)`,
  values: `like | likes | liked | love | loves | loved | want | wants | wanted | care | cares
    | respect | respects | trust | trusts | appreciate | appreciates | understand
    | understands | believe | believes | listen | listens | need | needs`,
};

// Who is spoken of, how strongly and how surely.
export const GRAMMAR = {
  a: "a | an",
  is: "is | are | was | were",
  pronoun: "i | we | you | he | she | it | they",
  everyone: "everyone | everybody | every one",
  nobody: "nobody | no one | none of (them | my _)",
  anyone: "anyone | anybody | any one",

  others: `he | she | they | people | others | <everyone> [else] | women | men
    | girls | guys | <someone>`,
  someone: `(my | our | the | his | her | their) [_] <companion>`,
  companion: `friend | friends | family | parent | parents | mum | mom | mother | dad
    | father | wife | husband | partner | spouse | girlfriend | boyfriend | fiance
    | fiancee | ex | date | son | sons | daughter | daughters | kid | kids | child
    | children | baby | brother | brothers | sister | sisters | sibling | siblings
    | grandma | grandpa | grandmother | grandfather | grandparents | aunt | uncle
    | cousin | boss | manager | colleague | colleagues | coworker | coworkers | workers
    | team | teammates | employee | employees | client | clients | customer | customers
    | patient | patients | student | students | teacher | teachers | classmates
    | neighbor | neighbors | neighbour | neighbours | roommate | flatmate | therapist
    | doctor | sponsor | dog | dogs | cat | cats | pet | pets`,
  carer: `parent | mother | mom | mum | father | dad | wife | husband | partner | spouse
    | girlfriend | boyfriend | son | daughter | child | brother | sister | sibling
    | grandson | granddaughter | friend | teacher | boss | leader | owner | caretaker
    | carer | caregiver | host | influence | role model`,

  very: `so | such | very | really | just | too | simply | pretty | truly | totally
    | completely | absolutely | utterly | extremely | incredibly | clearly | obviously
    | definitely | probably | basically | literally | officially | honestly | actually
    | fucking | freaking | bloody | damn | nothing but | kind of | still | also`,
  utter: `total | complete | absolute | utter | massive | huge | big | real | abject
    | fucking | freaking | bloody | damn | giant | colossal`,
  wholly: "totally | completely | entirely | utterly | absolutely | all",

  iAm: `i [<very>] (am | must be | have become | have always been | will always be)
    | ^ am | makes me`,
  will: `will
    | (am | is | are) [<surely> | always]
      (going | bound | doomed | destined | sure | likely | about) to`,
  surely: `probably | definitely | certainly | surely | obviously | clearly | inevitably
    | undoubtedly | [most] likely | just | all | eventually | soon | only`,
  iBet: `i [just | can] bet | i (just | already) know | i know | i can [just] tell
    | i am [pretty | so | quite | almost] (sure | certain | convinced | positive)
    | no doubt | i guarantee | with my luck | knowing (me | my luck)`,
  iFear: `i [am] (worry | worried | afraid | scared | terrified | fear) | what if`,
  thatIsBecause:
    "(it | this | that) (is | was | must [be] | has to be) [<very> | all] [all] because",
  someday: "one day | someday | some day | one of these days | sooner or later | eventually",
  forever: `forever | for ever
    | for the rest of (my | his | her | their | our) (life | lives | days) | for life
    | my (whole | entire) life | (until | till) i die`,
  iFeel: `i [<very> | always] (feel | felt | am feeling | keep feeling) | ^ (feel | feeling)
    | (it | this | that) [<very>] (feels | felt)
    | i (have | get | have got) (a | this) [_] feeling | i (do not | never) feel
    | i am [<very>] (anxious | scared | afraid | nervous | worried | terrified | guilty | ashamed | jealous | angry | overwhelmed | panicking)`,
};

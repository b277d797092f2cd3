export const EMOTIONAL_REASONING = {
  phrases: ["i feel ... ... so it must"],
  shapes: [
    // A feeling offered as proof
    "<iFeel> ... (so | therefore | then | and) ~ (must | (has | have) to be | obviously | clearly | probably)",
    "<iFeel> ... ((which | that | it | this) [must] (means | mean | proves | shows) | therefore)",
    "<iFeel> ... so (i am | it is | that is | this is | there is | i will | it will | something) !(going | *ing | <improve> | time)",
    "<iFeel> _ ~ ^ (i | it | something | there | they | he | she) must",
    "(because | since | if) <iFeel> ... (must | means | it is true | i am [<very>] (<a> | <flawed>))",
    "(must | know | is true | is real) ... because (<iFeel> | of how i feel)",
    "i would not (feel | be feeling) ... (if | unless)",
    "my (gut | feelings | anxiety | fear | guilt) (tells | tell | is telling | says | means | proves)",
    "i can [just] feel it $ | (it | this) [just] feels (true | hopeless | impossible)",
    "i (have | get | have got) (a | this) [_] feeling ... (<misfortune> | <calamity> | not)",
    "i am [<very>] (anxious | scared | afraid | nervous | worried | guilty | ashamed | jealous) (so | which means) ~ (must | is wrong | is dangerous)",
    // An urge taken as an order
    "<iFeel> ... so i [<very>] (need | have to | deserve | can not)",
    "(urge | urges | craving | cravings) ... (so | means) i [<very>] (need | have to | must | can not | will not)",
    "<iFeel> (like | as if | as though) i ~ (can not (cope | stop | resist | go on) | need it | have to | will (die | explode | never))",
  ],
  hints: [
    {
      pattern: "^ [so] (i | it | that | something | there) must (be | have | mean)",
      after: "feeling",
    },
    "i [<very>] feel [<very>] [like] [such] [<a>] [<utter>] (<label> | worthless | useless | hopeless | unlovable | stupid)",
  ],
};

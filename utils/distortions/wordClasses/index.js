import { GRAMMAR } from "./grammar.js";
import { JUDGEMENTS } from "./judgements.js";
import { OUTCOMES } from "./outcomes.js";
import { RECOVERY } from "./recovery.js";

/** Lists that any pattern can use as `<name>`. */
export const WORD_CLASSES = {
  ...GRAMMAR,
  ...JUDGEMENTS,
  ...OUTCOMES,
  ...RECOVERY,
};

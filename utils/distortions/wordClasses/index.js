export const WORD_CLASSES = {
  label: "loser | failure | idiot",
};

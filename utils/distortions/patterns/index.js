export const PATTERNS = {
  PERS: ["my fault", "because of me"],
  OVERGEN: ["every time", "everyone", "nothing ever"],
  LABEL: ["i am [such] (a | an) <label>"],
  SHOULD: ["should", "must", "ought to"],
  CONCL: ["they think", "it will definitely"],
  EMOT: ["i feel ... so it must"],
  MAX: ["disaster", "the worst", "ruined"],
  ALLNOT: ["always", "never", "completely", "total failure"],
  NEGFILT: ["only ... bad", "but still"],
};

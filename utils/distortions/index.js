import { DISTORTION_CODES } from "../../constants/distortions.js";
import { createSearch } from "./matcher.js";
import { PATTERNS } from "./patterns/index.js";
import { splitIntoSentences } from "./words.js";

let search;

/** Where each pattern shows in `text`, as `{ code, start, end }` in UTF-16 offsets. */
export function findDistortionMatches(text) {
  search ??= createSearch(
    DISTORTION_CODES.flatMap((code) => PATTERNS[code].map((pattern) => ({ code, pattern }))),
  );
  return splitIntoSentences(text ?? "").flatMap((words) =>
    search(words).map(({ rule, from, to }) => ({
      code: rule.code,
      start: words[from].start,
      end: words[to - 1].end,
    })),
  );
}

/** The codes of the patterns that `text` might show, each once. */
export function detectDistortions(text) {
  const found = new Set(findDistortionMatches(text).map(({ code }) => code));
  return DISTORTION_CODES.filter((code) => found.has(code));
}

import { CUES } from "./cues.js";
import { PATTERNS } from "./patterns/index.js";

function rulesOfCode([code, lists]) {
  return Object.entries(lists).flatMap(([strength, entries]) =>
    entries.map((entry) => ({
      code,
      strength,
      ...(typeof entry === "string" ? { pattern: entry } : entry),
    })),
  );
}

function rulesOfCue([cue, patterns]) {
  return patterns.map((pattern) => ({ cue, pattern }));
}

/** Every pattern and cue in one list, so that a single pass over the text finds them all. */
export function listRules() {
  return [
    ...Object.entries(PATTERNS).flatMap(rulesOfCode),
    ...Object.entries(CUES).flatMap(rulesOfCue),
  ];
}

import { DISTORTION_CODES, DISTORTIONS, THOUGHT_STEPS } from "../constants/distortions.js";
import { detectDistortions } from "./distortions/index.js";
import { newId } from "./ids.js";
import { isBlank } from "./text.js";
import { rankedBars } from "./triggers.js";

export function flagsOf({ detected, userAdded, userRemoved }) {
  return DISTORTION_CODES.filter(
    (code) => (detected.includes(code) || userAdded.includes(code)) && !userRemoved.includes(code),
  );
}

// Databases hold these bits, so a new code goes at the end of the list.
export const flagBit = (code) => 1 << DISTORTION_CODES.indexOf(code);

export const flagBits = (thought) => flagsOf(thought).reduce((sum, code) => sum + flagBit(code), 0);

/** The user's overrides after ticking or unticking `code`. */
export function toggledFlag(thought, code) {
  const userAdded = thought.userAdded.filter((other) => other !== code);
  const userRemoved = thought.userRemoved.filter((other) => other !== code);
  const wasFlagged = flagsOf(thought).includes(code);
  const wasDetected = thought.detected.includes(code);
  if (wasFlagged && wasDetected) userRemoved.push(code);
  if (!wasFlagged && !wasDetected) userAdded.push(code);
  return { userAdded, userRemoved };
}

export function thoughtStatus(thought) {
  return THOUGHT_STEPS.some(({ field }) => isBlank(thought[field])) ? "in_progress" : "complete";
}

export function newThought(text, eventId, now) {
  return {
    id: newId(now),
    eventId,
    text,
    detected: detectDistortions(text),
    userAdded: [],
    userRemoved: [],
    evidenceFor: "",
    evidenceAgainst: "",
    reframe: "",
    status: "in_progress",
    createdAt: now,
    updatedAt: now,
  };
}

/** A question for each flagged pattern, or the step's general one. */
export function stepQuestions(step, flags) {
  if (flags.length === 0) return [step.question];
  return flags.map((code) => DISTORTIONS[code].questions[step.field]);
}

/** `flagSets` holds the flag bits of each thought. */
export function distortionBreakdown(flagSets) {
  return rankedBars(
    DISTORTION_CODES.map((code) => {
      const bit = flagBit(code);
      return { name: DISTORTIONS[code].name, count: flagSets.filter((bits) => bits & bit).length };
    }),
  );
}

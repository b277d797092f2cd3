import { parsePattern } from "./notation.js";

const NO_MATCH = -1;
const NEGATORS = new Set(["not", "never", "no"]);
const CLAUSE_JOINERS = new Set("and but so because since if when or then now that".split(" "));

function isClauseEdge(words, at, neighbour) {
  return (
    at === 0 ||
    at === words.length ||
    words[at].opensClause ||
    CLAUSE_JOINERS.has(words[neighbour].word)
  );
}

function matchChoice(choice, rest, words, at) {
  const filed = at < words.length && choice.byFirstWord.get(words[at].word);
  const end = filed ? matchOptions(filed, rest, words, at) : NO_MATCH;
  return end === NO_MATCH ? matchOptions(choice.others, rest, words, at) : end;
}

function matchOptions(options, rest, words, at) {
  for (let index = 0; index < options.length; index += 1) {
    const end = matchSteps(options[index], 0, rest, words, at);
    if (end !== NO_MATCH) return end;
  }
  return NO_MATCH;
}

function matchGap(gap, rest, words, at) {
  const furthest = Math.min(at + gap.most, words.length);
  for (let next = at; next <= furthest; next += 1) {
    const end = matchSteps(rest.steps, rest.from, rest.after, words, next);
    if (end !== NO_MATCH) return end;
    if (gap.stopsAtNegator && NEGATORS.has(words[next]?.word)) break;
  }
  return NO_MATCH;
}

// `after` holds the steps that follow the enclosing group. Nothing in the notation
// repeats without bound, so the work at one word does not grow with the text.
function matchSteps(steps, from, after, words, start) {
  let at = start;
  for (let index = from; index < steps.length; index += 1) {
    const step = steps[index];
    switch (step.kind) {
      case "word":
        if (words[at]?.word !== step.word) return NO_MATCH;
        at += 1;
        break;
      case "choice":
        return matchChoice(step, { steps, from: index + 1, after }, words, at);
      case "gap":
        return matchGap(step, { steps, from: index + 1, after }, words, at);
      case "ending":
        if (!words[at]?.word.endsWith(step.ending)) return NO_MATCH;
        at += 1;
        break;
      case "not":
        if (matchSteps(step.steps, 0, null, words, at) !== NO_MATCH) {
          return NO_MATCH;
        }
        break;
      case "clauseStart":
        if (!isClauseEdge(words, at, at - 1)) return NO_MATCH;
        break;
      case "clauseEnd":
        if (!isClauseEdge(words, at, at)) return NO_MATCH;
        break;
    }
  }
  return after ? matchSteps(after.steps, after.from, after.after, words, at) : at;
}

function firstWordsOf(steps) {
  const [step, ...rest] = steps;
  if (step?.kind === "word") return [step.word];
  if (step?.kind === "not" || step?.kind === "clauseStart") {
    return firstWordsOf(rest);
  }
  if (step?.kind !== "choice") {
    throw new Error("A pattern must start with a word, a group or a class");
  }
  return [
    ...step.byFirstWord.keys(),
    ...step.others.flatMap((option) => firstWordsOf([...option, ...rest])),
  ];
}

function groupBySentence(words) {
  const sentences = [];
  for (const word of words) (sentences[word.sentence] ??= []).push(word);
  return sentences;
}

/**
 * Builds a search for `rules`, each an object with a `pattern`. The search takes words
 * and returns `{ rule, from, to }` word positions, in order of `from`.
 */
export function createSearch(rules) {
  const byFirstWord = new Map();
  for (const rule of rules) {
    const entry = { rule, steps: parsePattern(rule.pattern) };
    for (const word of new Set(firstWordsOf(entry.steps))) {
      if (!byFirstWord.has(word)) byFirstWord.set(word, []);
      byFirstWord.get(word).push(entry);
    }
  }

  return (words) => {
    const hits = [];
    let offset = 0;
    for (const sentence of groupBySentence(words)) {
      sentence.forEach(({ word }, at) => {
        byFirstWord.get(word)?.forEach(({ rule, steps }) => {
          const end = matchSteps(steps, 0, null, sentence, at);
          if (end !== NO_MATCH) hits.push({ rule, from: offset + at, to: offset + end });
        });
      });
      offset += sentence.length;
    }
    return hits;
  };
}

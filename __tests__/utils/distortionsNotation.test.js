import { CUES } from "../../utils/distortions/cues.js";
import { createSearch } from "../../utils/distortions/matcher.js";
import { parsePattern } from "../../utils/distortions/notation.js";
import { listRules } from "../../utils/distortions/rules.js";
import { WORD_CLASSES } from "../../utils/distortions/wordClasses/index.js";
import { splitIntoWords } from "../../utils/distortions/words.js";

function find(pattern, text) {
  const words = splitIntoWords(text);
  return createSearch([{ pattern }])(words).map(({ from, to }) =>
    text.slice(words[from].start, words[to - 1].end),
  );
}

describe("the pattern notation", () => {
  test.each([
    ["cat | big dog", "a cat, a big dog, a catalogue", ["cat", "big dog"]],
    ["a (red | blue) hat", "a blue hat, a hat", ["a blue hat"]],
    ["hat [stand]", "hat stand hat", ["hat stand", "hat"]],
    ["<a> egg", "an egg", ["an egg"]],
    ["one _ three", "one two three one three", ["one two three"]],
    ["keep *ing", "keep going keep calm", ["keep going"]],
    ["go ~ home", "go 1 2 3 home. go 1 2 3 4 home", ["go 1 2 3 home"]],
    ["go ~~ home", "go 1 2 3 4 home. go not home", ["go 1 2 3 4 home"]],
    ["go ... home", "go not home home. go. home", ["go not home"]],
    ["go !(far | to bed) _", "go far go to bed go to town", ["go to"]],
    ["^ go _", "go up we go down, go on and go in", ["go up", "go on", "go in"]],
    ["_ go $", "we go, you go far and they go", ["we go", "they go"]],
  ])("%s", (pattern, text, expected) => {
    expect(find(pattern, text)).toEqual(expected);
  });

  test.each(["(a | b", "a ]", "a) b", "a !", "<noSuchClass>", "i'm", "Always"])(
    "refuses %s",
    (pattern) => {
      expect(() => parsePattern(pattern)).toThrow();
    },
  );
});

describe("the lists", () => {
  const rules = listRules();
  const sources = [...rules.map(({ pattern }) => pattern), ...Object.values(WORD_CLASSES)];

  test("every after and notAfter names a cue", () => {
    const named = rules.flatMap(({ after, notAfter }) => [after, notAfter]);
    expect(named.filter((cue) => cue && !CUES[cue])).toEqual([]);
  });

  test("every word class is used", () => {
    const all = sources.join(" ");
    expect(Object.keys(WORD_CLASSES).filter((name) => !all.includes(`<${name}>`))).toEqual([]);
  });

  test("no pattern holds a word that is respelt before matching", () => {
    const written = new Set(
      sources
        .join(" ")
        .replace(/<\w+>/g, " ")
        .match(/[a-z0-9]+/g),
    );
    const respelt = [...written].filter((word) => splitIntoWords(`be ${word}`)[1].word !== word);
    expect(respelt).toEqual([]);
  });
});

// In words. A bound keeps the time linear, and stops one kind remark from
// silencing a whole unpunctuated paragraph.
const REACH = 30;

const ENDS_CLAUSE = new Set(["but", "and", "so"]);

// Fast typing has no commas, so a second subject also ends the clause that a cue opens:
// in "even though i try i always fail", only "i try" is conceded.
function leadsUpTo(words, hit, match) {
  if (hit.from >= match.from) return false;
  for (let at = hit.from + 1; at <= match.from; at += 1) {
    const { word, opensClause } = words[at];
    if (opensClause) return false;
    if (at < hit.to) continue;
    const isNewSubject = word === "i" && at > hit.to && words[at - 1].word !== "that";
    const givesReason = word === "because" && at < match.from;
    if (isNewSubject || givesReason || ENDS_CLAUSE.has(word)) return false;
  }
  return true;
}

/** Answers questions about the cues around a match. `cueHits` are in order of position. */
export function readContext(words, cueHits) {
  const hitsByCue = new Map();
  for (const hit of cueHits) {
    if (!hitsByCue.has(hit.rule.cue)) hitsByCue.set(hit.rule.cue, []);
    hitsByCue.get(hit.rule.cue).push(hit);
  }
  const firstInReach = new Map();

  // Matches are asked about in order, so cues that fell out of reach are never read again.
  function hasCue(cue, match, applies) {
    const hits = hitsByCue.get(cue);
    if (!hits) return false;
    let index = firstInReach.get(cue) ?? 0;
    while (index < hits.length && hits[index].to < match.from - REACH) index += 1;
    firstInReach.set(cue, index);
    for (; index < hits.length && hits[index].from < match.to + REACH; index += 1) {
      const hit = hits[index];
      if (applies(hit, words[hit.from].sentence - words[match.from].sentence)) return true;
    }
    return false;
  }

  function isNegated(match) {
    return (
      hasCue("negation", match, (hit) => match.from <= hit.to && leadsUpTo(words, hit, match)) ||
      hasCue("idiom", match, (hit) => hit.from <= match.from && match.from < hit.to) ||
      hasCue("denial", match, (hit) => hit.to <= match.from && leadsUpTo(words, hit, match))
    );
  }

  function isBalanced(match, sentencesAhead) {
    return hasCue("balance", match, (hit, distance) =>
      hit.from >= match.from
        ? distance <= sentencesAhead
        : hit.to <= match.from && leadsUpTo(words, hit, match),
    );
  }

  function isHopeful(match) {
    return hasCue(
      "hope",
      match,
      (hit, distance) => Math.abs(distance) <= 1 && (hit.to <= match.from || hit.from >= match.to),
    );
  }

  function follows(cue, match, sentencesBack) {
    return hasCue(
      cue,
      match,
      (hit, distance) => hit.to <= match.from && distance >= -sentencesBack,
    );
  }

  return function counts(match) {
    const { strength, after, notAfter } = match.rule;
    if (notAfter && follows(notAfter, match, 0)) return false;
    if (after && !follows(after, match, 1)) return false;
    if (isNegated(match)) return false;
    if (isBalanced(match, strength === "phrases" ? 0 : 1)) return false;
    return strength !== "hints" || !isHopeful(match);
  };
}

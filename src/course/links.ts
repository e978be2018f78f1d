import { conceptOf, isLabel } from './keys';
import type { Pack, PackSentence } from './pack';

interface Meaning {
  role: string;
  clause: number;
  content: Set<string>;
  /** Pronouns, prepositions and the like. */
  small: Set<string>;
  labels: Set<string>;
}

function meaningsOf(sentence: PackSentence, words: Pack['words']): Meaning[] {
  const meanings = sentence.phrases.map(({ label, clause }): Meaning => ({
    role: label[0]!,
    clause,
    content: new Set(),
    small: new Set(),
    labels: new Set(),
  }));
  for (const index of sentence.say.tiles) {
    const { phrase, keys, sense } = sentence.tiles[index]!;
    for (const key of (sense ?? keys).map(conceptOf)) {
      const meaning = meanings[phrase]!;
      // One language negates with a word, another with an ending.
      if (key === 'NEGATIVE') meaning.small.add('not');
      else if (isLabel(key)) meaning.labels.add(key);
      else meaning[words[key]?.pos === 'other' ? 'small' : 'content'].add(key);
    }
  }
  return meanings;
}

function shared(one: Set<string>, other: Set<string>): number {
  return [...one].filter((key) => other.has(key)).length;
}

function likeness(one: Meaning, other: Meaning): number {
  const content = shared(one.content, other.content);
  const sameRole = one.role === other.role;
  // "In the morning" and "in the park" share a word but no meaning.
  const smallCounts = content > 0 || sameRole || one.content.size === 0 || other.content.size === 0;
  const small = smallCounts ? shared(one.small, other.small) : 0;
  const grammarOnly = [one, other].some((meaning) => meaning.content.size + meaning.small.size === 0);
  const verbal = [one, other].every((meaning) => 'VXL'.includes(meaning.role));
  const labels = grammarOnly && (sameRole || verbal) ? shared(one.labels, other.labels) : 0;
  return 100 * content + 10 * small + 2 * labels;
}

/** For each phrase of `from`, the phrase of `to` that is most like it. */
function bestMatches(from: Meaning[], to: Meaning[]): (number | undefined)[] {
  const scores = from.map((one) => to.map((other) => likeness(one, other)));
  const clauseScores = new Map<string, number>();
  from.forEach((one, row) =>
    to.forEach((other, column) => {
      const pair = `${one.clause} ${other.clause}`;
      clauseScores.set(pair, (clauseScores.get(pair) ?? 0) + scores[row]![column]!);
    }),
  );
  const matches = from.map((one, row) => {
    const ranks = to.map((other, column) => {
      const score = scores[row]![column]!;
      const clauseScore = clauseScores.get(`${one.clause} ${other.clause}`)!;
      return score && score * 1e6 + clauseScore * 2 + Number(one.role === other.role);
    });
    const best = Math.max(...ranks);
    return best > 0 ? ranks.indexOf(best) : undefined;
  });
  // A helping verb has no twin of its own; it goes with the verb that it helps.
  return matches.map((match, row) => {
    if (match !== undefined || from[row]!.role !== 'V') return match;
    return matches.find(
      (other, at) => other !== undefined && from[at]!.role === 'V' && from[at]!.clause === from[row]!.clause,
    );
  });
}

/** For each target phrase, the source phrases that say the same, in their own order. */
export function linkPhrases(target: PackSentence, source: PackSentence, words: Pack['words']): number[][] {
  const targets = meaningsOf(target, words);
  const sources = meaningsOf(source, words);
  const forward = bestMatches(targets, sources);
  const backward = bestMatches(sources, targets);
  return forward.map((match, phrase) =>
    [...sources.keys()].filter((other) => other === match || (backward[other] === phrase && !forward.includes(other))),
  );
}

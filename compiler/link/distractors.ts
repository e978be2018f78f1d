import { conceptOf, isLabel } from '../../src/course/keys';
import type { Mistake, PackSentence, Tile } from '../../src/course/pack';
import type { Syllabus } from '../read/syllabus';

const MOST_DISTRACTORS = 3;

function letterPairs(text: string): string[] {
  return [...text].map((letter, at, letters) => (letters[at - 1] ?? '') + letter);
}

/** The candidate that is spelled most like the text, else the one in the same place. */
function replacedTile(text: string, place: number, candidates: Tile[]): Tile {
  const pairs = letterPairs(text);
  const likeness = candidates.map((tile) => letterPairs(tile.text).filter((pair) => pairs.includes(pair)).length);
  const best = Math.max(...likeness);
  return candidates[best * 3 >= pairs.length ? likeness.indexOf(best) : Math.min(place, candidates.length - 1)]!;
}

/** The words of the wrong versions that the sentence lacks, as tiles. */
export function distractorsOf(mistakes: Mistake[], tiles: Tile[]): Tile[] {
  const distractors: Tile[] = [];
  for (const { from, to, versions } of mistakes) {
    const span = tiles.slice(from, to);
    for (const { spellings, note } of versions) {
      const gone = span.filter((tile) => !spellings.some(({ text }) => text === tile.text));
      const added = spellings.filter(({ text }) => !span.some((tile) => tile.text === text));
      added.forEach((spelling, at) => {
        if ([...tiles, ...distractors].some((tile) => tile.text === spelling.text)) return;
        const { phrase, keys } =
          gone.length > 0
            ? replacedTile(spelling.text, at, gone)
            : replacedTile(spelling.text, spellings.indexOf(spelling), span);
        distractors.push({ ...spelling, phrase, keys, wrong: note });
      });
    }
  }
  return distractors.slice(0, MOST_DISTRACTORS);
}

/**
 * A distractor is glossed as the tile that it replaces, less the labels of a form that it does not have. Where the
 * course uses its spelling for another word ("in" for "on"), that gloss would be false, so it takes that word's.
 */
export function glossDistractors(sentences: PackSentence[], { concepts }: Syllabus): void {
  const tiles = sentences.flatMap((sentence) => sentence.tiles);
  const distractors = tiles.filter(({ wrong }) => wrong);
  const uses = new Map(distractors.map(({ text }) => [text, new Map<string, number>()]));
  for (const { text, keys, wrong } of tiles) {
    const counts = wrong || keys.includes('PART') ? undefined : uses.get(text);
    counts?.set(keys.join('\n'), (counts.get(keys.join('\n')) ?? 0) + 1);
  }
  const isContent = (key: string): boolean => !isLabel(key) && concepts.get(conceptOf(key))?.pos !== 'other';

  for (const tile of distractors) {
    const core = [tile.keys.filter(isContent), tile.keys.filter((key) => !isLabel(key)), tile.keys].find(
      (keys) => keys.length > 0,
    )!;
    const commonest = [...uses.get(tile.text)!]
      .sort((one, other) => other[1] - one[1])
      .map(([keys]) => keys.split('\n'));
    const sameWord = commonest.find((keys) => core.every((key) => keys.includes(key)));
    const sameKind = commonest.find((keys) => keys.some(isContent) === core.some(isContent));
    tile.keys = sameWord ?? sameKind ?? commonest[0] ?? core;
  }
}

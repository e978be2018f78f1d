import { isLabel } from '../../src/course/keys';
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
        const { phrase, keys, sense } =
          gone.length > 0
            ? replacedTile(spelling.text, at, gone)
            : replacedTile(spelling.text, spellings.indexOf(spelling), span);
        distractors.push({ ...spelling, phrase, keys, sense, wrong: note });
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
  const uses = new Map<string, string[][]>();
  for (const { text, keys, wrong } of tiles) {
    if (!wrong) uses.set(text, [...(uses.get(text) ?? []).slice(0, 30), keys]);
  }
  for (const tile of tiles.filter(({ wrong }) => wrong)) {
    const words = tile.keys.filter((key) => !isLabel(key));
    const content = words.filter((key) => concepts.get(key.replace(/:.*/, ''))?.pos !== 'other');
    const core = [content, words, tile.keys].find((keys) => keys.length > 0)!;
    const known = uses.get(tile.text) ?? [];
    const sameWord = known.find((keys) => core.every((key) => keys.includes(key)));
    tile.keys = sameWord ?? known[0] ?? core;
    if (known.length > 0 && !sameWord) tile.sense = undefined;
  }
}

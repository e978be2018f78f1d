import type { Pack, Tile } from './pack';

const lexicons = new WeakMap<Pack, Map<string, Tile>>();

/** How the course glosses a spelling, for text that has no keys of its own. The tiles in `near` are asked first. */
export function tileSpelled(text: string, pack: Pack, near: Tile[]): Tile | undefined {
  const wanted = text.toLowerCase();
  const nearest = near.find((tile) => tile.text.toLowerCase() === wanted);
  if (nearest) return nearest;
  if (!lexicons.has(pack)) {
    const tiles = Object.values(pack.sentences).flatMap((sentence) => sentence.tiles.filter(({ wrong }) => !wrong));
    lexicons.set(pack, new Map(tiles.reverse().map((tile) => [tile.text.toLowerCase(), tile])));
  }
  return lexicons.get(pack)!.get(wanted);
}

/** Cuts plain text into words. Without spaces, each is the longest spelling that the course knows. */
export function wordsOf(text: string, pack: Pack, near: Tile[]): { written: string; tile?: Tile }[] {
  const find = (written: string): Tile | undefined =>
    tileSpelled(written.replace(/^\p{P}+|[\s\p{P}]+$/gu, ''), pack, near);
  if (pack.language.spaced) return text.split(' ').map((written) => ({ written, tile: find(written) }));
  const words = [];
  for (let letters = text.match(/\P{M}\p{M}*/gu) ?? ([] as string[]); letters.length > 0;) {
    let length = letters.length;
    while (length > 1 && !find(letters.slice(0, length).join(''))) length--;
    const written = letters.slice(0, length).join('');
    words.push({ written, tile: find(written) });
    letters = letters.slice(length);
  }
  return words;
}

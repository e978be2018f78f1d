import type { Language, Order, Tile } from '../../src/course/pack';
import { capitalise } from '../../src/course/writing';
import type { Settings } from '../read/settings';
import { ContentError } from '../read/source';
import { gapWriter } from './marks';
import type { Said } from './say';
import { hideEscapes, plain } from './spelling';

/** Enough for any real sentence; it ends the search among many identical tiles. */
const MOST_STEPS = 20_000;

/** How far an order strays from `say`. Of identical tiles, the one that stays with its neighbours is meant. */
function breaksIn(order: number[], tiles: Tile[]): number {
  return order.reduce((breaks, tile, at) => {
    const previous = order[at - 1];
    if (previous === undefined) return 0;
    return breaks + Number(tile !== previous + 1) + 2 * Number(tiles[tile]!.phrase !== tiles[previous]!.phrase);
  }, 0);
}

function cutIntoTiles(text: string, tiles: Tile[], language: Language): Order {
  let best: Order | undefined;
  let furthest = 0;
  let steps = 0;

  function search(at: number, used: number[], gaps: string[], gap: string): void {
    if (++steps > MOST_STEPS || (best && breaksIn(used, tiles) >= breaksIn(best.tiles, tiles))) return;
    furthest = Math.max(furthest, at);
    if (at === text.length) {
      best = { tiles: used, gaps: [...gaps, gap] };
      return;
    }
    tiles.forEach((tile, index) => {
      const fits =
        text.startsWith(tile.text, at) || (used.length === 0 && text.startsWith(capitalise(tile.text, language), at));
      if (fits && !used.includes(index)) search(at + tile.text.length, [...used, index], [...gaps, gap], '');
    });
    if (gap.length < 8 && /[\p{P}\s]/u.test(text[at]!)) search(at + 1, used, gaps, gap + text[at]);
  }

  search(0, [], [], '');
  if (!best)
    throw new ContentError(`this order does not use the tiles dealt: none is left for "${text.slice(furthest)}"`);
  return best;
}

/** In "[neither] A neither B", the first may be left out whichever noun it stands with. */
function withTwinsInOrder(order: number[], tiles: Tile[]): number[] {
  const left = [...order].sort((one, other) => one - other);
  return order.flatMap((tile) => {
    const { text, phrase } = tiles[tile]!;
    return left.splice(
      left.findIndex((twin) => tiles[twin]!.text === text && tiles[twin]!.phrase === phrase),
      1,
    );
  });
}

/** An `also` entry that is a plain sentence made of the tiles. */
export function parseWrittenOrder(text: string, said: Said, settings: Settings): Order {
  const { language } = settings;
  const glued = hideEscapes(text).replace(/ ?~ ?/g, '');
  const cut = cutIntoTiles(plain(language.spaced ? glued : glued.replaceAll(' ', '')), said.tiles, language);

  const gapOf = gapWriter(settings);
  const gaps = cut.gaps.map((gap, at) => {
    const [left, right] = [at - 1, at].map((side) => said.tiles[cut.tiles[side] ?? -1]);
    const marks = gap.match(/\.{3}|\S/g);
    if (marks) return gapOf(marks, left, right);
    if (!right) return said.say.gaps.at(-1)!;
    return left || cut.gaps.at(-1) ? gap : said.say.gaps[0]!;
  });
  return { tiles: withTwinsInOrder(cut.tiles, said.tiles), gaps };
}

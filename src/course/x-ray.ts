import { isLabel } from './keys';
import type { Language, Order, PackSentence, Tile } from './pack';
import { type Role, roleOf } from './roles';
import type { Route, Sentence } from './route';
import { glossOf, type Phrasebook, whyHere, wordNote } from './wording';
import { writtenTiles } from './writing';

export interface WrittenTile {
  tile: Tile;
  /** With its capital and the punctuation that touches it. */
  written: string;
  spaceAfter: boolean;
}

/** Tiles of one phrase that stand together. An order can split a phrase into several runs. */
export interface Run<T = WrittenTile> {
  phrase: number;
  role: Role;
  clause: number;
  /** Without the punctuation around it. */
  text: string;
  tokens: T[];
}

export interface Token extends WrittenTile {
  gloss: string;
  /** About this word. Without one, its phrase's note explains it. */
  note?: string;
}

export interface ExplainedRun extends Run<Token> {
  sourcePhrases: number[];
  meaning: string;
  why: string;
}

/** Shares a gap between the tiles on its two sides. */
function splitGap(gap: string): { after: string; before: string } {
  const at = gap.includes(' ') ? gap.lastIndexOf(' ') : gap.search(/[\p{Ps}\p{Pi}]*$/u);
  return { after: gap.slice(0, at), before: gap.slice(at).trimStart() };
}

export function runsOf({ tiles, phrases }: PackSentence, order: Order, language: Language): Run[] {
  const texts = writtenTiles(tiles, order, language);
  const runs: Run[] = [];
  order.tiles.forEach((index, at) => {
    const tile = tiles[index]!;
    const [left, right] = [order.gaps[at]!, order.gaps[at + 1]!];
    const before = at === 0 ? left : splitGap(left).before;
    const after = at === order.tiles.length - 1 ? right : splitGap(right).after;
    const token = { tile, written: before + texts[at] + after, spaceAfter: right.includes(' ') };
    const run = runs.at(-1);
    if (run?.phrase === tile.phrase) {
      run.text += left + texts[at];
      run.tokens.push(token);
    } else {
      const { label, clause } = phrases[tile.phrase]!;
      runs.push({ phrase: tile.phrase, role: roleOf(label), clause, text: texts[at]!, tokens: [token] });
    }
  });
  return runs;
}

function meaningOf(phrases: number[], { tiles, say }: PackSentence): string {
  const said = say.tiles.filter((tile) => phrases.includes(tiles[tile]!.phrase));
  return said
    .map((tile, at) => (at === 0 ? '' : said[at - 1] === tile - 1 ? say.gaps[tile] : ' … ') + tiles[tile]!.text)
    .join('');
}

/** Each part of a sentence in one of its accepted orders: what it is, what it means and why it stands there. */
export function xRay(route: Route, sentence: Sentence, order: Order, t: Phrasebook): ExplainedRun[] {
  return runsOf(sentence.target, order, route.target.language).map((run) => {
    const sourcePhrases = sentence.links[run.phrase]!;
    const sourceKeys = sentence.source.tiles.flatMap(({ phrase, keys, wrong }) =>
      !wrong && sourcePhrases.includes(phrase) ? keys : [],
    );
    const tokens = run.tokens.map((token) => ({
      ...token,
      gloss: glossOf(route, token.tile, t, sourceKeys),
      note: token.tile.note && wordNote(route, token.tile.note),
    }));
    // "I" has a line to a verb whose ending says it, but does not mean that verb.
    const isEnding =
      run.role !== 'verb' &&
      sourcePhrases.every((phrase) => sentence.source.phrases[phrase]!.label.startsWith('V')) &&
      tokens.every(({ tile }) => tile.keys.every((key) => isLabel(key) || route.target.words[key]?.pos === 'other'));
    return {
      ...run,
      tokens,
      sourcePhrases,
      meaning: (!isEnding && meaningOf(sourcePhrases, sentence.source)) || tokens.map(({ gloss }) => gloss).join(' + '),
      why: whyHere(route, sentence.target, order, run.phrase, t),
    };
  });
}

/** A run with its punctuation, and the space after it. */
export function writtenRun({ tokens }: Run): string {
  return tokens.map(({ written, spaceAfter }) => written + (spaceAfter ? ' ' : '')).join('');
}

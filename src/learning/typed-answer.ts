import { isLabel } from '../course/keys';
import type { Language, Order, Pack, Spelling, Tile } from '../course/pack';
import type { Sentence } from '../course/route';
import { fold, withoutAccents } from './folding';

export const LONGEST_TYPED_ANSWER = 400;
/** Ends the search among many short tiles that fit the same letters. */
const MOST_STEPS = 5000;

export type TypedAnswer =
  /** The tiles that the text spells, and those of them that were typed without their accents. */
  | { kind: 'tiles'; tiles: number[]; unaccented: number[] }
  /** Without its accent, the word is another form that the course uses. */
  | { kind: 'other-form'; typed: string; tile: number }
  /** Not a tile, so perhaps a fair synonym. */
  | { kind: 'other-word'; typed: string };

/** The ways to type one tile: as written, and by its readings. */
interface Forms {
  exact: string[];
  loose: string[];
}

/** Readings are written with long vowels in several ways, and learners type them all. */
function looseReading(reading: string): string[] {
  const folded = fold(reading);
  const doubled = folded.normalize('NFD').replace(/([aeiou])\u0304/g, '$1$1');
  const short = withoutAccents(folded).replace(/([aeiou])\1/g, '$1');
  return [withoutAccents(folded), withoutAccents(doubled), short, short.replaceAll('ou', 'o')];
}

/** Three kana are typed on a keyboard as they are spelled, not as they sound. */
const AS_SPELLED = new Map([
  ['は', 'ha'],
  ['へ', 'he'],
  ['を', 'wo'],
]);

function formsOf({ text, reading, kana }: Spelling, language: Language): Forms {
  const written = fold(text, language);
  const readings = [fold(kana ?? ''), AS_SPELLED.get(text) ?? '', ...(reading ? looseReading(reading) : [])];
  // A Turkish "I" typed for "İ" folds to "ı", which is only an accent away.
  return { exact: [written], loose: [...new Set([withoutAccents(written), ...readings])].filter(Boolean) };
}

function spells(text: string, tiles: number[], forms: string[][]): boolean {
  const [tile, ...rest] = tiles;
  if (tile === undefined) return text === '';
  return forms[tile]!.some((form) => text.startsWith(form) && spells(text.slice(form.length), rest, forms));
}

function findOrder(text: string, { orders }: Sentence, forms: string[][]): Order | undefined {
  return orders.find((order) => spells(text, order.tiles, forms));
}

/** Whether the text is an accepted answer, letter for letter. */
export function isAccepted(text: string, sentence: Sentence, language: Language): boolean {
  const forms = sentence.target.tiles.map((tile) => formsOf(tile, language).exact);
  return findOrder(fold(text, language), sentence, forms) !== undefined;
}

/** Cuts the text into tiles in any order, or says how far it could. */
function cut(text: string, forms: string[][]): { tiles?: number[]; reached: number } {
  let reached = 0;
  let steps = 0;
  function search(at: number, used: number[]): number[] | undefined {
    reached = Math.max(reached, at);
    if (at === text.length) return used;
    // A word typed twice is still one of the tiles, but unused ones come first.
    const candidates = [...forms.keys()].sort(
      (one, other) => Number(used.includes(one)) - Number(used.includes(other)),
    );
    for (const tile of candidates) {
      for (const form of forms[tile]!) {
        const found =
          form && text.startsWith(form, at) && ++steps < MOST_STEPS && search(at + form.length, [...used, tile]);
        if (found) return found;
      }
    }
    return undefined;
  }
  const tiles = search(0, []);
  return { tiles, reached };
}

function usesForm(form: string, { sentences, words, language }: Pack): boolean {
  const isForm = ({ text }: Spelling): boolean => text.length === form.length && fold(text, language) === form;
  // A distractor may be a misspelling made on purpose, which is no form of anything.
  const isReal = (tile: Tile): boolean =>
    !tile.wrong || tile.keys.some((key) => !isLabel(key) && words[key]?.pos === 'verb');
  return Object.values(sentences).some(({ tiles }) => tiles.some((tile) => isForm(tile) && isReal(tile)));
}

/** Looks at each tile of an answer that is right but for its accents. */
function judgeAccents(folded: string, tiles: number[], forms: Forms[], pack: Pack): TypedAnswer {
  const unaccented: number[] = [];
  const loose = forms.map((each) => each.loose);
  let rest = folded;
  for (const [at, tile] of tiles.entries()) {
    let length = 1;
    const fits = (): boolean =>
      loose[tile]!.includes(withoutAccents(rest.slice(0, length))) &&
      spells(withoutAccents(rest.slice(length)), tiles.slice(at + 1), loose);
    while (length < rest.length && !fits()) length++;
    const typed = rest.slice(0, length);
    rest = rest.slice(length);
    const [written = ''] = forms[tile]!.exact;
    if (typed === written || withoutAccents(typed) !== withoutAccents(written)) continue;
    if (forms.some(({ exact }) => exact.includes(typed)) || usesForm(typed, pack))
      return { kind: 'other-form', typed, tile };
    unaccented.push(tile);
  }
  return { kind: 'tiles', tiles, unaccented };
}

/** Reads a typed answer as the sentence's tiles, so that it is checked as a built one is. */
export function readTypedAnswer(text: string, sentence: Sentence, pack: Pack): TypedAnswer {
  const { language } = pack;
  const forms = sentence.target.tiles.map((tile) => formsOf(tile, language));
  const [exact, loose] = [forms.map((each) => each.exact), forms.map((each) => each.loose)];
  const folded = fold(text, language);
  const bare = withoutAccents(folded);

  const right = findOrder(folded, sentence, exact);
  if (right) return { kind: 'tiles', tiles: right.tiles, unaccented: [] };
  const nearlyRight = findOrder(bare, sentence, loose);
  if (nearlyRight) return judgeAccents(folded, nearlyRight.tiles, forms, pack);

  const { tiles, reached } = cut(bare, loose);
  if (tiles) return { kind: 'tiles', tiles: cut(folded, exact).tiles ?? tiles, unaccented: [] };
  let end = 0;
  const word = text.split(/\s+/).find((each) => (end += withoutAccents(fold(each, language)).length) > reached) ?? text;
  return { kind: 'other-word', typed: language.spaced ? word.replace(/^\p{P}+|\p{P}+$/gu, '') : bare.slice(reached) };
}

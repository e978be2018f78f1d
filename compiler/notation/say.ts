import { conceptOf } from '../../src/course/keys';
import type { NoteRef, Order, Tile } from '../../src/course/pack';
import type { Settings } from '../read/settings';
import { ContentError } from '../read/source';
import { type Label, parseLabel } from './label';
import { gapWriter } from './marks';
import { hideEscapes, isMark, parseNoteRef, parseSpelling, plain, tokensOf } from './spelling';

const MOST_TILES = 48;

export interface SaidPhrase extends Label {
  note?: NoteRef;
}

export interface Said {
  /** In the order said, then the second spellings. */
  tiles: Tile[];
  phrases: SaidPhrase[];
  say: Order;
}

function parseKeys(text: string): string[] {
  return text.split('+').map((key) => {
    if (!/^(?:[A-Z][A-Z0-9_]*|[a-z][a-z0-9-]*(?::[^:{}=]+)?)$/.test(key))
      throw new ContentError(`"${key}" is not a key`);
    return key.replace(/:.*/, plain);
  });
}

/** A tile in each of its spellings. */
function parseTile(token: string, phrase: number, optional: number | undefined): Tile[] {
  const [, spellings, keys, sense, note] = /^([^=@]+)=([^>@]+)(?:>([^>@]+))?(@.+)?$/.exec(token) ?? [];
  if (!spellings || !keys) throw new ContentError(`"${plain(token)}" is not a tile; write text=key`);
  return spellings.split('/').map((spelling) => ({
    ...parseSpelling(spelling),
    phrase,
    optional,
    keys: parseKeys(keys),
    sense: sense === undefined ? undefined : parseKeys(sense).map(conceptOf),
    note: note === undefined ? undefined : parseNoteRef(note),
  }));
}

function parsePhraseStart(token: string, earlier: SaidPhrase[]): SaidPhrase {
  const [name = '', note] = token.split(/@(.*)/);
  const label = parseLabel(name);
  if (!label) throw new ContentError(`unknown label "${name}"; a phrase opens with one such as S, V2 or Ob`);
  if (earlier.some((phrase) => phrase.name === name)) throw new ContentError(`the label ${name} is used twice`);
  return { ...label, note: note === undefined ? undefined : parseNoteRef(note) };
}

export function parseSay(text: string, settings: Settings): Said {
  const tokens = tokensOf(
    hideEscapes(text)
      .replace(/ +@/g, '@')
      .replace(/[[\]|]/g, ' $& '),
  );
  const gapOf = gapWriter(settings);
  const phrases: SaidPhrase[] = [];
  const tiles: Tile[] = [];
  const secondSpellings: Tile[] = [];
  const gaps: string[] = [];
  let marks: string[] = [];
  let needsLabel = true;
  let groups = 0;
  let optional: number | undefined;

  for (const token of tokens) {
    if (token === '|') {
      needsLabel = true;
    } else if (token === '[' || token === ']') {
      if ((token === '[') === (optional !== undefined)) throw new ContentError('[ and ] come in pairs and do not nest');
      optional = token === '[' ? groups++ : undefined;
    } else if (isMark(token)) {
      marks.push(token);
    } else if (needsLabel) {
      phrases.push(parsePhraseStart(token, phrases));
      needsLabel = false;
    } else {
      const [tile, ...others] = parseTile(token, phrases.length - 1, optional);
      gaps.push(gapOf(marks, tiles.at(-1), tile));
      tiles.push(tile!);
      secondSpellings.push(...others);
      marks = [];
    }
  }
  gaps.push(gapOf(marks, tiles.at(-1), undefined));

  if (optional !== undefined) throw new ContentError('a [ is not closed');
  if (tiles.length + secondSpellings.length > MOST_TILES)
    throw new ContentError(`a sentence has at most ${MOST_TILES} tiles`);
  if (tiles.every((tile) => tile.optional !== undefined))
    throw new ContentError('the sentence needs a tile that stays');
  const empty = phrases.find((_, at) => !tiles.some((tile) => tile.phrase === at));
  if (empty) throw new ContentError(`the phrase ${empty.name} has no tile`);
  return { tiles: [...tiles, ...secondSpellings], phrases, say: { tiles: [...tiles.keys()], gaps } };
}

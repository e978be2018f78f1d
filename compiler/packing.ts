import { conceptOf } from '../src/course/keys';
import type { NoteRef, Pack, PackSentence, Spelling, Tile } from '../src/course/pack';
import {
  GAP_SEPARATOR,
  type Outline,
  type Packed,
  type PackedForm,
  type PackedSentence,
  type PackedSpelling,
  type PackedVersion,
} from '../src/course/packed';

/** JSON would write the missing values at the end as nulls. */
function trimmed<T extends unknown[]>(fields: [...T]): T {
  return fields.slice(0, fields.findLastIndex((field) => field !== undefined) + 1) as T;
}

function packSpelling({ text, reading, glue, kana }: Spelling): PackedSpelling {
  return trimmed([text, reading, glue, kana]);
}

export function outlineOf({ units, sentences, words, labels, notes }: Pack): Outline {
  return {
    units: units.map(({ id, level, order, storyIds, patterns }) => ({
      id,
      level,
      order,
      storyIds,
      patterns: patterns.map((pattern) => ({ id: pattern.id, sentenceIds: pattern.sentenceIds })),
    })),
    sentences: Object.entries(sentences).map(([id, { context }]) => trimmed([id, context])),
    concepts: Object.keys(words)
      .filter((id) => id === conceptOf(id))
      .map((id) => [id, words[id]!.pos]),
    labels: Object.keys(labels),
    notes: Object.entries(notes).map(([id, { args, claim }]) => [id, { args, claim }]),
  };
}

function lexiconOf(
  { labels, words, sentences }: Pack,
  keyOf: (key: string) => number,
): { lexicon: Packed['lexicon']; formOf: (tile: Tile) => number } {
  const lexicon = [...Object.values(labels).map((text) => ({ text })), ...Object.values(words)].map(
    (word): PackedForm[] => [[packSpelling(word)]],
  );
  const seen = lexicon.map(([form]) => [JSON.stringify(form)]);
  const places = new Map<Tile, number>();
  for (const tile of Object.values(sentences).flatMap(({ tiles }) => tiles)) {
    const [key = 0, ...more] = tile.keys.map(keyOf);
    const form: PackedForm = trimmed([
      packSpelling(tile),
      more.length > 0 || tile.sense ? more : undefined,
      tile.sense?.map(keyOf),
    ]);
    const json = JSON.stringify(form);
    if (!seen[key]!.includes(json)) {
      seen[key]!.push(json);
      lexicon[key]!.push(form);
    }
    places.set(tile, seen[key]!.indexOf(json));
  }
  let count = 0;
  const starts = lexicon.map(({ length }) => (count += length) - length);
  return { lexicon, formOf: (tile) => starts[keyOf(tile.keys[0]!)]! + places.get(tile)! };
}

/** The reverse of `unpack`. */
export function packUp(pack: Pack): Packed {
  const keys = new Map([...Object.keys(pack.labels), ...Object.keys(pack.words)].map((key, at) => [key, at]));
  const keyOf = (key: string): number => keys.get(key)!;
  const { lexicon, formOf } = lexiconOf(pack, keyOf);
  const noteNumbers = new Map(Object.keys(pack.notes).map((id, at) => [id, at]));
  const parts: unknown[] = [];
  const partNumbers = new Map<string, number>();

  function partOf(value: unknown): number {
    const json = JSON.stringify(value);
    if (!partNumbers.has(json)) partNumbers.set(json, parts.push(value) - 1);
    return partNumbers.get(json)!;
  }

  function noteOf({ id, args = [] }: NoteRef): number {
    return partOf([noteNumbers.get(id), ...args]);
  }

  function packSentence({
    tiles,
    say,
    phrases,
    clauses,
    arrangements,
    mistakes,
    written,
    notes,
  }: PackSentence): PackedSentence {
    const spellingOrTile = (spelling: Spelling): number | PackedSpelling => {
      const twin = tiles.findIndex(
        (tile) => tile.text === spelling.text && packSpelling(tile).join() === packSpelling(spelling).join(),
      );
      return twin < 0 ? packSpelling(spelling) : twin;
    };
    return trimmed<PackedSentence>([
      tiles.map(formOf),
      tiles.map(({ phrase }) => phrase),
      say.gaps.join(GAP_SEPARATOR),
      phrases.map(({ label, clause, rules, note }) => partOf(trimmed([label, clause, rules, note && noteOf(note)]))),
      clauses.map(partOf),
      tiles
        .map(({ note, wrong, optional }, at) => trimmed([at, note && noteOf(note), wrong && noteOf(wrong), optional]))
        .filter(({ length }) => length > 1),
      arrangements,
      mistakes?.map(({ from, to, versions }) => [
        from,
        to,
        ...versions.map(({ spellings, gaps, note }): PackedVersion => [
          spellings.map(spellingOrTile),
          partOf(gaps),
          noteOf(note),
        ]),
      ]),
      written?.map((order) => [order.tiles, order.gaps.join(GAP_SEPARATOR)]),
      notes?.map(noteOf),
    ]);
  }

  return {
    language: pack.language,
    languageNames: pack.languageNames,
    ui: pack.ui,
    notes: Object.values(pack.notes).map(({ text }) => text),
    units: pack.units.map(({ title, patterns, questions, wordIds }) => [
      title,
      patterns.map(({ name, shapes, notes, forms }) => [
        name,
        shapes.map((shape) => shape.map(partOf)),
        notes.map(noteOf),
        forms,
      ]),
      questions.map(({ text, answers }) => [text, ...answers]),
      wordIds.map(keyOf),
    ]),
    parts,
    lexicon,
    namedForms: Object.keys(pack.words)
      .filter((id) => id !== conceptOf(id))
      .map((id) => keyOf(conceptOf(id))),
    ruleLists: pack.ruleLists.map((list) => list.map(noteOf)),
    sentences: Object.values(pack.sentences).map(packSentence),
  };
}

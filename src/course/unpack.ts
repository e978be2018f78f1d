import type { Clause, NoteRef, Pack, PackSentence, PackUnit, Phrase, ShapePart, Spelling, Tile } from './pack';
import {
  GAP_SEPARATOR,
  type Outline,
  type Packed,
  type PackedNoteRef,
  type PackedSentence,
  type PackedSpelling,
} from './packed';

function spellingOf([text, reading, glue, kana]: PackedSpelling): Spelling {
  return { text, reading: reading ?? undefined, glue: glue ?? undefined, kana };
}

function lazily<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}

/** Words and sentences are unpacked when they are first asked for, since a start needs almost none. */
export function unpack(packed: Packed, outline: Outline): Pack {
  const { language, languageNames, ui, lexicon, parts } = packed;
  const wordAt = (key: number): Spelling => spellingOf(lexicon[key]![0]![0]);
  const keys = outline.labels.concat(outline.concepts.map((concept) => concept[0]));
  const conceptKeys = [...keys.keys(), ...packed.namedForms];
  for (const concept of packed.namedForms) keys.push(`${keys[concept]}:${wordAt(keys.length).text}`);

  const keyAt = (key: number): string => keys[key]!;
  const forms = lazily(() => lexicon.flatMap((group, key) => group.map((form) => ({ key, form }))));
  const words = lazily(() => {
    const all: Pack['words'] = {};
    const first = outline.labels.length;
    for (let key = first; key < keys.length; key++) {
      all[keyAt(key)] = Object.assign(wordAt(key), { pos: outline.concepts[conceptKeys[key]! - first]![1] });
    }
    return all;
  });

  function noteAt(part: number): NoteRef {
    const [note, ...args] = parts[part] as PackedNoteRef;
    return { id: outline.notes[note]![0], args: args.length > 0 ? args : undefined };
  }

  function maybeNoteAt(part: number | null | undefined): NoteRef | undefined {
    return typeof part === 'number' ? noteAt(part) : undefined;
  }

  function sentenceOf(fields: PackedSentence, context: PackSentence['context']): PackSentence {
    const [tileForms, phraseOfTile, gaps, phrases, clauses, details = [], arrangements, mistakes, written, notes] =
      fields;
    const spellingAt = (tile: number): Spelling => spellingOf(forms()[tileForms[tile]!]!.form[0]);
    const tiles = tileForms.map((at, tile): Tile => {
      const { key, form } = forms()[at]!;
      return Object.assign(spellingAt(tile), {
        phrase: phraseOfTile[tile]!,
        keys: [key].concat(form[1] ?? []).map(keyAt),
        sense: form[2]?.map(keyAt),
      });
    });
    for (const [tile, note, wrong, optional] of details)
      Object.assign(tiles[tile]!, { note: maybeNoteAt(note), wrong: maybeNoteAt(wrong), optional });
    const sayGaps = gaps.split(GAP_SEPARATOR);
    return {
      tiles,
      context,
      say: { tiles: sayGaps.slice(1).map((_, tile) => tile), gaps: sayGaps },
      phrases: phrases.map((part): Phrase => {
        const [label, clause, rules, note] = parts[part] as [string, number, number, number?];
        return { label, clause, rules, note: maybeNoteAt(note) };
      }),
      clauses: clauses.map((part) => parts[part] as Clause),
      arrangements: arrangements ?? undefined,
      written: written?.map((order) => ({ tiles: order[0], gaps: order[1].split(GAP_SEPARATOR) })),
      notes: notes?.map(noteAt),
      mistakes: mistakes?.map(([from, to, ...versions]) => ({
        from,
        to,
        versions: versions.map(([spellings, between, note]) => ({
          spellings: spellings.map((each) => (typeof each === 'number' ? spellingAt(each) : spellingOf(each))),
          gaps: parts[between] as string[],
          note: noteAt(note),
        })),
      })),
    };
  }

  const sentences = lazily(() => {
    const all: Pack['sentences'] = {};
    outline.sentences.forEach((entry, at) =>
      Object.defineProperty(all, entry[0], {
        enumerable: true,
        get: lazily(() => sentenceOf(packed.sentences[at]!, entry[1])),
      }),
    );
    return all;
  });

  const units = outline.units.map((unit, at): PackUnit => {
    const [title, cards, questions, taught] = packed.units[at]!;
    return {
      ...unit,
      title,
      wordIds: taught.map(keyAt),
      questions: questions.map(([text = '', ...answers]) => ({ text, answers })),
      patterns: cards.map(([name, shapes, notes, cardForms], card) => ({
        ...unit.patterns[card]!,
        name,
        shapes: shapes.map((shape) => shape.map((part) => parts[part] as ShapePart)),
        notes: notes.map(noteAt),
        forms: cardForms,
      })),
    };
  });

  return {
    language,
    languageNames,
    ui,
    units,
    get sentences(): Pack['sentences'] {
      return sentences();
    },
    get words(): Pack['words'] {
      return words();
    },
    labels: Object.fromEntries(outline.labels.map((label, key) => [label, wordAt(key).text])),
    notes: Object.fromEntries(outline.notes.map(([id, note], at) => [id, { ...note, text: packed.notes[at]! }])),
    ruleLists: packed.ruleLists.map((list) => list.map(noteAt)),
  };
}

import type { Arrangement, Context, Pack, PackNote, PackPattern, PackUnit, PartOfSpeech, Spelling } from './pack';

/** What is the same in every language. It ships once, and packs follow its order. */
export interface Outline {
  units: (Pick<PackUnit, 'id' | 'level' | 'order' | 'storyIds'> & {
    patterns: Pick<PackPattern, 'id' | 'sentenceIds'>[];
  })[];
  sentences: [id: string, context?: Context][];
  concepts: [key: string, pos: PartOfSpeech][];
  labels: string[];
  notes: [id: string, note: Omit<PackNote, 'text'>][];
}

/** An index into the outline's labels, then its concepts, then the pack's named forms. */
type Key = number;
/** An index into the pack's `parts`. */
type Part = number;
type Maybe<T> = T | null;

export type PackedSpelling = [text: string, reading?: Maybe<string>, glue?: Maybe<Spelling['glue']>, kana?: string];
export type PackedForm = [spelling: PackedSpelling, moreKeys?: Key[], sense?: Key[]];
export type PackedNoteRef = [note: number, ...args: string[]];
/** A number stands for that tile of the sentence. */
export type PackedVersion = [spellings: (number | PackedSpelling)[], gaps: Part, note: Part];

export type PackedSentence = [
  forms: number[],
  phraseOfTile: number[],
  gaps: string,
  phrases: Part[],
  clauses: Part[],
  details?: [tile: number, note?: Maybe<Part>, wrong?: Maybe<Part>, optional?: number][],
  arrangements?: Maybe<Arrangement[]>,
  mistakes?: Maybe<[from: number, to: number, ...versions: PackedVersion[]][]>,
  written?: Maybe<[tiles: number[], gaps: string][]>,
  notes?: Part[],
];

export type PackedCard = [name: string, shapes: Part[][], notes: Part[], forms: string[]];

/** Stands between an order's gaps. */
export const GAP_SEPARATOR = '|';

/** A pack as it ships: a third of the size, and so read in a third of the time. */
export interface Packed extends Pick<Pack, 'language' | 'languageNames' | 'ui'> {
  notes: string[];
  /** The concept of each further dictionary form that the language names. */
  namedForms: Key[];
  /** For each key: its word or label, then the tiles whose first key it is. Sentences count through all of them. */
  lexicon: PackedForm[][];
  /** Values that many sentences share. */
  parts: unknown[];
  ruleLists: Part[][];
  units: [title: string, cards: PackedCard[], questions: string[][], words: Key[]][];
  sentences: PackedSentence[];
}

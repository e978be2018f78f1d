import type { Level } from './levels';

/** What the app knows of a language before its pack is read. */
export interface LanguageEntry {
  code: string;
  nativeName: string;
  englishName: string;
  tag: string;
  rtl: boolean;
  spellChecked: boolean;
}

export interface Language extends LanguageEntry {
  spaced: boolean;
  capitals: 'standard' | 'turkish' | 'dutch' | 'none';
  quotes: [string, string];
  hasReadings: boolean;
  /** How many independent model reviews it has had. */
  reviews: number;
}

export interface NoteRef {
  id: string;
  args?: string[];
}

export type Position =
  | { is: 'first' | 'second' | 'last' | 'clause-before' | 'clause-after' }
  | { is: 'before' | 'after' | 'just-before' | 'just-after' | 'next-to'; labels: string[] };

export const CLAUSE_TRAITS = [
  'main',
  'sub',
  'relative',
  'content',
  'adverbial',
  'statement',
  'question',
  'yes-no',
  'open-question',
  'command',
  'negated',
  'subjectless',
] as const;

export type ClauseTrait = (typeof CLAUSE_TRAITS)[number];

export interface Claim {
  positions: Position[];
  when: ClauseTrait[];
}

export interface PackNote {
  text: string;
  args?: ('word' | 'label')[];
  claim?: Claim;
}

export interface Spelling {
  text: string;
  /** The sides on which it is written without a space. */
  glue?: 'before' | 'after' | 'both';
  reading?: string;
  /** The reading as authored, where the one shown is derived from it. */
  kana?: string;
}

export interface Tile extends Spelling {
  phrase: number;
  /** Word ids and grammar labels. */
  keys: string[];
  /** What the tile means here, where `keys` is literal. */
  sense?: string[];
  /** Tiles with the same number may be left out, together. */
  optional?: number;
  note?: NoteRef;
  /** On a distractor: why it is wrong. */
  wrong?: NoteRef;
}

export interface Phrase {
  /** Without its clause digit: `V`, `Ob`. */
  label: string;
  clause: number;
  note?: NoteRef;
  /** An index into the pack's `ruleLists`. */
  rules: number;
}

export interface Clause {
  traits: ClauseTrait[];
  /** Absent on a main clause. */
  parent?: number;
  /** The label that it fills in its parent. */
  job?: string;
  /** The phrase that it describes. */
  describes?: number;
}

/** Tiles in sequence. `gaps` is the spacing and punctuation before each tile, and after the last. */
export interface Order {
  tiles: number[];
  gaps: string[];
}

/** Many orders in little space: a phrase, a gap, a sequence, any order of the parts, or one of them. */
export type Arrangement = number | string | Arrangement[] | { any: Arrangement[] } | { one: Arrangement[] };

export interface Version {
  spellings: Spelling[];
  /** What stands between the spellings. */
  gaps: string[];
  note: NoteRef;
}

export interface Mistake {
  from: number;
  to: number;
  versions: Version[];
}

/** People in a context who are not in the cast. */
export const STRANGERS = ['a-man', 'a-woman', 'men', 'women', 'a-group'] as const;

export interface Context {
  by?: string[];
  to?: string[];
  about?: string[];
  tone?: 'familiar' | 'polite';
  we?: 'inclusive' | 'exclusive';
}

export interface PackSentence {
  /** The tiles of `say` in its order, then second spellings and distractors. */
  tiles: Tile[];
  phrases: Phrase[];
  clauses: Clause[];
  say: Order;
  written?: Order[];
  arrangements?: Arrangement[];
  mistakes?: Mistake[];
  notes?: NoteRef[];
  context?: Context;
}

export const PARTS_OF_SPEECH = ['noun', 'verb', 'adj', 'adv', 'other', 'name', 'female-name', 'male-name'] as const;

export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export interface PackWord extends Spelling {
  pos: PartOfSpeech;
}

/** A slot of a pattern's shape, a word of the language, or both (`V+ば`). */
export interface ShapePart {
  label?: string;
  text?: string;
}

export interface PackPattern {
  id: string;
  name: string;
  shapes: ShapePart[][];
  notes: NoteRef[];
  forms: string[];
  sentenceIds: string[];
}

export interface Question {
  text: string;
  /** The right answer comes first. */
  answers: string[];
}

export interface PackUnit {
  id: string;
  level: Level;
  order: number;
  title: string;
  patterns: PackPattern[];
  storyIds: string[];
  questions: Question[];
  wordIds: string[];
}

/** One language, compiled. Any two packs make a route. */
export interface Pack {
  language: Language;
  languageNames: Record<string, string>;
  ui: Record<string, string>;
  units: PackUnit[];
  sentences: Record<string, PackSentence>;
  /** By word id: a concept, or `concept:form` where a sentence uses another dictionary form for it. */
  words: Record<string, PackWord>;
  labels: Record<string, string>;
  notes: Record<string, PackNote>;
  ruleLists: NoteRef[][];
}

export const RESULTS = ['correct', 'hinted', 'wrong'] as const;

/** `correct` is a clean answer: the first check, with no hint. */
export type Result = (typeof RESULTS)[number];

/** An answer that the learner objected to counts neither for nor against them. */
export type Outcome = Result | 'objected';

export interface Answer {
  sentenceId: string;
  outcome: Outcome;
  hintsUsed: number;
  checks: number;
}

export interface Attempt {
  sentenceId: string;
  at: number;
  hintsUsed: number;
  checks: number;
  correct: boolean;
}

export interface ReviewItem {
  box: number;
  dueAt: number;
  lapses: number;
  lastResult: Result;
  /** Counts the item's changes. A clock can be set back, so it cannot say which copy of a word is the latest. */
  revision: number;
}

/** A unit being played. Its steps follow from the seed, so only the place and the results are kept. */
export interface UnitRun {
  seed: number;
  step: number;
  /** How many times the unit review has been offered again. */
  round: number;
  /** The pairs already taken off the match round on screen. */
  matched: string[];
  results: Record<string, Result>;
}

/**
 * All that one answer can change, so that it is saved in one write. A sentence's answer also counts for words that
 * other units taught, so a word can have copies in several records.
 */
export interface UnitRecord {
  completedAt: number | null;
  bestAccuracy: number;
  /** Of the run that ended last, passed or not. */
  lastAccuracy: number;
  run: UnitRun | null;
  sentences: Record<string, ReviewItem>;
  words: Record<string, ReviewItem>;
  attempts: Attempt[];
}

/** A route's records, by unit id. */
export type Progress = Record<string, UnitRecord>;

export const NEW_RECORD: UnitRecord = {
  completedAt: null,
  bestAccuracy: 0,
  lastAccuracy: 0,
  run: null,
  sentences: {},
  words: {},
  attempts: [],
};

export function unitIdOf(sentenceId: string): string {
  return sentenceId.slice(0, sentenceId.indexOf('/'));
}

export function sentenceItem(progress: Progress, id: string): ReviewItem | undefined {
  return progress[unitIdOf(id)]?.sentences[id];
}

function later(one: ReviewItem | undefined, other: ReviewItem | undefined): ReviewItem | undefined {
  return (other?.revision ?? 0) > (one?.revision ?? 0) ? other : one;
}

export function wordItem(progress: Progress, id: string): ReviewItem | undefined {
  return Object.values(progress).reduce<ReviewItem | undefined>((item, { words }) => later(item, words[id]), undefined);
}

export function wordItems(progress: Progress): Map<string, ReviewItem> {
  const items = new Map<string, ReviewItem>();
  for (const { words } of Object.values(progress)) {
    for (const id in words) items.set(id, later(items.get(id), words[id])!);
  }
  return items;
}

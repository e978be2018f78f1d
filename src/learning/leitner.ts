import type { Result, ReviewItem } from './progress';

export const DAY = 24 * 60 * 60 * 1000;
export const TOP_BOX = 5;
export const MASTERED_BOX = 3;

export type Setting = 'unit' | 'review';

export function isDue(item: ReviewItem | undefined, now: number): boolean {
  return item !== undefined && item.dueAt <= now;
}

/** An item after an answer. One that is new enters as if it were due in box 0. */
export function schedule(item: ReviewItem | undefined, result: Result, setting: Setting, now: number): ReviewItem {
  const { box = 0, lapses = 0, revision = 0 } = item ?? {};
  const answered = { lastResult: result, revision: revision + 1 };
  if (result === 'wrong')
    return { box: 0, dueAt: setting === 'unit' ? now : now + DAY, lapses: lapses + 1, ...answered };
  // Recalling what was seen a moment ago proves nothing, so replaying a unit raises nothing.
  if (item && (!isDue(item, now) || (setting === 'unit' && item.lastResult === 'wrong'))) return item;
  const next = result === 'correct' ? Math.min(box + 1, TOP_BOX) : box;
  return { box: next, dueAt: now + 2 ** next * DAY, lapses, ...answered };
}

import { NEW_RECORD, type Progress, type ReviewItem, unitIdOf, type UnitRecord } from '../../src/learning/progress';

export function item(box: number, dueAt: number, more: Partial<ReviewItem> = {}): ReviewItem {
  return { box, dueAt, lapses: 0, lastResult: 'correct', revision: 1, ...more };
}

/** Progress in which each of these sentences has the review item that `itemOf` gives it. */
export function progressWith(
  sentenceIds: string[],
  itemOf: (at: number) => ReviewItem,
  record: Partial<UnitRecord> = {},
): Progress {
  const progress: Progress = {};
  sentenceIds.forEach((id, at) => {
    const unit = (progress[unitIdOf(id)] ??= { ...NEW_RECORD, sentences: {}, ...record });
    unit.sentences[id] = itemOf(at);
  });
  return progress;
}

import { NEW_RECORD, unitIdOf } from '../../src/learning/progress';

export function item(box, dueAt, more = {}) {
  return { box, dueAt, lapses: 0, lastResult: 'correct', revision: 1, ...more };
}

/** Progress in which each of these sentences has the review item that `itemOf` gives it. */
export function progressWith(sentenceIds, itemOf, record = {}) {
  const progress = {};
  sentenceIds.forEach((id, at) => {
    const unit = (progress[unitIdOf(id)] ??= { ...NEW_RECORD, sentences: {}, ...record });
    unit.sentences[id] = itemOf(at);
  });
  return progress;
}

import { isDue, schedule, type Setting } from './leitner';
import { type Answer, NEW_RECORD, type Progress, type Result, unitIdOf, type UnitRecord, wordItem } from './progress';

/** History is bounded, so that saving and starting take no longer after years of answers. */
const ATTEMPTS_KEPT = 10;

/** The sentence's unit record after an answer. In Review it also counts for those of the sentence's words that are due. */
export function answerSentence(
  progress: Progress,
  answer: Answer,
  wordIds: string[],
  setting: Setting,
  now: number,
): UnitRecord {
  const { sentenceId, outcome, hintsUsed, checks } = answer;
  const record = progress[unitIdOf(sentenceId)] ?? NEW_RECORD;
  if (outcome === 'objected') return record;

  const words = { ...record.words };
  for (const id of setting === 'review' ? wordIds : []) {
    const item = wordItem(progress, id);
    if (isDue(item, now)) words[id] = schedule(item, outcome, setting, now);
  }
  const attempt = { sentenceId, at: now, hintsUsed, checks, correct: outcome !== 'wrong' };
  return {
    ...record,
    words,
    sentences: { ...record.sentences, [sentenceId]: schedule(record.sentences[sentenceId], outcome, setting, now) },
    attempts: [...record.attempts, attempt].slice(-ATTEMPTS_KEPT),
  };
}

export function answerWord(
  progress: Progress,
  unitId: string,
  wordId: string,
  result: Result,
  now: number,
): UnitRecord {
  const record = progress[unitId] ?? NEW_RECORD;
  return { ...record, words: { ...record.words, [wordId]: schedule(wordItem(progress, wordId), result, 'unit', now) } };
}

function restored<T>(
  current: Record<string, T>,
  before: Record<string, T>,
  after: Record<string, T>,
): Record<string, T> {
  const entries = Object.entries(current).map(([id, value]) => [id, before[id] === after[id] ? value : before[id]]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/** Takes back what one answer did to the review items and the unit's run, and nothing that happened since. */
export function withdrawAnswer(current: UnitRecord, before: UnitRecord, after: UnitRecord): UnitRecord {
  const untouched = current.run?.step === after.run?.step && current.run?.round === after.run?.round;
  return {
    ...(untouched ? before : current),
    sentences: restored(current.sentences, before.sentences, after.sentences),
    words: restored(current.words, before.words, after.words),
  };
}

import type { Route } from '../course/route';
import { type Progress, sentenceItem, wordItems } from './progress';

/** An item that this release's course still has, with the sentences through which it can be reviewed. */
interface Scheduled {
  dueAt: number;
  sentenceIds: string[];
}

function scheduled(route: Route, progress: Progress): Scheduled[] {
  const sentences = Object.values(progress).flatMap((record) => Object.entries(record.sentences));
  return [
    ...sentences.map(([id, { dueAt }]) => ({ dueAt, sentenceIds: route.hasSentence(id) ? [id] : [] })),
    ...[...wordItems(progress)].map(([id, { dueAt }]) => ({ dueAt, sentenceIds: route.sentenceIdsOf(id) })),
  ].filter(({ sentenceIds }) => sentenceIds.length > 0);
}

/** The sentences that review all that is due, most overdue first. A word shares an exercise wherever it can. */
export function dueSentenceIds(route: Route, progress: Progress, now: number): string[] {
  const exercises = new Map<string, number>();
  for (const { dueAt, sentenceIds } of scheduled(route, progress)) {
    if (dueAt > now) continue;
    const id =
      sentenceIds.find((each) => exercises.has(each)) ??
      sentenceIds.find((each) => sentenceItem(progress, each)) ??
      sentenceIds[0]!;
    exercises.set(id, Math.min(dueAt, exercises.get(id) ?? dueAt));
  }
  return [...exercises].sort((one, other) => one[1] - other[1]).map(([id]) => id);
}

export function nextDueAt(route: Route, progress: Progress): number | undefined {
  const times = scheduled(route, progress).map(({ dueAt }) => dueAt);
  return times.length > 0 ? Math.min(...times) : undefined;
}

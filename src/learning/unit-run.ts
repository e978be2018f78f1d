import { pick, seeded, shuffled } from '../course/random';
import type { Pattern, Route, Unit } from '../course/route';
import { matchRounds } from './match-rounds';
import { type Outcome, type Result, RESULTS, type UnitRecord, type UnitRun } from './progress';

export const ACTIVITIES = ['match', 'pattern', 'build', 'story', 'speak', 'review'] as const;
export const PASS_MARK = 0.6;
/** In tenths, so that a score on the pass mark is not lost to rounding. */
const SCORES: Record<Result, number> = { correct: 10, hinted: 6, wrong: 0 };

/** `key` names a scored step among the run's results. */
export type Step = { activity: (typeof ACTIVITIES)[number] } & (
  | { type: 'match'; wordIds: string[] }
  | { type: 'pattern'; pattern: Pattern }
  | { type: 'build' | 'correct'; sentenceId: string; key: string }
  | { type: 'story' }
  | { type: 'question'; number: number; key: string }
  | { type: 'speak'; sentenceId: string }
);

export function startRun(seed: number): UnitRun {
  return { seed, step: 0, round: 0, matched: [], results: {} };
}

export function wordKey(wordId: string): string {
  return `word ${wordId}`;
}

function reviewSteps(route: Route, unit: Unit, { seed, round, results }: UnitRun): Step[] {
  const random = seeded(seed, 'review', round);
  const builds = new Set([
    ...unit.patterns.flatMap(({ sentenceIds }) => sentenceIds.filter((id, at) => at === 0 || results[id] === 'wrong')),
    ...unit.wordIds.filter((id) => results[wordKey(id)] === 'wrong').map((id) => route.sentenceIdsOf(id)[0]!),
  ]);
  const corrections = unit.patterns.map(({ sentenceIds }) => {
    const faulty = sentenceIds.filter((id) => route.target.sentences[id]!.mistakes);
    const unbuilt = faulty.filter((id) => !builds.has(id));
    return pick(unbuilt.length > 0 ? unbuilt : faulty, random);
  });
  return [
    ...shuffled([...builds], random).map((sentenceId) => ({ type: 'build' as const, sentenceId })),
    ...corrections.map((sentenceId) => ({ type: 'correct' as const, sentenceId })),
  ].map((step, at) => ({ ...step, activity: 'review', key: `review ${at}` }));
}

export function stepsOf(route: Route, unit: Unit, run: UnitRun): Step[] {
  const random = seeded(run.seed);
  const rounds = matchRounds(
    unit.wordIds.map((id) => route.word(id)),
    random,
  );
  // A pattern's first sentence is its worked example, and is built in the review.
  const toBuild = unit.patterns.map(({ sentenceIds }) => sentenceIds.slice(1));
  const toSpeak = [...toBuild, unit.storyIds].map((ids) => pick(ids, random));
  return [
    ...rounds.map((wordIds): Step => ({ activity: 'match', type: 'match', wordIds })),
    ...unit.patterns.map((pattern): Step => ({ activity: 'pattern', type: 'pattern', pattern })),
    ...toBuild.flat().map((sentenceId): Step => ({ activity: 'build', type: 'build', sentenceId, key: sentenceId })),
    { activity: 'story', type: 'story' },
    ...unit.questions.map((_, number): Step => ({
      activity: 'story',
      type: 'question',
      number,
      key: `question ${number}`,
    })),
    ...toSpeak.map((sentenceId): Step => ({ activity: 'speak', type: 'speak', sentenceId })),
    ...reviewSteps(route, unit, run),
  ];
}

export function reviewStart(steps: Step[]): number {
  return steps.findIndex(({ activity }) => activity === 'review');
}

/** An item that comes up twice keeps its worse result. */
export function score(run: UnitRun, key: string, outcome: Outcome): UnitRun {
  if (outcome === 'objected' || RESULTS.indexOf(outcome) <= RESULTS.indexOf(run.results[key]!)) return run;
  return { ...run, results: { ...run.results, [key]: outcome } };
}

/** Never goes back, since another browser tab may be further on. */
export function moveTo(run: UnitRun, step: number): UnitRun {
  return step > run.step ? { ...run, step, matched: [] } : run;
}

function isReviewKey(key: string): boolean {
  return key.startsWith('review ');
}

/** Over the whole unit, or over the review alone once that has been offered again. */
export function accuracyOf({ results, round }: UnitRun): number {
  const scores = Object.entries(results).flatMap(([key, result]) =>
    round === 0 || isReviewKey(key) ? SCORES[result] : [],
  );
  return scores.length === 0 ? 1 : scores.reduce((sum, each) => sum + each) / (SCORES.correct * scores.length);
}

/** After the last step: the unit is completed, or its review comes again. */
export function finishRun(record: UnitRecord, run: UnitRun, steps: Step[], now: number): UnitRecord {
  const accuracy = accuracyOf(run);
  if (accuracy >= PASS_MARK) {
    return {
      ...record,
      lastAccuracy: accuracy,
      run: null,
      completedAt: record.completedAt ?? now,
      bestAccuracy: Math.max(record.bestAccuracy, accuracy),
    };
  }
  const results = Object.fromEntries(Object.entries(run.results).filter(([key]) => !isReviewKey(key)));
  return {
    ...record,
    lastAccuracy: accuracy,
    run: { ...run, results, round: run.round + 1, step: reviewStart(steps) },
  };
}

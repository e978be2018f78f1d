import type { Unit } from '../course/route';
import { answerWord } from '../learning/answering';
import type { Answer, Result, UnitRecord, UnitRun } from '../learning/progress';
import { finishRun, moveTo, reviewStart, score, startRun, type Step, stepsOf, wordKey } from '../learning/unit-run';
import { changeUnit, markDayStudied, saveAnswer, type Withdraw } from './answers';
import type { App } from './app';

/** The step on screen. The saved run moves past it as soon as it is answered. */
export interface Place {
  unit: Unit;
  run: UnitRun;
  steps: Step[];
}

/** The answer to the last step also ends the run, in the same write. */
function changeRun(
  { services }: App,
  { run, steps }: Place,
  rule: (run: UnitRun) => UnitRun,
): (record: UnitRecord) => UnitRecord {
  return (record) => {
    // Another tab may have begun a run of its own, whose steps are not these.
    if (record.run && (record.run.seed !== run.seed || record.run.round !== run.round)) return record;
    const next = rule(record.run ?? run);
    return next.step < steps.length ? { ...record, run: next } : finishRun(record, next, steps, services.clock.now());
  };
}

/** Where a unit goes on, or starts. */
export function placeIn({ store, services }: App, unit: Unit): Place {
  const { route, progress, learner } = store.getState();
  const saved = progress[unit.id]?.run ?? startRun(services.clock.seed());
  const steps = stepsOf(route!, unit, saved);
  // A later release of the course may have fewer steps than the one that the run began on.
  const step = Math.min(saved.step, steps.length - 1);
  const skipsSpeaking = steps[step]!.type === 'speak' && !learner.settings.speakingEnabled;
  return { unit, steps, run: { ...saved, step: skipsSpeaking ? reviewStart(steps) : step } };
}

/** What follows a step that is done. Nothing does, once its run has ended. */
export function placeAfter(app: App, { unit, run }: Place): Place | undefined {
  return app.store.getState().progress[unit.id]?.run?.round === run.round ? placeIn(app, unit) : undefined;
}

/** Leaves a step that is not scored, for the next or for a later one. */
export function passStep(app: App, place: Place, to: number = place.run.step + 1): void {
  changeUnit(app, place.unit.id, (_, record) => changeRun(app, place, (run) => moveTo(run, to))(record));
}

function scoreStep(
  app: App,
  place: Place,
  key: string,
  outcome: Answer['outcome'],
): (record: UnitRecord) => UnitRecord {
  return changeRun(app, place, (run) => moveTo(score(run, key, outcome), place.run.step + 1));
}

export function answerStep(app: App, place: Place, key: string, answer: Answer): Withdraw {
  return saveAnswer(app, answer, 'unit', scoreStep(app, place, key, answer.outcome));
}

export function answerQuestion(app: App, place: Place, key: string, result: Result): void {
  markDayStudied(app);
  changeUnit(app, place.unit.id, (_, record) => scoreStep(app, place, key, result)(record));
}

/** A tap on a pair of cards. The round's last right pair moves the run on. */
export function answerPair(app: App, place: Place, round: string[], wordId: string, result: Result): void {
  const mark = changeRun(app, place, (run) => {
    const scored = score(run, wordKey(wordId), result);
    if (result === 'wrong' || run.step !== place.run.step) return scored;
    const matched = [...scored.matched, wordId];
    return round.every((id) => matched.includes(id)) ? moveTo(scored, run.step + 1) : { ...scored, matched };
  });
  markDayStudied(app);
  changeUnit(app, place.unit.id, (progress) =>
    mark(answerWord(progress, place.unit.id, wordId, result, app.services.clock.now())),
  );
}

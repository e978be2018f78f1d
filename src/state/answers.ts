import { answerSentence, withdrawAnswer } from '../learning/answering';
import type { Setting } from '../learning/leitner';
import { type Answer, type Progress, unitIdOf, type UnitRecord } from '../learning/progress';
import type { Journal } from '../storage/formats';
import { type App, publish } from './app';

/** Takes a saved answer back, when the learner objects to it. */
export type Withdraw = () => void;

/** Applies a rule to a unit's record as it is stored now, and saves the result in one write. */
export function changeUnit(
  app: App,
  unitId: string,
  rule: (progress: Progress, record: UnitRecord) => UnitRecord,
): Withdraw {
  const { route, progress } = app.store.getState();
  const before = app.saved.unit(route!.id, unitId);
  const after = rule({ ...progress, [unitId]: before }, before);
  app.saved.saveUnit(route!.id, unitId, after);
  publish(app, { progress: { ...progress, [unitId]: after } });
  return () => changeUnit(app, unitId, (_, current) => withdrawAnswer(current, before, after));
}

function changeJournal(app: App, rule: (journal: Journal) => Partial<Journal>): void {
  const { id } = app.store.getState().route!;
  const saved = app.saved.journal(id);
  const journal = { ...saved, ...rule(saved) };
  app.saved.saveJournal(id, journal);
  publish(app, { journal });
}

export function markDayStudied(app: App): void {
  const today = app.services.clock.day();
  if (app.store.getState().journal.days.lastIndexOf(today) >= 0) return;
  changeJournal(app, ({ days }) => ({ days: [...new Set([...days, today])] }));
}

/** `also` makes a further change in the same write. */
export function saveAnswer(
  app: App,
  answer: Answer,
  setting: Setting,
  also: (record: UnitRecord) => UnitRecord = (record) => record,
): Withdraw {
  const { wordIds } = app.store.getState().route!.sentence(answer.sentenceId);
  markDayStudied(app);
  return changeUnit(app, unitIdOf(answer.sentenceId), (progress) =>
    also(answerSentence(progress, answer, wordIds, setting, app.services.clock.now())),
  );
}

export function saveObjection(app: App, sentenceId: string, answer: string): void {
  changeJournal(app, ({ objections }) => ({
    objections: [
      ...objections.filter((each) => each.sentenceId !== sentenceId || each.answer !== answer),
      { sentenceId, answer },
    ],
  }));
}

export function clearObjections(app: App): void {
  changeJournal(app, () => ({ objections: [] }));
}

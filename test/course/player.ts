import { seeded } from '../../src/course/random';
import { dueSentenceIds } from '../../src/learning/due';
import { planSession } from '../../src/learning/review-session';
import { saveAnswer } from '../../src/state/answers';
import { createApp } from '../../src/state/app';
import { chooseRoute, openRoute } from '../../src/state/routes';
import { answerPair, answerQuestion, answerStep, passStep, placeAfter, placeIn } from '../../src/state/unit-play';
import { readPack, testPacks } from '../stand-ins/packs';
import { testServices } from '../stand-ins/services';

const packs = {};

/** The app without its screens, started on these stand-ins. */
export async function openApp(services) {
  const app = createApp(services);
  await openRoute(app);
  return app;
}

export async function newLearner(overrides = {}) {
  const app = await openApp(
    testServices({ packs: { ...testPacks(), load: async (code) => (packs[code] ??= readPack(code)) }, ...overrides }),
  );
  await chooseRoute(app, 'en-de', 'A1');
  return app;
}

/** The same device after a restart, or in a second tab. */
export function reopen({ services }) {
  return openApp({ ...services, storage: services.storage.reopen() });
}

export function stored({ store }) {
  const { learner, progress, journal } = store.getState();
  return { learner, progress, journal };
}

export function answer(sentenceId, outcome = 'correct') {
  return { sentenceId, outcome, hintsUsed: Number(outcome === 'hinted'), checks: outcome === 'wrong' ? 3 : 1 };
}

/** Gives one answer at a place in a unit, as its screen would. */
export function answerOnce(app, place, result) {
  const step = place.steps[place.run.step];
  if (step.type === 'match')
    return answerPair(
      app,
      place,
      step.wordIds,
      step.wordIds.find((id) => !place.run.matched.includes(id)),
      result,
    );
  if (step.type === 'question') return answerQuestion(app, place, step.key, result);
  return step.key ? answerStep(app, place, step.key, answer(step.sentenceId, result)) : passStep(app, place);
}

/** Plays until the run ends, or `resultAt` gives nothing. Returns the steps answered. */
export function playUnit(app, index, resultAt = () => 'correct') {
  const steps = [];
  for (let place = placeIn(app, app.store.getState().route.units[index]); place; place = placeAfter(app, place)) {
    const step = place.steps[place.run.step];
    const result = resultAt(step, steps.length);
    if (!result) break;
    if (steps.push(step) > 1000) throw new Error('The unit never ends');
    answerOnce(app, place, result);
  }
  return steps;
}

export function playReview(app, resultOf = () => 'correct') {
  const { route, progress } = app.store.getState();
  const due = dueSentenceIds(route, progress, app.services.clock.now());
  const exercises = planSession(route, progress, due, {}, seeded(1)).filter(({ type }) => type !== 'role');
  for (const { sentenceId } of exercises) saveAnswer(app, answer(sentenceId, resultOf()), 'review');
  return exercises.length;
}

import { answer, answerOnce, newLearner, playUnit, reopen, stored } from '../../test/course/player';
import { sentenceItem, wordItem } from '../learning/progress';
import { saveAnswer } from './answers';
import { chooseRoute } from './routes';
import { changeSettings } from './settings';
import { placeIn } from './unit-play';

const UNIT = 'first-sentences';
const SECOND = `${UNIT}/who-does-what.2`;
const recordOf = (app) => stored(app).progress[UNIT];
const placeOf = (app) => placeIn(app, app.store.getState().route.units[0]);

test('a perfect unit puts all ten sentences and every word in box 1, and replaying raises nothing', async () => {
  const app = await newLearner();
  const steps = playUnit(app, 0);
  expect([...new Set(steps.map(({ activity }) => activity))]).toEqual([
    'match',
    'pattern',
    'build',
    'story',
    'speak',
    'review',
  ]);
  const { sentences, words, ...rest } = recordOf(app);
  expect(rest).toMatchObject({ run: null, bestAccuracy: 1, completedAt: app.services.clock.now() });
  expect(Object.values(sentences).map(({ box }) => box)).toEqual(Array(10).fill(1));
  expect(Object.keys(words).sort()).toEqual([...app.store.getState().route.units[0].wordIds].sort());
  playUnit(app, 0);
  expect(recordOf(app)).toMatchObject({ sentences, words });
});

test('the unit review builds both worked examples and every missed sentence and word, with two corrections', async () => {
  const app = await newLearner();
  let slipped = false;
  const steps = playUnit(app, 0, (step) => {
    const word = step.wordIds?.find((id) => !recordOf(app)?.run.matched.includes(id));
    if (word === 'bread' && !slipped) return (slipped = 'wrong');
    return step.key === SECOND ? 'wrong' : 'correct';
  }).filter(({ activity }) => activity === 'review');
  const built = steps.filter(({ type }) => type === 'build').map(({ sentenceId }) => sentenceId.split('/')[1]);
  expect(built.sort()).toEqual(['who-does-what.1', 'who-does-what.2', 'who-does-what.4', 'who-someone-is.1']);
  expect(steps.filter(({ type }) => type === 'correct')).toHaveLength(2);
  const failed = { box: 0, dueAt: app.services.clock.now(), lapses: 1 };
  expect([sentenceItem(stored(app).progress, SECOND), wordItem(stored(app).progress, 'bread')]).toMatchObject([
    failed,
    failed,
  ]);
});

test('hints all the way score exactly the pass mark', async () => {
  const app = await newLearner();
  playUnit(app, 0, () => 'hinted');
  expect(recordOf(app)).toMatchObject({ run: null, bestAccuracy: 0.6 });
});

test('under the pass mark the review comes again, and passing it completes the unit', async () => {
  const app = await newLearner();
  playUnit(app, 0, ({ type }) => (type === 'match' ? 'hinted' : 'wrong'));
  playUnit(app, 0, () => 'wrong');
  expect(recordOf(app)).toMatchObject({ completedAt: null, run: { round: 2 } });
  expect(new Set(playUnit(app, 0).map(({ activity }) => activity))).toEqual(new Set(['review']));
  expect(recordOf(app).completedAt).not.toBeNull();
});

test('a unit resumes at the pair where it was left', async () => {
  const app = await newLearner();
  const steps = playUnit(app, 0, (_, given) => given < 7 && 'correct');
  expect(placeOf(await reopen(app)).run).toMatchObject({ step: 1, matched: steps[6].wordIds.slice(0, 2) });
});

test('speaking is left out when it is turned off', async () => {
  const app = await newLearner();
  changeSettings(app, { speakingEnabled: false });
  expect(playUnit(app, 0).map(({ type }) => type)).not.toContain('speak');
  expect(recordOf(app).bestAccuracy).toBe(1);
});

describe('an answer that is objected to', () => {
  test('leaves its item and its due words as they were', async () => {
    const app = await newLearner();
    playUnit(app, 0);
    app.services.clock.advanceDays(3);
    const { sentences, words } = recordOf(app);
    saveAnswer(app, answer(SECOND, 'wrong'), 'review')();
    saveAnswer(app, answer(SECOND, 'objected'), 'review');
    expect(recordOf(await reopen(app))).toMatchObject({ sentences, words });
  });

  test('is not scored, and the unit goes on', async () => {
    const app = await newLearner();
    playUnit(app, 0, ({ type }) => type !== 'build' && 'correct');
    const place = placeOf(app);
    answerOnce(app, place, 'wrong')();
    answerOnce(app, place, 'objected');
    expect(recordOf(app).sentences).toEqual({});
    expect(playUnit(app, 0)[0].sentenceId).toBe(`${UNIT}/who-does-what.3`);
    expect(recordOf(app).bestAccuracy).toBe(1);
  });
});

test('each route keeps its own progress', async () => {
  const app = await newLearner();
  playUnit(app, 0);
  const { progress } = stored(app);
  await chooseRoute(app, 'es-de', 'B1');
  expect(stored(app).progress).toEqual({});
  await chooseRoute(app, 'en-de');
  expect(stored(app)).toMatchObject({ progress, learner: { routes: [{ startLevel: 'A1' }, { startLevel: 'B1' }] } });
});

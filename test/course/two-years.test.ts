import { isDeepStrictEqual } from 'node:util';
import { pick, seeded } from '../../src/course/random';
import { DAY } from '../../src/learning/leitner';
import { sentenceBuildingPower } from '../../src/learning/power';
import { isCompleted, nextUnit } from '../../src/learning/unlocking';
import { chooseRoute } from '../../src/state/routes';
import { testClock } from '../stand-ins/clock';
import { newLearner, playReview, playUnit, reopen, stored } from './player';

const DAYS = 730;
const HOUR = DAY / 24;

function playNextUnit(app, resultAt) {
  const { route, progress } = app.store.getState();
  const unit = nextUnit(route, progress, 'A1');
  if (unit) playUnit(app, route.units.indexOf(unit), resultAt);
  else expect(route.units.filter((each) => !isCompleted(each, progress))).toEqual([]);
}

test('through two years of random answers, routes, clocks and time zones, a learner is never stuck and loses nothing', async () => {
  const random = seeded('two years');
  const clock = testClock();
  let zone = 0;
  clock.day = () => new Date(clock.now() + zone * HOUR).toISOString().slice(0, 10);
  const result = () => pick(['correct', 'correct', 'hinted', 'wrong'], random);
  let app = await newLearner({ clock });

  for (let day = 0; day < DAYS; day++) {
    if (random() < 0.05) await chooseRoute(app, pick(['en-de', 'ar-en', 'es-ja'], random));
    if (random() < 0.03) zone = pick([-11, -5, 0, 5.5, 13], random);
    const { days } = stored(app).journal;
    const patience = random() * 25;
    playNextUnit(app, (_, given) => given < patience && result());
    if (random() < 0.4) playReview(app, result);

    clock.advance(random() < 0.02 ? -3 * DAY : DAY);
    const restarted = await reopen(app);
    expect(restarted.store.getState().trouble).toBeUndefined();
    // Jest's own comparison would take most of this test's time, so it only explains a difference.
    if (!isDeepStrictEqual(stored(restarted), stored(app))) expect(stored(restarted)).toEqual(stored(app));
    expect(stored(app).journal.days.slice(0, days.length)).toEqual(days);
    app = restarted;
  }
  const records = Object.values(app.saved.everything().routes).flatMap(({ progress }) => Object.values(progress));
  expect(records.filter(({ completedAt }) => completedAt !== null).length).toBeGreaterThan(90);
}, 180_000);

test('a perfect learner who plays a unit and a session a day reaches Power 100', async () => {
  const app = await newLearner();
  const power = () => sentenceBuildingPower(app.store.getState().route.patterns, stored(app).progress);
  for (let day = 0; day < DAYS && power() < 100; day++) {
    playNextUnit(app);
    playReview(app);
    app.services.clock.advanceDays(1);
  }
  expect(power()).toBe(100);
});

import { answer, newLearner, openApp, playUnit, reopen, stored } from '../../test/course/player';
import { memoryStorage } from '../../test/stand-ins/storage';
import { hashOf } from '../course/random';
import { saveAnswer } from './answers';
import { keepWhatIsSound, resetEverything, retrySaving } from './recovery';
import { changeSettings } from './settings';
import { importBackup } from './transfer';

const STORES = ['progress', 'progress-guard'];
const FIRST = 'route/0/en-de/unit/first-sentences';
const troubleOf = ({ store }) => store.getState().trouble;
const contentsOf = (storage) => STORES.map((id) => new Map(storage.values(id)));

/** The app, started on a copy of these contents that `harm` has been at. */
function startOn(contents, { services }, harm = () => {}) {
  const storage = memoryStorage();
  STORES.forEach((id, at) => contents[at].forEach((value, key) => storage.values(id).set(key, value)));
  harm(storage);
  return openApp({ ...services, storage });
}

/** A learner whose storage notes its contents after every write, as a kill at that moment would leave them. */
async function watchedLearner() {
  const storage = memoryStorage();
  const moments = [];
  for (const id of STORES)
    storage
      .reopen()
      .open(id)
      .onOutsideChange(() => moments.push(contentsOf(storage)));
  return { app: await newLearner({ storage }), moments };
}

let app;
let sound;
beforeEach(async () => {
  app = await newLearner();
  playUnit(app, 0);
  playUnit(app, 1);
  sound = contentsOf(app.services.storage);
});

describe('damage', () => {
  test('to each record in turn is noticed, deletes nothing, and costs only that record', async () => {
    for (const key of sound[0].keys()) {
      const harmed = await startOn(sound, app, (storage) => storage.damage('progress', key));
      expect(troubleOf(harmed)).toBe('damaged');
      const damaged = harmed.services.storage.values('progress').get(key);
      await keepWhatIsSound(harmed);
      const after = await reopen(harmed);
      const { [key.split('/').at(-1)]: _lost, ...progress } = stored(app).progress;
      expect([troubleOf(after), stored(after).progress, stored(after).learner]).toEqual([
        undefined,
        progress,
        stored(app).learner,
      ]);
      expect([...harmed.services.storage.values('progress').values()]).toContain(damaged);
    }
  });

  test('to the guard alone loses nothing and asks nothing', async () => {
    for (const key of sound[1].keys()) {
      const harmed = await startOn(sound, app, (storage) => storage.damage('progress-guard', key));
      expect([troubleOf(harmed), stored(harmed)]).toEqual([undefined, stored(app)]);
    }
  });

  test('that MMKV hides by dropping a key, rolling back or opening empty is noticed', async () => {
    saveAnswer(app, answer('first-sentences/who-does-what.1', 'wrong'), 'review');
    const [, guard] = contentsOf(app.services.storage);
    const starts = [
      startOn(sound, app, (storage) => storage.values('progress').delete(FIRST)),
      startOn([sound[0], guard], app),
      startOn([new Map(), guard], app),
    ];
    expect((await Promise.all(starts)).map(troubleOf)).toEqual(['damaged', 'damaged', 'damaged']);
  });

  test.each([
    [true, 'en-de'],
    [false, undefined],
  ])('can be reset with the route kept (%s)', async (keepRoutes, routeId) => {
    const wiped = await startOn([new Map(), sound[1]], app);
    await resetEverything(wiped, { keepRoutes });
    const { trouble, route, progress } = (await reopen(wiped)).store.getState();
    expect([trouble, route?.id, progress]).toEqual([undefined, routeId, {}]);
  });
});

test('data from a newer version is left untouched', async () => {
  const json = JSON.stringify({ format: 2, anything: 'else' });
  const older = await startOn(sound, app, (storage) =>
    storage.values('progress').set(FIRST, `${hashOf(json)} ${json}`),
  );
  changeSettings(older, { theme: 'dark' });
  expect([troubleOf(older), older.services.storage.writes]).toEqual(['newer', 0]);
});

test('when each write fails in turn, the answer is either saved or shown as unsaved, and Retry saves it', async () => {
  for (let nth = 1; nth <= 90; nth++) {
    const learner = await newLearner();
    learner.services.storage.failWrite(nth);
    playUnit(learner, 0, () => !learner.store.getState().saveFailed && 'correct');
    if (learner.store.getState().saveFailed) retrySaving(learner);
    expect(stored(await reopen(learner))).toEqual(stored(learner));
  }
});

test('a full disk is shown for as long as it lasts, and nothing answered meanwhile is lost', async () => {
  app.services.storage.full = true;
  playUnit(app, 2);
  retrySaving(app);
  expect(app.store.getState().saveFailed).toBe(true);
  app.services.storage.full = false;
  retrySaving(app);
  expect(stored(await reopen(app)).progress['yes-and-no'].bestAccuracy).toBe(1);
});

test('killed after each write in turn, the app starts with every answer that it had confirmed', async () => {
  const { app: learner, moments } = await watchedLearner();
  const confirmed = [];
  const note = () => confirmed.push({ writes: moments.length, progress: stored(learner).progress }) && 'correct';
  playUnit(learner, 0, note);
  note();
  for (const [at, { writes, progress }] of confirmed.slice(0, -1).entries()) {
    for (const contents of moments.slice(writes - 1, confirmed[at + 1].writes)) {
      const restarted = await startOn(contents, learner);
      expect(troubleOf(restarted)).toBeUndefined();
      expect([progress, confirmed[at + 1].progress]).toContainEqual(stored(restarted).progress);
    }
  }
});

test('an import that is killed or fails at any write leaves all of the old progress, or all of the new', async () => {
  const backup = { savedAt: 0, ...app.saved.everything() };
  const { app: other, moments } = await watchedLearner();
  playUnit(other, 2);
  const [old, start] = [stored(other), moments.length - 1];
  await importBackup(other, backup);
  for (const [at, contents] of moments.slice(start).entries()) {
    const killed = await startOn(contents, other);
    expect(troubleOf(killed)).toBeUndefined();
    expect([old, stored(app)]).toContainEqual(stored(killed));

    const failing = await startOn(moments[start], other, (storage) => storage.failWrite(at + 1));
    await importBackup(failing, backup);
    expect(stored(await reopen(failing))).toEqual(failing.store.getState().transfer === 'done' ? stored(app) : old);
  }
});

test('two tabs keep each other’s answers and settings, even before they hear of them', async () => {
  const tab = await reopen(app);
  const ids = [1, 2].map((number) => `first-sentences/who-does-what.${number}`);
  saveAnswer(app, answer(ids[0], 'wrong'), 'review');
  saveAnswer(tab, answer(ids[1], 'wrong'), 'review');
  changeSettings(app, { theme: 'dark' });
  changeSettings(tab, { readings: false });
  const { progress, learner } = stored(await reopen(app));
  expect(ids.map((id) => progress['first-sentences'].sentences[id].lapses)).toEqual([1, 1]);
  expect(learner.settings).toMatchObject({ theme: 'dark', readings: false });
});

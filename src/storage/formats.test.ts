import { readFileSync } from 'node:fs';
import { openApp, playUnit } from '../../test/course/player';
import backup from '../../test/fixtures/format-1/backup.json';
import stores from '../../test/fixtures/format-1/stores.json';
import { readPack } from '../../test/stand-ins/packs';
import { testServices } from '../../test/stand-ins/services';
import { readBackup } from './backup';

const { learner, routes } = backup;

test('what format 1 stored opens whole, and its unit goes on', async () => {
  const services = testServices();
  for (const [id, values] of Object.entries(stores))
    for (const [key, value] of Object.entries(values)) services.storage.values(id).set(key, value);
  const app = await openApp(services);
  expect(app.saved.everything()).toEqual({ learner, routes });
  playUnit(app, 1);
  expect(app.store.getState()).toMatchObject({ trouble: undefined, progress: { 'daily-life': { bestAccuracy: 1 } } });
});

test('a backup of format 1 reads whole', () => {
  expect(readBackup(JSON.stringify(backup))).toMatchObject({ learner, routes });
});

test('every released sentence id is still in the course', () => {
  const released = readFileSync('test/fixtures/released-sentence-ids.txt', 'utf8').trim().split(/\s+/);
  const { sentences } = readPack('en');
  expect(released.filter((id) => !(id in sentences))).toEqual([]);
});

import * as fc from 'fast-check';
import { newLearner, playUnit, reopen, stored } from '../../test/course/player';
import { testBilling } from '../../test/stand-ins/billing';
import { dueSentenceIds } from '../learning/due';
import { chooseRoute } from './routes';
import { exportBackup, exportForAnki, importBackup, pickBackup } from './transfer';

let first;
let backup;
beforeAll(async () => {
  first = await newLearner({ billing: testBilling({ premium: true }) });
  playUnit(first, 0);
  await chooseRoute(first, 'es-ja', 'A2');
  playUnit(first, 1, (_, given) => given < 30 && 'hinted');
  await exportBackup(first);
  backup = first.services.files.saved[0].text;
});

async function imported(text) {
  const app = await newLearner();
  app.services.files.toPick = text;
  const picked = await pickBackup(app);
  if (picked) await importBackup(app, picked);
  return app;
}

test.each([
  ['as exported', (text) => text],
  [
    'saved again with a BOM, CRLF and tabs',
    (text) => `\ufeff${JSON.stringify(JSON.parse(text), null, '\t')}\n\n`.replaceAll('\n', '\r\n'),
  ],
  [
    'with an entitlement added',
    (text) => JSON.stringify({ ...JSON.parse(text), entitlement: { premiumActive: true } }),
  ],
])('a backup %s brings every route’s progress, and never premium', async (_, change) => {
  const app = await reopen(await imported(change(backup)));
  expect(app.saved.everything()).toEqual(first.saved.everything());
  expect(app.store.getState().entitlement.premiumActive).toBe(false);
});

test.each([
  ['cut-off', (text) => text.slice(0, -40)],
  ['cut-off', (text) => text.replace('"box":1', '"box":9')],
  ['foreign', () => '{"decks":[]}'],
  ['foreign', () => ''],
  ['newer', (text) => text.replace('"format":1', '"format":2')],
  ['newer', (text) => text.replaceAll('es-ja', 'es-eo')],
  ['too-large', (text) => text.padEnd(20 * 1024 * 1024 + 1)],
])('a %s file changes nothing and says why (%#)', async (fault, change) => {
  const app = await imported(change(backup));
  expect(app.store.getState().transfer).toBe(fault);
  expect(stored(await reopen(app))).toEqual(stored(await newLearner()));
});

test('a backup altered anywhere is refused, or gives progress that can be played on', async () => {
  const piece = fc.constantFrom('', '9', '999', '-', '"', 'null', '{}', '[', '1e99', '__proto__', 'x');
  await fc.assert(
    fc.asyncProperty(fc.nat(backup.length), fc.nat(3), piece, async (at, cut, text) => {
      const app = await imported(backup.slice(0, at) + text + backup.slice(at + cut));
      playUnit(app, 1);
      const { route, progress, transfer } = app.store.getState();
      expect(['done', 'cut-off', 'foreign', 'newer']).toContain(transfer);
      expect(dueSentenceIds(route, progress, Infinity).every((id) => route.hasSentence(id))).toBe(true);
    }),
    { seed: 6, numRuns: 150, unbiased: true },
  );
});

test('learned sentences are exported for Anki as plain text fields', async () => {
  const app = await newLearner();
  playUnit(app, 0);
  await exportForAnki(app);
  const lines = app.services.files.saved[0].text.trimEnd().split('\n');
  expect(lines.slice(0, 4)).toEqual([
    '#separator:tab',
    '#html:false',
    '#tags column:3',
    '"Mia drinks tea."\t"Mia trinkt Tee."\t"en-de A1 who-does-what"',
  ]);
  expect(lines).toHaveLength(13);
});

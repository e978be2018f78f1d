import { readFileSync } from 'node:fs';
import { item, progressWith } from '../course/progress';
import { expect, test } from './fixture';
import { Learner } from './learner';
import { savedIn, store } from './saved';

const IDS = [1, 2].map((number) => `first-sentences/who-does-what.${number}`);

async function exported(learner, key) {
  const [download] = await Promise.all([learner.page.waitForEvent('download'), learner.tap(key)]);
  return readFileSync(await download.path());
}

async function pick(learner, buffer) {
  const [chooser] = await Promise.all([learner.page.waitForEvent('filechooser'), learner.tap('backup.import')]);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

test('export, wipe and import gives identical progress', async ({ page }) => {
  const learner = await new Learner(page).start();
  await learner.openUnit();
  await learner.playTo('story');
  await page.goto('/settings');
  const backup = await exported(learner, 'backup.export');
  expect(String(await exported(learner, 'backup.anki'))).toContain('"Omar buys bread."\t"Omar kauft Brot."');
  const before = await savedIn(page);

  await store(page, []);
  const other = await new Learner(page, 'en', 'es').start();
  await other.tap('settings.title');
  for (const [buffer, message] of [
    [backup.subarray(0, 500), 'backup.cut-off'],
    [Buffer.alloc(21 * 1024 * 1024), 'backup.too-large'],
  ]) {
    await pick(other, buffer);
    await expect(other.text(message)).toBeVisible();
    await other.tap('action.close');
  }
  await pick(other, backup);
  await expect(page.getByRole('dialog')).toContainText('English → Deutsch');
  expect((await savedIn(page)).learner.activeRouteId).toBe('en-es');
  await other.tap('backup.confirm');
  await expect(other.text('backup.done')).toBeVisible();
  expect(await savedIn(page)).toEqual(before);
});

test('two tabs do not overwrite each other’s answers', async ({ page, context }) => {
  const first = await new Learner(page).review(IDS);
  const second = new Learner(await context.newPage());
  await second.page.goto('/');
  await expect(second.byId('due')).toHaveText('2');
  await first.build();
  await expect(second.byId('due')).toHaveText('1');
  await second.tap('review.title');
  await second.build();
  await expect.poll(async () => Object.values((await first.saved()).sentences).map(({ box }) => box)).toEqual([2, 2]);
});

test('damaged storage is noticed, and the reset keeps the route', async ({ page }) => {
  const learner = await new Learner(page).resume(
    '/',
    progressWith(IDS, () => item(1, 0)),
  );
  await page.evaluate(() =>
    localStorage.setItem(
      Object.keys(localStorage).find((key) => key.includes('/unit/')),
      '{"broken',
    ),
  );
  await page.reload();
  await learner.tap('storage.reset-keep-route');
  await expect(page.getByRole('heading', { name: 'English → Deutsch' })).toBeVisible();
  await expect(learner.byId('due')).toHaveText('0');
});

test('a full disk is shown, and Retry saves the answer once there is room', async ({ page }) => {
  const learner = await new Learner(page).review(IDS);
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {}
    }
  });
  await learner.build();
  await expect(learner.text('storage.save-failed')).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('filler'));
  await learner.tap('action.retry');
  expect((await learner.saved()).sentences[IDS[0]].box).toBe(2);
});

test('blocked storage is shown, and the app still plays', async ({ page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied', 'SecurityError');
      },
    }),
  );
  const learner = await new Learner(page).start();
  await expect(learner.text('storage.blocked')).toBeVisible();
  await learner.openUnit();
  expect(await learner.playTo('build')).toContain('pattern');
});

test.describe(() => {
  test.use({ serviceWorkers: 'block', expectedErrors: /ERR_FAILED/ });

  test('a pack that fails to load can be retried, or left for other languages', async ({ page }) => {
    await page.route('**/de.*.pack', (request) => request.abort());
    const learner = await new Learner(page).resume('/');
    await learner.tap('path.change-route');
    await expect(learner.text('route.source')).toBeVisible();
    await page.goto('/');
    await expect(learner.text('error.pack')).toBeVisible();
    await page.unrouteAll();
    await learner.tap('action.retry');
    await expect(learner.byId('power')).toBeVisible();
  });
});

test('an unknown link gives a way back, and one to a premium unit opens Paywall', async ({ page }) => {
  const learner = await new Learner(page).resume('/unit/family');
  await expect(learner.button('paywall.buy')).toBeVisible();
  for (const link of ['/nowhere', '/unit/constructor', '/pattern/none', '/level?route=en-en']) {
    await page.goto(link);
    await learner.tap('action.home');
    await expect(learner.byId('power')).toBeVisible();
  }
});

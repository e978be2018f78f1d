import { AxeBuilder } from '@axe-core/playwright';
import { THEMES } from '../../src/storage/formats';
import { expect, test } from './fixture';
import { Learner } from './learner';

async function expectNoViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect.soft(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${page.url()} ${id}: ${html}`))).toEqual([]);
}

test.describe(() => {
  test.use({ reducedMotion: 'reduce' });

  for (const theme of THEMES) {
    test(`axe finds no serious violation on any screen in the ${theme} theme`, async ({ page }) => {
      test.slow();
      const scan = () => expectNoViolations(page);
      const learner = await new Learner(page, 'en', 'ja').resume('/unit/first-sentences', {}, { theme });
      const scanAfter = async (...keys) => {
        for (const key of keys) await learner.tap(key).then(scan);
      };
      const seen = new Set();
      const scanOnce = async (kind) => seen.has(kind) || (seen.add(kind) && scan());

      await learner.playTo('build', undefined, scanOnce);
      await learner.place(await learner.sentence(), [1]);
      await scanAfter(
        'build.hint',
        'build.check',
        'build.check',
        'build.check',
        'xray.button',
        'action.close',
        'action.continue',
      );
      await learner.build();
      await scan();
      await learner.tap('action.continue');
      await learner.playTo('end', undefined, scanOnce);
      await scan();

      const links = [
        '',
        'words',
        'progress',
        'patterns',
        'pattern/who-does-what',
        'paywall',
        'about',
        'onboarding',
        'level?route=ar-en',
        'placement?route=en-de',
        'nowhere',
        'settings',
      ];
      for (const link of links) {
        await page.goto(`/${link}`);
        await expect(page.getByRole('heading').first()).toBeVisible();
        await scan();
      }
      await scanAfter('settings.reset');
      await learner.review(['first-sentences/who-does-what.1'], 3, { theme });
      await scan();
      await learner.review([], 0, { theme });
      await scan();
    });
  }
});

test('a whole unit is finished by keyboard alone', async ({ page }) => {
  test.slow();
  const learner = new Learner(page);
  learner.press = async (control) => {
    const element = await control.elementHandle();
    for (let tabs = 0; tabs < 150; tabs++) {
      const side = await element.evaluate((wanted) => document.activeElement.compareDocumentPosition(wanted));
      if (side === 0) return page.keyboard.press('Space');
      await page.keyboard.press(side & 2 ? 'Shift+Tab' : 'Tab');
    }
    throw new Error(`The keyboard cannot reach ${control}`);
  };
  await learner.start();
  await learner.openUnit();
  await learner.playTo('end');
  await expect(page.getByRole('heading', { name: 'Unit complete!' })).toBeFocused();
});

test('a screen reader is told each tile’s language and every move, and the focus is never lost', async ({ page }) => {
  const learner = await new Learner(page).review(['first-sentences/who-does-what.1']);
  const announced = page.locator('body > [aria-live]');
  await expect(page.getByRole('heading', { name: 'Build the sentence' })).toBeFocused();
  await expect(learner.tile('bank', 'Tee')).toHaveAttribute('lang', /^de/);
  await learner.tile('bank', 'Tee').press('Enter');
  await expect(announced).toHaveText(/Placed.*Tee/);
  await expect(learner.byId('bank').locator(':focus')).toHaveCount(1);
  await learner.tile('answer', 'Tee').press('Enter');
  await expect(announced).toHaveText(/Removed.*Tee/);
  await expect(learner.tile('bank', 'Tee')).toBeFocused();
  await learner.build();
  await expect(page.getByRole('alert')).toHaveText('Correct!');
  await expect(learner.button('action.continue')).toBeFocused();
});

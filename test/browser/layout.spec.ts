import { readFileSync } from 'node:fs';
import { pick, seeded } from '../../src/course/random';
import { expect, test } from './fixture';
import { labelsOf, Learner } from './learner';

const CODES = Object.keys(JSON.parse(readFileSync('generated/locales.json', 'utf8')));

/** Text that is cut off at the side of the screen, or spills out of its box. */
function overflowing(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('body [dir]')]
      .filter((text) => text.firstChild?.nodeType === Node.TEXT_NODE)
      .filter((text) => text.checkVisibility({ opacityProperty: true }))
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        const box = text.parentElement.getBoundingClientRect();
        return (
          left < Math.max(0, box.left) - 1 ||
          right > Math.min(innerWidth, box.right) + 1 ||
          text.scrollWidth > text.clientWidth + 2
        );
      })
      .map((text) => text.textContent),
  );
}

test.describe(() => {
  test.use({ viewport: { width: 320, height: 640 }, reducedMotion: 'reduce', serviceWorkers: 'block' });

  for (const source of ['fi', 'hu', 'lt']) {
    test(`the long interface strings of ${source} fit a 320 dp screen`, async ({ page }) => {
      await new Learner(page, source, 'en').resume('/');
      for (const link of [
        'onboarding',
        `level?route=${source}-en`,
        'review',
        'words',
        'progress',
        'pattern/saying-no',
        'paywall',
        'about',
      ]) {
        await page.goto(`/${link}`);
        await expect(page.getByRole('heading').first()).toBeVisible();
        expect(await overflowing(page)).toEqual([]);
      }
    });
  }

  CODES.forEach((source, at) => {
    const target = CODES.at(at - 1);
    test(`on ${source}→${target}, Path, the longest sentence and its X-ray fit a 320 dp screen`, async ({ page }) => {
      const learner = new Learner(page, source, target);
      const sentence = learner.longestSentence();
      await learner.review([sentence.id]);
      await learner.place(sentence);
      expect(await overflowing(page)).toEqual([]);
      await expect(learner.button('build.check')).toBeInViewport({ ratio: 1 });
      await learner.tap('build.check');
      await expect(learner.text('build.right').last()).toBeVisible();
      await learner.tap('xray.button');
      await expect(learner.byId('why')).toHaveCount(sentence.target.phrases.length);
      await expect(page.getByTestId('line')).toHaveCount(sentence.links.flat().length);
      expect(await overflowing(page)).toEqual([]);
      for (const key of ['action.close', 'unit.leave', 'settings.title']) {
        await learner.tap(key);
        expect(await overflowing(page)).toEqual([]);
      }
    });
  });
});

for (const [source, target, side] of [
  ['en', 'he', 'right'],
  ['he', 'en', 'left'],
  ['ar', 'he', 'right'],
]) {
  test(`on ${source}→${target} the first tile sits on the ${side}`, async ({ page }) => {
    const learner = await new Learner(page, source, target).review(['first-sentences/who-does-what.1']);
    await learner.place(await learner.sentence(), [0]);
    const { x } = await learner.byId('answer').getByRole('button').first().boundingBox();
    expect(x > 195 ? 'right' : 'left').toBe(side);
  });
}

test('onboarding lists every language, finds one by any of its names, and follows the source’s direction at once', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByRole('radio')).toHaveCount(2 * CODES.length);
  const sources = page.getByRole('radiogroup').first().getByRole('radio');
  for (const [query, direction] of [
    ['ARABIC', 'rtl'],
    ['الألمانية', 'ltr'],
    ['espanol', 'ltr'],
  ]) {
    await page.getByRole('textbox').first().fill(query);
    await sources.click();
    await expect(page.getByRole('main')).toHaveCSS('direction', direction);
  }
});

test('after 200 fast taps, bank and answer hold exactly the tiles dealt, and no tile of the bank has moved', async ({
  page,
}) => {
  const learner = new Learner(page);
  await learner.review([learner.longestSentence().id]);
  await page.evaluate(() => document.fonts.ready);
  const bank = learner.byId('bank').getByRole('button');
  const placed = learner.byId('answer').locator('button[lang]');
  const boxes = () => bank.evaluateAll((tiles) => tiles.map((tile) => tile.getBoundingClientRect().toJSON()));
  const [dealt, places] = [await labelsOf(bank), await boxes()];
  const row = await learner.byId('answer').boundingBox();
  const random = seeded('taps');
  for (let taps = 0; taps < 200; taps++) {
    const { x, y } = random() < 0.6 ? pick(places, random) : { x: row.x + 20 + 200 * random(), y: row.y + 20 };
    await page.mouse.click(x + 20, y + 20);
  }
  const folded = (labels) => labels.map((label) => label.toLowerCase()).sort();
  expect(folded([...(await labelsOf(bank)), ...(await labelsOf(placed))])).toEqual(folded(dealt));
  expect(places).toEqual(expect.arrayContaining(await boxes()));
});

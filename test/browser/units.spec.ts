import { expect, test } from './fixture';
import { Learner } from './learner';

const ROUTES = [
  ['en', 'de'],
  ['ar', 'en'],
  ['es', 'ja'],
];

for (const [source, target] of ROUTES) {
  test(`a learner finishes a unit on ${source}→${target}, and it is kept after a reload`, async ({ page }) => {
    const learner = await new Learner(page, source, target).start();
    await learner.openUnit();
    const met = await learner.playTo('end');
    expect(met.join(' ')).toMatch(
      /^(match )+(pattern ){2}(build ){8}story (question ){2}speak build build correct correct$/,
    );
    await expect(learner.text('unit.complete')).toBeVisible();
    await learner.tap('action.continue');
    await page.reload();
    await expect(learner.byId('unit-first-sentences')).toHaveAccessibleName(new RegExp(learner.t('status.completed')));
    await expect(learner.text('path.growing', { number: 2 })).toBeVisible();
  });
}

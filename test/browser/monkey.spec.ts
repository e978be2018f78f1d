import { seeded } from '../../src/course/random';
import { item, progressWith } from '../course/progress';
import { expect, setVisibility, test } from './fixture';
import { Learner } from './learner';
import { savedIn } from './saved';

/** The router may still be moving through the history after a tap, and that cancels the test's own navigation. */
function insist(action) {
  return expect(action).toPass({ timeout: 35_000 });
}

function goBackInApp() {
  const { navigation, history } = window;
  if (navigation.entries()[navigation.currentEntry.index - 1]?.sameDocument) history.back();
}

for (const link of ['/', '/review', '/unit/daily-life']) {
  test(`random taps, back, reload and background from ${link} raise no error`, async ({ page }) => {
    const random = seeded(link);
    const learner = new Learner(page);
    const ids = learner.route.patterns.slice(0, 2).flatMap(({ sentenceIds }) => sentenceIds);
    // The paywall links to the stores' pages, which are not the app.
    await page.addInitScript(() => (window.open = () => null));
    page.setDefaultNavigationTimeout(10_000);
    page.on('filechooser', () => {});
    await learner.resume(
      link,
      progressWith(ids, (at) => item(at % 5, 0), { words: { tea: item(0, 0) } }),
    );

    for (let moves = 0; moves < 300; moves++) {
      const roll = random();
      if (roll < 0.01) await insist(() => page.reload());
      else if (roll < 0.03) await insist(() => page.evaluate(goBackInApp));
      else if (roll < 0.05)
        await insist(() => setVisibility(page, 'hidden').then(() => setVisibility(page, 'visible')));
      if (roll > 0.98 || page.url().endsWith('.json')) await insist(() => page.goto(link));

      const point = await page.waitForFunction((choice) => {
        const points = [...document.querySelectorAll('button, [role=tab], [role=switch], [role=radio]')].flatMap(
          (control) => {
            const { x, y, width, height } = control.getBoundingClientRect();
            const middle = [x + width / 2, y + height / 2];
            return control.contains(document.elementFromPoint(...middle)) ? [middle] : [];
          },
        );
        return points[Math.floor(Math.sqrt(choice) * points.length)];
      }, random());
      await page.mouse.click(...(await point.jsonValue()));
    }
    await insist(() => page.goto('/'));
    await expect(learner.byId('power')).toBeVisible();
    expect((await savedIn(page)).learner.routes[0].id).toBe('en-de');
  });
}

import { NEW_RECORD } from '../../src/learning/progress';
import { startRun, stepsOf } from '../../src/learning/unit-run';
import { item } from '../course/progress';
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

test('from B1 a story’s question is asked in the target language, with its translation and its words a tap away', async ({
  page,
}) => {
  const learner = new Learner(page, 'tr', 'zh');
  const unit = learner.route.units[20];
  const run = startRun(1);
  run.step = stepsOf(learner.route, unit, run).findIndex(({ type }) => type === 'question');
  await learner.resume(`/unit/${unit.id}?store=premium`, { [unit.id]: { ...NEW_RECORD, run } });
  await learner.byId('question').locator('[lang^=zh]:not([role])').first().click({ delay: 700 });
  await expect(page.getByRole('dialog')).toContainText(learner.t('xray.meaning'));
  await learner.tap('action.close');
  await learner.tap('story.translate');
  await expect(page.getByText(unit.questions[0].source.text)).toBeVisible();
});

test('a learner who starts at C2 finishes its first unit on ru→hi, which opens the second', async ({ page }) => {
  const learner = await new Learner(page, 'ru', 'hi').start('C2', '/?store=premium');
  const [first, second] = learner.route.units.slice(50);
  await learner.openUnit(first);
  await learner.playTo('end', first);
  await learner.tap('action.continue');
  await expect(learner.byId(`unit-${second.id}`)).toHaveAccessibleName(new RegExp(learner.t('status.available')));
});

test('Words scrolls through all that was learned, finds a word in either language or by its reading, and shows its sentences', async ({
  page,
}) => {
  const learner = new Learner(page, 'en', 'ja');
  const ids = learner.route.units.slice(0, 4).flatMap(({ wordIds }) => wordIds);
  await learner.resume('/words', {
    'first-sentences': { ...NEW_RECORD, words: Object.fromEntries(ids.map((id) => [id, item(2, 0)])) },
  });
  await page.mouse.move(200, 400);
  await expect
    .poll(() => page.mouse.wheel(0, 3000).then(() => learner.byId('word').last().textContent()), { intervals: [150] })
    .toContain(learner.route.word(ids.at(-1)).meaning);
  for (const query of ['TEA', 'お茶', 'ocha', 'おちゃ']) {
    await page.getByRole('textbox').fill(query);
    await expect(learner.byId('word').first()).toHaveText(/^お茶.*Due now$/);
  }
  await learner.byId('word').first().click();
  await expect(learner.byId('sentence')).toContainText('Mia drinks tea.');
});

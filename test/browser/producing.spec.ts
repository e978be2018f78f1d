import { readFileSync } from 'node:fs';
import { item, progressWith } from '../course/progress';
import { expect, test } from './fixture';
import { Learner } from './learner';
import { installVoice } from './voice';

const IDS = [1, 2, 3, 4, 5].map((number) => `first-sentences/who-does-what.${number}`);
const [TEA] = IDS;

async function type({ page }, text) {
  await page.getByRole('textbox').fill(text);
  await page.keyboard.press('Enter');
}

test('from box 3 a sentence is typed: another word is ungraded, and a missing accent passes with a remark', async ({
  page,
}) => {
  const learner = await new Learner(page, 'en', 'es').review([IDS[4]], 3);
  await expect(learner.byId('bank')).toHaveCount(0);
  await type(learner, 'los chicos comen manzanas');
  await expect(page.getByRole('alert')).toContainText(/another word than .*chicos/);
  await type(learner, ' LOS ninos comen  manzanas!');
  await expect(page.getByText(/Mind the spelling.*niños/)).toBeVisible();
  expect((await learner.saved()).sentences[IDS[4]].box).toBe(4);
});

test('a new script can be typed by its readings', async ({ page }) => {
  const learner = await new Learner(page, 'en', 'ja').review([TEA], 3);
  await type(learner, 'mia wa ocha o nomimasu');
  await expect(learner.text('build.right')).toBeVisible();
});

test('showing the tiles counts as a hint, and a setting turns typing off', async ({ page }) => {
  const learner = await new Learner(page).review([TEA], 3);
  await learner.tap('type.show-tiles');
  await learner.build();
  expect((await learner.saved()).sentences[TEA]).toMatchObject({ box: 3, lastResult: 'hinted' });

  await learner.resume(
    '/settings',
    progressWith([TEA], () => item(3, 0)),
  );
  await page.getByRole('switch', { name: learner.t('settings.typing') }).click();
  await page.goto('/review');
  await learner.build();
  expect((await learner.saved()).sentences[TEA].box).toBe(4);
});

test('with a voice, tiles speak and some builds are prompted by sound alone', async ({ page }) => {
  const spoken = await installVoice(page, 'de-DE');
  const learner = await new Learner(page).resume(
    '/',
    progressWith(IDS.slice(0, 2), (at) => item(1, at)),
  );
  await learner.tap('review.title');
  await learner.build();
  await expect.poll(spoken).toContainEqual({ text: 'Tee', rate: 1 });
  await learner.tap('action.continue');

  const { text, prompt } = learner.route.sentence(IDS[1]);
  await expect.poll(spoken).toContainEqual({ text, rate: 1 });
  await expect(learner.byId('prompt')).toHaveCount(0);
  await learner.tap('action.listen-slowly');
  await expect.poll(spoken).toContainEqual({ text, rate: 0.6 });
  await learner.tap('listen.cannot');
  await expect(learner.byId('prompt')).toHaveText(prompt);
});

test('a session mixes builds with a correction, and asks for a role in a story sentence', async ({ page }) => {
  const learner = await new Learner(page).review(IDS.slice(0, 4));
  expect(await learner.playTo('end')).toContain('correct');
  const [, role] = (await page.getByRole('heading').textContent()).split(': ');
  const first = learner.byId('parts').getByRole('button').first();
  await first.click();
  const wasRight = (await learner.byId('band').first().textContent()).startsWith(role);
  await expect(learner.text(wasRight ? 'build.right' : 'build.wrong')).toBeVisible();
  await expect(learner.byId('band').filter({ hasText: new RegExp(`^${role}`) })).toHaveCount(1);
  await learner.tap('action.continue');
  await expect(learner.text('review.done')).toBeVisible();
});

test('patterns can be searched and practised, under the premium rules', async ({ page }) => {
  const learner = await new Learner(page).resume('/');
  await learner.tap('patterns.title');
  await page.getByRole('textbox').fill('WEIL');
  await learner.byId('pattern').filter({ hasText: 'Giving a reason' }).click();
  await expect(learner.button('paywall.buy')).toBeVisible();
  await learner.tap('action.close');
  await page.getByRole('textbox').fill('who does');
  await learner.byId('pattern').filter({ hasText: 'Who does what' }).click();
  await expect(learner.byId('sentence')).toHaveCount(5);
  await learner.tap('patterns.practice');
  expect(await learner.playTo('end')).toHaveLength(5);

  await page.goto('/review');
  await expect(page.getByText('Nothing due — next review at')).toBeVisible();
  await expect(learner.byId('pattern')).toHaveText(/Who does what.*On its way/);
});

test('a long press shows a word’s meaning and dictionary form, and in a build counts as a hint', async ({ page }) => {
  const learner = await new Learner(page).review([TEA]);
  const hold = async (word) => {
    await word.click({ delay: 700 });
    await expect(page.getByRole('dialog')).toHaveText(/Meaning.*drink.*Dictionary form.*trinken/);
    await learner.tap('action.close');
  };
  await hold(learner.tile('bank', 'trinkt'));
  await learner.build();
  await hold(learner.byId('band').getByText('trinkt'));
  expect((await learner.saved()).attempts).toMatchObject([{ hintsUsed: 1 }]);
});

test('a tile goes into the middle of the row', async ({ page }) => {
  const learner = await new Learner(page).review([TEA]);
  const sentence = await learner.sentence();
  await learner.place(sentence, [0, 2]);
  await learner.byId('between').last().click();
  await learner.place(sentence, [1]);
  await learner.tap('build.check');
  await expect(learner.text('build.right')).toBeVisible();
});

test('an objection leaves the item as it was, and is listed for export', async ({ page }) => {
  const learner = await new Learner(page).review([TEA], 2);
  await learner.place(await learner.sentence(), [1, 0, 2]);
  for (let checks = 0; checks < 3; checks++) await learner.tap('build.check');
  await learner.tap('build.object');
  expect((await learner.saved()).sentences[TEA]).toEqual(item(2, 0));

  await page.goto('/settings');
  await learner.text('objections.title').click();
  const [download] = await Promise.all([page.waitForEvent('download'), learner.tap('objections.export')]);
  expect(JSON.parse(readFileSync(await download.path(), 'utf8'))).toEqual({
    language: 'de',
    answers: { [TEA]: { right: ['trinkt Mia Tee'] } },
  });
});

import { DAY } from '../../src/learning/leitner';
import { expect, setVisibility, test, untilOfflineReady } from './fixture';
import { Learner } from './learner';

const TEA = 'first-sentences/who-does-what.1';

async function atFirstBuild(page) {
  const learner = await new Learner(page).start();
  await learner.openUnit();
  await learner.playTo('build');
  return { learner, sentence: await learner.sentence() };
}

test('acceptance 1: the same language on both sides keeps Continue disabled', async ({ page }) => {
  const learner = new Learner(page, 'de', 'en');
  await page.goto('/');
  const german = page.getByRole('radio', { name: 'Deutsch' });
  await german.first().click();
  await expect(learner.button('action.continue')).toBeEnabled();
  await german.last().click();
  await expect(learner.button('action.continue')).toBeDisabled();
  await expect(learner.text('route.same')).toBeVisible();
});

test('acceptance 2: starting at B1 skips A1 and A2, and its first unit needs premium', async ({ page }) => {
  const learner = await new Learner(page).start('B1');
  const first = learner.byId(`unit-${learner.route.units[20].id}`);
  await expect(first).toHaveAccessibleName(/, Premium$/);
  for (const name of ['A1', 'A2']) {
    await page.getByRole('tab', { name }).click();
    await expect(learner.text('status.skipped')).toHaveCount(10);
  }
  await page.goto('/?store=premium');
  await expect(first).toHaveAccessibleName(/, Available, Start$/);
});

test('acceptance 3: a free learner opens A1 units 1 to 3, and unit 4 opens Paywall', async ({ page }) => {
  const learner = await new Learner(page).start();
  for (const unit of learner.route.units.slice(0, 3)) {
    await learner.openUnit(unit);
    expect(await learner.step()).toBe('match');
    await learner.tap('unit.leave');
  }
  await learner.openUnit(learner.route.units[3]);
  await expect(learner.button('paywall.buy')).toBeEnabled();
});

test('acceptance 4: three hints give the role, the rule and the tile, and the attempt records them', async ({
  page,
}) => {
  const { learner, sentence } = await atFirstBuild(page);
  await learner.tap('build.hint');
  await expect(learner.byId('slot')).toHaveText('Subject');
  await expect(learner.byId('marked')).toHaveText('I');
  await learner.tap('build.hint');
  await expect(page.getByRole('alert')).toContainText('The subject normally opens its clause');
  await learner.tap('build.hint');
  await expect(learner.tile('answer', 'Ich')).toBeVisible();
  await learner.place(sentence, sentence.target.say.tiles.slice(1));
  await learner.tap('build.check');
  expect((await learner.saved()).attempts).toMatchObject([{ sentenceId: sentence.id, hintsUsed: 3, correct: true }]);
});

test('acceptance 5: three failed checks show the solution and queue the sentence in box 0, due now', async ({
  page,
}) => {
  const { learner, sentence } = await atFirstBuild(page);
  for (const tile of [1, 2, 0]) {
    await learner.place(sentence, [tile]);
    await learner.tap('build.check');
  }
  await expect(learner.byId('solution')).toHaveText(sentence.text);
  const { box, dueAt } = (await learner.saved()).sentences[sentence.id];
  expect([box, dueAt <= Date.now()]).toEqual([0, true]);
});

test('acceptance 6: the X-ray gives every part its colour, gloss and why-note in the source language', async ({
  page,
}) => {
  const learner = await new Learner(page, 'es', 'de').review([TEA]);
  await learner.build();
  await learner.tap('xray.button');
  const xRay = page.getByRole('dialog');
  const { words, notes } = learner.route.source;
  const parts = [
    ['subject', 'rgb(220, 235, 255)', 'mia', 'subject-first'],
    ['verb', 'rgb(255, 225, 218)', 'drink', 'verb-second'],
    ['object', 'rgb(214, 243, 223)', 'tea', 'object-after-verb'],
  ];
  for (const [at, [role, colour, concept, note]] of parts.entries()) {
    const band = xRay.getByTestId('band').nth(at);
    await expect(band).toHaveCSS('background-color', colour);
    await expect(band).toHaveText(new RegExp(`^${learner.t(`role.${role}`)}.+${words[concept].text}$`));
    await expect(xRay.getByTestId('why').nth(at)).toContainText(notes[note].text);
  }
  await expect(xRay.getByTestId('line')).toHaveCount(3);
});

test('acceptance 7: a free unit is completed offline, and its progress is saved', async ({ page, context }) => {
  const learner = await new Learner(page).start();
  await untilOfflineReady(page, ['en', 'de']);
  await context.setOffline(true);
  await page.reload();
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  await learner.openUnit();
  await learner.playTo('end');
  await page.goto('/');
  await expect(learner.byId('unit-first-sentences')).toHaveAccessibleName(/Completed/);
});

test('acceptance 8: a clean answer moves an item from box 2 to box 3, due in 8 days', async ({ page }) => {
  const learner = await new Learner(page).review([TEA], 2);
  await learner.build();
  const { sentences, attempts } = await learner.saved();
  expect(sentences[TEA]).toMatchObject({ box: 3, dueAt: attempts[0].at + 8 * DAY });
});

test.describe(() => {
  test.use({ permissions: [] });

  test('acceptance 9: a denied microphone is explained, and skipping still completes the unit', async ({ page }) => {
    const learner = await new Learner(page).start();
    await learner.openUnit();
    await learner.playTo('speak');
    await learner.tap('speak.record');
    await expect(learner.text('speak.reason')).toBeVisible();
    await learner.tap('action.skip');
    await learner.playTo('end');
    await expect(learner.text('unit.complete')).toBeVisible();
  });
});

test.describe(() => {
  test.use({ expectedErrors: /ERR_FILE_NOT_FOUND \(blob:/ });

  test('acceptance 10: a recording is gone after the app has been in the background', async ({ page }) => {
    await page.addInitScript(() => {
      const create = URL.createObjectURL;
      URL.createObjectURL = (blob) => (window.recording = create(blob));
    });
    const bytes = () =>
      page.evaluate(() =>
        fetch(window.recording).then(
          async (reply) => (await reply.blob()).size,
          () => 'gone',
        ),
      );
    const learner = await new Learner(page).start();
    await learner.openUnit();
    await learner.playTo('speak');
    await learner.tap('speak.record');
    await expect(learner.text('speak.recording')).toBeVisible();
    await page.waitForTimeout(1200);
    await learner.tap('speak.stop');
    await expect(learner.button('speak.play')).toBeEnabled();
    expect(await bytes()).toBeGreaterThan(500);

    await setVisibility(page, 'hidden');
    await setVisibility(page, 'visible');
    await expect(learner.button('speak.play')).toBeDisabled();
    expect(await bytes()).toBe('gone');
  });
});

test('acceptance 11: the dark theme is still there after a restart', async ({ page }) => {
  const learner = await new Learner(page).start();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(250, 248, 244)');
  await learner.tap('settings.title');
  await page.getByRole('tab', { name: 'Dark' }).click();
  await page.goto('/');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(18, 20, 28)');
});

test('acceptance 12: Restore with no purchase says so, and units stay locked', async ({ page }) => {
  const learner = await new Learner(page).start();
  await learner.openUnit(learner.route.units[3]);
  await learner.tap('paywall.restore');
  await expect(page.getByText('No active subscription found')).toBeVisible();
  await learner.tap('action.close');
  await expect(learner.byId('unit-family')).toHaveAccessibleName(/Premium/);
});

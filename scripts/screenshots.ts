import { chromium } from '@playwright/test';
import { NEW_RECORD } from '../src/learning/progress';
import { startRun } from '../src/learning/unit-run';
import { Learner } from '../test/browser/learner';
import { item, progressWith } from '../test/course/progress';
import { findChromium } from './find-chromium';
import { serveSite } from './static-server';

const PHONE = { width: 390, height: 844 };
const SETTLE_MS = 1500;

/** Draws the README's picture from the export that `npm run build:dev` wrote. */
async function drawScreenshots(): Promise<void> {
  const site = await serveSite('dev/dist');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ baseURL: site.url, viewport: PHONE });
  const shots: string[] = [];
  async function shoot(): Promise<void> {
    await page.waitForTimeout(SETTLE_MS);
    shots.push((await page.screenshot()).toString('base64'));
  }

  const german = new Learner(page, 'en', 'de');
  const learned = german.route.patterns.slice(0, 2).flatMap(({ sentenceIds }) => sentenceIds);
  const progress = {
    ...progressWith(learned, () => item(2, 0), { completedAt: 1 }),
    'daily-life': { ...NEW_RECORD, run: { ...startRun(1), step: 9 } },
  };
  await german.resume('/', progress, { theme: 'colourful' }).then(shoot);

  await german.review(['explaining-yourself/because.1']);
  await german.place(await german.sentence(), [3, 4, 5, 6]);
  await german.tap('build.hint');
  await german.tap('build.hint').then(shoot);

  for (const [source, target, id, theme] of [
    ['en', 'ja', 'first-sentences/who-does-what.1', 'dark'],
    ['ar', 'en', 'layers/nested-clauses.1', 'light'],
  ] as const) {
    const learner = await new Learner(page, source, target).review([id], 1, { theme });
    await learner.build();
    await learner.tap('xray.button').then(shoot);
  }

  await page.setViewportSize({ width: 4 * (PHONE.width + 20) + 20, height: PHONE.height + 40 });
  await page.goto('about:blank');
  const images = shots.map((shot) => `<img style="border-radius:28px" src="data:image/png;base64,${shot}">`);
  await page.setContent(
    `<body style="margin:20px;display:flex;gap:20px;align-items:start;background:#D9D6CF">${images.join('')}`,
  );
  await page.screenshot({ path: 'docs/screenshots.png' });
  await Promise.all([browser.close(), site.stop()]);
}

void drawScreenshots();

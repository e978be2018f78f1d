import type { Locator, Page } from '@playwright/test';
import type { Level } from '../../src/course/levels';
import { Route, type Sentence, type Unit } from '../../src/course/route';
import { createTranslator, type MessageKey, type Translate } from '../../src/i18n/translator';
import type { Progress, UnitRecord } from '../../src/learning/progress';
import type { Settings } from '../../src/storage/formats';
import { item, progressWith } from '../course/progress';
import { readPack } from '../stand-ins/packs';
import { expect } from './fixture';
import { savedIn, storageEntries, store } from './saved';

type StepKind = 'match' | 'pattern' | 'build' | 'correct' | 'story' | 'question' | 'speak' | 'end';

export function labelsOf(buttons: Locator): Promise<string[]> {
  return buttons.evaluateAll((all) => all.map((button) => button.getAttribute('aria-label')!));
}

/** Someone who knows the course, and uses the app only by reading the screen and tapping. */
export class Learner {
  readonly route: Route;
  readonly t: Translate;
  /** How a control is worked. */
  press: (control: Locator) => Promise<void> = (control) => control.click();

  constructor(
    readonly page: Page,
    source = 'en',
    target = 'de',
  ) {
    this.route = new Route(readPack(source), readPack(target));
    this.t = createTranslator(this.route.source.language.tag, this.route.source.ui);
  }

  /** Screens that lie under the top one stay in the page, hidden. */
  byId(id: string): Locator {
    return this.page.getByTestId(id).filter({ visible: true });
  }

  text(key: MessageKey, values?: Record<string, string | number>): Locator {
    return this.page.getByText(this.t(key, values)).filter({ visible: true });
  }

  button(key: MessageKey): Locator {
    return this.page.getByRole('button', { name: this.t(key), exact: true }).last();
  }

  tap(key: MessageKey): Promise<void> {
    return this.press(this.button(key));
  }

  tile(area: string, text: string): Locator {
    return this.byId(area).getByRole('button', { name: text, exact: true }).first();
  }

  async pickLanguages(): Promise<void> {
    for (const [at, { language }] of [this.route.source, this.route.target].entries()) {
      const row = this.page.getByRole('radiogroup').nth(at).getByRole('radio');
      await this.press(
        row.filter({
          has: this.page.locator(':first-child').and(this.page.getByText(language.nativeName, { exact: true })),
        }),
      );
    }
    await this.tap('action.continue');
  }

  async start(level: Level = 'A1', link = '/'): Promise<this> {
    await this.page.goto(link);
    await this.pickLanguages();
    await this.press(this.page.getByRole('button', { name: this.t(`level.${level}.can`) }));
    await expect(this.byId('power')).toBeVisible();
    return this;
  }

  /** Opens a link as someone who has used the app before. */
  async resume(link: string, progress?: Progress, settings?: Partial<Settings>): Promise<this> {
    await store(this.page, storageEntries([this.route.id], progress, settings));
    await this.page.goto(link);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
    return this;
  }

  /** Opens Review with these sentences due. */
  review(ids: string[], box = 1, settings?: Partial<Settings>): Promise<this> {
    return this.resume(
      '/review',
      progressWith(ids, (at) => item(box, at), { completedAt: 1 }),
      settings,
    );
  }

  async saved(unitId = this.route.units[0]!.id): Promise<UnitRecord> {
    return (await savedIn(this.page)).routes[this.route.id]!.progress[unitId]!;
  }

  openUnit(unit: Unit = this.route.units[0]!): Promise<void> {
    return this.press(this.byId(`unit-${unit.id}`));
  }

  async step(): Promise<StepKind> {
    const { t } = this;
    const kinds: Record<string, StepKind> = {
      [t('match.title')]: 'match',
      [t('pattern.title')]: 'pattern',
      [t('build.title')]: 'build',
      [t('correct.title')]: 'correct',
      [t('story.title')]: 'story',
      [t('story.question', { number: 1, total: 2 })]: 'question',
      [t('story.question', { number: 2, total: 2 })]: 'question',
      [t('speak.title')]: 'speak',
    };
    await expect(this.button('unit.leave')).toBeVisible();
    return kinds[(await this.page.getByRole('heading').first().textContent())!] ?? 'end';
  }

  async sentence(): Promise<Sentence> {
    const prompt = await this.byId('prompt').textContent();
    const ids = this.route.patterns.flatMap(({ sentenceIds }) => sentenceIds);
    return this.route.sentence(ids.find((id) => this.route.sentence(id).prompt === prompt)!);
  }

  longestSentence(): Sentence {
    const lengthOf = (id: string): number =>
      this.route.target.sentences[id]!.tiles.reduce((sum, { text }) => sum + text.length + 3, 0);
    const ids = this.route.patterns.flatMap(({ sentenceIds }) => sentenceIds);
    return this.route.sentence(ids.reduce((longest, id) => (lengthOf(id) > lengthOf(longest) ? id : longest)));
  }

  async place({ target }: Sentence, tiles = target.say.tiles): Promise<void> {
    for (const tile of tiles) await this.press(this.tile('bank', target.tiles[tile]!.text));
  }

  async build(): Promise<Sentence> {
    const sentence = await this.sentence();
    await this.place(sentence);
    await this.tap('build.check');
    await expect(this.text('build.right')).toBeVisible();
    return sentence;
  }

  async correct(): Promise<void> {
    const { tiles, say, mistakes } = (await this.sentence()).target;
    const faulty = this.byId('faulty').getByRole('button');
    const [, ...shown] = await labelsOf(faulty);
    const said = say.tiles.map((tile) => tiles[tile]!.text);
    const { from, to } = mistakes!.find((mistake) =>
      mistake.versions.some(({ spellings }) => {
        const [, ...words] = said.toSpliced(
          mistake.from,
          mistake.to - mistake.from,
          ...spellings.map(({ text }) => text),
        );
        return words.join().toLowerCase() === shown.join().toLowerCase();
      }),
    )!;
    await this.press(faulty.nth(from));
    const right = said.slice(from, to).map((text, at) => (at ? say.gaps[from + at] : '') + text);
    await this.press(this.tile('options', right.join('')));
    await expect(this.text('build.right')).toBeVisible();
  }

  async match(unit: Unit): Promise<void> {
    const words = unit.wordIds.map((id) => this.route.word(id));
    const meanings = await this.byId('meanings').getByRole('button').allTextContents();
    for (const text of await labelsOf(this.byId('words').getByRole('button'))) {
      await this.press(this.tile('words', text));
      await this.press(
        this.tile('meanings', words.find((word) => word.text === text && meanings.includes(word.meaning))!.meaning),
      );
    }
  }

  async answerQuestion(unit: Unit): Promise<void> {
    const asked = await this.byId('question').evaluate((box) => box.firstElementChild!.ariaLabel ?? box.textContent);
    const question = unit.questions
      .flatMap(({ source, target }) => [source, target])
      .find(({ text }) => text === asked)!;
    await this.press(this.tile('options', question.answers[0]!));
    await expect(this.text('build.right')).toBeVisible();
  }

  /** Answers everything rightly until a step of this kind is on screen. Gives the kinds met on the way. */
  async playTo(
    stop: StepKind,
    unit: Unit = this.route.units[0]!,
    look?: (kind: StepKind) => Promise<void>,
  ): Promise<StepKind[]> {
    const met: StepKind[] = [];
    for (let kind = await this.step(); kind !== stop; kind = await this.step()) {
      expect(kind).not.toBe('end');
      met.push(kind);
      await look?.(kind);
      if (kind === 'match') await this.match(unit);
      if (kind === 'build') await this.build();
      if (kind === 'correct') await this.correct();
      if (kind === 'question') await this.answerQuestion(unit);
      if (kind !== 'match') await this.tap(kind === 'speak' ? 'action.skip' : 'action.continue');
    }
    return met;
  }
}

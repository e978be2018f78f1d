import { OrderRules } from '../../compiler/link/order-rules';
import { Readings } from '../../compiler/link/readings';
import { linkSentence } from '../../compiler/link/sentence';
import { TextCheck } from '../../compiler/link/text-check';
import { readSettings } from '../../compiler/read/settings';
import { Source } from '../../compiler/read/source';
import { readSyllabus } from '../../compiler/read/syllabus';
import { Route } from '../../src/course/route';
import { writeOut } from '../../src/course/writing';
import { createTranslator } from '../../src/i18n/translator';
import { readPack } from '../stand-ins/packs';

const syllabus = readSyllabus('content', []);
const english = readPack('en');

const PLAIN_LANGUAGE = {
  name: 'Test',
  tag: 'en',
  direction: 'ltr',
  spacing: 'words',
  capitals: 'standard',
  alphabet: 'Latin Thai Arabic',
  quotes: '“ ”',
  readings: 'none',
  order: { any: 'subject-first verb-last verb-after-opener object-after-verb subject-before-verb' },
};

export const t = createTranslator('en', english.ui);

/** Compiles one sentence as an author would write it, and puts it on a route from English. */
export function written(fields, languageFields = {}, source = undefined) {
  const faults = [];
  const sourceOf = (value) => new Source({ path: 'test', faults, lineOf: () => 1 }, value);
  const head = sourceOf({ ...PLAIN_LANGUAGE, ...languageFields });
  const settings = readSettings('xx', head);
  const text = new TextCheck(settings);
  const rules = new OrderRules(head.at('order'), { syllabus, text });
  const scope = { syllabus, settings, text, rules, readings: new Readings(settings.readings, undefined) };
  const compiled = linkSentence(sourceOf(fields), false, scope);
  const causes = faults.map(({ cause }) => cause);
  if (!compiled) return { causes };

  const { language } = settings;
  const route = new Route(
    { ...english, sentences: { 'unit/test.1': source ?? compiled } },
    { ...english, language, ruleLists: rules.lists, sentences: { 'unit/test.1': compiled } },
  );
  const sentence = route.sentence('unit/test.1');
  return {
    causes,
    route,
    sentence,
    answers: sentence.orders.map((order) => writeOut(compiled.tiles, order, language)),
    /** The tiles with these texts, each used once. */
    tiles: (words) =>
      words
        .split(' ')
        .reduce(
          (used, word) => [...used, compiled.tiles.findIndex((tile, at) => tile.text === word && !used.includes(at))],
          [],
        ),
  };
}

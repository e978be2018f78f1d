import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { LEVELS } from '../../src/course/levels';
import type { Pack } from '../../src/course/pack';
import { capitalise } from '../../src/course/writing';
import { languageName, readSettings } from '../read/settings';
import { type Fault, openSource, type Source } from '../read/source';
import { levelFile, type Syllabus } from '../read/syllabus';
import { glossDistractors } from './distractors';
import { linkGrammar } from './grammar';
import { linkInterface } from './interface';
import { OrderRules } from './order-rules';
import { Readings } from './readings';
import type { Scope } from './scope';
import { TextCheck } from './text-check';
import { type LinkedUnit, linkUnit } from './unit';
import { addNamedForms, assignVocabulary, linkWords } from './words';

export interface LinkedLanguage {
  faults: Fault[];
  /** All that could be read, so whole only when there is no fault. Absent when `language.yaml` is unreadable. */
  linked?: { pack: Pack; scope: Scope };
}

interface Input {
  folder: string;
  code: string;
  allCodes: string[];
  syllabus: Syllabus;
  /** The model for the interface's keys, and for finding text that was left in English. */
  english?: Pack;
}

function linkUnits(open: (name: string) => Source, scope: Scope, english?: Pack): LinkedUnit[] {
  return LEVELS.flatMap((level) => {
    const outlines = scope.syllabus.units.filter((unit) => unit.level === level);
    if (outlines.every((unit) => unit.draft)) return [];
    const source = open(levelFile(level));
    source.allowOnly(
      outlines.map(({ id }) => id),
      'unit id',
    );
    return outlines
      .filter(({ id, draft }) => !draft && source.at(id).required())
      .map((outline) => linkUnit(outline, source.at(outline.id), scope, english));
  });
}

export function linkLanguage({ folder, code, allCodes, syllabus, english }: Input): LinkedLanguage {
  const faults: Fault[] = [];
  const open = (name: string): Source => openSource(join(folder, name), faults);
  const head = open('language.yaml');
  const settings = readSettings(code, head);
  if (!settings) return { faults };

  const { language } = settings;
  const text = new TextCheck(settings);
  const readings = new Readings(
    settings.readings,
    existsSync(join(folder, 'readings.yaml')) ? open('readings.yaml') : undefined,
  );
  const scope = { syllabus, settings, text, readings, rules: new OrderRules(head.at('order'), { syllabus, text }) };

  const units = linkUnits(open, scope, english);
  const words = linkWords(open('words.yaml'), scope, english);
  if (Object.keys(words).length > 0) {
    addNamedForms(words, units, scope);
    assignVocabulary(words, units);
  }
  const sentences = Object.fromEntries(
    units.flatMap((unit) => unit.sentences).map(({ id, sentence }) => [id, sentence]),
  );
  glossDistractors(Object.values(sentences), syllabus);

  const pack: Pack = {
    language,
    languageNames: Object.fromEntries(
      allCodes.map((other) => [other, capitalise(languageName(other, language.tag), language)]),
    ),
    ui: linkInterface(open('ui.yaml'), scope, english),
    units: units.map(({ unit }) => unit),
    sentences,
    words,
    ...linkGrammar(open('grammar.yaml'), scope, english),
    ruleLists: scope.rules.lists,
  };
  return { faults, linked: { pack, scope } };
}

import type { Pack } from '../../src/course/pack';
import type { Source } from '../read/source';
import type { Scope } from './scope';

export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function placeholdersIn(text: string): string[] {
  return text.match(/\{\{.*?\}\}/g) ?? [];
}

/** How many of the counts that the app can show take each plural form. */
function pluralForms(rules: Intl.PluralRules): Map<string, number> {
  const forms = new Map<string, number>([['other', 2]]);
  for (let count = 0; count <= 200; count++) forms.set(rules.select(count), (forms.get(rules.select(count)) ?? 0) + 1);
  return forms;
}

export function linkInterface(source: Source, { settings, text }: Scope, english?: Pack): Pack['ui'] {
  const model = english?.ui ?? Object.fromEntries(source.pairs().map(([key, entry]) => [key, entry.peek() ?? '']));
  const rules = new Intl.PluralRules(settings.language.tag);
  const forms = pluralForms(rules);
  const ui: Pack['ui'] = {};
  const known: string[] = [];

  function read(key: string, modelKey: string, maySpellCount: boolean): void {
    const entry = source.at(key);
    const message = text.read(entry, english?.ui[key]);
    ui[key] = message;
    if (!message) return;
    const wanted = placeholdersIn(model[modelKey] ?? '');
    for (const name of wanted) {
      if (!message.includes(name) && !(maySpellCount && name === '{{count}}'))
        entry.fault(`"${key}" lacks the placeholder ${name}`);
    }
    for (const name of placeholdersIn(message)) if (!wanted.includes(name)) entry.fault(`unknown placeholder ${name}`);
  }

  for (const key of new Set(Object.keys(model).map((name) => name.replace(PLURAL_SUFFIX, '')))) {
    if (key in model) {
      known.push(key);
      read(key, key, false);
      continue;
    }
    known.push(...rules.resolvedOptions().pluralCategories.map((form) => `${key}_${form}`));
    for (const [form, counts] of forms) read(`${key}_${form}`, `${key}_other`, counts === 1);
  }
  source.allowOnly(known, 'message');
  return ui;
}

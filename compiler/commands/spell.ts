import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { loadModule } from 'hunspell-asm';
import type { Content } from '../content';
import type { Scope } from '../link/scope';
import type { Fault, Source } from '../read/source';
import { refuseFaults } from './check';

/** The words that the language's dictionary does not know, each with the place where it first stands. */
async function unknownWords({ settings, text }: Scope): Promise<[string, Source][]> {
  const { dictionary, acceptedWords } = settings;
  if (!dictionary) return [];
  const folder = dirname(require.resolve(`dictionary-${dictionary}`));
  const factory = await loadModule();
  const [affixes, words] = ['aff', 'dic'].map((kind) =>
    factory.mountBuffer(readFileSync(join(folder, `index.${kind}`)), `index.${kind}`),
  );
  const hunspell = factory.create(affixes!, words!);
  const accepted = new Set([...acceptedWords].map((word) => word.toLowerCase()));
  const known = (word: string): boolean =>
    /\d/.test(word) ||
    word.length === 1 ||
    accepted.has(word.toLowerCase()) ||
    hunspell.spell(word) ||
    hunspell.spell(word.replaceAll('’', "'"));
  const unknown = [...text.words].filter(([word]) => !known(word) && !word.split('-').every(known));
  hunspell.dispose();
  return unknown;
}

export async function spell(content: Content, named: string[]): Promise<string> {
  const codes = named.length > 0 ? named : content.released();
  const found: Fault[] = [];
  for (const code of codes) {
    const { faults } = content.language(code);
    const before = faults.length;
    for (const [word, source] of await unknownWords(content.linked(code).scope)) source.fault(`unknown word "${word}"`);
    found.push(...faults.splice(before));
  }
  refuseFaults(found);
  return `No unknown words in ${codes.filter((code) => content.linked(code).scope.settings.dictionary).join(' ')}`;
}

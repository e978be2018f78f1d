import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { loadModule } from 'hunspell-asm';
import type { Scope } from './link/scope';
import type { Source } from './read/source';

let hunspellModule: ReturnType<typeof loadModule> | undefined;

/** The words that the language's dictionary does not know, each with the place where it first stands. */
export async function unknownWords({ settings, text }: Scope): Promise<[string, Source][]> {
  const { dictionary, acceptedWords } = settings;
  if (!dictionary) return [];
  const folder = dirname(require.resolve(`dictionary-${dictionary}`));
  const factory = await (hunspellModule ??= loadModule());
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
  const unknown = [...text.words()].filter(([word]) => !known(word) && !word.split('-').every(known));
  hunspell.dispose();
  for (const file of [affixes!, words!]) factory.unmount(file);
  return unknown;
}

import { seeded, shuffled } from '../../src/course/random';
import { wordContext } from '../../src/course/wording';
import type { Content } from '../content';
import { asPlainText, openRoute } from './selection';

const SENTENCES_DRAWN = 100;

/** Sentences to translate back into English unseen. With `reveal`, the same ones beside what they should mean. */
export function sample(content: Content, code: string, seed: number, reveal: boolean): string {
  const { route, t } = openRoute(content, 'en', code);
  const ids = shuffled(Object.keys(route.target.sentences), seeded('sample', code, seed)).slice(0, SENTENCES_DRAWN);
  return asPlainText(
    ids.map((id, at) => {
      const { text, prompt, target } = route.sentence(id);
      return [at + 1, ...(reveal ? [id, prompt, wordContext(route, target.context, t)] : [text])].join('  ').trim();
    }),
  );
}

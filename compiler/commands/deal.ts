import { seeded, shuffled } from '../../src/course/random';
import { wordContext } from '../../src/course/wording';
import { deal } from '../../src/learning/deal';
import type { Content } from '../content';
import { asPlainText, openRoute } from './selection';

const SENTENCES_DRAWN = 60;

/** English, then a language whose prompts hide gender, articles or tense. */
function promptLanguages(content: Content, code: string, seed: number, sentences: number): string[] {
  const wanted = ['en', ...(seed % 2 ? ['tr', 'zh'] : ['zh', 'tr']), ...content.released()];
  const languages: string[] = [];
  for (const other of new Set(wanted)) {
    if (languages.length === 2 || other === code || !content.codes.includes(other)) continue;
    if (Object.keys(content.language(other).linked?.pack.sentences ?? {}).length >= sentences) languages.push(other);
  }
  return languages;
}

/** The first half of the blind solve: a sheet with only what a learner sees before answering. */
export function dealSheet(content: Content, code: string, seed: number): string {
  const { route, t } = openRoute(content, 'en', code);
  const random = seeded(code, seed);
  const ids = shuffled(
    route.patterns.flatMap((pattern) => pattern.sentenceIds),
    random,
  );
  const sources = promptLanguages(content, code, seed, Object.keys(route.target.sentences).length);
  const routes = sources.map((source) => openRoute(content, source, code).route);

  const items = ids.slice(0, SENTENCES_DRAWN).flatMap((id, at) => {
    const sentence = routes[at % routes.length]!.sentence(id);
    const { tiles, say, context } = sentence.target;
    const dealt = deal(sentence, random).map((tile) => tiles[tile]!.text);
    return [
      `  # ${sentence.prompt}${context ? `  [${wordContext(route, context, t)}]` : ''}`,
      `  # Tiles: ${dealt.join(' | ')}   Row: ${say.gaps[0]}…${say.gaps.at(-1)}`,
      `  ${id}:`,
      '    right:',
      '    wrong:',
    ];
  });
  return asPlainText([
    '# Under "right", list every answer that a good student might build from the tiles. Tiles may be left over.',
    '# After "wrong", write one plainly ungrammatical order, where there is one.',
    `language: ${code}`,
    'answers:',
    ...items,
  ]);
}

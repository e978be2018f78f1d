import { conceptOf, isLabel } from '../../src/course/keys';
import type { Pack } from '../../src/course/pack';
import { writeOut } from '../../src/course/writing';
import type { Content } from '../content';
import { selectUnits } from './selection';

function meaningLine(id: string, { sentences, language }: Pack): string {
  const { tiles, say, phrases, context = {} } = sentences[id]!;
  const fields = Object.entries(context).map(([field, value]) => `${field}=${[value].flat().join('+')}`);
  const concepts = phrases.map((_, phrase) =>
    tiles
      .filter((tile, at) => tile.phrase === phrase && at < say.tiles.length)
      .flatMap(({ keys, sense }) => (sense ?? keys).filter((key) => !isLabel(key)).map(conceptOf))
      .join(' '),
  );
  const setting = fields.length > 0 ? ` [${fields.join(' ')}]` : '';
  return `${id.replace(/.*\//, '')} ${writeOut(tiles, say, language)}${setting} {${concepts.filter(Boolean).join(', ')}}`;
}

/** What a writer works from: each meaning in English, with its context and its concepts phrase by phrase. */
export function meanings(content: Content, part: string | undefined): string {
  const { pack } = content.linked('en');
  return selectUnits(pack.units, part)
    .flatMap((unit) => [
      `# ${unit.id}: ${unit.title}`,
      ...unit.patterns.map(({ id, name }) => `pattern ${id}: ${name}`),
      ...[...unit.patterns.flatMap((pattern) => pattern.sentenceIds), ...unit.storyIds]
        .filter((id) => id in pack.sentences)
        .map((id) => meaningLine(id, pack)),
      ...unit.questions.map(({ text, answers }) => `? ${[text, ...answers].join(' | ')}`),
    ])
    .join('\n');
}

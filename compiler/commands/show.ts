import type { ShapePart } from '../../src/course/pack';
import type { Route, Unit } from '../../src/course/route';
import { glossOf, wordContext, wordNote } from '../../src/course/wording';
import { writeOut } from '../../src/course/writing';
import { xRay } from '../../src/course/x-ray';
import type { Translate } from '../../src/i18n/translator';
import type { Content } from '../content';
import { asPlainText, openRoute, selectUnits } from './selection';

const ORDERS_SHOWN = { brief: 4, full: 24 };

function withReading({ text, reading }: { text: string; reading?: string }): string {
  return reading ? `${text} (${reading})` : text;
}

function shapeText(shape: ShapePart[]): string {
  return shape.map(({ label, text }) => [label, text].filter(Boolean).join('+')).join(' ');
}

function sentenceLines(id: string, route: Route, t: Translate, brief: boolean): string[] {
  const sentence = route.sentence(id);
  const { tiles, say, mistakes = [], notes = [], context } = sentence.target;
  const others = sentence.orders.slice(1);
  const step = Math.ceil(others.length / ORDERS_SHOWN[brief ? 'brief' : 'full']);
  const shown = others.filter((_, at) => at % step === step - 1);
  const lines = [
    `${id.replace(/.*\//, '')}  ${sentence.prompt}${context ? `  [${wordContext(route, context, t)}]` : ''}`,
    `  = ${sentence.text}`,
    ...shown.map((order) => `  + ${writeOut(tiles, order, route.target.language)}`),
    ...(others.length > shown.length ? [`  + and ${others.length - shown.length} more`] : []),
    ...mistakes.flatMap(({ from, to, versions }) => {
      const span = tiles.slice(from, to).map(({ text }) => text);
      const wrong = versions.map(({ spellings }) => spellings.map(({ text }) => text).join(' '));
      if (brief) return `  x ${span.join(' ')} > ${wrong.join(' / ')}`;
      return versions.map(({ note }, at) => `  x ${span.join(' ')} > ${wrong[at]}: ${wordNote(route, note)}`);
    }),
  ];
  if (brief) return lines;
  for (const run of xRay(route, sentence, say, t)) {
    const glosses = run.tokens.map(({ tile, gloss }) => `${withReading(tile)} = ${gloss}`);
    lines.push(
      `    ${t(`role.${run.role}`)}: ${glosses.join('; ')}${run.sourcePhrases.length > 0 ? ` ← ${run.meaning}` : ''}`,
    );
    lines.push(
      `      ${run.why}`,
      ...run.tokens.flatMap(({ tile, note }) => (note ? `      ${tile.text}: ${note}` : [])),
    );
  }
  const extras = tiles.slice(say.tiles.length).map((tile) => `${withReading(tile)} = ${glossOf(route, tile, t)}`);
  return [
    ...lines,
    ...(extras.length > 0 ? [`    Also dealt: ${extras.join('; ')}`] : []),
    ...notes.map((note) => `    ${wordNote(route, note)}`),
  ];
}

function unitLines(unit: Unit, route: Route, t: Translate, brief: boolean): string[] {
  const words = unit.wordIds.map((id) => route.word(id)).map((word) => `${withReading(word)} = ${word.meaning}`);
  const sentences = (ids: string[]): string[] =>
    ids
      .filter((id) => route.hasSentence(id) && id in route.source.sentences)
      .flatMap((id) => sentenceLines(id, route, t, brief));
  return [
    `# ${unit.level} ${unit.order}  ${unit.title}  (${unit.id})`,
    `Words: ${words.join('; ')}`,
    ...unit.patterns.flatMap((pattern) => [
      `## ${pattern.name}:  ${[...pattern.shapes.map(shapeText), ...pattern.forms].join('  |  ')}`,
      ...pattern.notes.map((note) => wordNote(route, note)),
      ...sentences(pattern.sentenceIds),
    ]),
    '## Story',
    ...sentences(unit.storyIds),
    ...unit.questions
      .flatMap((pair) => [pair.source, pair.target])
      .map(({ text, answers }) => `? ${[text, ...answers].join(' | ')}`),
    '',
  ];
}

export function show(
  content: Content,
  source: string,
  target: string,
  part: string | undefined,
  brief: boolean,
): string {
  const { route, t } = openRoute(content, source, target);
  return asPlainText(selectUnits(route.units, part).flatMap((unit) => unitLines(unit, route, t, brief)));
}

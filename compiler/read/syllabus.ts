import { join } from 'node:path';
import { z } from 'zod';
import { type Level, LEVELS } from '../../src/course/levels';
import { type Context, type PartOfSpeech, PARTS_OF_SPEECH, STRANGERS } from '../../src/course/pack';
import { type Catalogue, readCatalogue } from './catalogue';
import { choice, flag, wordList } from './fields';
import { ContentError, type Fault, openSource, type Source } from './source';

export interface SyllabusUnit {
  id: string;
  level: Level;
  order: number;
  draft: boolean;
  patterns: string[];
  /** By the sentence's id within the unit: `because.1`, `story.3`. */
  contexts: Map<string, Context>;
}

interface Concept {
  pos: PartOfSpeech;
  sense?: string;
}

export interface Syllabus extends Catalogue {
  units: SyllabusUnit[];
  concepts: Map<string, Concept>;
}

const PATTERN_SENTENCES = 5;
const STORY_SENTENCES = { least: 4, most: 8 };

const unitSchema = z.strictObject({
  draft: flag,
  patterns: wordList.pipe(z.array(z.string()).length(2)),
  sentences: z.unknown(),
});

const contextSchema = z.strictObject({
  by: wordList.optional(),
  to: wordList.optional(),
  about: wordList.optional(),
  tone: choice(['familiar', 'polite']).optional(),
  we: choice(['inclusive', 'exclusive']).optional(),
});

export function levelFile(level: Level): string {
  return `${level.toLowerCase()}.yaml`;
}

/** The ids, within the unit, of a pattern's sentences or the story's. */
export function idsOf(unit: SyllabusUnit, group: string): string[] {
  return [...unit.contexts.keys()].filter((id) => id.startsWith(`${group}.`));
}

function parseConcept(text: string): Concept {
  const [name, sense] = text.split(' | ');
  const pos = PARTS_OF_SPEECH.find((known) => known === name);
  if (!pos) throw new ContentError(`unknown part of speech "${name}"; use one of ${PARTS_OF_SPEECH.join(', ')}`);
  return { pos, sense };
}

function readContext(source: Source, concepts: Syllabus['concepts']): Context {
  const context = source.read(contextSchema) ?? {};
  for (const who of [context.by, context.to, context.about].flatMap((people) => people ?? [])) {
    const known = concepts.get(who)?.pos.endsWith('-name') || STRANGERS.some((stranger) => stranger === who);
    if (!known) source.fault(`"${who}" is not in the cast, nor one of ${STRANGERS.join(', ')}`);
  }
  return context;
}

function checkUnit(unit: SyllabusUnit, earlier: SyllabusUnit[], source: Source): void {
  if (earlier.some(({ id }) => id === unit.id)) source.fault(`the unit id "${unit.id}" is used twice`);
  for (const pattern of unit.patterns) {
    if (earlier.some(({ patterns }) => patterns.includes(pattern)))
      source.fault(`the pattern id "${pattern}" is used twice`);
    if (idsOf(unit, pattern).length !== PATTERN_SENTENCES)
      source.fault(`"${pattern}" needs ${PATTERN_SENTENCES} sentences`);
  }
  const { least, most } = STORY_SENTENCES;
  const { length } = idsOf(unit, 'story');
  if (length < least || length > most) source.fault(`a story has ${least} to ${most} sentences`);
  const ids = [...unit.patterns, 'story'].flatMap((group) => idsOf(unit, group));
  source.at('sentences').allowOnly(ids, 'sentence id');
}

export function readSyllabus(root: string, faults: Fault[]): Syllabus {
  const open = (name: string): Source => openSource(join(root, 'syllabus', name), faults);
  const concepts = new Map<string, Concept>();
  for (const [key, source] of open('concepts.yaml').pairs()) {
    if (!/^[a-z][a-z0-9-]*$/.test(key)) source.fault(`the key "${key}" is not in lower-case kebab case`);
    concepts.set(key, source.parse(parseConcept) ?? { pos: 'other' });
  }
  const units: SyllabusUnit[] = [];
  for (const level of LEVELS) {
    for (const [at, [id, source]] of open(levelFile(level)).pairs().entries()) {
      const fields = source.read(unitSchema);
      if (!fields) continue;
      const sentences = source.at('sentences').pairs();
      const contexts = new Map(sentences.map(([sentence, context]) => [sentence, readContext(context, concepts)]));
      const unit = { id, level, order: at + 1, draft: fields.draft, patterns: fields.patterns, contexts };
      if (!unit.draft) checkUnit(unit, units, source);
      units.push(unit);
    }
  }
  return { ...readCatalogue(open('grammar.yaml')), concepts, units };
}

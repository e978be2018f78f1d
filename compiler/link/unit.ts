import type { Pack, PackPattern, PackSentence, PackUnit, Question } from '../../src/course/pack';
import { writeOut } from '../../src/course/writing';
import { parseShape } from '../notation/shape';
import { ContentError, type Source } from '../read/source';
import { idsOf, type SyllabusUnit } from '../read/syllabus';
import type { Scope } from './scope';
import { linkSentence, readNotes } from './sentence';

const LEAST_MISTAKES = 3;

export interface LinkedUnit {
  unit: PackUnit;
  source: Source;
  sentences: { id: string; sentence: PackSentence; source: Source }[];
}

function fullIds(unit: SyllabusUnit, group: string): string[] {
  return idsOf(unit, group).map((id) => `${unit.id}/${id}`);
}

function linkPattern(id: string, unit: SyllabusUnit, unitSource: Source, scope: Scope, english?: string): PackPattern {
  const source = unitSource.at('patterns').at(id);
  source.allowOnly(['name', 'shape', 'notes', 'forms'], 'field');
  source.at('shape').required();
  source.at('notes').required();
  const shapes = source.at('shape').parseEach(parseShape);
  const forms = source.at('forms').parseEach(String);
  scope.text.letters([...shapes.flat().map(({ text }) => text ?? ''), ...forms].join(' ').trim(), source);

  const withMistake = idsOf(unit, id).filter((sentence) => unitSource.at('sentences').at(sentence).at('not').present);
  if (withMistake.length < LEAST_MISTAKES) source.fault(`at least ${LEAST_MISTAKES} sentences of "${id}" need a "not"`);
  const name = scope.text.read(source.at('name'), english);
  return { id, name, shapes, forms, notes: readNotes(source.at('notes'), scope), sentenceIds: fullIds(unit, id) };
}

function linkQuestions(source: Source, scope: Scope, english: Question[] = []): Question[] {
  if (source.entries().length !== 2) source.fault('a story needs two questions');
  return source.parseEach((line, entry) => {
    const [text = '', ...answers] = line.split('|').map((part) => part.trim());
    if (answers.length !== 3 || new Set(answers.filter(Boolean)).size !== 3) {
      throw new ContentError('write: question | right answer | wrong answer | another wrong answer');
    }
    scope.text.prose(text, entry, english.find((question) => question.text === text)?.text);
    for (const answer of answers) scope.text.prose(answer, entry);
    return { text, answers };
  });
}

export function linkUnit(outline: SyllabusUnit, source: Source, scope: Scope, english?: Pack): LinkedUnit {
  source.allowOnly(['title', 'patterns', 'sentences', 'questions'], 'field');
  source.at('patterns').allowOnly(outline.patterns, 'pattern id');
  source.at('sentences').allowOnly(outline.contexts.keys(), 'sentence id');
  const inEnglish = english?.units.find(({ id }) => id === outline.id);

  const sentences = [...outline.contexts].flatMap(([shortId, context]) => {
    const id = `${outline.id}/${shortId}`;
    const entry = source.at('sentences').at(shortId);
    const model = english?.sentences[id];
    const linked = linkSentence(
      entry,
      !shortId.startsWith('story.'),
      scope,
      model && writeOut(model.tiles, model.say, english.language),
    );
    const sentence = linked && Object.keys(context).length > 0 ? { ...linked, context } : linked;
    return sentence ? [{ id, sentence, source: entry.at('say') }] : [];
  });
  const unit = {
    id: outline.id,
    level: outline.level,
    order: outline.order,
    title: scope.text.read(source.at('title'), inEnglish?.title),
    patterns: outline.patterns.map((id, at) => linkPattern(id, outline, source, scope, inEnglish?.patterns[at]?.name)),
    storyIds: fullIds(outline, 'story'),
    questions: linkQuestions(source.at('questions'), scope, inEnglish?.questions),
    wordIds: [],
  };
  return { unit, source, sentences };
}

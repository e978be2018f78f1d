import { conceptOf, wordIdsOf } from '../../src/course/keys';
import type { Pack, PackWord } from '../../src/course/pack';
import type { Source } from '../read/source';
import type { Scope } from './scope';
import type { LinkedUnit } from './unit';

const LEAST_WORDS = 5;
/** Related languages share many spellings with English, but none shares half. */
const MOST_LIKE_ENGLISH = 0.5;

function linkWord(word: PackWord, source: Source, { text, readings }: Scope): PackWord {
  text.prose(word.text, source);
  readings.fill(word, source);
  return word;
}

export function linkWords(source: Source, scope: Scope, english?: Pack): Pack['words'] {
  const { concepts } = scope.syllabus;
  source.allowOnly(concepts.keys(), 'concept');
  const words: Pack['words'] = {};
  for (const [concept, { pos }] of concepts) {
    const entry = source.at(concept);
    const [, text, reading] = /^(.+?) *(?:\{(.+)\})?$/.exec(entry.text() ?? '') ?? [];
    if (text) words[concept] = linkWord({ text, reading, pos }, entry, scope);
  }
  const same = Object.entries(words).filter(([concept, { text }]) => english?.words[concept]?.text === text);
  if (same.length > concepts.size * MOST_LIKE_ENGLISH) source.fault(`${same.length} words are still in English`);
  return words;
}

/** Adds the dictionary forms that sentences name (`be:estar`) to the words. */
export function addNamedForms(words: Pack['words'], units: LinkedUnit[], scope: Scope): void {
  for (const { sentence, source } of units.flatMap((unit) => unit.sentences)) {
    for (const tile of sentence.tiles) {
      tile.keys = tile.keys.map((key) => {
        const concept = conceptOf(key);
        const text = key.slice(concept.length + 1);
        const pos = scope.syllabus.concepts.get(concept)?.pos;
        if (!text || !pos || words[concept]?.text === text) return concept;
        words[key] ??= linkWord({ text, pos }, source, scope);
        return key;
      });
    }
  }
}

/** Gives each unit the words that the course first uses in its sentences to build. */
export function assignVocabulary(words: Pack['words'], units: LinkedUnit[]): void {
  const taught = new Set<string>();
  for (const { unit, sentences, source } of units) {
    const toBuild = sentences.filter(({ id }) => !unit.storyIds.includes(id));
    const used = new Set(toBuild.flatMap(({ sentence }) => wordIdsOf(sentence, words)));
    unit.wordIds = [...used].filter((id) => !taught.has(id));
    for (const id of used) taught.add(id);
    const { size } = new Set(unit.wordIds.map((id) => words[id]!.text));
    if (size < LEAST_WORDS) source.fault(`the unit has ${size} new words to match, and needs ${LEAST_WORDS}`);
  }
}

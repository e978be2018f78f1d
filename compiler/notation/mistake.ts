import type { Mistake, Spelling, Version } from '../../src/course/pack';
import type { Settings } from '../read/settings';
import { ContentError } from '../read/source';
import { gapWriter } from './marks';
import type { Said } from './say';
import { hideEscapes, isMark, parseNoteRef, parseSpelling, tokensOf } from './spelling';

function parseWords(tokens: string[], settings: Settings): Omit<Version, 'note'> {
  const gapOf = gapWriter(settings);
  const spellings: Spelling[] = [];
  const gaps: string[] = [];
  let marks: string[] = [];
  for (const token of tokens) {
    if (isMark(token)) {
      marks.push(token);
      continue;
    }
    const spelling = parseSpelling(token);
    if (spellings.length > 0) gaps.push(gapOf(marks, spellings.at(-1), spelling));
    spellings.push(spelling);
    marks = [];
  }
  if (spellings.length === 0) throw new ContentError('a span or wrong version is empty; widen the span');
  return { spellings, gaps };
}

function textOf({ spellings }: Pick<Version, 'spellings'>): string {
  return spellings.map(({ text }) => text).join(' ');
}

export function parseMistake(text: string, { tiles, say }: Said, settings: Settings): Mistake {
  const [spanText, rest, extra] = hideEscapes(text).split(' > ');
  if (!spanText || !rest || extra) throw new ContentError('write: span > wrong / wrong / wrong @note');

  const span = parseWords(tokensOf(spanText), settings);
  const starts = say.tiles.filter((from) =>
    span.spellings.every(({ text: wanted }, at) => from + at < say.tiles.length && tiles[from + at]!.text === wanted),
  );
  const [from] = starts;
  if (from === undefined) throw new ContentError(`the span "${textOf(span)}" is not a run of the sentence's tiles`);
  if (starts.length > 1) throw new ContentError(`the span "${textOf(span)}" occurs twice; widen it`);

  const versions: Version[] = [];
  let unexplained: Omit<Version, 'note'>[] = [];
  for (const part of rest.split(' / ')) {
    const [words = '', note] = part.split(/@(.*)/);
    unexplained.push(parseWords(tokensOf(words), settings));
    if (note === undefined) continue;
    versions.push(...unexplained.map((version) => ({ ...version, note: parseNoteRef(note.trim()) })));
    unexplained = [];
  }
  if (unexplained.length > 0) throw new ContentError('the last wrong version needs a @note');
  if (versions.length !== 3) throw new ContentError(`give three wrong versions, not ${versions.length}`);
  if (new Set(versions.map(textOf)).size < 3) throw new ContentError('two wrong versions are the same');
  return { from, to: from + span.spellings.length, versions };
}

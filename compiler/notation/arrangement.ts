import { expand } from '../../src/course/orders';
import type { Arrangement, Spelling } from '../../src/course/pack';
import type { Settings } from '../read/settings';
import { ContentError } from '../read/source';
import { LABEL, parseLabel } from './label';
import { gapWriter } from './marks';
import type { Said } from './say';
import { hideEscapes, isMark, tokensOf } from './spelling';

export const MOST_ORDERS = 5000;
const MOST_TOKENS = 600;
const JOIN = '\u0001';
const JOINING_HYPHEN = new RegExp(`(?<=${LABEL}|[)\\p{Po}])-(?=[A-Z(\\p{Po}])`, 'gu');
const ANY_TILE: Spelling = { text: '' };

function arrangementTokens(text: string): string[] {
  return tokensOf(
    hideEscapes(text)
      .replace(JOINING_HYPHEN, ` ${JOIN} `)
      .replace(/[()/,，、،]/g, ' $& '),
  );
}

/** Whether an `also` entry is written in labels, and not as a plain sentence. */
export function isArrangement(text: string): boolean {
  return arrangementTokens(text).every((token) => token === JOIN || isMark(token) || /^~?[A-Z]\d?[b-h]?$/.test(token));
}

/** How many orders it stands for, without making them. */
export function countOrders(arrangement: Arrangement): number {
  if (typeof arrangement !== 'object') return 1;
  if ('one' in arrangement) return arrangement.one.reduce<number>((sum, part) => sum + countOrders(part), 0);
  if ('any' in arrangement)
    return arrangement.any.reduce<number>((all, part, at) => all * (at + 1) * countOrders(part), 1);
  return arrangement.reduce<number>((all, part) => all * countOrders(part), 1);
}

function parseGroups(tokens: string[], said: Said, gapOf: (marks: string[]) => string): Arrangement {
  function single(): Arrangement {
    const token = tokens.shift();
    if (token === '(') {
      const choices = alternatives();
      if (tokens.shift() !== ')') throw new ContentError('a ( is not closed');
      if (choices.length > 1) return { one: choices };
      if (choices[0]!.some((part) => typeof part === 'string'))
        throw new ContentError('punctuation cannot move freely in ( )');
      return { any: choices[0]! };
    }
    if (token === undefined || [JOIN, ')', '/'].includes(token))
      throw new ContentError('a - needs a label on each side');
    if (isMark(token)) {
      const marks = [token];
      while (tokens[0] && isMark(tokens[0]) && !'()/'.includes(tokens[0])) marks.push(tokens.shift()!);
      return gapOf(marks);
    }
    const phrase = said.phrases.findIndex(({ name }) => name === token);
    if (phrase < 0)
      throw new ContentError(parseLabel(token) ? `the sentence has no label ${token}` : `unknown label "${token}"`);
    return phrase;
  }

  function alternatives(): Arrangement[][] {
    const choices: Arrangement[][] = [[]];
    while (tokens.length > 0 && tokens[0] !== ')') {
      if (tokens[0] === '/') {
        tokens.shift();
        choices.push([]);
        continue;
      }
      const joined = [single()];
      while (tokens[0] === JOIN && tokens.shift()) joined.push(single());
      choices.at(-1)!.push(joined.length > 1 ? joined : joined[0]!);
    }
    return choices;
  }

  const choices = alternatives();
  if (tokens.length > 0) throw new ContentError('a ) was never opened');
  return choices.length > 1 ? { one: choices } : choices[0]!;
}

function checkLabelsUsed(arrangement: Arrangement, dropped: string[], { phrases, tiles }: Said): void {
  const needed = new Set(tiles.filter((tile) => tile.optional === undefined).map((tile) => tile.phrase));
  for (const sequence of expand(arrangement)) {
    phrases.forEach(({ name }, phrase) => {
      const at = sequence.indexOf(phrase);
      if (at < 0 && needed.has(phrase) && !dropped.includes(`~${name}`))
        throw new ContentError(`this order leaves out ${name}`);
      if (at !== sequence.lastIndexOf(phrase)) throw new ContentError(`this order uses ${name} twice`);
    });
  }
}

export function parseArrangement(text: string, said: Said, settings: Settings): Arrangement {
  const written = arrangementTokens(text);
  const dropped = written.filter((token) => said.phrases.some(({ name }) => token === `~${name}`));
  const tokens = written.filter((token) => !dropped.includes(token));
  if (tokens.length > MOST_TOKENS) throw new ContentError(`an entry has at most ${MOST_TOKENS} parts; split it`);
  const gapOf = gapWriter(settings);
  const isPart = (token: string): boolean => !isMark(token) || '()/'.includes(token);
  const leading = tokens.splice(0, tokens.findIndex(isPart));
  const trailing = tokens.splice(tokens.findLastIndex(isPart) + 1);
  const [opening, closing] = [said.say.gaps[0]!, said.say.gaps.at(-1)!];

  const start = leading.length > 0 || tokens.includes(opening) ? gapOf(leading, undefined, ANY_TILE) : opening;
  const middle = parseGroups(tokens, said, (marks) => gapOf(marks, ANY_TILE, ANY_TILE));
  const end = trailing.length > 0 ? gapOf(trailing, ANY_TILE, undefined) : closing;

  if (countOrders(middle) > MOST_ORDERS) throw new ContentError(`this stands for more than ${MOST_ORDERS} orders`);
  if (new Set(dropped).size === said.phrases.length) throw new ContentError('this order leaves out every phrase');
  checkLabelsUsed(middle, dropped, said);
  return [start, middle, end].flat().filter((part) => part !== '');
}

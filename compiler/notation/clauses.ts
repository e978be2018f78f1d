import { conceptOf } from '../../src/course/keys';
import type { Clause, ClauseTrait } from '../../src/course/pack';
import type { Catalogue } from '../read/catalogue';
import { ContentError } from '../read/source';
import { parseLabel } from './label';
import type { Said } from './say';
import { tokensOf } from './spelling';

type Tie = Omit<Clause, 'traits'>;

function parseTies(text: string, { phrases }: Said): Tie[] {
  const used = new Set(phrases.map((phrase) => phrase.clause));
  if (!used.has(0)) throw new ContentError('no phrase is in the main clause, whose labels have no digit');
  const ties = Array.from({ length: Math.max(...used) + 1 }, (_, clause): Tie => (clause ? { parent: 0 } : {}));
  const beside: [number, number][] = [];

  for (const entry of tokensOf(text.replaceAll(',', ' '))) {
    const existing = (clause: number): number => {
      if (!used.has(clause)) throw new ContentError(`"${entry}": no phrase is in clause ${clause + 1}`);
      return clause;
    };
    const [, digit, kind, name = ''] = /^([2-9])=(?:(in|under|beside)-)?(\w+)$/.exec(entry) ?? [];
    const label = parseLabel(name);
    const numbered = kind === 'under' || kind === 'beside';
    if (!digit || (numbered ? !/^[1-9]$/.test(name) : !label && (kind || name !== 'main'))) {
      throw new ContentError(`"${entry}" is not like 2=O, 2=in-S, 2=main, 3=under-2 or 3=beside-2`);
    }
    const clause = existing(Number(digit) - 1);
    if (kind === 'beside') beside.push([clause, existing(Number(name) - 1)]);
    else if (kind === 'under') ties[clause] = { parent: existing(Number(name) - 1) };
    else if (!label) ties[clause] = {};
    else if (!kind) ties[clause] = { parent: existing(label.clause), job: label.label };
    else {
      const describes = phrases.findIndex((phrase) => phrase.name === name);
      if (describes < 0) throw new ContentError(`"${entry}": the sentence has no phrase ${name}`);
      ties[clause] = { parent: label.clause, describes };
    }
  }
  for (const [clause, twin] of beside) ties[clause] = ties[twin]!;

  ties.forEach((tie, clause) => {
    for (let steps = 0, { parent } = tie; parent !== undefined; parent = ties[parent]!.parent) {
      if (++steps > ties.length) throw new ContentError(`clause ${clause + 1} is under itself`);
    }
  });
  return ties;
}

/** How the clauses hang together, from a sentence's `clauses` field, and what kind each is. */
export function parseClauses(text: string, said: Said, marks: Catalogue['marks']): Clause[] {
  const ties = parseTies(text, said);
  // Greek asks with a semicolon.
  const endsAsking = /[?？؟;]/.test(said.say.gaps.at(-1)!);
  const lastMain = said.phrases.findLast((phrase) => ties[phrase.clause]!.parent === undefined)!.clause;

  return ties.map((tie, clause) => {
    const tiles = said.tiles.filter((tile) => said.phrases[tile.phrase]!.clause === clause);
    const keys = tiles.flatMap((tile) => [...tile.keys, ...(tile.sense ?? [])]).map(conceptOf);
    const main = tie.parent === undefined;
    const open = keys.some((key) => marks.asking.includes(key));
    const marked = keys.includes('QUESTION');
    const asks = marked || (main ? endsAsking : open && tie.job !== undefined);
    const traits: Record<ClauseTrait, boolean> = {
      main,
      sub: !main,
      relative: tie.describes !== undefined,
      content: tie.job !== undefined,
      adverbial: !main && tie.describes === undefined && tie.job === undefined,
      // In "I am fine, and you?" the mark cannot tell what the first clause is, so it counts as both.
      statement: !keys.includes('IMPERATIVE') && (!asks || (main && !marked && !open && clause !== lastMain)),
      question: asks,
      'yes-no': asks && !open,
      'open-question': asks && open,
      command: keys.includes('IMPERATIVE'),
      negated: keys.some((key) => marks.negating.includes(key)),
      subjectless:
        !said.phrases.some((phrase) => phrase.clause === clause && phrase.label === 'S') &&
        !ties.some(({ parent, job }) => parent === clause && job === 'S'),
    };
    return { ...tie, traits: (Object.keys(traits) as ClauseTrait[]).filter((trait) => traits[trait]) };
  });
}

import { z } from 'zod';
import { type Claim, CLAUSE_TRAITS, type PackNote, type Position } from '../../src/course/pack';
import { flag, wordList } from './fields';
import { ContentError, type Source } from './source';

export interface CatalogueNote {
  args: NonNullable<PackNote['args']>;
  claim?: Claim;
  manual: boolean;
}

export interface Catalogue {
  labels: Map<string, string>;
  notes: Record<string, CatalogueNote>;
  marks: { asking: string[]; negating: string[] };
}

const noteSchema = z.strictObject({
  args: wordList.pipe(z.array(z.enum(['word', 'label']))).optional(),
  claim: z.string().optional(),
  when: wordList.pipe(z.array(z.enum(CLAUSE_TRAITS))).optional(),
  manual: flag,
});

const marksSchema = z.strictObject({ asking: wordList, negating: wordList });

function parsePosition(text: string): Position {
  if (/^(first|second|last|clause-before|clause-after)$/.test(text)) return { is: text } as Position;
  const [, is, labels] = /^((?:just-)?(?:before|after)|next-to) ((?:(?:[A-Z][b-z*]?|clause)\/?)+)$/.exec(text) ?? [];
  if (!labels) throw new ContentError(`unknown claim "${text}"`);
  return { is, labels: labels.split('/') } as Position;
}

export function readCatalogue(source: Source): Catalogue {
  source.allowOnly(['labels', 'marks', 'notes'], 'section');
  const notes: Catalogue['notes'] = Object.create(null);
  for (const [id, entry] of source.at('notes').pairs()) {
    const note = entry.read(noteSchema);
    if (!note) continue;
    const positions = note.claim ? entry.at('claim').parse((text) => text.split(/, */).map(parsePosition)) : undefined;
    notes[id] = {
      args: note.args ?? [],
      manual: note.manual,
      claim: positions && { positions, when: note.when ?? [] },
    };
  }
  const labels = source.at('labels').pairs();
  return {
    notes,
    labels: new Map(labels.map(([label, meaning]) => [label, meaning.text() ?? ''])),
    marks: source.at('marks').read(marksSchema) ?? { asking: [], negating: [] },
  };
}

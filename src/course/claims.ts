import type { Claim, NoteRef, Order, Pack, PackSentence, Position } from './pack';

/** A phrase of a clause, or a whole clause under it. */
interface Part {
  phrase?: number;
  clause?: number;
  label?: string;
}

function phrasesInOrder(sentence: PackSentence, order: Order): number[] {
  return [...new Set(order.tiles.map((tile) => sentence.tiles[tile]!.phrase))];
}

function partsOf(clause: number, sentence: PackSentence, sequence: number[]): Part[] {
  const parts: Part[] = [];
  for (const phrase of sequence) {
    const { label, clause: own } = sentence.phrases[phrase]!;
    if (own === clause) {
      parts.push({ phrase, label });
      continue;
    }
    let child: number | undefined = own;
    while (child !== undefined && sentence.clauses[child]!.parent !== clause) child = sentence.clauses[child]!.parent;
    if (child === undefined || parts.some((part) => part.clause === child)) continue;
    const { describes, job } = sentence.clauses[child]!;
    // A describing clause belongs to its noun, so it takes no place of its own.
    if (describes === undefined) parts.push({ clause: child, label: job });
  }
  return parts;
}

function isParticle({ phrase, label }: Part): boolean {
  return phrase !== undefined && /^[LX]/.test(label!);
}

/** Negative where the clause stands before what it hangs on, positive where after. */
function clauseSide(clause: number, sentence: PackSentence, sequence: number[]): number {
  if (clause === 0) return 0;
  const { parent = 0, describes } = sentence.clauses[clause]!;
  const find = (inClause: number, role: string): number | undefined =>
    sequence.find((at) => sentence.phrases[at]!.clause === inClause && sentence.phrases[at]!.label.startsWith(role));
  const anchor = describes ?? find(parent, 'V') ?? find(parent, 'C') ?? find(parent, '');
  return anchor === undefined ? 0 : sequence.indexOf(find(clause, '')!) - sequence.indexOf(anchor);
}

const DISTANCES = {
  before: (distance: number): boolean => distance < 0,
  after: (distance: number): boolean => distance > 0,
  'just-before': (distance: number): boolean => distance === -1,
  'just-after': (distance: number): boolean => distance === 1,
  'next-to': (distance: number): boolean => Math.abs(distance) === 1,
};

function answersTo(part: Part, label: string): boolean {
  if (label === 'clause') return part.clause !== undefined;
  return label.endsWith('*') ? part.label?.[0] === label[0] : part.label === label;
}

export function claimHolds(claim: Claim, phrase: number, sentence: PackSentence, order: Order): boolean {
  const { clause } = sentence.phrases[phrase]!;
  if (!claim.when.every((trait) => sentence.clauses[clause]!.traits.includes(trait))) return false;
  const sequence = phrasesInOrder(sentence, order);
  const parts = partsOf(clause, sentence, sequence);
  const at = parts.findIndex((part) => part.phrase === phrase);
  const ahead = parts.slice(0, at).filter((part) => !isParticle(part));

  return claim.positions.every((position: Position) => {
    switch (position.is) {
      case 'first':
        return ahead.every((part) => part.label === undefined);
      case 'second':
        return at > 0 && ahead.filter((part) => part.label !== undefined).length <= 1;
      case 'last':
        return parts.slice(at + 1).every((part) => isParticle(part) || part.clause !== undefined);
      case 'clause-before':
        return clauseSide(clause, sentence, sequence) < 0;
      case 'clause-after':
        return clauseSide(clause, sentence, sequence) > 0;
      default:
        return position.labels.some((label) => {
          const distances = parts.flatMap((part, other) => (other !== at && answersTo(part, label) ? at - other : []));
          const fitting = distances.filter(DISTANCES[position.is]).length;
          return fitting > 0 && (!label.endsWith('*') || fitting === distances.length);
        });
    }
  });
}

/** The note that says why a phrase stands where it does in this order, if one is true of it. */
export function orderNote(
  phrase: number,
  sentence: PackSentence,
  order: Order,
  { notes, ruleLists }: { notes: Record<string, { claim?: Claim }>; ruleLists: Pack['ruleLists'] },
): NoteRef | undefined {
  const { note, rules } = sentence.phrases[phrase]!;
  return [...(note ? [note] : []), ...ruleLists[rules]!].find(({ id }) => {
    const { claim } = notes[id]!;
    return !claim || claimHolds(claim, phrase, sentence, order);
  });
}

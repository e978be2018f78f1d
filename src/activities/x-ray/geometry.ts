import type { Clause } from '../../course/pack';

export interface Span {
  start: number;
  end: number;
}

export function totalOf(sizes: number[], gap: number): number {
  return sizes.reduce((sum, size) => sum + size + gap, -gap);
}

/** Where boxes of these sizes lie when they are set in a line, in the middle of `room`. */
export function spansOf(sizes: number[], gap: number, room: number): Span[] {
  let start = (room - totalOf(sizes, gap)) / 2;
  return sizes.map((size) => {
    const span = { start, end: start + size };
    start += size + gap;
    return span;
  });
}

export function middleOf({ start, end }: Span): number {
  return (start + end) / 2;
}

export interface Bracket {
  /** The runs that it holds, both ends included. */
  first: number;
  last: number;
  /** 0 around a main clause, and one more for each clause that it is under. */
  depth: number;
}

export function lineageOf(clause: number, clauses: Clause[]): number[] {
  const { parent } = clauses[clause]!;
  return parent === undefined ? [clause] : [...lineageOf(parent, clauses), clause];
}

/** A bracket for each unbroken stretch of a clause, the clauses under it included. One clause alone needs none. */
export function bracketsOf(runClauses: number[], clauses: Clause[]): Bracket[] {
  const lineages = runClauses.map((clause) => lineageOf(clause, clauses));
  const brackets = lineages.flatMap((lineage, first) =>
    lineage.flatMap((clause, depth) => {
      if (lineages[first - 1]?.[depth] === clause) return [];
      let last = first;
      while (lineages[last + 1]?.[depth] === clause) last++;
      return { first, last, depth };
    }),
  );
  return brackets.length > 1 ? brackets : [];
}

import type { Order } from '../course/pack';
import type { Random } from '../course/random';
import type { Sentence } from '../course/route';
import { deal } from './deal';
import type { Answer } from './progress';

export const CHECKS_ALLOWED = 3;
const HINT_STEPS = 3;

export interface Build {
  /** Every tile, in its place in the bank. */
  dealt: number[];
  placed: number[];
  /** Where in the row the next tile goes, if not at the end. */
  caret?: number;
  /** The hint on show: 1 names the next slot's role, 2 gives its rule, 3 has placed its tile. */
  hint: number;
  hintsUsed: number;
  checks: number;
  /** The answer that the last check rejected, until the row changes. */
  rejected?: number[];
  end?: { by: 'right' | 'shown' | 'objected'; order: Order };
}

export interface Nearest {
  order: Order;
  /** How many tiles at the start of the answer are right. It is also the index of the first wrong one. */
  shared: number;
  accepted: boolean;
}

/** The accepted order that shares the longest start with an answer. Tiles with the same text are the same. */
export function nearestOrder({ orders, target: { tiles } }: Sentence, answer: number[]): Nearest {
  let best = { order: orders[0]!, shared: 0, rank: -1 };
  for (const order of orders) {
    const most = Math.min(order.tiles.length, answer.length);
    let shared = 0;
    while (shared < most && tiles[order.tiles[shared]!]!.text === tiles[answer[shared]!]!.text) shared++;
    const rank = 2 * shared + Number(shared === order.tiles.length);
    if (rank > best.rank) best = { order, shared, rank };
  }
  const { order, shared } = best;
  return { order, shared, accepted: shared === order.tiles.length && shared === answer.length };
}

export function startBuild(sentence: Sentence, random: Random): Build {
  return { dealt: deal(sentence, random), placed: [], hint: 0, hintsUsed: 0, checks: 0 };
}

function withRow(build: Build, sentence: Sentence, placed: number[], caret: number | undefined): Build {
  const hintStands =
    build.hint % HINT_STEPS > 0 &&
    nearestOrder(sentence, placed).shared === nearestOrder(sentence, build.placed).shared;
  return {
    ...build,
    placed,
    caret: caret !== undefined && caret < placed.length ? caret : undefined,
    hint: hintStands ? build.hint : 0,
    rejected: undefined,
  };
}

export function place(build: Build, sentence: Sentence, tile: number): Build {
  if (build.end || build.placed.includes(tile)) return build;
  const at = build.caret ?? build.placed.length;
  return withRow(build, sentence, build.placed.toSpliced(at, 0, tile), at + 1);
}

export function takeBack(build: Build, sentence: Sentence, tile: number): Build {
  const at = build.placed.indexOf(tile);
  if (build.end || at < 0) return build;
  const { caret } = build;
  return withRow(build, sentence, build.placed.toSpliced(at, 1), caret !== undefined && at < caret ? caret - 1 : caret);
}

export function moveCaret(build: Build, caret: number): Build {
  return { ...build, caret: caret >= 0 && caret < build.placed.length ? caret : undefined };
}

/** Help other than the three steps: looking a word up, or showing hidden tiles. */
export function countHint(build: Build): Build {
  return build.end ? build : { ...build, hintsUsed: Math.min(build.hintsUsed + 1, HINT_STEPS) };
}

export function takeHint(build: Build, sentence: Sentence): Build {
  if (build.end) return build;
  const { order, shared, accepted } = nearestOrder(sentence, build.placed);
  const hint = accepted ? 1 : (build.hint % HINT_STEPS) + 1;
  const hinted = { ...countHint(build), hint, rejected: undefined };
  // The slot is drawn before any wrong tiles, so that is where the next tile goes.
  if (hint < HINT_STEPS) return moveCaret(hinted, shared);

  const { tiles } = sentence.target;
  const kept = build.placed.slice(0, shared);
  const wanted = tiles[order.tiles[shared] ?? -1]?.text;
  const next = build.dealt.filter((tile) => tiles[tile]!.text === wanted && !kept.includes(tile)).slice(0, 1);
  return { ...hinted, hint: next.length > 0 ? hint : 1, placed: [...kept, ...next], caret: undefined };
}

/** Counts a failed check. The third shows the solution. */
export function reject(build: Build, sentence: Sentence, answer: number[]): Build {
  const checks = build.checks + 1;
  const end =
    checks < CHECKS_ALLOWED ? undefined : ({ by: 'shown', order: nearestOrder(sentence, answer).order } as const);
  return { ...build, checks, hint: 0, rejected: answer, end };
}

export function check(build: Build, sentence: Sentence, answer: number[] = build.placed): Build {
  if (build.end) return build;
  const { order, accepted } = nearestOrder(sentence, answer);
  if (!accepted) return reject(build, sentence, answer);
  return { ...build, checks: build.checks + 1, hint: 0, rejected: undefined, end: { by: 'right', order } };
}

export function objectTo(build: Build, sentence: Sentence): Build {
  return build.rejected
    ? { ...build, end: { by: 'objected', order: nearestOrder(sentence, build.rejected).order } }
    : build;
}

/** How a build that has ended counts. A failed check marks the wrong position, so it is a hint too. */
export function answerOf({ end, hintsUsed, checks }: Build, sentenceId: string): Answer {
  const right = hintsUsed === 0 && checks === 1 ? 'correct' : 'hinted';
  const outcome = end?.by === 'right' ? right : end?.by === 'objected' ? 'objected' : 'wrong';
  return { sentenceId, outcome, hintsUsed, checks };
}

import type { Language, NoteRef, Order, Spelling } from '../course/pack';
import { pick, type Random, shuffled } from '../course/random';
import type { Sentence } from '../course/route';
import { spaceBetween } from '../course/writing';
import { CHECKS_ALLOWED } from './build';
import type { Answer } from './progress';

export interface Option {
  text: string;
  reading?: string;
  /** Why it is wrong. The right option has none. */
  note?: NoteRef;
}

export interface Correction {
  /** The sentence with its mistake. */
  spellings: Spelling[];
  order: Order;
  /** The wrong span, in `spellings`. */
  from: number;
  to: number;
  note: NoteRef;
  options: Option[];
}

function optionOf({ spellings, gaps, note }: { spellings: Spelling[]; gaps: string[]; note?: NoteRef }): Option {
  const text = spellings.map((spelling, at) => (gaps[at - 1] ?? '') + spelling.text).join('');
  return { text, note, reading: spellings.flatMap(({ reading }) => reading ?? []).join(' ') || undefined };
}

/** For a sentence that has mistakes. */
export function dealCorrection({ target }: Sentence, language: Language, random: Random): Correction {
  const { from, to, versions } = pick(target.mistakes!, random);
  const [shown, ...others] = shuffled(versions, random);
  const said: Spelling[] = target.tiles.slice(0, target.say.tiles.length);
  const right = { spellings: said.slice(from, to), gaps: target.say.gaps.slice(from + 1, to) };

  const spellings = said.toSpliced(from, to - from, ...shown!.spellings);
  const gaps = target.say.gaps.toSpliced(from + 1, to - from - 1, ...shown!.gaps);
  const end = from + shown!.spellings.length;
  // The wrong version may be glued where the right one is not.
  for (const edge of [from, end]) {
    const [before, after] = [spellings[edge - 1], spellings[edge]];
    if (before && after && language.spaced && !gaps[edge]!.trim()) gaps[edge] = spaceBetween(before, after, language);
  }
  return {
    spellings,
    order: { tiles: [...spellings.keys()], gaps },
    from,
    to: end,
    note: shown!.note,
    options: shuffled([right, ...others].map(optionOf), random),
  };
}

/** How far the learner has come with a correction. */
export interface Correcting {
  /** Sound tiles that were tapped. */
  misses: number[];
  found: boolean;
  lookedUp: boolean;
  picked?: Option;
}

export const NOT_CORRECTED: Correcting = { misses: [], found: false, lookedUp: false };

/** After three misses the mistake is shown, as a build's solution is. */
export function isLocated({ found, misses }: Correcting): boolean {
  return found || misses.length >= CHECKS_ALLOWED;
}

export function tapTile(state: Correcting, { from, to }: Correction, at: number): Correcting {
  if (isLocated(state) || state.misses.includes(at)) return state;
  return at >= from && at < to ? { ...state, found: true } : { ...state, misses: [...state.misses, at] };
}

export function correctionAnswer({ misses, found, lookedUp, picked }: Correcting, sentenceId: string): Answer {
  const right = lookedUp || misses.length > 0 ? 'hinted' : 'correct';
  return {
    sentenceId,
    outcome: found && !picked?.note ? right : 'wrong',
    hintsUsed: Number(lookedUp),
    checks: misses.length + 1,
  };
}

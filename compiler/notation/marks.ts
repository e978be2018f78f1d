import type { Spelling } from '../../src/course/pack';
import { spaceBetween } from '../../src/course/writing';
import type { Settings } from '../read/settings';
import { plain } from './spelling';

type Lean = 'opens' | 'closes' | 'free' | 'joins';

/** Gives what is written between two tiles, or at an edge of the sentence, for the marks that stand there. */
export type GapWriter = (marks: string[], left: Spelling | undefined, right: Spelling | undefined) => string;

/** One writer serves one sentence, since a quotation mark may open or close depending on those before it. */
export function gapWriter({ language, spacedMarks }: Settings): GapWriter {
  const [opening, closing] = language.quotes.map((quote) => quote.trim());
  let quoting = false;

  function leanOf(mark: string): Lean {
    if (mark === opening || mark === closing || mark === '"') {
      quoting = opening === closing || mark === '"' ? !quoting : mark === opening;
      return quoting ? 'opens' : 'closes';
    }
    if (mark === '-' || mark === ' ') return 'joins';
    if (/^[\p{Ps}\p{Pi}¿¡]/u.test(mark)) return 'opens';
    return /^\p{Pd}/u.test(mark) ? 'free' : 'closes';
  }

  return (marks, left, right) => {
    if (marks.length === 0) return left && right ? spaceBetween(left, right, language) : '';
    let gap = '';
    let wantsSpace = language.spaced && left !== undefined;
    for (const mark of marks.map(plain)) {
      const lean = leanOf(mark);
      const pad = spacedMarks.includes(mark) ? '\u00a0' : '';
      if (wantsSpace && (lean === 'opens' || lean === 'free')) gap += ' ';
      gap += lean === 'opens' ? mark + pad : pad + mark;
      wantsSpace = language.spaced && (lean === 'closes' || lean === 'free');
    }
    return wantsSpace && right ? `${gap} ` : gap;
  };
}

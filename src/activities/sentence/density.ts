import type { Sentence } from '../../course/route';

/** About what four rows of full-sized tiles hold on a phone, in letters. A tile's frame counts as four. */
const ROOMY_LETTERS = 125;

/** Whether a sentence is long enough to need smaller tiles. */
export function isDense({ target }: Sentence): boolean {
  return (
    target.tiles.reduce((sum, { text, reading = '' }) => sum + Math.max(text.length, reading.length) + 4, 0) >
    ROOMY_LETTERS
  );
}

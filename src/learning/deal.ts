import { answerKey } from '../course/orders';
import { type Random, shuffled } from '../course/random';
import type { Sentence } from '../course/route';

/** After this many shuffles, the sentence's own tiles are taken to be right in any order. */
const TRIES_TO_HIDE = 30;

/** The tiles in the order that the bank shows them, which is never an answer, with or without its distractors. */
export function deal({ target: { tiles, say }, orders }: Sentence, random: Random): number[] {
  const accepted = new Set(orders.map((order) => answerKey(tiles, order.tiles)));
  for (let tries = 0; ; tries++) {
    const dealt = shuffled([...tiles.keys()], random);
    const own = dealt.filter((tile) => tile < say.tiles.length);
    const givenAway = tries < TRIES_TO_HIDE && accepted.has(answerKey(tiles, own));
    if (!givenAway && !accepted.has(answerKey(tiles, dealt))) return dealt;
  }
}

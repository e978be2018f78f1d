import { conceptOf } from '../../src/course/keys';
import { acceptedOrders, answerKey } from '../../src/course/orders';
import type { Arrangement, Mistake, Order, PackSentence, Spelling } from '../../src/course/pack';
import { countOrders, isArrangement, MOST_ORDERS, parseArrangement } from '../notation/arrangement';
import { parseMistake } from '../notation/mistake';
import type { Said } from '../notation/say';
import { parseWrittenOrder } from '../notation/written-order';
import { ContentError, type Source } from '../read/source';
import { distractorsOf } from './distractors';
import { checkNoteRef } from './note-refs';
import type { Scope } from './scope';

const LEAST_TILES = 3;

function unlessEmpty<T>(items: T[]): T[] | undefined {
  return items.length > 0 ? items : undefined;
}

function keyOf(spellings: Spelling[]): string {
  return answerKey(spellings, [...spellings.keys()]);
}

function countPermutations(tiles: Spelling[]): number {
  return tiles.reduce((count, { text }, at) => {
    const twins = tiles.slice(0, at + 1).filter((tile) => tile.text === text).length;
    return (count * (at + 1)) / twins;
  }, 1);
}

function checkMistake(
  { from, to, versions }: Mistake,
  said: Said,
  accepted: Set<string>,
  source: Source,
  scope: Scope,
): void {
  const tiles: Spelling[] = said.tiles.slice(0, said.say.tiles.length);
  for (const { spellings, note } of versions) {
    checkNoteRef(note, source, scope);
    const words = spellings.map(({ text }) => text).join(' ');
    if (accepted.has(keyOf(tiles.toSpliced(from, to - from, ...spellings)))) {
      source.fault(`the wrong version "${words}" gives an accepted answer`);
    }
    scope.text.letters(words, source);
    for (const spelling of spellings) {
      const twin = [...tiles.slice(from, to), ...tiles].find(({ text }) => text === spelling.text);
      if (twin && !spelling.reading) Object.assign(spelling, { reading: twin.reading, kana: twin.kana });
      else scope.readings.fill(spelling, source);
    }
  }
}

/** A plain sentence may drop small words or use other tiles, but one that simply loses a noun is a slip. */
function withEveryNoun(order: Order, { tiles, say }: Said, { syllabus }: Scope): Order {
  if (order.tiles.some((tile) => tile >= say.tiles.length)) return order;
  const lost = say.tiles
    .map((at) => tiles[at]!)
    .find(({ text, keys, optional }) => {
      const isNoun = keys.some((key) => /noun|name/.test(syllabus.concepts.get(conceptOf(key))?.pos ?? ''));
      return isNoun && optional === undefined && !order.tiles.some((tile) => tiles[tile]!.text === text);
    });
  if (lost) throw new ContentError(`this order leaves out "${lost.text}"; put in [ ] what may be left out`);
  return order;
}

/** Adds a sentence's `also` and `not`: what else is right, and what is wrong. */
export function linkAnswers(
  base: PackSentence,
  said: Said,
  source: Source,
  toBuild: boolean,
  scope: Scope,
): PackSentence {
  const { settings } = scope;
  const [also, not] = [source.at('also'), source.at('not')];
  const entries = not.parseEach((text, entry) => ({ entry, mistake: parseMistake(text, said, settings) }));
  const mistakes = entries.map(({ mistake }) => mistake);
  const distractors = distractorsOf(mistakes, said.tiles);
  for (const distractor of distractors) scope.readings.fill(distractor, not);
  const tiles = [...said.tiles, ...distractors];

  let arrangements: Arrangement[] = [];
  const written: Order[] = [];
  also.parseEach((text) =>
    isArrangement(text)
      ? arrangements.push(parseArrangement(text, said, settings))
      : written.push(withEveryNoun(parseWrittenOrder(text, { ...said, tiles }, settings), said, scope)),
  );
  const groups = new Set(tiles.flatMap((tile) => tile.optional ?? [])).size;
  if ((1 + written.length + countOrders({ one: arrangements })) * 2 ** groups > MOST_ORDERS) {
    also.fault(`with what may be left out, the sentence has more than ${MOST_ORDERS} accepted orders`);
    arrangements = [];
    for (const tile of tiles) tile.optional = undefined;
  }

  const sentence = {
    ...base,
    tiles,
    written: unlessEmpty(written),
    arrangements: unlessEmpty(arrangements),
    mistakes: unlessEmpty(mistakes),
  };
  if (!toBuild && entries.length === 0) return sentence;
  const orders = acceptedOrders(sentence, settings.language);
  const accepted = new Set(orders.map((order) => answerKey(tiles, order.tiles)));
  for (const { entry, mistake } of entries) checkMistake(mistake, said, accepted, entry, scope);

  if (toBuild && tiles.length < LEAST_TILES) {
    source.fault(`a sentence to build deals at least ${LEAST_TILES} tiles; add a "not" that brings distractors`);
  } else if (
    !not.present &&
    orders.filter((order) => order.tiles.length === tiles.length).length >= countPermutations(tiles)
  ) {
    source.fault('every order of the tiles is accepted, so the sentence needs a "not"');
  }
  return sentence;
}

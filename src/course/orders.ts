import type { Arrangement, Language, Order, PackSentence, Spelling } from './pack';
import { spaceBetween } from './writing';

type Sequence = (number | string)[];

function permutations<T>(items: T[]): T[][] {
  if (items.length < 2) return [items];
  return items.flatMap((item, at) => permutations(items.toSpliced(at, 1)).map((rest) => [item, ...rest]));
}

/** Every sequence of phrases and gaps that an arrangement stands for. */
export function expand(arrangement: Arrangement): Sequence[] {
  if (typeof arrangement !== 'object') return [[arrangement]];
  if ('any' in arrangement) return permutations(arrangement.any).flatMap(expand);
  if ('one' in arrangement) return arrangement.one.flatMap(expand);
  return arrangement.reduce<Sequence[]>(
    (starts, part) => {
      const ends = expand(part);
      return starts.flatMap((start) => ends.map((end) => start.concat(end)));
    },
    [[]],
  );
}

function orderOf(sequence: Sequence, { tiles, say }: PackSentence, language: Language): Order {
  const order: Order = { tiles: [], gaps: [] };
  let marks = '';
  for (const part of sequence) {
    if (typeof part === 'string') {
      marks += part;
      continue;
    }
    for (const tile of say.tiles) {
      if (tiles[tile]!.phrase !== part) continue;
      const previous = tiles[order.tiles.at(-1) ?? -1];
      if (previous?.phrase === part) order.gaps.push(say.gaps[tile]!);
      else order.gaps.push(marks || (previous ? spaceBetween(previous, tiles[tile]!, language) : ''));
      order.tiles.push(tile);
    }
    marks = '';
  }
  order.gaps.push(marks);
  return order;
}

function leaveOut(group: number, order: Order, { tiles }: PackSentence, language: Language): Order {
  const kept: Order = { tiles: [], gaps: [order.gaps[0]!] };
  let marks = '';
  order.tiles.forEach((tile, at) => {
    const gap = order.gaps[at]!;
    if (gap.trim()) marks ||= gap;
    if (tiles[tile]!.optional === group) return;
    const previous = kept.tiles.at(-1);
    if (previous !== undefined) {
      const untouched = previous === order.tiles[at - 1];
      kept.gaps.push(untouched ? gap : marks || spaceBetween(tiles[previous]!, tiles[tile]!, language));
    }
    kept.tiles.push(tile);
    marks = '';
  });
  kept.gaps.push(order.gaps.at(-1)!);
  return kept;
}

/** Two sequences of tiles are the same answer when this is the same. */
export function answerKey(spellings: Spelling[], tiles: number[]): string {
  return tiles.map((tile) => spellings[tile]!.text).join('\n');
}

/** Every accepted order, each text once, with the `say` order first. */
export function acceptedOrders(sentence: PackSentence, language: Language): Order[] {
  const arranged = (sentence.arrangements ?? []).flatMap(expand).map((each) => orderOf(each, sentence, language));
  let orders = [sentence.say, ...arranged, ...(sentence.written ?? [])];
  for (const group of new Set(sentence.tiles.map((tile) => tile.optional))) {
    if (group !== undefined) orders = orders.flatMap((order) => [order, leaveOut(group, order, sentence, language)]);
  }
  const distinct = new Map<string, Order>();
  for (const order of orders) {
    const key = answerKey(sentence.tiles, order.tiles);
    if (!distinct.has(key)) distinct.set(key, order);
  }
  return [...distinct.values()];
}

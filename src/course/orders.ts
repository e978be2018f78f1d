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

function leaveOut(group: number, order: Order, { tiles, phrases }: PackSentence, language: Language): Order {
  const kept = [...order.tiles.keys()].filter((at) => tiles[order.tiles[at]!]!.optional !== group);
  const inner = kept.slice(1).map((to, at) => {
    const gaps = order.gaps.slice(kept[at]! + 1, to + 1);
    if (gaps.length === 1) return gaps[0]!;
    const [left, right] = [tiles[order.tiles[kept[at]!]!]!, tiles[order.tiles[to]!]!];
    const marks = gaps.filter((gap) => gap.trim());
    // The two commas around an aside go with it. One between two clauses stays.
    const wasAside = marks.length > 1 && phrases[left.phrase]!.clause === phrases[right.phrase]!.clause;
    return (!wasAside && marks[0]) || spaceBetween(left, right, language);
  });
  return { tiles: kept.map((at) => order.tiles[at]!), gaps: [order.gaps[0]!, ...inner, order.gaps.at(-1)!] };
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

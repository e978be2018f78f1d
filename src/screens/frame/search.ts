import { searchable } from '../../learning/folding';

/** Finds items by any of their texts, whatever the case or accents. The texts are folded at the first search. */
export function searcher<T>(items: T[], textsOf: (item: T) => (string | undefined)[]): (query: string) => T[] {
  let index: string[] | undefined;
  return (query) => {
    const wanted = searchable(query);
    if (!wanted) return items;
    index ??= items.map((item) =>
      textsOf(item)
        .map((text) => text && searchable(text))
        .join(' '),
    );
    return items.filter((_, at) => index![at]!.includes(wanted));
  };
}

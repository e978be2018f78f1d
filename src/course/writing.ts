import type { Language, Order, Spelling } from './pack';

export function spaceBetween(left: Spelling, right: Spelling, language: Language): string {
  const glued = left.glue === 'after' || left.glue === 'both' || right.glue === 'before' || right.glue === 'both';
  return language.spaced && !glued ? ' ' : '';
}

export function capitalise(text: string, { capitals }: Language): string {
  if (capitals === 'none') return text;
  if (capitals === 'turkish' && text.startsWith('i')) return `İ${text.slice(1)}`;
  if (capitals === 'dutch' && text.startsWith('ij')) return `IJ${text.slice(2)}`;
  // A shortened first word stays small and hands its capital on: 's Avonds.
  return text.replace(/^(['’]\p{L} )?(\p{L})/u, (_, short = '', letter: string) => short + letter.toUpperCase());
}

/** The text of each tile as it stands in the written sentence. */
export function writtenTiles(spellings: Spelling[], order: Order, language: Language): string[] {
  const texts = order.tiles.map((tile) => spellings[tile]!.text);
  const first = /^['’]\p{L}$/u.test(texts[0] ?? '') ? 1 : 0;
  return texts.map((text, at) =>
    at === first || /[.?!] [¿¡]?$/.test(order.gaps[at] ?? '') ? capitalise(text, language) : text,
  );
}

export function writeOut(spellings: Spelling[], order: Order, language: Language): string {
  const texts = writtenTiles(spellings, order, language);
  return order.gaps.map((gap, at) => gap + (texts[at] ?? '')).join('');
}

/** Keeps a quotation in its own direction inside text that may run the other way. For display only. */
export function isolate(text: string, { rtl }: Pick<Language, 'rtl'>): string {
  return `${rtl ? '\u2067' : '\u2066'}${text}\u2069`;
}

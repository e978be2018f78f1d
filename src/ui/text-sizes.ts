/** Largest first. */
export const TEXT_SIZES = { sentence: 26, title: 22, large: 19, body: 16, small: 14, caption: 13 };

export type TextSize = keyof typeof TEXT_SIZES;

const LETTER_WIDTHS = { tamil: 0.82, other: 0.57 };

/** About how wide the text's longest word is. */
export function wordWidth(text: string, size: TextSize): number {
  return (
    Math.max(...text.split(/[\s-]/).map(({ length }) => length)) *
    TEXT_SIZES[size] *
    LETTER_WIDTHS[/\p{Script=Tamil}/u.test(text) ? 'tamil' : 'other']
  );
}

/** The largest size, up to `most`, at which no word has to be broken in this width. */
export function fittingSize(text: string, width: number, most: TextSize): TextSize {
  const sizes = Object.keys(TEXT_SIZES) as TextSize[];
  return sizes.slice(sizes.indexOf(most)).find((size) => wordWidth(text, size) <= width) ?? 'caption';
}

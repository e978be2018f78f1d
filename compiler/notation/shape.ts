import type { ShapePart } from '../../src/course/pack';
import { parseLabel } from './label';
import { hideEscapes, plain, tokensOf } from './spelling';

export function parseShape(text: string): ShapePart[] {
  return tokensOf(hideEscapes(text)).flatMap((token) => {
    const pieces = token.split('+');
    const slot = pieces.findIndex((piece) => parseLabel(piece));
    if (slot < 0) return [{ text: plain(token) }];
    const prefixes = pieces.slice(0, slot).map((prefix): ShapePart => ({ text: plain(prefix) }));
    const ending = plain(pieces.slice(slot + 1).join('+'));
    return [...prefixes, { label: parseLabel(pieces[slot]!)!.label, text: ending || undefined }];
  });
}

import type { NoteRef, Spelling } from '../../src/course/pack';
import { ContentError } from '../read/source';

const PRIVATE_USE = 0xe000;

/** Moves each escaped character out of the notation's sight, until `plain` brings it back. */
export function hideEscapes(text: string): string {
  return text.replace(/\\([ -~])/g, (_, character: string) =>
    String.fromCharCode(PRIVATE_USE + character.charCodeAt(0)),
  );
}

export function tokensOf(text: string): string[] {
  return text.split(/[ \t]+/).filter(Boolean);
}

/** A token as the learner reads it. */
export function plain(token: string): string {
  if (!/[~_\ue020-\ue07e]/.test(token)) return token;
  return token
    .replace(/^~|~$/g, '')
    .replaceAll('_', ' ')
    .replace(/[\ue020-\ue07e]/g, (hidden) => String.fromCharCode(hidden.charCodeAt(0) - PRIVATE_USE));
}

export function isMark(token: string): boolean {
  return token === '_' || /^\p{P}+$/u.test(plain(token));
}

export function parseSpelling(token: string): Spelling {
  const [, start = '', reading, end = ''] = /^([^{}]*)(?:\{([^{}]+)\})?(~?)$/.exec(token) ?? [];
  const written = start + end;
  const text = plain(written);
  if (!/[\p{L}\p{N}]/u.test(text) || text !== text.trim() || /[=@|[\]>/]|.~./.test(written)) {
    throw new ContentError(`"${plain(token)}" is not a tile's spelling`);
  }
  if (/^[¿¡]|[,;:!?،؟、。，！？]$/.test(written))
    throw new ContentError(`put a space between "${text}" and its punctuation`);
  const [before, after] = [written.startsWith('~'), written.endsWith('~')];
  const glue = before && after ? 'both' : before ? 'before' : after ? 'after' : undefined;
  return { text, glue, reading: reading && plain(reading) };
}

export function parseNoteRef(token: string): NoteRef {
  const [, id, args] = /^@?([a-z][a-z0-9-]*)(?:\((.+)\))?$/.exec(token) ?? [];
  if (!id) throw new ContentError(`"${token}" is not a note; write id or id(argument,argument), with no spaces`);
  return { id, args: args?.split(',').map((arg) => (/^[A-Z_]+$/.test(arg) ? arg : plain(arg))) };
}

export function parseNoteRefs(text: string): NoteRef[] {
  return tokensOf(hideEscapes(text)).map(parseNoteRef);
}

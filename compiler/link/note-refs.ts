import type { NoteRef } from '../../src/course/pack';
import type { Source } from '../read/source';
import type { Scope } from './scope';

/** Whether a note is in the catalogue and has the arguments that it takes; a fault if not. */
export function checkNoteRef(
  { id, args = [] }: NoteRef,
  source: Source,
  { syllabus, text }: Pick<Scope, 'syllabus' | 'text'>,
): boolean {
  const kinds = syllabus.notes[id]?.args;
  if (kinds?.length !== args.length) {
    const wanted = kinds?.length ? `the arguments (${kinds.join(',')})` : 'no arguments';
    source.fault(kinds ? `the note "${id}" takes ${wanted}` : `unknown note "${id}"`);
    return false;
  }
  args.forEach((arg, at) => {
    if ((kinds[at] === 'label') !== syllabus.labels.has(arg))
      source.fault(`"${id}" takes a ${kinds[at]} where it has "${arg}"`);
    else if (kinds[at] === 'word' && !arg.startsWith('$')) text.letters(arg, source);
  });
  return true;
}

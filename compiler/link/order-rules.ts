import { conceptOf } from '../../src/course/keys';
import type { NoteRef, Tile } from '../../src/course/pack';
import { parseLabel } from '../notation/label';
import type { Said } from '../notation/say';
import { parseNoteRefs } from '../notation/spelling';
import type { Source } from '../read/source';
import { checkNoteRef } from './note-refs';
import type { Scope } from './scope';

interface Entry {
  label: string;
  keys?: string[];
  notes: NoteRef[];
}

function tilesOf(phrase: number, { tiles, say }: Said): Tile[] {
  return tiles.filter((tile, at) => tile.phrase === phrase && at < say.tiles.length);
}

/** Fills `$L` with the text of that phrase. A clause without the phrase has no use for the rule. */
function bind({ id, args }: NoteRef, clause: number, said: Said): NoteRef[] {
  const bound = args?.map((arg) => {
    if (!arg.startsWith('$')) return arg;
    const phrase = said.phrases.findIndex((each) => each.clause === clause && each.label === arg.slice(1));
    return tilesOf(phrase, said)
      .map((tile, at) => (at ? said.say.gaps[said.tiles.indexOf(tile)] : '') + tile.text)
      .join('');
  });
  return bound?.includes('') ? [] : [{ id, args: bound }];
}

/** The `order` section of a language, and the lists of rules that its phrases share. */
export class OrderRules {
  readonly lists: NoteRef[][] = [];
  private readonly indexes = new Map<string, number>();
  private readonly entries: Entry[];

  constructor(source: Source, scope: Pick<Scope, 'syllabus' | 'text'>) {
    const { concepts, labels, notes: catalogue } = scope.syllabus;
    this.entries = source.pairs().map(([name, entry]) => {
      const [label = '', keyList] = name.split('=');
      const keys = keyList?.split(/, */);
      if (label !== 'any' && parseLabel(label)?.clause !== 0)
        entry.fault(`"${label}" is not a label without a digit, or "any"`);
      for (const key of keys ?? []) if (!concepts.has(key) && !labels.has(key)) entry.fault(`unknown key "${key}"`);
      const notes = entry
        .parseEach(parseNoteRefs)
        .flatMap((refs) => refs.filter((ref) => checkNoteRef(ref, entry, scope)));
      for (const { id } of keys ? [] : notes) {
        const { manual, claim } = catalogue[id]!;
        if (manual || !claim)
          entry.fault(`"${id}" is not a general order rule; use it by @note, or in an entry with keys`);
      }
      return { label, keys, notes };
    });
  }

  /** The index in `lists` of the rules to try for a phrase, by priority. */
  listFor(phrase: number, said: Said): number {
    const { label, clause } = said.phrases[phrase]!;
    const role = label[0]!;
    const keys = tilesOf(phrase, said).flatMap((tile) => [...tile.keys, ...(tile.sense ?? [])].map(conceptOf));
    const entries = [
      ...this.entries.filter(
        (entry) => ['any', label, role].includes(entry.label) && entry.keys?.some((key) => keys.includes(key)),
      ),
      // A third verb or object follows the rules of the second.
      ...[...new Set([label, label.replace(/[c-h]/, 'b'), role, 'any'])].flatMap((wanted) =>
        this.entries.filter((entry) => entry.label === wanted && !entry.keys),
      ),
    ];
    const list = entries.flatMap((entry) => entry.notes).flatMap((note) => bind(note, clause, said));
    const key = JSON.stringify(list);
    if (!this.indexes.has(key)) this.indexes.set(key, this.lists.push(list) - 1);
    return this.indexes.get(key)!;
  }
}

import { conceptOf } from '../../src/course/keys';
import type { NoteRef, Tile } from '../../src/course/pack';
import { parseLabel } from '../notation/label';
import type { Said } from '../notation/say';
import { parseNoteRefs } from '../notation/spelling';
import type { Source } from '../read/source';
import { checkNoteRef } from './note-refs';
import type { Scope } from './scope';

interface Entry {
  name: string;
  /** Whether a note takes a phrase of the sentence as an argument. */
  binds: boolean;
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
  private readonly entriesByKey = new Map<string, Entry[]>();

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
      return { name, label, keys, notes, binds: notes.some(({ args }) => args?.some((arg) => arg.startsWith('$'))) };
    });
    for (const entry of this.entries) {
      for (const key of entry.keys ?? []) this.entriesByKey.set(key, [...(this.entriesByKey.get(key) ?? []), entry]);
    }
  }

  /** The index in `lists` of the rules to try for a phrase, by priority. */
  listFor(phrase: number, said: Said): number {
    const { label, clause } = said.phrases[phrase]!;
    const role = label[0]!;
    const keyed = new Set<Entry>();
    for (const { keys, sense = [] } of tilesOf(phrase, said)) {
      for (const key of keys.concat(sense)) {
        for (const entry of this.entriesByKey.get(conceptOf(key)) ?? [])
          if (['any', label, role].includes(entry.label)) keyed.add(entry);
      }
    }
    const entries = this.entries.filter((entry) => keyed.has(entry));
    // A third verb or object follows the rules of the second.
    for (const wanted of new Set([label, label.replace(/[c-h]/, 'b'), role, 'any'])) {
      entries.push(...this.entries.filter((entry) => !entry.keys && entry.label === wanted));
    }
    const bound = (some: Entry[]): NoteRef[] =>
      some.flatMap(({ notes }) => notes).flatMap((note) => bind(note, clause, said));
    const key = entries.map((entry) => (entry.binds ? JSON.stringify(bound([entry])) : entry.name)).join();
    if (!this.indexes.has(key)) this.indexes.set(key, this.lists.push(bound(entries)) - 1);
    return this.indexes.get(key)!;
  }
}

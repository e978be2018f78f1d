import { claimHolds, orderNote } from '../../src/course/claims';
import { conceptOf, isLabel } from '../../src/course/keys';
import type { NoteRef, PackSentence } from '../../src/course/pack';
import { writeOut } from '../../src/course/writing';
import { parseClauses } from '../notation/clauses';
import { parseSay, type Said } from '../notation/say';
import { parseNoteRefs } from '../notation/spelling';
import type { Source } from '../read/source';
import { linkAnswers } from './answers';
import { checkNoteRef } from './note-refs';
import type { Scope } from './scope';

export function readNotes(source: Source, scope: Scope): NoteRef[] {
  return source.parseEach((text, entry) => parseNoteRefs(text).filter((ref) => checkNoteRef(ref, entry, scope))).flat();
}

function checkTiles({ tiles }: Said, source: Source, scope: Scope): void {
  const { labels, concepts } = scope.syllabus;
  for (const tile of tiles) {
    for (const key of [...tile.keys, ...(tile.sense ?? [])].map(conceptOf)) {
      if (isLabel(key) ? !labels.has(key) : !concepts.has(key)) source.fault(`unknown key "${key}" on "${tile.text}"`);
    }
    if (tile.note && !checkNoteRef(tile.note, source, scope)) tile.note = undefined;
    scope.readings.fill(tile, source);
  }
}

function checkOrderNotes(sentence: PackSentence, said: Said, source: Source, { syllabus, rules }: Scope): void {
  const layout = said.phrases.map(({ name }) => name).join(' ');
  sentence.phrases.forEach(({ note }, phrase) => {
    const { name } = said.phrases[phrase]!;
    const claim = note && syllabus.notes[note.id]!.claim;
    if (claim && !claimHolds(claim, phrase, sentence, sentence.say)) {
      source.fault(`the note "${note.id}" is not true of ${name} in ${layout}`);
    } else if (!orderNote(phrase, sentence, sentence.say, { notes: syllabus.notes, ruleLists: rules.lists })) {
      const words = said.tiles.filter((tile) => tile.phrase === phrase).map(({ text }) => text);
      source.fault(`no order rule holds for ${name} "${words.join(' ')}" in ${layout}; add a rule or a @note`);
    }
  });
}

export function linkSentence(
  source: Source,
  toBuild: boolean,
  scope: Scope,
  english?: string,
): PackSentence | undefined {
  if (!source.required()) return undefined;
  source.allowOnly(['say', 'clauses', 'also', 'not', 'notes'], 'field');
  const saySource = source.at('say');
  const said = saySource.parse((text) => parseSay(text, scope.settings));
  if (!said) return undefined;
  checkTiles(said, saySource, scope);
  scope.text.prose(writeOut(said.tiles, said.say, scope.settings.language), saySource, english);
  if (english?.endsWith('?') && said.say.gaps.at(-1) === '.')
    saySource.fault('this is a question, but it ends with a full stop');

  const ties = source.at('clauses').parseEach(String).join(' ');
  const clauses = (source.at('clauses').entries()[0] ?? saySource).parse(() =>
    parseClauses(ties, said, scope.syllabus.marks),
  );
  if (!clauses) return undefined;

  const phrases = said.phrases.map(({ label, clause, note }, at) => ({
    label,
    clause,
    note: note && checkNoteRef(note, saySource, scope) ? note : undefined,
    rules: scope.rules.listFor(at, said),
  }));
  const notes = readNotes(source.at('notes'), scope);
  const sentence = { tiles: said.tiles, say: said.say, phrases, clauses, notes: notes.length > 0 ? notes : undefined };
  checkOrderNotes(sentence, said, saySource, scope);
  return linkAnswers(sentence, said, source, toBuild, scope);
}

import type { Pack } from '../../src/course/pack';
import type { Source } from '../read/source';
import type { Scope } from './scope';

export function linkGrammar(source: Source, { syllabus, text }: Scope, english?: Pack): Pick<Pack, 'labels' | 'notes'> {
  source.allowOnly(['labels', 'notes'], 'section');
  source.at('labels').allowOnly(syllabus.labels.keys(), 'label');
  source.at('notes').allowOnly(Object.keys(syllabus.notes), 'note');

  const labels = [...syllabus.labels.keys()].map((label) => [
    label,
    text.read(source.at('labels').at(label), english?.labels[label]),
  ]);
  const notes = Object.entries(syllabus.notes).map(([id, { args, claim }]) => {
    const entry = source.at('notes').at(id);
    const wording = text.read(entry, english?.notes[id]?.text);
    const wanted = args.map((_, at) => `$${at + 1}`).join(' ');
    if (wording && [...new Set(wording.match(/\$\d/g))].sort().join(' ') !== wanted) {
      entry.fault(`the wording of "${id}" must use ${wanted || 'no argument'}`);
    }
    return [id, { text: wording, args: args.length > 0 ? args : undefined, claim }];
  });
  return { labels: Object.fromEntries(labels), notes: Object.fromEntries(notes) };
}

import { basename } from 'node:path';
import { LEVELS } from '../../src/course/levels';
import { type Content, describeFaults } from '../content';
import { ContentError, type Fault } from '../read/source';
import { levelFile } from '../read/syllabus';

export function refuseFaults(faults: Fault[]): void {
  if (faults.length === 0) return;
  const report = describeFaults(faults);
  const { length } = report.split('\n');
  throw new ContentError(`${report}\n${length} ${length === 1 ? 'fault' : 'faults'}`);
}

/** `names` are language codes and levels. With no code, every language that is not a draft is checked. */
export function check(content: Content, names: string[]): string {
  const levels = LEVELS.filter((level) => names.includes(level.toLowerCase()));
  const named = names.filter((name) => !levels.some((level) => level.toLowerCase() === name));
  const codes = named.length > 0 ? named : content.released();
  const files = ['language.yaml', 'readings.yaml', ...levels.map(levelFile)];
  const faults = codes.flatMap((code) => content.language(code).faults);
  refuseFaults([
    ...content.syllabusFaults,
    ...faults.filter(({ file }) => levels.length === 0 || files.includes(basename(file))),
  ]);
  return `No faults in ${[...codes, ...levels].join(' ')}`;
}

import { basename, dirname } from 'node:path';
import { LEVELS } from '../../src/course/levels';
import { type Content, describeFaults } from '../content';
import { forEachLanguage } from '../parallel';
import { ContentError, type Fault } from '../read/source';
import { levelFile } from '../read/syllabus';

export function refuseFaults(faults: Fault[]): void {
  if (faults.length === 0) return;
  const report = describeFaults(faults);
  const { length } = report.split('\n');
  throw new ContentError(`${report}\n${length} ${length === 1 ? 'fault' : 'faults'}`);
}

/** `names` are language codes and levels. With no code, every language that is not a draft is checked. */
export async function check(content: Content, names: string[]): Promise<string> {
  const levels = LEVELS.filter((level) => names.includes(level.toLowerCase()));
  const named = names.filter((name) => !levels.some((level) => level.toLowerCase() === name));
  const codes = content.selected(named);
  const files = ['language.yaml', 'readings.yaml', ...levels.map(levelFile)];
  const faults = (await forEachLanguage(content, codes, 'check')).flatMap((result) => result.faults);
  const concerns = (file: string): boolean =>
    levels.length === 0 || files.includes(basename(file)) || basename(dirname(file)) === 'syllabus';
  refuseFaults(faults.filter(({ file }) => concerns(file)));
  return `No faults in ${[...codes, ...levels].join(' ')}`;
}

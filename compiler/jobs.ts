import type { Content } from './content';
import type { Fault } from './read/source';
import { unknownWords } from './spelling';
import { type PackSummary, writePack } from './write';

export type Job = 'check' | 'spell' | 'compile';

export interface JobResult {
  faults: Fault[];
  written?: PackSummary;
}

/** What can be done to one language without the others, and so in any thread. */
export const JOBS: Record<Job, (content: Content, code: string, out: string) => JobResult | Promise<JobResult>> = {
  check: (content, code) => ({ faults: [...content.language(code).faults, ...content.syllabusFaults] }),

  async spell(content, code) {
    const { faults } = content.language(code);
    const others = faults.length;
    for (const [word, source] of await unknownWords(content.linked(code).scope)) source.fault(`unknown word "${word}"`);
    return { faults: faults.splice(others) };
  },

  async compile(content, code, out) {
    const { faults } = await JOBS.check(content, code, out);
    return { faults, written: faults.length === 0 ? writePack(content.linked(code).pack, out) : undefined };
  },
};

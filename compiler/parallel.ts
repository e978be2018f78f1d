import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { Content } from './content';
import { type Job, JOBS, type JobResult } from './jobs';

/** A thread must first load the compiler, the syllabus and English, which is worth it only for this many languages. */
const LANGUAGES_A_THREAD = 4;

/** Does a job for each language, on as many cores as help. */
export async function forEachLanguage(content: Content, codes: string[], job: Job, out = ''): Promise<JobResult[]> {
  const threads = Math.min(availableParallelism(), Math.floor(codes.length / LANGUAGES_A_THREAD));
  const waiting = [...codes.entries()];
  const results: JobResult[] = [];

  async function drain(run: (code: string) => JobResult | Promise<JobResult>): Promise<void> {
    for (let next = waiting.shift(); next; next = waiting.shift()) results[next[0]] = await run(next[1]);
  }

  async function drainInThread(): Promise<void> {
    const worker = new Worker(`require('tsx/cjs'); require(${JSON.stringify(join(__dirname, 'worker.ts'))});`, {
      eval: true,
      execArgv: [],
      workerData: { root: content.root, job, out },
      // Linking makes many short-lived objects, and the default space for them is collected too often.
      resourceLimits: { maxYoungGenerationSizeMb: 192 },
    });
    await drain(async (code) => {
      worker.postMessage(code);
      return (await once(worker, 'message'))[0];
    }).finally(() => worker.terminate());
  }

  await (threads < 2
    ? drain((code) => JOBS[job](content, code, out))
    : Promise.all(Array.from({ length: threads }, drainInThread)));
  return results;
}

import { parentPort, workerData } from 'node:worker_threads';
import { Content } from './content';
import { type Job, JOBS } from './jobs';

const { root, job, out } = workerData as { root: string; job: Job; out: string };
const content = new Content(root);

parentPort!.on('message', async (code: string) => parentPort!.postMessage(await JOBS[job](content, code, out)));

import type { Journal } from './formats';

/** The learner's objections as a filled blind-solve sheet, which `npm run content -- grade` reads. */
export function objectionSheet(language: string, objections: Journal['objections']): string {
  const answers: Record<string, { right: string[] }> = {};
  for (const { sentenceId, answer } of objections) (answers[sentenceId] ??= { right: [] }).right.push(answer);
  return `${JSON.stringify({ language, answers }, null, 2)}\n`;
}

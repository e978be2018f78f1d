import { type Level, LEVELS } from '../course/levels';
import { seeded, shuffled } from '../course/random';
import type { Route } from '../course/route';

export const PLACEMENT_ITEMS = 5;

/** The level of the next item: from B1, up after a right answer and down after a wrong one. */
export function placementLevel(answers: boolean[]): Level {
  const step = (at: number, right: boolean): number => Math.max(0, Math.min(LEVELS.length - 1, at + (right ? 1 : -1)));
  return LEVELS[answers.reduce(step, LEVELS.indexOf('B1'))]!;
}

export function placementSentenceId({ patterns }: Route, answers: boolean[], seed: number): string {
  const level = placementLevel(answers);
  const examples = patterns.filter((pattern) => pattern.level === level).map(({ sentenceIds }) => sentenceIds[0]!);
  return shuffled(examples, seeded(seed))[answers.length % examples.length]!;
}

/** The highest level passed. */
export function advisedLevel(answers: boolean[]): Level {
  const passed = answers.flatMap((right, at) => (right ? placementLevel(answers.slice(0, at)) : []));
  return LEVELS.findLast((level) => passed.includes(level)) ?? 'A1';
}

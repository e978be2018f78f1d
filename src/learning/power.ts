import { levelRank } from '../course/levels';
import type { Pattern } from '../course/route';
import { MASTERED_BOX } from './leitner';
import { type Progress, sentenceItem } from './progress';

export interface Mastery {
  stage: 'new' | 'growing' | 'mastered';
  /** From 0 to 1, which is mastery. */
  nearness: number;
}

export function masteryOf({ sentenceIds }: Pattern, progress: Progress): Mastery {
  const items = sentenceIds.map((id) => sentenceItem(progress, id));
  const steps = items.reduce((sum, item) => sum + Math.min(item?.box ?? 0, MASTERED_BOX), 0);
  const nearness = steps / (MASTERED_BOX * items.length);
  return { nearness, stage: nearness === 1 ? 'mastered' : items.some(Boolean) ? 'growing' : 'new' };
}

export function patternsAt(stage: Mastery['stage'], patterns: Pattern[], progress: Progress): Pattern[] {
  return patterns.filter((pattern) => masteryOf(pattern, progress).stage === stage);
}

/** The share of the course's weight that lies in patterns at a stage, from 0 to 1. */
export function weightAt(stage: Mastery['stage'], patterns: Pattern[], progress: Progress): number {
  const weigh = (some: Pattern[]): number => some.reduce((sum, { level }) => sum + levelRank(level), 0);
  return weigh(patternsAt(stage, patterns, progress)) / weigh(patterns);
}

export function sentenceBuildingPower(patterns: Pattern[], progress: Progress): number {
  return Math.round(100 * weightAt('mastered', patterns, progress));
}

export function weakestPatterns(patterns: Pattern[], progress: Progress): Pattern[] {
  const nearness = (pattern: Pattern): number => masteryOf(pattern, progress).nearness;
  return patternsAt('growing', patterns, progress).sort((one, other) => nearness(one) - nearness(other));
}

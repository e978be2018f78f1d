export const LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'] as const;

export type Level = (typeof LEVELS)[number];

/** 1 for A1 up to 6 for C2. It is also the level's weight in Sentence Building Power. */
export function levelRank(level: Level): number {
  return LEVELS.indexOf(level) + 1;
}

import { DAY } from './leitner';

const DAYS_BETWEEN_PROMPTS = 90;

export function mayAskForRating(lastPromptAt: number | null, now: number): boolean {
  return lastPromptAt === null || now - lastPromptAt >= DAYS_BETWEEN_PROMPTS * DAY;
}

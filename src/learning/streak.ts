import { DAY } from './leitner';

/** Days are the local dates stored at the time of study. Counting them in UTC keeps time zones out of it. */
function daysBefore(day: string, count: number): string {
  return new Date(Date.parse(day) - count * DAY).toISOString().slice(0, 10);
}

/** Oldest first, ending today. */
export function recentDays(today: string, count: number): string[] {
  return Array.from({ length: count }, (_, at) => daysBefore(today, count - 1 - at));
}

/** A streak stands until a whole day has gone by without study. */
export function streakOf(days: string[], today: string): number {
  const studied = new Set(days);
  const grace = studied.has(today) ? 0 : 1;
  let length = 0;
  while (studied.has(daysBefore(today, grace + length))) length++;
  return length;
}

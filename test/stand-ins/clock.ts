import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import type { Clock } from '../../src/services/clock';

interface TestClock extends Clock {
  set(time: number | string): void;
  advance(ms: number): void;
  advanceDays(days: number): void;
}

/** Stands still until it is moved. Its seeds are 1, 2, 3… */
export function testClock(start: number | string = '2027-01-04T12:00:00'): TestClock {
  let now = new Date(start).getTime();
  let seed = 0;
  return {
    now: () => now,
    day: () => lightFormat(now, 'yyyy-MM-dd'),
    seed: () => ++seed,
    set: (time) => void (now = new Date(time).getTime()),
    advance: (ms) => void (now += ms),
    advanceDays: (days) => void (now = addDays(now, days).getTime()),
  };
}

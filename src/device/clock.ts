import { lightFormat } from 'date-fns/lightFormat';
import type { Clock } from '../services/clock';

export const clock: Clock = {
  now: () => Date.now(),
  day: () => lightFormat(Date.now(), 'yyyy-MM-dd'),
  seed: () => Math.floor(Math.random() * 2 ** 32),
};

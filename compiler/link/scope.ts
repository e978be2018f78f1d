import type { Settings } from '../read/settings';
import type { Syllabus } from '../read/syllabus';
import type { OrderRules } from './order-rules';
import type { Readings } from './readings';
import type { TextCheck } from './text-check';

/** What every part of one language is checked against. */
export interface Scope {
  syllabus: Syllabus;
  settings: Settings;
  text: TextCheck;
  readings: Readings;
  rules: OrderRules;
}

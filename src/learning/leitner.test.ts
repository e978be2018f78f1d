import { item } from '../../test/course/progress';
import { DAY, schedule } from './leitner';

const NOW = 100 * DAY;

test.each([
  [0, 1, 2],
  [1, 2, 4],
  [2, 3, 8],
  [3, 4, 16],
  [4, 5, 32],
  [5, 5, 32],
])('a clean answer takes a due item from box %i to %i, due in %i days', (from, box, days) => {
  expect(schedule(item(from, NOW), 'correct', 'review', NOW)).toMatchObject({ box, dueAt: NOW + days * DAY });
});

test.each([
  ['correct', 1, 2],
  ['hinted', 0, 1],
  ['wrong', 0, 0],
])('a new item answered as %s in a unit enters box %i, due in %i days', (result, box, days) => {
  expect(schedule(undefined, result, 'unit', NOW)).toMatchObject({ box, dueAt: NOW + days * DAY, lastResult: result });
});

test('a hinted answer keeps the box', () => {
  expect(schedule(item(2, NOW), 'hinted', 'review', NOW)).toMatchObject({ box: 2, dueAt: NOW + 4 * DAY });
});

test('a wrong answer always resets and counts a lapse, and in Review is due in a day', () => {
  expect(schedule(item(4, NOW + DAY, { lapses: 2 }), 'wrong', 'review', NOW)).toMatchObject({
    box: 0,
    lapses: 3,
    dueAt: NOW + DAY,
  });
});

test('an item does not rise before it is due, nor in the unit where it just failed', () => {
  const early = item(1, NOW + 1);
  expect(schedule(early, 'correct', 'review', NOW)).toBe(early);
  const failed = schedule(undefined, 'wrong', 'unit', NOW);
  expect(schedule(failed, 'correct', 'unit', NOW)).toBe(failed);
  expect(schedule(failed, 'correct', 'review', NOW).box).toBe(1);
});

import { item, progressWith } from '../../test/course/progress';
import { routeOf } from '../../test/course/routes';
import { DAY } from './leitner';
import { advisedLevel, placementLevel, placementSentenceId } from './placement';
import { masteryOf, sentenceBuildingPower, weakestPatterns } from './power';
import { NEW_RECORD } from './progress';
import { mayAskForRating } from './rating';
import { recentDays, streakOf } from './streak';
import { unitState } from './unlocking';

const route = routeOf();
const idsAt = (level) =>
  route.patterns.filter((pattern) => pattern.level === level).flatMap(({ sentenceIds }) => sentenceIds);

describe('Power', () => {
  test.each([
    ['A1', 5],
    ['C2', 29],
  ])('all of %s is worth %i', (level, power) => {
    expect(
      sentenceBuildingPower(
        route.patterns,
        progressWith(idsAt(level), () => item(3, 0)),
      ),
    ).toBe(power);
  });

  test('a pattern is mastered only when all five of its sentences are in box 3 or above', () => {
    const progress = progressWith(idsAt('A1').slice(0, 11), (at) => item(at === 9 ? 2 : 5, 0));
    expect(route.patterns.slice(0, 4).map((pattern) => masteryOf(pattern, progress).stage)).toEqual([
      'mastered',
      'growing',
      'growing',
      'new',
    ]);
    expect(weakestPatterns(route.patterns, progress)).toEqual([route.patterns[2], route.patterns[1]]);
  });
});

describe('a unit', () => {
  const states = (indexes, progress, level) => indexes.map((at) => unitState(route.units[at], route, progress, level));

  test('is open from the start if it is free, and otherwise after the one before it', () => {
    expect(states([0, 1, 2, 3], {}, 'A1')).toEqual(['available', 'available', 'available', 'locked']);
    expect(states([9, 10, 11], { [route.units[9].id]: { ...NEW_RECORD, completedAt: 0 } }, 'A1')).toEqual([
      'completed',
      'available',
      'locked',
    ]);
  });

  test('under the starting level is skipped, not completed', () => {
    expect(states([0, 19, 20, 21], {}, 'B1')).toEqual(['skipped', 'skipped', 'available', 'locked']);
  });
});

test.each([
  ['+++++', 'B1 B2 C1 C2 C2', 'C2'],
  ['-----', 'B1 A2 A1 A1 A1', 'A1'],
  ['-+-+-', 'B1 A2 B1 A2 B1', 'A2'],
  ['++---', 'B1 B2 C1 B2 B1', 'B2'],
])('placement answered %s asks %s, never one sentence twice, and advises %s', (marks, levels, advice) => {
  const answers = [...marks].map((mark) => mark === '+');
  const before = answers.map((_, at) => answers.slice(0, at));
  expect(before.map(placementLevel).join(' ')).toBe(levels);
  expect(new Set(before.map((each) => placementSentenceId(route, each, 7))).size).toBe(5);
  expect(advisedLevel(answers)).toBe(advice);
});

test('a streak runs over a month’s end and a clock change, and stands until a whole day is missed', () => {
  const days = ['2027-03-27', '2027-03-28', '2027-03-29', '2027-03-30', '2027-03-31', '2027-04-01'];
  expect(recentDays('2027-04-01', 6)).toEqual(days);
  expect(['2027-04-01', '2027-04-02', '2027-04-03'].map((today) => streakOf(days, today))).toEqual([6, 6, 0]);
});

test('a rating is asked for at most once in 90 days', () => {
  expect([mayAskForRating(null, 0), mayAskForRating(0, 90 * DAY - 1), mayAskForRating(0, 90 * DAY)]).toEqual([
    true,
    false,
    true,
  ]);
});

import { item, progressWith } from '../../test/course/progress';
import { routeOf } from '../../test/course/routes';
import { seeded } from '../course/random';
import { answerSentence } from './answering';
import { dueSentenceIds, nextDueAt } from './due';
import { DAY } from './leitner';
import { wordItem } from './progress';
import { planSession } from './review-session';

const route = routeOf();
const IDS = route.patterns.flatMap(({ sentenceIds }) => sentenceIds);
const NOW = 100 * DAY;
const plan = (progress, can = {}) => planSession(route, progress, dueSentenceIds(route, progress, NOW), can, seeded(1));

test('with 400 items due after 60 days, a session is the 20 most overdue, with patterns and kinds mixed', () => {
  const session = plan(progressWith(IDS.slice(0, 400), (at) => item(1, NOW - 60 * DAY - at), { completedAt: 1 }));
  expect(session.map(({ sentenceId }) => sentenceId).sort()).toEqual(IDS.slice(380, 400).sort());
  const patterns = session.map(({ sentenceId }) => route.patternOf(sentenceId));
  expect(patterns.filter((pattern, at) => pattern === patterns[at - 1])).toEqual([]);
  expect(new Set(session.map(({ type }) => type))).toEqual(new Set(['build', 'correct']));
});

test('due words share an exercise with their sentence, and its answer counts for them alone', () => {
  const words = { tea: item(1, NOW), drink: item(1, NOW + DAY) };
  const progress = progressWith([IDS[0]], () => item(1, NOW), { words });
  expect(dueSentenceIds(route, progress, NOW)).toEqual([IDS[0]]);
  const answer = { sentenceId: IDS[0], outcome: 'correct', hintsUsed: 0, checks: 1 };
  const after = { unit: answerSentence(progress, answer, route.sentence(IDS[0]).wordIds, 'review', NOW), ...progress };
  expect(['tea', 'drink'].map((id) => wordItem(after, id).box)).toEqual([2, 1]);
});

test('a word that is due by itself brings one of its sentences, and what the course lacks is passed over', () => {
  const progress = progressWith(['gone/gone.1'], () => item(0, 0), {
    words: { bread: item(0, NOW), gone: item(0, 0) },
  });
  expect(dueSentenceIds(route, progress, NOW).map((id) => route.sentence(id).prompt)).toEqual(['Omar buys bread.']);
  expect(nextDueAt(route, progress)).toBe(NOW);
});

test.each([
  [2, { typing: true }, ['tiles']],
  [3, { typing: true }, ['typed']],
  [3, {}, ['tiles']],
  [1, { listening: true }, ['tiles', 'heard']],
])('builds in box %i with %j are %j', (box, can, modes) => {
  const builds = plan(
    progressWith(IDS.slice(0, 10), () => item(box, NOW)),
    can,
  ).filter(({ type }) => type === 'build');
  expect([...new Set(builds.map(({ mode }) => mode))]).toEqual(modes);
});

test('a role is asked for in a story sentence, once its unit is completed', () => {
  const roles = (record) =>
    plan(progressWith(IDS.slice(0, 5), () => item(1, NOW), record)).filter(({ type }) => type === 'role');
  expect(roles({})).toEqual([]);
  expect(roles({ completedAt: 1 })).toEqual([
    expect.objectContaining({ sentenceId: expect.stringContaining('first-sentences/story.') }),
  ]);
});

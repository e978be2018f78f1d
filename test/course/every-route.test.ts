import { joinedPhrases } from '../../compiler/commands/coverage';
import { languages } from '../../generated/packs';
import { pick, seeded } from '../../src/course/random';
import { Route } from '../../src/course/route';
import { glossOf, wordContext, wordNote } from '../../src/course/wording';
import { xRay } from '../../src/course/x-ray';
import { createTranslator } from '../../src/i18n/translator';
import { nearestOrder, place, startBuild, takeHint } from '../../src/learning/build';
import { dealCorrection } from '../../src/learning/correction';
import { readTypedAnswer } from '../../src/learning/typed-answer';
import { startRun, stepsOf } from '../../src/learning/unit-run';
import { readPack } from '../stand-ins/packs';

const packs = languages.map(({ code }) => readPack(code));
const translators = new Map(packs.map((pack) => [pack, createTranslator(pack.language.tag, pack.ui)]));
const UNWORDED = /^\s*$|undefined|\$\d|\{\{/;

function sentenceIdsOf(unit) {
  return [...unit.patterns.flatMap(({ sentenceIds }) => sentenceIds), ...unit.storyIds];
}

function* sentenceFaults(route, id, random) {
  const t = translators.get(route.source);
  const sentence = route.sentence(id);
  const { tiles, context, notes = [] } = sentence.target;
  const runs = xRay(route, sentence, pick(sentence.orders, random), t);
  const texts = [
    sentence.prompt,
    ...runs.flatMap(({ meaning, why }) => [meaning, why]),
    ...tiles.map((tile) => glossOf(route, tile, t)),
    ...[...notes, ...tiles.flatMap((tile) => tile.note ?? tile.wrong ?? [])].map((note) => wordNote(route, note)),
    ...(context ? [wordContext(route, context, t)] : []),
  ];
  if (texts.some((text) => UNWORDED.test(text))) yield 'lacks a prompt, gloss or note';
  if (route.target.language.hasReadings && tiles.some(({ reading }) => !reading)) yield 'lacks a reading';
  if (!route.patternOf(id)) return;

  let build = startBuild(sentence, random);
  build = place(build, sentence, build.dealt[0]);
  for (let left = 3 * tiles.length; left > 0; left--) build = takeHint(build, sentence);
  if (!nearestOrder(sentence, build.placed).accepted) yield 'is not solved by its hints';
  if (!nearestOrder(sentence, readTypedAnswer(sentence.text, sentence, route.target).tiles ?? []).accepted)
    yield 'cannot be typed';
}

function* unitFaults(route, unit) {
  const random = seeded(route.id, unit.id);
  for (const id of sentenceIdsOf(unit))
    for (const fault of sentenceFaults(route, id, random)) yield `${route.id} ${id} ${fault}`;

  const steps = stepsOf(route, unit, startRun(unit.order));
  const rounds = steps.filter(({ type }) => type === 'match').map(({ wordIds }) => wordIds.map((id) => route.word(id)));
  const isClear = (round) => ['text', 'meaning'].every((side) => new Set(round.map((word) => word[side])).size === 5);
  if (!rounds.every(isClear)) yield `${route.id} ${unit.id} has a short or ambiguous match round`;
  if (new Set(rounds.flat().map(({ id }) => id)).size !== unit.wordIds.length)
    yield `${route.id} ${unit.id} leaves a word unmatched`;
  const corrections = steps
    .filter(({ type }) => type === 'correct')
    .map(({ sentenceId }) => dealCorrection(route.sentence(sentenceId), route.target.language, random));
  const isFair = ({ options }) => new Set(options.map(({ text }) => text)).size === 3;
  if (corrections.filter(isFair).length < 2) yield `${route.id} ${unit.id} lacks a correction`;
}

const routesFrom = (source) => packs.filter((target) => target !== source).map((target) => new Route(source, target));

// What a learner sees comes from one pack or the other, so a whole course once a side covers every route's text.
test.each(packs.map((source, at) => [source.language.code, packs.at(at - 1).language.code, source, packs.at(at - 1)]))(
  'all 60 units play on %s→%s',
  (_source, _target, source, target) => {
    const route = new Route(source, target);
    expect([route.units.length, route.patterns.length]).toEqual([60, 120]);
    expect(route.units.flatMap((unit) => [...unitFaults(route, unit)])).toEqual([]);
  },
);

test.each(packs.map((pack) => [pack.language.code, pack]))(
  'every route from %s joins, and a unit drawn by seed plays',
  (_, source) => {
    const routes = routesFrom(source);
    expect(routes.map(({ units }) => units.length)).toEqual(Array(packs.length - 1).fill(60));
    expect(routes.flatMap((route) => [...unitFaults(route, pick(route.units, seeded(route.id)))])).toEqual([]);
  },
);

test('over all routes, at least 90% of the phrases in the six roles join a source phrase', () => {
  const counts = packs.flatMap((source) =>
    routesFrom(source).map((route) =>
      joinedPhrases(source, route.target, sentenceIdsOf(pick(route.units, seeded(route.id)))),
    ),
  );
  const total = (field) => counts.reduce((sum, count) => sum + count[field], 0);
  expect(total('joined') / total('all')).toBeGreaterThanOrEqual(0.9);
}, 180_000);

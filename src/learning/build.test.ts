import * as fc from 'fast-check';
import { routeOf } from '../../test/course/routes';
import { t, written } from '../../test/course/written';
import { guidanceFor } from '../activities/build/guidance';
import { seeded } from '../course/random';
import { writeOut } from '../course/writing';
import {
  answerOf,
  check,
  countHint,
  moveCaret,
  nearestOrder,
  objectTo,
  place,
  startBuild,
  takeBack,
  takeHint,
} from './build';
import { deal } from './deal';

const GERMAN = written(
  {
    say: 'S ich=i | V lerne=learn | T heute=today | O Deutsch=word .',
    also: 'T V S O',
    not: 'lerne > lernt / lernen / lernst @verb-agrees',
  },
  {
    order: {
      S: 'subject-first subject-after-verb-second',
      V: 'verb-second',
      T: 'time-after-verb',
      O: 'object-after-verb',
    },
  },
);

function built({ sentence, tiles }, words) {
  return (words ? tiles(words) : []).reduce(
    (build, tile) => place(build, sentence, tile),
    startBuild(sentence, seeded(1)),
  );
}

const checked = (example, words) => check(built(example, words), example.sentence);
const guidance = (build) => guidanceFor(build, GERMAN.route, GERMAN.sentence, t);
const hinted = (build, times) => (times ? hinted(takeHint(build, GERMAN.sentence), times - 1) : build);

describe('checking', () => {
  test('identical tiles are interchangeable', () => {
    const { sentence } = written({ say: 'S the=DEFINITE cat=cat | V sees=see | O the=DEFINITE dog=dog .' });
    expect(nearestOrder(sentence, [3, 1, 2, 0, 4]).accepted).toBe(true);
    expect(nearestOrder(sentence, [0, 4, 2, 3, 1])).toMatchObject({ accepted: false, shared: 1 });
  });

  test('another accepted order is right, with tiles unused, and is the one shown', () => {
    const build = checked(GERMAN, 'heute lerne ich Deutsch');
    expect(writeOut(GERMAN.sentence.target.tiles, build.end.order, GERMAN.route.target.language)).toBe(
      'Heute lerne ich Deutsch.',
    );
    expect(answerOf(build, 'id').outcome).toBe('correct');
  });

  test('a wrong order marks the first wrong position and gives the rule for that slot', () => {
    expect(guidance(checked(GERMAN, 'heute ich lerne Deutsch'))).toMatchObject({
      at: 1,
      text: expect.stringMatching(/position 2.*verb takes second place/),
    });
  });

  test('a distractor gives its own note, and a short answer says what is missing', () => {
    expect(guidance(checked(GERMAN, 'ich lernt heute Deutsch')).text).toContain('to match its subject');
    expect(guidance(checked(GERMAN, 'ich lerne heute'))).toMatchObject({
      phrase: 3,
      text: expect.stringMatching(/missing.*object/),
    });
  });

  test('the third failed check shows the solution, and a failed check before a right one counts as a hint', () => {
    const { sentence, tiles } = GERMAN;
    const twice = check(checked(GERMAN, 'heute ich'), sentence);
    expect(twice.end).toBeUndefined();
    expect(answerOf(check(twice, sentence), 'id')).toMatchObject({ outcome: 'wrong', checks: 3 });
    expect(answerOf(check(twice, sentence, tiles('ich lerne heute Deutsch')), 'id').outcome).toBe('hinted');
    expect(answerOf(objectTo(check(twice, sentence), sentence), 'id').outcome).toBe('objected');
  });
});

describe('hints', () => {
  test('name the role, give the rule, then take back wrong tiles and place the next of the nearest order', () => {
    const start = built(GERMAN, 'heute ich Deutsch');
    expect(guidance(hinted(start, 1)).text).toBe('Next comes: Verb');
    expect(guidance(hinted(start, 2)).text).toContain('second place');
    expect(hinted(start, 3).placed).toEqual(GERMAN.tiles('heute lerne'));
    expect(guidance(hinted(start, 4)).text).toBe('Next comes: Subject');
    expect(hinted(start, 7).hintsUsed).toBe(3);
  });

  test('looking a word up counts only before the answer', () => {
    expect(countHint(built(GERMAN, 'ich')).hintsUsed).toBe(1);
    expect(countHint(checked(GERMAN, 'ich lerne heute Deutsch')).hintsUsed).toBe(0);
  });
});

test('a tile goes into the middle of the row at the caret', () => {
  const build = place(moveCaret(built(GERMAN, 'ich heute'), 1), GERMAN.sentence, GERMAN.tiles('lerne')[0]);
  expect(build.placed).toEqual(GERMAN.tiles('ich lerne heute'));
});

describe.each(['de', 'ja', 'es'])('any sentence of %s', (code) => {
  const route = routeOf('en', code);
  const sentences = fc.constantFrom(...route.patterns.flatMap(({ sentenceIds }) => sentenceIds));
  const moves = { place, takeBack, hint: takeHint, caret: (build, _, at) => moveCaret(build, at) };
  const taps = fc.array(fc.tuple(fc.constantFrom('place', 'place', 'takeBack', 'caret', 'hint'), fc.nat()), {
    maxLength: 200,
    size: 'max',
  });
  const tap =
    (sentence) =>
    (build, [move, which]) =>
      moves[move](build, sentence, which % build.dealt.length);

  test('never has a tile cloned or lost, and its bank never moves', () => {
    fc.assert(
      fc.property(sentences, taps, (id, all) => {
        const sentence = route.sentence(id);
        const start = startBuild(sentence, seeded(id));
        const { dealt, placed } = all.reduce(tap(sentence), start);
        expect(dealt).toEqual(start.dealt);
        const bank = dealt.filter((tile) => !placed.includes(tile));
        expect([...bank, ...placed].sort((one, other) => one - other)).toEqual([...sentence.target.tiles.keys()]);
      }),
      { seed: 2 },
    );
  });

  test('is solved by following the hints, from any row', () => {
    fc.assert(
      fc.property(sentences, taps, (id, all) => {
        const sentence = route.sentence(id);
        let build = all.reduce(tap(sentence), startBuild(sentence, seeded(id)));
        for (let left = 3 * build.dealt.length + 3; left > 0; left--) build = takeHint(build, sentence);
        expect(check(build, sentence).end?.by).toBe('right');
      }),
      { seed: 3 },
    );
  });

  test('is never dealt in an accepted order', () => {
    fc.assert(
      fc.property(sentences, fc.nat(), (id, seed) => {
        expect(nearestOrder(route.sentence(id), deal(route.sentence(id), seeded(seed))).accepted).toBe(false);
      }),
      { seed: 4, numRuns: 500 },
    );
  });
});

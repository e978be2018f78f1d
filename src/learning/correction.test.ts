import { written } from '../../test/course/written';
import { seeded } from '../course/random';
import { writeOut } from '../course/writing';
import { correctionAnswer, dealCorrection, NOT_CORRECTED, tapTile } from './correction';
import { matchRounds } from './match-rounds';

const { sentence, route } = written({
  say: 'X ja=yes , | L weil=because | S ich=i | C krank=sick | V bin=be .',
  not: 'krank bin > bin krank @verb-last / krank ist / krank sein @verb-agrees',
});
const correction = dealCorrection(sentence, route.target.language, seeded(1));
const right = correction.options.find(({ note }) => !note);

test('one wrong version is shown, and the other two stand beside the right one', () => {
  const [, shown] = /^Ja, weil ich (.*)\.$/.exec(
    writeOut(correction.spellings, correction.order, route.target.language),
  );
  expect([shown, ...correction.options.map(({ text }) => text)].sort()).toEqual([
    'bin krank',
    'krank bin',
    'krank ist',
    'krank sein',
  ]);
  expect(right.text).toBe('krank bin');
});

test.each([
  [[3], true, 'correct'],
  [[4], true, 'correct'],
  [[0, 0, 0, 4], true, 'hinted'],
  [[0, 1, 2], true, 'wrong'],
  [[3], false, 'wrong'],
])('taps on %j, then the right option (%s), count as %s', (taps, picksRight, outcome) => {
  const state = taps.reduce((now, at) => tapTile(now, correction, at), NOT_CORRECTED);
  const picked = picksRight ? right : correction.options.find(({ note }) => note);
  expect(correctionAnswer({ ...state, picked }, 'id').outcome).toBe(outcome);
});

test('ser and estar are never in one match round, and every round is filled to five', () => {
  const words = ['ser', 'estar', 'a', 'b', 'c', 'd', 'e'].map((id) => ({
    id,
    text: id,
    meaning: id.length > 1 ? 'be' : id,
  }));
  for (let seed = 0; seed < 30; seed++) {
    const rounds = matchRounds(words, seeded(seed));
    expect(rounds.map((round) => new Set(round.map((id) => (id.length > 1 ? 'be' : id))).size)).toEqual(
      rounds.map(() => 5),
    );
    expect(new Set(rounds.flat()).size).toBe(7);
  }
});

import { routeOf } from '../../test/course/routes';
import { t, written } from '../../test/course/written';
import { wordContext, wordNote } from './wording';
import { xRay } from './x-ray';

function explained(fields, english, language, order = 0) {
  const { route, sentence } = written(fields, language, english && written({ say: english }).sentence.target);
  return xRay(route, sentence, sentence.orders[order], t);
}

const meanings = (say, english) =>
  explained({ say }, english).map((run) => (run.sourcePhrases.length > 0 ? run.meaning : null));

test('a repeated word joins its twin in the clause that shares most', () => {
  const runs = explained(
    { say: 'S ich=i | V bleibe=stay , | S2 ich=i | C2 krank=sick .' },
    'S2 I=i | C2 sick=sick , | S I=i | V stay=stay .',
  );
  expect(runs.map(({ sourcePhrases }) => sourcePhrases)).toEqual([[2], [3], [0], [1]]);
});

test('a verb that holds its subject joins both, and a literal gloss joins by its sense', () => {
  const say = 'V tengo=have+i>be+i | O hambre=hunger>hungry .';
  expect(meanings(say, 'S I=i | V am=be | C hungry=hungry .')).toEqual(['I am', 'hungry']);
  expect(explained({ say })[1].tokens[0].gloss).toBe('hunger, here: hungry');
});

test('a pronoun means itself where the source has only an ending, and a gloss is the source sentence’s own word', () => {
  const route = routeOf('es', 'de');
  const sentence = route.sentence('explaining-yourself/because.1');
  const runs = xRay(route, sentence, sentence.target.say, t);
  expect([runs[0].meaning, runs.at(-1).meaning, runs.at(-1).tokens[0].gloss]).toEqual(['yo', 'estoy', 'estar']);
});

test('a shared preposition alone draws no line', () => {
  expect(meanings('V corre=run | P en=in casa=house', 'V runs=run | T in=in summer=day')).toEqual(['runs', null]);
});

test('in an order that no rule is true of, the note says where the phrase stands and where it usually does', () => {
  const order = { S: 'subject-before-verb', V: 'verb-after-subject', T: 'time-after-verb' };
  const [today, subject] = explained(
    { say: 'S I=i | V work=work | T today=today .', also: 'T S V' },
    undefined,
    { order },
    1,
  );
  expect(today.why).toBe('Here this part comes first. More often it comes last.');
  expect(subject.why).toContain('subject comes before the verb');
});

test('a clause counts as one phrase of its parent, and a describing clause as part of its noun', () => {
  const order = { V: 'verb-second verb-last-after($L) verb-last', any: 'subject-first subject-after-verb' };
  const whys = (fields) =>
    explained(fields, undefined, { order })
      .filter(({ role }) => role === 'verb')
      .map(({ why }) => why);
  const expected = [expect.stringContaining('weil'), expect.stringContaining('second place')];
  expect(whys({ say: 'L2 weil=because | S2 es=it | V2 regnet=rain , | V bleibe=stay | S ich=i .' })).toEqual(expected);
  expect(
    whys({ say: 'S Tom=tom , | S2 der=RELATIVE | V2 lacht=laugh , | V bleibt=stay .', clauses: '2=in-S' })[1],
  ).toEqual(expected[1]);
});

test('quoted words keep their own direction inside a note', () => {
  const { route } = written({ say: 'V go=go' });
  expect(wordNote(route, { id: 'fixed-pair', args: ['(to be)', '-ing'] })).toMatch(
    /^“\u2066\(to be\)\u2069” and “\u2066-ing\u2069” .*\.$/,
  );
});

test('the context says who is addressed, and how', () => {
  const { route } = written({ say: 'V go=go' });
  expect(wordContext(route, { by: ['mia'], to: ['mr-silva'], tone: 'polite' }, t)).toBe(
    'Mia (f) speaking · to Mr. Silva (m) · polite',
  );
});

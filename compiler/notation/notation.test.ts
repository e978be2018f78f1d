import * as fc from 'fast-check';
import { written } from '../../test/course/written';

const TEA = 'S Mia=mia | V drinks=drink | O tea=tea | T today=today .';

function answers(fields, language) {
  const result = written(fields, language);
  expect(result.causes).toEqual([]);
  return result.answers;
}

describe('say', () => {
  test.each([
    ["S j'~=i | V aime=like | O le_thé=tea !", { 'spaced-marks': '!' }, "J'aime le thé\u00a0!"],
    ['¿ V vienes=come | T hoy=today ?', {}, '¿Vienes hoy?'],
    ['S iş=work | V bitti=finish .', { capitals: 'turkish' }, 'İş bitti.'],
    ['S ijs=water | V is=be .', { capitals: 'dutch' }, 'IJs is.'],
    ["T 's_avonds=evening | V lees=read | S ik=i .", { capitals: 'dutch' }, "'s Avonds lees ik."],
    ['S ฉัน=i | V กิน=eat | O ข้าว=rice', { spacing: 'none', readings: 'automatic' }, 'ฉันกินข้าว'],
    ['S ฉัน=i _ | V กิน=eat', { spacing: 'none', readings: 'automatic' }, 'ฉัน กิน'],
    ['S er=he | V sagt=say : | O „ ja=yes “ .', { quotes: '„ “' }, 'Er sagt: „ja“.'],
    ['S Sara=sara — | C a\\/b=doctor .', {}, 'Sara — a/b.'],
  ])('%s', (say, language, text) => {
    expect(answers({ say }, language)).toEqual([text]);
  });

  test('a tile keeps its keys, sense, dictionary form, reading and note', () => {
    const { sentence } = written({ say: 'V tengo{tEngo}=have:tener+i>be@verb-agrees' }, { readings: 'written' });
    expect(sentence.target.tiles[0]).toMatchObject({
      keys: ['have:tener', 'i'],
      sense: ['be'],
      reading: 'tEngo',
      note: { id: 'verb-agrees' },
    });
  });
});

describe('also', () => {
  test('optional tiles may be left out, and take their comma along', () => {
    expect(answers({ say: 'S [ yo=i ] | V como=eat | O pan=bread .' })).toEqual(['Yo como pan.', 'Como pan.']);
    expect(answers({ say: 'X [yes=yes] , | S I=i | V eat=eat .' })).toEqual(['Yes, I eat.', 'I eat.']);
    expect(answers({ say: 'S I=i , | X [ however=however ] , | V eat=eat .' })[1]).toBe('I eat.');
  });

  test('an order brings its own inner punctuation', () => {
    const say = 'L2 if=if | S2 it=it | V2 rains=rain , | S I=i | V stay=stay .';
    expect(answers({ say, also: 'S V L2 S2 V2' })).toEqual(['If it rains, I stay.', 'I stay if it rains.']);
    expect(answers({ say, also: 'V2 S2 , S V ~L2' })[1]).toBe('Rains it, I stay.');
  });

  test('groups give any order, move as one, offer alternatives and nest', () => {
    expect(answers({ say: TEA, also: '(T S-V-O)' })).toEqual(['Mia drinks tea today.', 'Today Mia drinks tea.']);
    expect(answers({ say: TEA, also: '(S V O T)' })).toHaveLength(24);
    expect(answers({ say: TEA, also: '(S V (O T) / T V S O)' }).slice(1)).toEqual([
      'Mia drinks today tea.',
      'Today drinks Mia tea.',
    ]);
  });

  test('of two identical tiles in a phrase, the optional one keeps its turn', () => {
    const fields = { say: 'O [ noch=neither ] thee=tea noch=nor melk=water', also: 'noch melk noch thee' };
    expect(answers(fields).slice(2)).toEqual(['Noch melk noch thee', 'Melk noch thee']);
  });

  test('an opening mark moves inside where the order says so', () => {
    const say = '¿ V vienes=come | L2 si=if | V2 llueve=rain ?';
    expect(answers({ say, also: 'L2 V2 , ¿ V' })[1]).toBe('Si llueve, ¿vienes?');
  });

  test('a plain sentence is shown as written, and may use a second spelling or a distractor', () => {
    expect(answers({ say: 'O lo=it | V quiero=want | Vb ver=see .', also: 'quiero verlo.' })[1]).toBe('Quiero verlo.');
    expect(answers({ say: "L que/qu'~=that-clause | V dit=say | S il=he", also: "qu'il dit" })[1]).toBe("Qu'il dit");
    expect(
      answers({
        say: TEA,
        not: 'drinks > drink / does drinks / drinking @verb-agrees',
        also: 'Mia does drink tea today.',
      }),
    ).toHaveLength(2);
  });
});

test('the words that the sentence lacks become distractors, three at most, each with its reason', () => {
  const { sentence } = written({
    say: TEA,
    not: 'drinks tea > drink tea @verb-agrees / drinking teas / is drunk tea @plural-form',
  });
  expect(sentence.target.tiles.slice(4).map(({ text, keys, wrong }) => [text, ...keys, wrong.id])).toEqual([
    ['drink', 'drink', 'verb-agrees'],
    ['drinking', 'drink', 'plural-form'],
    ['teas', 'tea', 'plural-form'],
  ]);
});

test.each([
  [{ say: 'Z Mia=mia' }, 'unknown label "Z"'],
  [{ say: 'S Mia' }, 'write text=key'],
  [{ say: 'S Mia=mya' }, 'unknown key "mya"'],
  [{ say: 'S Mia=mia+PLURALS' }, 'unknown key "PLURALS"'],
  [{ say: 'S Mia=mia | S Tom=tom' }, 'S is used twice'],
  [{ say: 'S Mia=mia | V [ eats=eat' }, 'not closed'],
  [{ say: 'S Mia,=mia' }, 'put a space'],
  [{ say: 'S Мия=mia' }, 'outside the language'],
  [{ say: 'S@constructor Mia=mia' }, 'unknown note "constructor"'],
  [{ say: 'S@verb-last-after Mia=mia' }, 'takes the arguments (word)'],
  [{ say: 'S Mia=mia@preposition-takes-case(mit,dative)' }, 'takes a label'],
  [{ say: TEA.replace('V ', 'V@verb-last ') }, '"verb-last" is not true of V'],
  [{ say: { heute: 'x' } }, 'block scalar'],
  [{ say: TEA, clauses: '2=O' }, 'no phrase is in clause 2'],
  [{ say: 'S I=i | V2 go=go | V3 go=go', clauses: '2=O3 3=O2' }, 'under itself'],
  [{ say: TEA, also: 'T S V' }, 'leaves out O'],
  [{ say: TEA, also: 'T S V O O' }, 'uses O twice'],
  [{ say: TEA, also: 'P S V O T' }, 'no label P'],
  [{ say: TEA, also: 'Mia drinks coffee today.' }, 'none is left for "coffee'],
  [{ say: TEA, also: 'Mia drinks today.' }, 'leaves out "tea"'],
  [{ say: TEA, not: 'eats > a / b / c @verb-agrees' }, 'not a run of'],
  [{ say: TEA, not: 'tea > a / b @verb-agrees' }, 'three wrong versions'],
  [{ say: TEA, not: 'tea > a @verb-agrees / b / c' }, 'needs a @note'],
  [{ say: TEA, also: 'S V T O', not: 'tea today > today tea / b / c @verb-agrees' }, 'gives an accepted answer'],
  [{ say: TEA, alos: 'T S V O' }, 'unknown field "alos"'],
])('%j is refused', (fields, cause) => {
  expect(written(fields).causes.join('\n')).toContain(cause);
});

test('a phrase that no order rule explains is refused', () => {
  expect(
    written({ say: TEA }, { order: { S: 'subject-first', V: 'verb-second', O: 'object-after-verb', T: 'time-first' } })
      .causes,
  ).toEqual([expect.stringContaining('no order rule holds for T "today"')]);
});

test('an also that stands for billions of orders is refused without making them', () => {
  const labels = 'S V O C T P R A E M L X Vb Ob Xb'.split(' ');
  const { causes } = written({ say: labels.map((label) => `${label} a=i`).join(' | '), also: `(${labels.join(' ')})` });
  expect(causes).toEqual(['this stands for more than 5000 orders']);
});

test('any notation gives a sentence that can be written out, or a fault', () => {
  const pieces =
    'S V O T V2 S2 Vb | | [ ] ( ) / - > @ , . ¿ ~ _ \\ { } = + : Mia tea drinks a=i b/c=tea @verb-agrees 2=O 2=in-S 3=beside-2'.split(
      ' ',
    );
  const noise = fc
    .array(fc.tuple(fc.constantFrom(...pieces), fc.constantFrom(' ', ' ', '')), { maxLength: 8 })
    .map((parts) => parts.flat().join(''));
  const near = (text) =>
    fc.oneof(
      fc.constant(text),
      noise,
      fc.tuple(fc.nat(text.length), noise).map(([at, extra]) => text.slice(0, at) + extra + text.slice(at)),
    );
  const fields = fc.record({
    say: near(TEA),
    also: near('(T S-V) O'),
    not: near('tea > a / b / c @verb-agrees'),
    clauses: near(''),
  });
  fc.assert(
    fc.property(fields, (each) => {
      const { causes, answers: all } = written(each);
      expect(causes.length > 0 || all.every((answer) => answer.length > 0 && !answer.includes('undefined'))).toBe(true);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

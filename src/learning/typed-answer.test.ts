import * as fc from 'fast-check';
import { routeOf } from '../../test/course/routes';
import { written } from '../../test/course/written';
import { nearestOrder } from './build';
import { LONGEST_TYPED_ANSWER, readTypedAnswer } from './typed-answer';

function verdict(text, { sentence, route }) {
  const answer = readTypedAnswer(text, sentence, route.target);
  if (answer.kind !== 'tiles') return `${answer.kind} ${answer.typed}`;
  const { accepted, shared } = nearestOrder(sentence, answer.tiles);
  return accepted
    ? ['right', ...answer.unaccented.map((tile) => sentence.target.tiles[tile].text)].join(' ')
    : `wrong at ${shared + 1}`;
}

const SPANISH = written({
  say: 'S Mía=mia | V habló=speak | T después=then .',
  not: 'habló > hablo / hablar / hablé @verb-agrees',
});
const ENGLISH = written({ say: "S I=i | V don't=not know=know ." });
const TURKISH = written({ say: 'S ışık=light | C iyi=good .', also: 'C S' }, { capitals: 'turkish' });
const ARABIC = written({ say: 'V أشرب{ashrabu}=drink | O الشاي{ash-shāy}=tea .' }, { readings: 'written' });
const japanese = routeOf('en', 'ja');
const JAPANESE = { route: japanese, sentence: japanese.sentence('first-sentences/who-does-what.1') };

test.each([
  ['  MÍA   habló,después!! ', 'right', SPANISH],
  ['Mía habló después'.normalize('NFD'), 'right', SPANISH],
  ['Mia habló despues', 'right Mía después', SPANISH],
  ['Mía hablo después', 'other-form hablo', SPANISH],
  ['Mía hablar después', 'wrong at 2', SPANISH],
  ['habló Mía después', 'wrong at 1', SPANISH],
  ['Mía habló luego.', 'other-word luego', SPANISH],
  ['i don’t know', 'right', ENGLISH],
  ['I know know', 'wrong at 2', ENGLISH],
  ['Işık iyi', 'right', TURKISH],
  ['İYİ IŞIK', 'right', TURKISH],
  ['isik iyi', 'right ışık', TURKISH],
  ['أَشْرَبُ الشَّايَ', 'right', ARABIC],
  ['اشرب الشاي', 'right أشرب', ARABIC],
  ['ashrabu ash shaay', 'right', ARABIC],
  ['ミアは　お茶を飲みます', 'right', JAPANESE],
  ['ミアはおちゃをのみます。', 'right', JAPANESE],
  ['Mia wa ocha o nomimasu', 'right', JAPANESE],
  ['mia wa nomimasu ocha o', 'wrong at 3', JAPANESE],
])('"%s" is %s', (text, expected, example) => {
  expect(verdict(text, example)).toBe(expected);
});

test('any text gets a verdict', () => {
  const piece = fc.oneof(
    fc.constantFrom('Mía', 'hablo', 'después', 'wa', 'o', 'ミア', ' ', '\u0301'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(
      fc.array(piece, { maxLength: 150, size: 'medium' }),
      fc.constantFrom(SPANISH, TURKISH, JAPANESE),
      (pieces, example) => {
        expect(verdict(pieces.join('').slice(0, LONGEST_TYPED_ANSWER), example)).toMatch(
          /^(right|wrong at \d+|other-)/,
        );
      },
    ),
    { seed: 5, numRuns: 1000 },
  );
});

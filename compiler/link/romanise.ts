import Sanscript from '@indic-transliteration/sanscript';
import { transliterate } from 'transliteration';
import { toRomaji } from 'wanakana';

/** Where wanakana gives what is typed on a keyboard (`kafye`), not what is said (`kafe`). */
const HEPBURN = Object.fromEntries(
  'を=o てぃ=ti でぃ=di とぅ=tu ふぁ=fa ふぃ=fi ふぇ=fe ふぉ=fo しぇ=she じぇ=je ちぇ=che うぃ=wi うぇ=we うぉ=wo'
    .split(' ')
    .map((pair) => pair.split('=')),
);

/** A letter-by-letter table would lose the vowel that each consonant of these scripts carries. */
const SYLLABIC_SCRIPTS = { telugu: /\p{Script=Telugu}/u, kannada: /\p{Script=Kannada}/u };

export function romaniseKana(kana: string): string {
  return toRomaji(kana, { customRomajiMapping: HEPBURN });
}

/** Latin letters stay as they are, accents included. */
export function romanise(text: string): string {
  const [script] = Object.entries(SYLLABIC_SCRIPTS).find(([, letter]) => letter.test(text)) ?? [];
  if (!script) return text.replace(/\P{Script=Latin}+/gu, (letters) => transliterate(letters));
  // The nasal sign is said like the consonant after it.
  return Sanscript.t(text.replace(/\p{Cf}/gu, ''), script, 'iso')
    .replace(/ṁ(?=[kgcjṭḍtd])/g, 'n')
    .replaceAll('ṁ', 'm');
}

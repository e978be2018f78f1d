import type { Language } from '../course/pack';

/** Hebrew points, Arabic vowel signs and the stretching stroke, Cyrillic stress, and invisible joiners. */
const OPTIONAL_MARKS =
  /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7]|[\u064b-\u0652\u0670]|\u0640|(?<=[аеиоуыэюяії])\u0301|\p{Cf}/gu;

/** Letters that people type as a plainer one, and that Unicode does not take apart. */
const PLAINER: Record<string, string> = {
  ß: 'ss',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ə: 'e',
  ة: 'ه',
  ى: 'ي',
};

/** Letters that keyboards of one script encode in two ways. */
const TWINS: Record<string, string> = { ς: 'σ', ی: 'ي', ک: 'ك', ş: 'ș', ţ: 'ț' };

/** Text without what never matters in an answer: case, punctuation, spacing and optional vowel marks. */
export function fold(text: string, language?: Pick<Language, 'capitals'>): string {
  const dotted = language?.capitals === 'turkish' ? text.normalize('NFC').replaceAll('I', 'ı') : text;
  return dotted
    .normalize('NFKC')
    .replaceAll('İ', 'i')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(/[^\p{L}\p{M}\p{N}]|[ʻʼʾʿ]/gu, '')
    .replace(/[ςیکşţ]/g, (letter) => TWINS[letter]!);
}

/** Folded text without its accents. Vowel signs of Indic scripts and Thai are letters, and stay. */
export function withoutAccents(folded: string): string {
  return folded
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[\u0653-\u0655]|\u093c/g, '')
    .replace(/[ßıøłđðþæœəةى]/g, (letter) => PLAINER[letter]!)
    .normalize('NFC');
}

/** Text as a search sees it, whatever the case or accents. */
export function searchable(text: string): string {
  if (/^[a-z ]*$/i.test(text)) return text.replaceAll(' ', '').toLowerCase();
  return withoutAccents(fold(text));
}

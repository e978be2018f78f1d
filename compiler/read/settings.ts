import { z } from 'zod';
import type { Language } from '../../src/course/pack';
import { choice, flag, wordList } from './fields';
import type { Source } from './source';

/** A language's `language.yaml`, its order rules aside. */
export interface Settings {
  language: Language;
  draft: boolean;
  readings: 'none' | 'written' | 'kana' | 'automatic';
  /** Matches a letter that the language does not use. */
  foreignLetter: RegExp;
  spacedMarks: string[];
  dictionary?: string;
  acceptedWords: Set<string>;
}

function foreignLetterOf(alphabet: string[]): RegExp {
  const sets = alphabet.map((item) => (/^[A-Z][a-z]+$/.test(item) ? `\\p{Script_Extensions=${item}}` : item));
  return new RegExp(`(?![${sets.join('')}])[\\p{L}\\p{M}]`, 'u');
}

function succeeds<T>(attempt: (value: T) => unknown): (value: T) => boolean {
  return (value) => {
    try {
      attempt(value);
      return true;
    } catch {
      return false;
    }
  };
}

const schema = z.strictObject({
  name: z.string().min(1),
  tag: z.string().refine(succeeds(Intl.getCanonicalLocales), 'not a BCP 47 tag'),
  direction: choice(['ltr', 'rtl']),
  spacing: choice(['words', 'none']),
  capitals: choice(['standard', 'turkish', 'dutch', 'none']),
  alphabet: wordList.refine(succeeds(foreignLetterOf), 'write letters, ranges (a-z) or Unicode scripts (Han)'),
  quotes: wordList.pipe(z.tuple([z.string(), z.string()])),
  'spaced-marks': wordList.optional(),
  readings: choice(['none', 'written', 'kana', 'automatic']),
  dictionary: z.string().optional(),
  'accepted-words': wordList.optional(),
  reviews: z.string().regex(/^\d$/, 'write how many independent reviews it has had').optional(),
  draft: flag,
  order: z.unknown(),
});

export function languageName(code: string, inLanguage: string): string {
  return new Intl.DisplayNames([inLanguage], { type: 'language' }).of(code) ?? code;
}

export function readSettings(code: string, source: Source): Settings | undefined {
  const fields = source.read(schema);
  if (!fields) return undefined;
  const spacedMarks = fields['spaced-marks'] ?? [];
  const [opening, closing] = fields.quotes;
  const pad = spacedMarks.includes(opening) ? '\u00a0' : '';
  return {
    language: {
      code,
      nativeName: fields.name,
      englishName: languageName(code, 'en'),
      tag: fields.tag,
      rtl: fields.direction === 'rtl',
      spaced: fields.spacing === 'words',
      capitals: fields.capitals,
      quotes: [opening + pad, pad + closing],
      hasReadings: fields.readings !== 'none',
      reviews: Number(fields.reviews ?? 0),
      spellChecked: fields.dictionary !== undefined,
    },
    draft: fields.draft,
    readings: fields.readings,
    foreignLetter: foreignLetterOf(fields.alphabet),
    spacedMarks,
    dictionary: fields.dictionary,
    acceptedWords: new Set(fields['accepted-words']),
  };
}

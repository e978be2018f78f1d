import type { Settings } from '../read/settings';
import type { Source } from '../read/source';

/** Words, with the apostrophes, hyphens and joiners inside them. */
export function wordsIn(text: string): string[] {
  const words = text.replace(/\{\{\w+\}\}|\$\d/g, '0').match(/[\p{L}\p{M}\d]+(?:['’·\u200c\u200d-][\p{L}\p{M}\d]+)*/gu);
  return words ?? [];
}

/** Checks that text is in the language, and remembers each word's first place for the spelling check. */
export class TextCheck {
  readonly words = new Map<string, Source>();

  constructor(private readonly settings: Settings) {}

  /** For what need not be a word: endings, and forms that are wrong on purpose. */
  letters(text: string, source: Source): void {
    const { foreignLetter, acceptedWords, language } = this.settings;
    const foreignIn = (part: string): string | undefined =>
      foreignLetter.exec(part.toLocaleLowerCase(language.tag))?.[0];
    if (!foreignIn(text)) return;
    const rest = [...acceptedWords].reduce((left, word) => left.replaceAll(word, ''), text);
    const letter = foreignIn(rest.replace(/\{\{\w+\}\}|[ABC][12]/g, ''));
    if (letter) source.fault(`the letter "${letter}" in "${text}" is outside the language's alphabet`);
  }

  prose(text: string, source: Source, english?: string): void {
    const words = wordsIn(text);
    if (text === english && words.filter((word) => !/\d/.test(word)).length >= 3)
      source.fault(`"${text}" is still in English`);
    else this.letters(text, source);
    for (const word of words) if (!this.words.has(word)) this.words.set(word, source);
  }

  /** Reads a value that learners see as it is written. */
  read(source: Source, english?: string): string {
    const text = source.text() ?? '';
    this.prose(text, source, english);
    return text;
  }
}

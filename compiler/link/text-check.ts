import type { Settings } from '../read/settings';
import type { Source } from '../read/source';

/** Words, with the apostrophes, hyphens and joiners inside them. */
function wordsIn(text: string): string[] {
  const words = text.replace(/\{\{\w+\}\}|\$\d/g, '0').match(/[\p{L}\p{M}\d]+(?:['’·\u200c\u200d-][\p{L}\p{M}\d]+)*/gu);
  return words ?? [];
}

/** Checks that text is in the language, and keeps it for the spelling check. */
export class TextCheck {
  private readonly texts: [string, Source][] = [];

  constructor(private readonly settings: Settings) {}

  /** For what need not be a word: endings, and forms that are wrong on purpose. */
  letters(text: string, source: Source): void {
    const { foreignLetter, acceptedWords } = this.settings;
    const foreignIn = (part: string): string | undefined =>
      foreignLetter.exec(part.replaceAll('İ', 'i').toLowerCase())?.[0];
    if (!foreignIn(text)) return;
    const rest = [...acceptedWords].reduce((left, word) => left.replaceAll(word, ''), text);
    const letter = foreignIn(rest.replace(/\{\{\w+\}\}|[ABC][12]/g, ''));
    if (letter) source.fault(`the letter "${letter}" in "${text}" is outside the language's alphabet`);
  }

  prose(text: string, source: Source, english?: string): void {
    if (text === english && wordsIn(text).filter((word) => !/\d/.test(word)).length >= 3)
      source.fault(`"${text}" is still in English`);
    else this.letters(text, source);
    this.texts.push([text, source]);
  }

  /** Each word of the prose, with the place where it first stands. */
  words(): Map<string, Source> {
    const words = new Map<string, Source>();
    for (const [text, source] of this.texts)
      for (const word of wordsIn(text)) if (!words.has(word)) words.set(word, source);
    return words;
  }

  /** Reads a value that learners see as it is written. */
  read(source: Source, english?: string): string {
    const text = source.text() ?? '';
    this.prose(text, source, english);
    return text;
  }
}

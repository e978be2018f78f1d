import type { Spelling } from '../../src/course/pack';
import type { Settings } from '../read/settings';
import type { Source } from '../read/source';
import { romanise, romaniseKana } from './romanise';

const NOT_LATIN = /(?![\p{Script=Latin}\p{Script=Common}])\p{L}/u;
const KANA = /^[\p{Script_Extensions=Hiragana}\p{Script_Extensions=Katakana}\P{L}]+$/u;

export class Readings {
  readonly missing = new Set<string>();
  private readonly known = new Map<string, string>();
  private readonly letters: [string, string][] = [];

  constructor(
    private readonly kind: Settings['readings'],
    source: Source | undefined,
  ) {
    for (const [spelling, entry] of source?.pairs() ?? []) {
      const letters = /^-(.+)-$/.exec(spelling)?.[1];
      if (letters) this.letters.push([letters, entry.peek() ?? '']);
      else this.known.set(spelling, this.checked(entry.text() ?? '', entry));
    }
  }

  /** Gives the spelling its reading. One that lacks it is a fault where it first stands. */
  fill(spelling: Spelling, source: Source): void {
    if (this.kind === 'none') {
      if (NOT_LATIN.test(spelling.text))
        source.fault(`"${spelling.text}" needs a reading, but the language has "readings: none"`);
      return;
    }
    const reading = spelling.reading ? this.checked(spelling.reading, source) : this.lookUp(spelling.text);
    if (reading === undefined) {
      if (!this.missing.has(spelling.text)) source.fault(`"${spelling.text}" has no reading in readings.yaml`);
      this.missing.add(spelling.text);
    } else if (this.kind === 'kana') {
      spelling.reading = romaniseKana(reading);
      if (reading !== spelling.text) spelling.kana = reading;
    } else {
      spelling.reading = reading;
    }
  }

  private checked(reading: string, source: Source): string {
    const sound = this.kind === 'kana' ? KANA.test(reading) : !NOT_LATIN.test(reading);
    if (!sound) source.fault(`write the reading "${reading}" in ${this.kind === 'kana' ? 'kana' : 'Latin letters'}`);
    return reading;
  }

  private lookUp(text: string): string | undefined {
    const whole = this.known.get(text);
    if (whole !== undefined) return whole;
    if (!NOT_LATIN.test(text) || (this.kind === 'kana' && KANA.test(text))) return text;
    const pieces = text.split(/([ …(),،/]+)/).filter(Boolean);
    if (pieces.length > 1) {
      const readings = pieces.map((piece) => this.lookUp(piece));
      return readings.includes(undefined) ? undefined : readings.join('');
    }
    if (this.kind !== 'automatic') return undefined;
    const lower = text.toLowerCase();
    let latin = lower;
    for (const [letters, said] of this.letters) if (latin.includes(letters)) latin = latin.replaceAll(letters, said);
    latin = romanise(latin).replace(/^./, (letter) => (lower === text ? letter : letter.toUpperCase()));
    this.known.set(text, latin);
    return latin;
  }
}

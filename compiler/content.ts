import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Pack } from '../src/course/pack';
import { type LinkedLanguage, linkLanguage } from './link/language';
import type { Scope } from './link/scope';
import { ContentError, type Fault, openSource } from './read/source';
import { readSyllabus, type Syllabus } from './read/syllabus';

/** English, which every language is checked against, and the last few others. */
const LANGUAGES_KEPT = 4;

export function describeFaults(faults: Fault[]): string {
  const sorted = [...faults].sort((one, other) => one.file.localeCompare(other.file) || one.line - other.line);
  return [...new Set(sorted.map(({ file, line, cause }) => `${file}:${line}: ${cause}`))].join('\n');
}

/** The authored course in a folder. Each language is read when it is first asked for. */
export class Content {
  readonly syllabusFaults: Fault[] = [];
  readonly codes: string[];
  private readonly languages = new Map<string, LinkedLanguage>();
  private outline?: Syllabus;

  constructor(readonly root: string) {
    const folders = readdirSync(join(root, 'languages'), { withFileTypes: true }).filter((entry) =>
      entry.isDirectory(),
    );
    this.codes = folders.map(({ name }) => name).sort();
    const odd = this.codes.find((code) => !/^[a-z]{2,3}$/.test(code));
    if (odd)
      throw new ContentError(`${this.folderOf(odd)}: name a language's folder with its ISO 639 code, in lower case`);
  }

  get syllabus(): Syllabus {
    return (this.outline ??= readSyllabus(this.root, this.syllabusFaults));
  }

  folderOf(code: string): string {
    return join(this.root, 'languages', code);
  }

  /** One value of a `language.yaml`, without reading the rest of the language. */
  setting(code: string, name: string): string | undefined {
    return openSource(join(this.folderOf(code), 'language.yaml'), [])
      .at(name)
      .peek();
  }

  /** The named languages or, where none is named, the released ones. */
  selected(named: string[]): string[] {
    const unknown = named.find((code) => !this.codes.includes(code));
    if (unknown !== undefined)
      throw new ContentError(`unknown language "${unknown}"; there are ${this.codes.join(' ')}`);
    return named.length > 0 ? named : this.released();
  }

  /** The languages that are not drafts. */
  released(): string[] {
    return this.codes.filter((code) => this.setting(code, 'draft')?.toLowerCase() !== 'true');
  }

  language(code: string): LinkedLanguage {
    this.selected([code]);
    if (!this.languages.has(code)) {
      const english = code === 'en' ? undefined : this.language('en').linked?.pack;
      if (this.languages.size === LANGUAGES_KEPT) this.languages.delete([...this.languages.keys()][1]!);
      this.languages.set(
        code,
        linkLanguage({ folder: this.folderOf(code), code, allCodes: this.codes, syllabus: this.syllabus, english }),
      );
    }
    return this.languages.get(code)!;
  }

  /** As much of a language as can be read, faults or not. */
  linked(code: string): { pack: Pack; scope: Scope } {
    const { linked, faults } = this.language(code);
    if (!linked) throw new ContentError(describeFaults(faults));
    return linked;
  }
}

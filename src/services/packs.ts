import type { LanguageEntry, Pack } from '../course/pack';

export interface Packs {
  languages: LanguageEntry[];
  load(code: string): Promise<Pack>;
}

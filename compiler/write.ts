import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { LanguageEntry, Pack } from '../src/course/pack';
import type { Content } from './content';
import { PLURAL_SUFFIX } from './link/interface';
import { outlineOf, packUp } from './packing';
import { openSource } from './read/source';

/** What the app and its native projects need of a language without reading its pack. */
export interface PackSummary {
  entry: LanguageEntry;
  microphone: string;
}

/** Kept between runs, so that an unchanged language is not read again. */
export interface Stamp extends PackSummary {
  hash: string;
}

function packPath(code: string, out: string): string {
  return join(out, 'packs', `${code}.pack`);
}

/** An untouched file keeps the bundler's cache warm. */
function writeIfChanged(path: string, text: string): void {
  if (!existsSync(path) || readFileSync(path, 'utf8') !== text) writeFileSync(path, text);
}

/** JSON in a string is read much faster than the same value as code. */
function outlineModule(pack: Pack): string {
  const json = JSON.stringify(JSON.stringify(outlineOf(pack)));
  return `import type { Outline } from '../src/course/packed';\nexport const outline: Outline = JSON.parse(${json});\n`;
}

export function writePack(pack: Pack, out: string): PackSummary {
  const { code, nativeName, englishName, tag, rtl, spellChecked } = pack.language;
  writeIfChanged(packPath(code, out), JSON.stringify(packUp(pack)));
  if (code === 'en') writeIfChanged(join(out, 'outline.ts'), outlineModule(pack));
  return { entry: { code, nativeName, englishName, tag, rtl, spellChecked }, microphone: pack.ui['speak.reason']! };
}

export function readStamps(out: string): Stamp[] {
  const path = join(out, 'stamps.json');
  const stamps: Stamp[] = existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : [];
  return stamps.filter(({ entry }) => existsSync(packPath(entry.code, out)));
}

/** Lists these packs for the app, and removes any other. */
export function writeIndex(stamps: Stamp[], content: Content, out: string): void {
  const assets = stamps.map(({ entry: { code } }) => `  ${code}: () => require('./packs/${code}.pack'),`);
  const keys = openSource(join(content.folderOf('en'), 'ui.yaml'), []).pairs();
  const messages = new Set(keys.map(([key]) => `  | '${key.replace(PLURAL_SUFFIX, '')}'`));
  const files = {
    'packs.ts': [
      "import type { LanguageEntry } from '../src/course/pack';",
      `export const languages: LanguageEntry[] = ${JSON.stringify(stamps.map(({ entry }) => entry))};`,
      'export const packAssets: Record<string, () => number> = {',
      ...assets,
      '};',
    ].join('\n'),
    'messages.ts': `export type MessageKey =\n${[...messages].join('\n')};`,
    'locales.json': JSON.stringify(
      Object.fromEntries(stamps.map(({ entry, microphone }) => [entry.code, { microphone }])),
    ),
    'stamps.json': JSON.stringify(stamps),
  };
  for (const [name, text] of Object.entries(files)) writeIfChanged(join(out, name), `${text}\n`);
  for (const name of readdirSync(join(out, 'packs'))) {
    if (!stamps.some(({ entry }) => name === `${entry.code}.pack`)) rmSync(join(out, 'packs', name));
  }
}

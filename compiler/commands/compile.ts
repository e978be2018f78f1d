import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { LanguageEntry, Pack } from '../../src/course/pack';
import type { Content } from '../content';
import { PLURAL_SUFFIX } from '../link/interface';
import { openSource } from '../read/source';
import { refuseFaults } from './check';

/** What is remembered of a written pack, so that an unchanged language is not read again. */
interface Stamp {
  hash: string;
  entry: LanguageEntry;
  microphone: string;
}

function hashOf(folders: string[], seed: string): string {
  const hash = createHash('sha1').update(seed);
  for (const folder of folders) {
    const names = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) =>
      /(?<!\.test)\.(ts|yaml)$/.test(name),
    );
    for (const name of names.sort()) hash.update(name).update(readFileSync(join(folder, name)));
  }
  return hash.digest('hex');
}

/** An untouched file keeps the bundler's cache warm. */
function writeIfChanged(path: string, text: string): void {
  if (!existsSync(path) || readFileSync(path, 'utf8') !== text) writeFileSync(path, text);
}

function stampOf(
  { language: { code, nativeName, englishName, tag, rtl, spellChecked }, ui }: Pack,
  hash: string,
): Stamp {
  return { hash, entry: { code, nativeName, englishName, tag, rtl, spellChecked }, microphone: ui['speak.reason']! };
}

function writeIndex(stamps: Stamp[], content: Content, out: string): void {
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
}

export function compile(content: Content, out: string): string {
  const [packs, stampFile] = [join(out, 'packs'), join(out, 'stamps.json')];
  mkdirSync(packs, { recursive: true });
  const known: Stamp[] = existsSync(stampFile) ? JSON.parse(readFileSync(stampFile, 'utf8')) : [];
  const code = [join(__dirname, '..'), join(__dirname, '../../src/course')];
  const shared = hashOf([...code, join(content.root, 'syllabus'), content.folderOf('en')], content.codes.join());

  const codes = content.released();
  const compiled: string[] = [];
  const stamps = codes.flatMap((language) => {
    const path = join(packs, `${language}.pack`);
    const hash = hashOf([content.folderOf(language)], shared);
    const stamp = known.find((each) => each.hash === hash);
    if (stamp && existsSync(path)) return stamp;
    compiled.push(language);
    const { faults, linked } = content.language(language);
    if (!linked || faults.length + content.syllabusFaults.length > 0) return [];
    writeIfChanged(path, JSON.stringify(linked.pack));
    return stampOf(linked.pack, hash);
  });
  refuseFaults([...content.syllabusFaults, ...compiled.flatMap((language) => content.language(language).faults)]);

  for (const name of readdirSync(packs)) if (!codes.includes(name.replace('.pack', ''))) rmSync(join(packs, name));
  writeIndex(stamps, content, out);
  return `${codes.length} languages, ${compiled.length} compiled`;
}

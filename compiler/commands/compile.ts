import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Content } from '../content';
import { forEachLanguage } from '../parallel';
import { readStamps, writeIndex } from '../write';
import { refuseFaults } from './check';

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

export async function compile(content: Content, out: string): Promise<string> {
  mkdirSync(join(out, 'packs'), { recursive: true });
  const compiler = [join(__dirname, '..'), join(__dirname, '../../src/course')];
  const shared = hashOf([...compiler, join(content.root, 'syllabus'), content.folderOf('en')], content.codes.join());
  const known = readStamps(out);
  const languages = content.released().map((code) => {
    const hash = hashOf([content.folderOf(code)], shared + code);
    return { code, hash, stamp: known.find((stamp) => stamp.hash === hash) };
  });

  const stale = languages.filter(({ stamp }) => !stamp);
  const results = await forEachLanguage(
    content,
    stale.map(({ code }) => code),
    'compile',
    out,
  );
  stale.forEach((language, at) => {
    const { written } = results[at]!;
    language.stamp = written && { ...written, hash: language.hash };
  });
  writeIndex(
    languages.flatMap(({ stamp }) => stamp ?? []),
    content,
    out,
  );
  refuseFaults(results.flatMap(({ faults }) => faults));
  return `${languages.length} languages, ${stale.length} compiled`;
}

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { outline } from '../../generated/outline';
import { languages } from '../../generated/packs';
import type { Pack } from '../../src/course/pack';
import { unpack } from '../../src/course/unpack';
import type { Packs } from '../../src/services/packs';

export function readPack(code: string): Pack {
  return unpack(JSON.parse(readFileSync(join(__dirname, '../../generated/packs', `${code}.pack`), 'utf8')), outline);
}

/** The real course, read from the compiler's output. */
export function testPacks(): Packs {
  return { languages, load: async (code) => readPack(code) };
}

import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { REPOSITORY, runExpo } from './expo-cli';

const output = mkdtempSync(join(tmpdir(), 'bundles-'));

/** Every file that went into a platform's bundle, from the repository's root. */
function sources(platform) {
  const folder = join(output, '_expo/static/js', platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources)
    .map((source) => source.replace(REPOSITORY, '').replace(/^\//, ''));
}

beforeAll(
  () => runExpo(REPOSITORY, ['export', '--source-maps', '--no-bytecode', '--no-minify', '--output-dir', output]),
  900_000,
);

afterAll(() => rmSync(output, { recursive: true }));

test.each([
  ['web', 'billing/store-billing.web.ts'],
  ['ios', 'billing/store-provider.ts'],
  ['android', 'billing/store-provider.ts'],
])('the %s release holds %s, and nothing made for development or tests', (platform, billing) => {
  expect(sources(platform)).toEqual(expect.arrayContaining([billing, 'src/app/_layout.tsx']));
  expect(sources(platform).filter((file) => /^(dev|test|compiler|scripts|bench)\/|\.test\.tsx?$/.test(file))).toEqual(
    [],
  );
});

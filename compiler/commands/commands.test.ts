import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parse } from 'yaml';
import { objectionSheet } from '../../src/storage/objections';
import { Content } from '../content';
import { check } from './check';
import { compile } from './compile';
import { coverage } from './coverage';
import { dealSheet } from './deal';
import { grade } from './grade';
import { sample } from './sample';
import { show } from './show';
import { spell } from './spell';

const LEVELS = ['a1', 'a2', 'b1', 'b2', 'c1', 'c2'];
let root;

function edit(file, change) {
  const before = readFileSync(join(root, file), 'utf8');
  const after = change(before);
  expect(after).not.toBe(before);
  writeFileSync(join(root, file), after);
}

function lineOf(file, text) {
  return (
    readFileSync(join(root, file), 'utf8')
      .split('\n')
      .findIndex((line) => line.includes(text)) + 1
  );
}

/** The first unit of A1 and of A2, in three languages. */
beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'course-'));
  for (const folder of ['syllabus', 'languages/en', 'languages/de', 'languages/ja']) {
    cpSync(join('content', folder), join(root, folder), { recursive: true });
    for (const level of LEVELS)
      edit(`${folder}/${level}.yaml`, (text) => (level < 'b' ? text.match(/^[a-z].*\n(?:(?: .*)?\n)+/m)[0] : ''));
  }
});

afterEach(() => rmSync(root, { recursive: true }));

const content = () => new Content(root);

describe('check', () => {
  test('reports every fault at once, with file, line and cause, and exits with 1', () => {
    edit('languages/de/a1.yaml', (text) => text.replace('=tea', '=tee').replace('=doctor', '=doktor'));
    const { status, stdout } = spawnSync(
      process.execPath,
      [require.resolve('tsx/cli'), 'compiler/cli.ts', '--content', root, 'check', 'DE'],
      { encoding: 'utf8' },
    );
    const at = (key) => `a1.yaml:${lineOf('languages/de/a1.yaml', `=${key}`)}: unknown key "${key}"`;
    expect(stdout.trim().split('\n')).toEqual([
      expect.stringContaining(at('tee')),
      expect.stringContaining(at('doktor')),
      '2 faults',
    ]);
    expect(status).toBe(1);
  });

  const english = (file, key) =>
    readFileSync(`content/languages/en/${file}`, 'utf8').match(new RegExp(`^ *${key}: .*`, 'm'))[0];

  test.each([
    [
      'de/a1.yaml',
      (text) => text.replace('story.1:', 'story.9:'),
      /missing .*story\.1[^]*unknown sentence id "story.9"/,
    ],
    ['de/a1.yaml', (text) => text.replace(/^ +not:.*\n/gm, ''), /at least 3 sentences of "who-does-what" need a "not"/],
    ['de/a1.yaml', (text) => text.replace(/=[a-z-]+(:[^ +@>]+)?/g, '=tea'), /has 1 new words to match/],
    ['de/a1.yaml', (text) => `${text}\n  - : [`, /not valid YAML/],
    ['de/a2.yaml', (text) => text.replace(/(say: .*) \?$/m, '$1 .'), /is a question, but it ends with a full stop/],
    ['de/words.yaml', (text) => text.replace(/^tea:.*\n/m, ''), /words.yaml:1: missing tea/],
    ['de/words.yaml', (text) => text.replace('ä', 'a\u0308'), /not in Unicode NFC/],
    [
      'de/grammar.yaml',
      (text) => text.replace(/^ +verb-second: .*/m, english('grammar.yaml', 'verb-second')),
      /still in English/,
    ],
    ['de/grammar.yaml', (text) => text.replace('$1', 'dem'), /must use \$1/],
    ['de/ui.yaml', (text) => text.replace('{{price}}', 'viel'), /lacks the placeholder \{\{price\}\}/],
    ['de/ui.yaml', (text) => text.replace(/^progress.streak_one.*\n/m, ''), /missing progress.streak_one/],
    ['ja/readings.yaml', (text) => text.replace(/^お茶:.*\n/m, ''), /"お茶" has no reading/],
  ])('refuses a fault in %s (%#)', async (file, change, cause) => {
    edit(`languages/${file}`, change);
    await expect(check(content(), [file.slice(0, 2)])).rejects.toThrow(cause);
  });

  test('one level of one language can pass while the rest is half written', async () => {
    rmSync(join(root, 'languages/de/a2.yaml'));
    edit('languages/ja/a1.yaml', () => '[');
    expect(await check(content(), ['de', 'a1'])).toBe('No faults in de A1');
    await expect(check(content(), ['de'])).rejects.toThrow(/a2.yaml:1: this file is missing\n1 fault/);
  });
});

describe('compile', () => {
  const out = () => join(root, 'out');
  const pack = (code) => readFileSync(join(out(), `packs/${code}.pack`), 'utf8');

  test('redoes only what changed, and a BOM, CRLF and blank lines change nothing', async () => {
    expect(await compile(content(), out())).toBe('3 languages, 3 compiled');
    expect(await compile(content(), out())).toBe('3 languages, 0 compiled');
    const clean = pack('de');
    for (const file of ['a1', 'words', 'ui', 'language'])
      edit(`languages/de/${file}.yaml`, (text) => `\ufeff\n${text}\n\n`.replaceAll('\n', '\r\n'));
    expect(await compile(content(), out())).toBe('3 languages, 1 compiled');
    expect(pack('de')).toBe(clean);
  });

  test('leaves out a draft language or unit, however incomplete, and refuses any other gap', async () => {
    rmSync(join(root, 'languages/ja/words.yaml'));
    rmSync(join(root, 'languages/de/a2.yaml'));
    await expect(compile(content(), out())).rejects.toThrow(/2 faults/);
    edit('languages/ja/language.yaml', (text) => `draft: True\n${text}`);
    edit('syllabus/a2.yaml', (text) => text.replace('\n', '\n  draft: true\n'));
    await compile(content(), out());
    expect(readdirSync(join(out(), 'packs'))).toEqual(['de.pack', 'en.pack']);
    expect(JSON.parse(pack('de')).units).toHaveLength(1);
  });
});

test('show prints what a learner would see, on a route without English', () => {
  const text = show(content(), 'de', 'ja', 'A1', false);
  expect(text).toContain('Mia trinkt Tee.\n  = ミアはお茶を飲みます。');
  expect(text).toContain('Objekt: お茶 (ocha) = der Tee');
  expect(() => show(content(), 'de', 'xx', undefined, false)).toThrow('unknown language "xx"');
});

test('a sample to translate back hides the English until it is revealed, line for line', () => {
  const [hidden, revealed] = [false, true].map((reveal) => sample(content(), 'de', 1, reveal).split('\n'));
  expect(hidden.join()).not.toMatch(/drinks|who-does-what/);
  expect(revealed[hidden.findIndex((line) => line.endsWith('Mia trinkt Tee.'))]).toContain('Mia drinks tea.');
});

test('coverage has a row a language', () => {
  expect(coverage(content(), []).split('\n').slice(1)).toEqual(
    ['de', 'en', 'ja'].map((code) => expect.stringMatching(new RegExp(`^${code} .* in the app +2 +3\\d `))),
  );
});

test('spell finds a misspelling at its line', async () => {
  edit('languages/de/a1.yaml', (text) => text.replace('Tee=', 'Tehe='));
  await expect(spell(content(), ['de'])).rejects.toThrow(
    `a1.yaml:${lineOf('languages/de/a1.yaml', 'Tehe')}: unknown word "Tehe"`,
  );
});

describe('the blind solve', () => {
  const TEA = 'first-sentences/who-does-what.1';
  const graded = (text) => {
    writeFileSync(join(root, 'sheet'), text);
    return grade(content(), join(root, 'sheet'));
  };

  test('a sheet is the same for a seed, and gives no answer away', () => {
    const sheet = dealSheet(content(), 'de', 1);
    expect(dealSheet(content(), 'de', 1)).toBe(sheet);
    expect(Object.keys(parse(sheet).answers)).toHaveLength(20);
    expect(sheet).not.toMatch(/Mia\W+trinkt\W+Tee/);
    expect(() => graded(sheet)).toThrow(/missing .* right/);
  });

  test('grading lists each disagreement', () => {
    const report = graded(
      `language: de\nanswers:\n  ${TEA}:\n    right: [mia trinkt tee, Mia Tee trinkt]\n    wrong: Mia trinkt Tee.`,
    );
    expect(report).toContain(
      'rejected: Mia Tee trinkt\n  accepted, but meant as wrong: Mia trinkt Tee.\nOf 1 sentences, 1 reject',
    );
  });

  test('grading reads the objections that the app exports', () => {
    expect(graded(objectionSheet('de', [{ sentenceId: TEA, answer: 'Tee: "Mia" #trinkt' }]))).toContain(
      'rejected: Tee: "Mia" #trinkt',
    );
  });
});

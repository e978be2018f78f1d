import { existsSync, readFileSync } from 'node:fs';
import { FAILSAFE_SCHEMA, load, type YAMLException } from 'js-yaml';
import { type Document, isMap, isNode, isScalar, isSeq, LineCounter, parseDocument } from 'yaml';
import type { ZodType } from 'zod';

export interface Fault {
  file: string;
  line: number;
  cause: string;
}

/** A fault in one value. Whoever reads the value knows where it stands. */
export class ContentError extends Error {}

interface SourceFile {
  path: string;
  faults: Fault[];
  lineOf(keys: (string | number)[]): number;
}

/** A place in a YAML file. Reading it never throws: what is wrong becomes a fault with its line. */
export class Source {
  constructor(
    private readonly file: SourceFile,
    private readonly value: unknown,
    private readonly path: (string | number)[] = [],
  ) {}

  get present(): boolean {
    return this.value !== undefined && this.value !== null && this.value !== '';
  }

  private get mapping(): Record<string, unknown> | undefined {
    const isMapping = typeof this.value === 'object' && this.value !== null && !Array.isArray(this.value);
    return isMapping ? (this.value as Record<string, unknown>) : undefined;
  }

  fault(cause: string): undefined {
    this.file.faults.push({ file: this.file.path, line: this.file.lineOf(this.path), cause });
  }

  /** Whether it is there; a fault if not. */
  required(): boolean {
    if (!this.present) this.fault(`missing ${this.path.join(' › ')}`);
    return this.present;
  }

  at(key: string): Source {
    const { mapping } = this;
    return new Source(this.file, mapping && Object.hasOwn(mapping, key) ? mapping[key] : undefined, [
      ...this.path,
      key,
    ]);
  }

  pairs(): [string, Source][] {
    if (this.present && !this.mapping) this.fault('expected "key: value" lines here');
    return Object.keys(this.mapping ?? {}).map((key) => [key, this.at(key)]);
  }

  allowOnly(keys: Iterable<string>, kind: string): void {
    const known = new Set(keys);
    for (const [key, source] of this.pairs()) if (!known.has(key)) source.fault(`unknown ${kind} "${key}"`);
  }

  /** A field holds one entry or a list of them. */
  entries(): Source[] {
    if (!Array.isArray(this.value)) return this.present ? [this] : [];
    return this.value.map((value, at) => new Source(this.file, value, [...this.path, at]));
  }

  /** The text, if there is any, with no fault either way. */
  peek(): string | undefined {
    return typeof this.value === 'string' ? this.value.replace(/\s*\n\s*/g, ' ').trim() : undefined;
  }

  text(): string | undefined {
    if (!this.required()) return undefined;
    return (
      this.peek() ?? this.fault('YAML read this as a list or mapping; write it in quotes or as a block scalar (>-)')
    );
  }

  parse<T>(parser: (text: string) => T): T | undefined {
    const text = this.text();
    try {
      return text === undefined ? undefined : parser(text);
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      return this.fault(error.message);
    }
  }

  /** Parses each entry, and gives the sound ones. */
  parseEach<T>(parser: (text: string, entry: Source) => T): T[] {
    return this.entries()
      .map((entry) => entry.parse((text) => parser(text, entry)))
      .filter((parsed) => parsed !== undefined);
  }

  read<T>(schema: ZodType<T>): T | undefined {
    const result = schema.safeParse(this.present ? this.value : {});
    for (const issue of result.error?.issues ?? []) {
      const path = [...this.path, ...issue.path.map(String), ...('keys' in issue ? issue.keys : [])];
      new Source(this.file, undefined, path).fault(`${path.at(-1)}: ${issue.message}`);
    }
    return result.data;
  }
}

function offsetOf(document: Document, keys: (string | number)[]): number {
  let node: unknown = document.contents;
  let offset = 0;
  for (const key of keys) {
    const pair = isMap(node) ? node.items.find((item) => isScalar(item.key) && item.key.value === key) : undefined;
    node = isSeq(node) ? node.items[Number(key)] : pair?.value;
    const start = pair?.key ?? node;
    if (isNode(start) && start.range) offset = start.range[0];
  }
  return offset;
}

/** The parser that knows positions is ten times slower, so it reads only a file that has a fault. */
function lineFinder(text: string): SourceFile['lineOf'] {
  const lineCounter = new LineCounter();
  let document: Document | undefined;
  return (keys) => {
    document ??= parseDocument(text, { schema: 'failsafe', lineCounter, uniqueKeys: false });
    return lineCounter.linePos(offsetOf(document, keys)).line;
  };
}

export function openSource(path: string, faults: Fault[], { anyUnicodeForm = false } = {}): Source {
  // One fault says it all for a file that cannot be read, so those of its parts go nowhere.
  const unreadable = new Source({ path, faults: [], lineOf: () => 1 }, undefined);
  if (!existsSync(path)) {
    faults.push({ file: path, line: 1, cause: 'this file is missing' });
    return unreadable;
  }
  const text = new TextDecoder().decode(readFileSync(path));
  text.split('\n').forEach((line, at) => {
    if (!anyUnicodeForm && line !== line.normalize('NFC'))
      faults.push({ file: path, line: at + 1, cause: 'the text is not in Unicode NFC' });
  });
  try {
    return new Source({ path, faults, lineOf: lineFinder(text) }, load(text, { schema: FAILSAFE_SCHEMA }));
  } catch (error) {
    const { mark, reason } = error as YAMLException;
    faults.push({ file: path, line: (mark?.line ?? 0) + 1, cause: `not valid YAML: ${reason}` });
    return unreadable;
  }
}

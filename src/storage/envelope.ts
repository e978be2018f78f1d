import * as v from 'valibot';
import { hashOf } from '../course/random';
import { FORMAT } from './formats';

export type Opened<T> = { kind: 'sound'; data: T; save: number } | { kind: 'missing' | 'damaged' | 'newer' };

const envelopeSchema = v.object({ format: v.number(), save: v.optional(v.number(), 0), data: v.optional(v.unknown()) });

/** MMKV hands back altered bytes without complaint, so each value carries its own checksum. */
export function seal(data: unknown, save: number): string {
  const json = JSON.stringify({ format: FORMAT, save, data });
  return `${hashOf(json)} ${json}`;
}

export function unseal<T>(text: string | undefined, schema: v.GenericSchema<T>): Opened<T> {
  if (text === undefined) return { kind: 'missing' };
  const space = text.indexOf(' ');
  const json = text.slice(space + 1);
  if (text.slice(0, space) !== String(hashOf(json))) return { kind: 'damaged' };
  const envelope = v.safeParse(v.pipe(v.string(), v.parseJson(), envelopeSchema), json);
  if (!envelope.success) return { kind: 'damaged' };
  if (envelope.output.format > FORMAT) return { kind: 'newer' };
  const data = v.safeParse(schema, envelope.output.data);
  return data.success ? { kind: 'sound', data: data.output, save: envelope.output.save } : { kind: 'damaged' };
}

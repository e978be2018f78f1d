import { z } from 'zod';

export function choice<const T extends readonly [string, ...string[]]>(options: T): z.ZodType<T[number]> {
  return z.string().toLowerCase().pipe(z.enum(options));
}

export const flag: z.ZodType<boolean> = choice(['true', 'false'])
  .optional()
  .transform((value) => value === 'true');

/** Words between spaces, on one line or as a YAML list. */
export const wordList: z.ZodType<string[]> = z
  .union([z.string(), z.array(z.string())])
  .transform((value) => [value].flat().join(' ').split(/\s+/).filter(Boolean));

import type { TextLanguage } from './interface';

const DATE_STYLES = {
  day: { day: 'numeric', month: 'short' },
  moment: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
  full: { day: 'numeric', month: 'long', year: 'numeric' },
} as const;

/** Making a formatter is slow, and a list formats a date on every row. */
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatDate(time: number, style: keyof typeof DATE_STYLES, { tag }: TextLanguage): string {
  const key = `${tag} ${style}`;
  if (!formatters.has(key)) formatters.set(key, new Intl.DateTimeFormat(tag, DATE_STYLES[style]));
  return formatters.get(key)!.format(time);
}

export function formatPercent(share: number, { tag }: TextLanguage): string {
  return new Intl.NumberFormat(tag, { style: 'percent' }).format(share);
}

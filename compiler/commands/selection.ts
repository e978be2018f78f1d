import { LEVELS } from '../../src/course/levels';
import { Route } from '../../src/course/route';
import { createTranslator, type Translate } from '../../src/i18n/translator';
import type { Content } from '../content';
import { ContentError } from '../read/source';

export function openRoute(content: Content, source: string, target: string): { route: Route; t: Translate } {
  const route = new Route(content.linked(source).pack, content.linked(target).pack);
  return { route, t: createTranslator(route.source.language.tag, route.source.ui) };
}

/** The units that a unit id or a level names; all of them for no name. */
export function selectUnits<T extends { id: string; level: string }>(units: T[], name: string | undefined): T[] {
  const selected = units.filter(({ id, level }) => !name || id === name.toLowerCase() || level === name.toUpperCase());
  if (selected.length === 0)
    throw new ContentError(`nothing is written for "${name}"; name a unit id or one of ${LEVELS.join(' ')}`);
  return selected;
}

/** A terminal has no use for the marks that keep quotations in their direction. */
export function asPlainText(lines: string[]): string {
  return lines.join('\n').replace(/[\u2066-\u2069]/g, '');
}

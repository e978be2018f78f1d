import { linkPhrases } from '../../src/course/links';
import { acceptedOrders } from '../../src/course/orders';
import type { Pack } from '../../src/course/pack';
import { bandOf, roleOf } from '../../src/course/roles';
import type { Content } from '../content';

/** Of the target's phrases in the six main roles, how many have an X-ray line to the source. */
export function joinedPhrases(source: Pack, target: Pack, ids: string[]): { joined: number; all: number } {
  const lines = ids
    .filter((id) => id in source.sentences)
    .flatMap((id) => {
      const sentence = target.sentences[id]!;
      const links = linkPhrases(sentence, source.sentences[id]!, source.words);
      return links.filter((_, phrase) => bandOf(roleOf(sentence.phrases[phrase]!.label)) !== 'other');
    });
  return { joined: lines.filter((phrases) => phrases.length > 0).length, all: lines.length };
}

/** Each sentence is joined to one source, and the sources take turns. */
function joinedShare(target: Pack, sources: Pack[]): string {
  const ids = Object.keys(target.sentences);
  const counts = sources.map((source, turn) =>
    joinedPhrases(
      source,
      target,
      ids.filter((_, at) => at % sources.length === turn),
    ),
  );
  const total = (field: 'joined' | 'all'): number => counts.reduce((sum, count) => sum + count[field], 0);
  return total('all') ? `${((100 * total('joined')) / total('all')).toFixed(1)}%` : '-';
}

export function coverage(content: Content, named: string[]): string {
  const codes = named.length > 0 ? named : content.codes;
  const languages = new Map(['en', ...codes].map((code) => [code, content.language(code)]));
  const packs = [...languages.values()].flatMap(({ linked }) => linked?.pack ?? []);
  const rows = codes.map((code) => {
    const { faults, linked } = languages.get(code)!;
    if (!linked) return [code, '', 'unreadable'];
    const { pack, scope } = linked;
    const sentences = Object.values(pack.sentences);
    const toBuild = pack.units.flatMap((unit) => unit.patterns).flatMap((pattern) => pattern.sentenceIds);
    return [
      code,
      pack.language.englishName,
      scope.settings.draft ? 'draft' : 'in the app',
      pack.units.length,
      sentences.length,
      pack.units.flatMap((unit) => unit.wordIds).length,
      toBuild.flatMap((id) => (pack.sentences[id] ? acceptedOrders(pack.sentences[id], pack.language) : [])).length,
      sentences.filter((sentence) => sentence.mistakes).length,
      joinedShare(
        pack,
        packs.filter((other) => other !== pack),
      ),
      faults.length,
    ].map(String);
  });
  const table = [
    ['Code', 'Language', 'State', 'Units', 'Sentences', 'Words', 'Orders', 'Corrections', 'Joined', 'Faults'],
    ...rows,
  ];
  const widthOf = (column: number): number => Math.max(...table.map((row) => row[column]?.length ?? 0));
  return table
    .map((row) =>
      row
        .map((cell, column) => cell.padEnd(widthOf(column)))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}

import { roleOf } from '../../course/roles';
import type { Route, Sentence } from '../../course/route';
import { quote, whyHere, wordNote } from '../../course/wording';
import type { Translate } from '../../i18n/translator';
import { type Build, CHECKS_ALLOWED, type Nearest, nearestOrder } from '../../learning/build';

/** What a hint or a failed check has to say. */
export interface Guidance {
  kind: 'hint' | 'wrong';
  title: string;
  text: string;
  /** The position that it is about. */
  at: number;
  /** The phrase that belongs there, where a slot is drawn for it. */
  phrase?: number;
}

function slotRule(route: Route, { target }: Sentence, { order, shared }: Nearest, t: Translate): string {
  const { phrase, note } = target.tiles[order.tiles[shared]!]!;
  const insidePhrase = target.tiles[order.tiles[shared - 1] ?? -1]?.phrase === phrase;
  return insidePhrase && note ? wordNote(route, note) : whyHere(route, target, order, phrase, t);
}

function whyWrong(route: Route, sentence: Sentence, answer: number[], nearest: Nearest, t: Translate): string {
  const { tiles } = sentence.target;
  const { order, shared } = nearest;
  const [given, wanted] = [tiles[answer[shared] ?? -1], tiles[order.tiles[shared] ?? -1]];
  if (!given) return `${t('build.missing')} ${slotRule(route, sentence, nearest, t)}`;
  // Two words of one phrase are swapped: the phrase is in its place, so only a note on a word can say why.
  const note = given.wrong ?? (given.phrase === wanted?.phrase ? (wanted.note ?? given.note) : undefined);
  const reason = note
    ? wordNote(route, note)
    : wanted
      ? slotRule(route, sentence, nearest, t)
      : t('build.hint-extra', { word: quote(route, given.text) });
  return `${t('build.wrong-at', { position: shared + 1 })} ${reason}`;
}

export function guidanceFor(
  { placed, rejected, hint, checks, end }: Build,
  route: Route,
  sentence: Sentence,
  t: Translate,
): Guidance | undefined {
  if (!rejected && hint === 0) return undefined;
  const nearest = nearestOrder(sentence, rejected ?? placed);
  const at = nearest.shared;
  const { tiles, phrases } = sentence.target;
  const phrase = tiles[nearest.order.tiles[at] ?? -1]?.phrase;
  if (rejected) {
    const title = end
      ? t('build.wrong')
      : `${t('build.wrong')} · ${t('build.tries', { number: CHECKS_ALLOWED - checks })}`;
    return {
      kind: 'wrong',
      title,
      at,
      text: whyWrong(route, sentence, rejected, nearest, t),
      phrase: at < rejected.length ? undefined : phrase,
    };
  }

  const base = { kind: 'hint', title: t('build.hint-step', { step: hint }), at } as const;
  const word = (position: number): { word: string } => ({ word: quote(route, tiles[placed[position]!]!.text) });
  if (hint === 3) return { ...base, text: t('build.hint-placed', word(placed.length - 1)) };
  if (nearest.accepted) return { ...base, text: t('build.hint-done') };
  if (phrase === undefined) return { ...base, text: t('build.hint-extra', word(at)) };
  const role = t(`role.${roleOf(phrases[phrase]!.label)}`);
  return { ...base, phrase, text: hint === 1 ? t('build.hint-role', { role }) : slotRule(route, sentence, nearest, t) };
}

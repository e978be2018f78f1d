import { orderNote } from './claims';
import { conceptOf, isLabel } from './keys';
import { type Context, type NoteRef, type Order, type PackSentence, STRANGERS, type Tile } from './pack';
import type { Route } from './route';
import { isolate } from './writing';

type Place = 'first' | 'last' | 'after';

type CourseMessage =
  | 'gloss.here'
  | `why.${'now' | 'usual'}.${Place}`
  | `context.${'by' | 'to' | 'about' | 'female' | 'male' | (typeof STRANGERS)[number]}`
  | `context.${NonNullable<Context['tone'] | Context['we']>}`;

export type Phrasebook = (key: CourseMessage, values?: Record<string, string>) => string;

/** Target-language words, for use inside source-language text. */
export function quote({ source, target }: Route, text: string): string {
  const [opening, closing] = source.language.quotes;
  return opening + isolate(text, target.language) + closing;
}

export function wordNote(route: Route, { id, args = [] }: NoteRef): string {
  const { notes, labels, language } = route.source;
  const { text, args: kinds = [] } = notes[id]!;
  return text.replace(/\$(\d)/g, (_, number: string) => {
    const at = Number(number) - 1;
    return kinds[at] === 'label' ? language.quotes.join(labels[args[at]!]) : quote(route, args[at]!);
  });
}

/** Where the source sentence has its own word for a concept ("estar" for be), that is the gloss. */
export function glossOf(
  { source }: Route,
  { keys, sense }: Pick<Tile, 'keys' | 'sense'>,
  t: Phrasebook,
  sourceKeys: string[] = [],
): string {
  const inSource = (concept: string): string => sourceKeys.find((key) => conceptOf(key) === concept) ?? concept;
  const word = (all: string[]): string => {
    const glosses = all.map((key) =>
      isLabel(key) ? source.labels[key] : source.words[inSource(conceptOf(key))]?.text,
    );
    return [...new Set(glosses)].join(' · ');
  };
  const [literal, meant] = [word(keys), word(sense ?? keys)];
  return literal === meant ? literal : t('gloss.here', { literal, sense: meant });
}

function placeOf(phrase: number, { tiles }: PackSentence, order: Order): { place: Place; before: string } {
  const phrases = order.tiles.map((tile) => tiles[tile]!.phrase);
  const end = phrases.indexOf(phrase);
  if (end === 0) return { place: 'first', before: '' };
  if (phrases.slice(end).every((other) => other === phrase)) return { place: 'last', before: '' };
  let start = end - 1;
  while (phrases[start - 1] === phrases[end - 1]) start--;
  const words = order.tiles.slice(start, end).map((tile, at) => (at ? order.gaps[start + at] : '') + tiles[tile]!.text);
  return { place: 'after', before: words.join('') };
}

/** Why a phrase stands where it does in this order or, where no rule is true of it, where it stands and usually does. */
export function whyHere(route: Route, sentence: PackSentence, order: Order, phrase: number, t: Phrasebook): string {
  const note = orderNote(phrase, sentence, order, route.target);
  if (note) return wordNote(route, note);
  const [now, usual] = [placeOf(phrase, sentence, order), placeOf(phrase, sentence, sentence.say)];
  const here = t(`why.now.${now.place}`, { phrase: quote(route, now.before) });
  if (now.place === usual.place && now.before === usual.before) return here;
  return (
    here +
    (route.source.language.spaced ? ' ' : '') +
    t(`why.usual.${usual.place}`, { phrase: quote(route, usual.before) })
  );
}

/** Someone in a context. With `gender`, for what the learner must know to choose a form. */
export function personName({ source }: Route, who: string, t: Phrasebook, gender = false): string {
  const stranger = STRANGERS.find((each) => each === who);
  if (stranger) return t(`context.${stranger}`);
  const { text: name = who, pos } = source.words[who] ?? {};
  return gender ? t(pos === 'female-name' ? 'context.female' : 'context.male', { name }) : name;
}

/** Who speaks, to whom and how: what the source sentence often hides. */
export function wordContext(route: Route, context: Context | undefined, t: Phrasebook): string {
  if (!context) return '';
  const people = (['by', 'to', 'about'] as const).flatMap((field) => {
    const who = context[field]?.map((person) => personName(route, person, t, true)).join(' + ');
    return who ? t(`context.${field}`, { who }) : [];
  });
  const manner = [context.tone, context.we].flatMap((value) => (value ? t(`context.${value}`) : []));
  return [...people, ...manner].join(' · ');
}

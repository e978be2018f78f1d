import type { Pack, PackSentence, PartOfSpeech } from './pack';

const TAUGHT: PartOfSpeech[] = ['noun', 'verb', 'adj', 'adv'];

export function isLabel(key: string): boolean {
  return /^[A-Z]/.test(key);
}

export function conceptOf(wordId: string): string {
  const colon = wordId.indexOf(':');
  return colon < 0 ? wordId : wordId.slice(0, colon);
}

/** The nouns, verbs, adjectives and adverbs of a sentence. */
export function wordIdsOf(sentence: PackSentence, words: Pack['words']): string[] {
  const keys = sentence.say.tiles.flatMap((tile) => sentence.tiles[tile]!.keys);
  return [...new Set(keys)].filter((key) => Object.hasOwn(words, key) && TAUGHT.includes(words[key]!.pos));
}

import { type Random, shuffled } from '../course/random';
import type { Word } from '../course/route';

const ROUND_SIZE = 5;

function fits(word: Word, round: Word[]): boolean {
  const clashes = (other: Word): boolean =>
    other.text.toLowerCase() === word.text.toLowerCase() || other.meaning.toLowerCase() === word.meaning.toLowerCase();
  return round.length < ROUND_SIZE && !round.some(clashes);
}

/** Every word, in rounds of five in which no two cards read the same. A short round is filled with words of the others. */
export function matchRounds(words: Word[], random: Random): string[][] {
  const deck = shuffled(words, random);
  const rounds: Word[][] = [];
  for (const word of deck) {
    const round = rounds.find((each) => fits(word, each));
    if (round) round.push(word);
    else rounds.push([word]);
  }
  for (const round of rounds) for (const word of deck) if (fits(word, round)) round.push(word);
  return rounds.map((round) => round.map(({ id }) => id));
}

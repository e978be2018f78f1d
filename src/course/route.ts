import { conceptOf, wordIdsOf } from './keys';
import type { Level } from './levels';
import { linkPhrases } from './links';
import { acceptedOrders } from './orders';
import type { Order, Pack, PackPattern, PackSentence, PackWord, Question } from './pack';
import { writeOut } from './writing';

const FREE_UNITS = 3;
/** Enough for a unit or a review session. Accepted orders can be many, so the whole course is never kept. */
const SENTENCES_KEPT = 40;

/** The target language's card, under its name in the source language. */
export interface Pattern extends PackPattern {
  level: Level;
  unitId: string;
}

export interface Unit {
  id: string;
  level: Level;
  order: number;
  title: string;
  freeTier: boolean;
  patterns: Pattern[];
  storyIds: string[];
  wordIds: string[];
  questions: { source: Question; target: Question }[];
}

export interface Sentence {
  id: string;
  source: PackSentence;
  target: PackSentence;
  prompt: string;
  text: string;
  wordIds: string[];
  readonly orders: Order[];
  /** For each target phrase, the source phrases that say the same. */
  readonly links: number[][];
}

export interface Word extends PackWord {
  id: string;
  meaning: string;
}

/** Two packs, joined: the course in the target language, explained in the source language. */
export class Route {
  readonly id: string;
  readonly units: Unit[];
  readonly patterns: Pattern[];
  private readonly sentences = new Map<string, Sentence>();
  private patternsBySentence?: Map<string, Pattern>;
  private sentencesByWord?: Map<string, string[]>;

  constructor(
    readonly source: Pack,
    readonly target: Pack,
  ) {
    this.id = `${source.language.code}-${target.language.code}`;
    const sourceUnits = new Map(source.units.map((unit) => [unit.id, unit]));
    this.units = target.units.flatMap((unit) => {
      const known = sourceUnits.get(unit.id);
      if (!known) return [];
      return {
        ...unit,
        title: known.title,
        freeTier: unit.level === 'A1' && unit.order <= FREE_UNITS,
        patterns: unit.patterns.map((card, at) => ({
          ...card,
          name: known.patterns[at]!.name,
          level: unit.level,
          unitId: unit.id,
        })),
        questions: unit.questions.map((question, at) => ({ source: known.questions[at]!, target: question })),
      };
    });
    this.patterns = this.units.flatMap((unit) => unit.patterns);
  }

  unit(id: string): Unit | undefined {
    return this.units.find((unit) => unit.id === id);
  }

  hasSentence(id: string): boolean {
    return Object.hasOwn(this.target.sentences, id);
  }

  sentence(id: string): Sentence {
    const sentence = this.sentences.get(id) ?? this.joinSentence(id);
    this.sentences.delete(id);
    this.sentences.set(id, sentence);
    if (this.sentences.size > SENTENCES_KEPT) this.sentences.delete(this.sentences.keys().next().value!);
    return sentence;
  }

  /** Story sentences belong to no pattern. */
  patternOf(sentenceId: string): Pattern | undefined {
    this.patternsBySentence ??= new Map(
      this.patterns.flatMap((pattern) => pattern.sentenceIds.map((id) => [id, pattern])),
    );
    return this.patternsBySentence.get(sentenceId);
  }

  word(id: string): Word {
    return { ...this.target.words[id]!, id, meaning: this.source.words[conceptOf(id)]?.text ?? '' };
  }

  /** The sentences to build that use a word, in the course's order. */
  sentenceIdsOf(wordId: string): string[] {
    if (!this.sentencesByWord) {
      this.sentencesByWord = new Map();
      for (const id of this.patterns.flatMap((pattern) => pattern.sentenceIds)) {
        for (const word of wordIdsOf(this.target.sentences[id]!, this.target.words)) {
          if (!this.sentencesByWord.get(word)?.push(id)) this.sentencesByWord.set(word, [id]);
        }
      }
    }
    return this.sentencesByWord.get(wordId) ?? [];
  }

  private joinSentence(id: string): Sentence {
    const source = this.source.sentences[id]!;
    const target = this.target.sentences[id]!;
    const { language, words } = this.target;
    let orders: Order[] | undefined;
    let links: number[][] | undefined;
    return {
      id,
      source,
      target,
      prompt: writeOut(source.tiles, source.say, this.source.language),
      text: writeOut(target.tiles, target.say, language),
      wordIds: wordIdsOf(target, words),
      get orders(): Order[] {
        return (orders ??= acceptedOrders(target, language));
      },
      get links(): number[][] {
        return (links ??= linkPhrases(target, source, words));
      },
    };
  }
}

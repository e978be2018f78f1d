export type SpeechOutcome = 'done' | 'stopped' | 'failed';

export interface Speech {
  /** Says whether a language has a usable voice, as soon as that is known and whenever it changes. */
  watchVoice(tag: string, listener: (available: boolean) => void): () => void;
  /** Replaces whatever is being spoken. Always settles, and never rejects. */
  speak(text: string, tag: string, rate: number): Promise<SpeechOutcome>;
  stop(): void;
}

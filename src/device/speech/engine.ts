export interface Voice {
  identifier: string;
  name: string;
  language: string;
  quality?: string;
  /** Only browsers report this. */
  localService?: boolean;
}

export interface Utterance {
  text: string;
  voice: Voice;
  rate: number;
  onStart(): void;
  onDone(): void;
  onStopped(): void;
  onError(): void;
}

/** The platform's text-to-speech. Any call may reject or never answer, and any callback may never come. */
export interface SpeechEngine {
  voices(): Promise<Voice[]>;
  prepare(): Promise<void>;
  speak(utterance: Utterance): void;
  stop(): Promise<void>;
}

export const RECORDING_LIMIT_SECONDS = 15;

export interface RecorderState {
  status: 'idle' | 'asking' | 'denied' | 'recording' | 'recorded' | 'playing' | 'failed';
  sentenceId?: string;
}

/** Holds one take at a time. No method rejects: a failure shows in the state. */
export interface Recorder {
  /** The same object until the state changes. */
  state(): RecorderState;
  subscribe(listener: (state: RecorderState) => void): () => void;
  record(sentenceId: string): Promise<void>;
  /** Ends the recording or the playback. */
  stop(): Promise<void>;
  /** Settles when the playback has ended. */
  play(): Promise<void>;
  discard(): void;
  /** Call once at launch: sweeps old takes, and deletes later ones on background and after 24 hours. */
  start(): () => void;
  /** Undefined in a browser, which has no settings page to open. */
  openSettings: (() => void) | undefined;
}

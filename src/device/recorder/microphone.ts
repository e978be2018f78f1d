/** A recording or playback under way. `finished` rejects when it goes wrong. */
export interface Running<T> {
  finished: Promise<T>;
  /** Safe to call more than once. */
  stop(): void;
}

/** The platform's side of recording. The order of these calls is the recorder's business. */
export interface Microphone {
  requestPermission(): Promise<boolean>;
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /** Records into a new file, and finishes with its address. */
  record(): Promise<Running<string>>;
  play(uri: string): Running<void>;
  remove(uri: string): void;
  removeAll(): void;
  openSettings: (() => void) | undefined;
}

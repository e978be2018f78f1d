export interface KeyValueStore {
  get(key: string): string | undefined;
  /** Throws when the value could not be saved, as on a full disk. */
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  /** Reports keys that another browser tab changed. Returns a function that stops listening. */
  onOutsideChange(listener: (key: string) => void): () => void;
}

export interface Storage {
  open(id: string): KeyValueStore;
  /** False when nothing outlives this run, as in a browser that blocks site data. */
  persistent(): boolean;
}

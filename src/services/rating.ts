export interface Rating {
  /** Asks the store for its prompt. The store never says whether it appeared. Never rejects. */
  request(): Promise<void>;
}

export interface Lifecycle {
  onForeground(listener: () => void): () => void;
}

export interface Haptics {
  right(): void;
  wrong(): void;
}

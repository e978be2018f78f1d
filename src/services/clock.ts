export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
  /** The local date, as yyyy-MM-dd. */
  day(): string;
  /** A fresh unsigned 32-bit seed for a shuffle. */
  seed(): number;
}

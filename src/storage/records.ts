import * as v from 'valibot';
import type { KeyValueStore, Storage } from '../services/storage';
import { seal, unseal } from './envelope';

export type Trouble = 'damaged' | 'newer';

const TALLY = 'tally';
const SET_ASIDE = 'damaged/';

/** The number of the last save, the key that it wrote, and how many keys there then were. */
const tallySchema = v.object({ save: v.number(), key: v.nullable(v.string()), keys: v.number() });

type Tally = v.InferOutput<typeof tallySchema>;

/**
 * Checked values in one store. A damaged MMKV file opens as empty, or as it was some saves ago, so a second store
 * keeps a tally of what the first must hold.
 */
export class Records {
  private readonly main: KeyValueStore;
  private readonly guard: KeyValueStore;
  /** Values that a full disk refused, kept until they can be written. */
  private readonly unsaved = new Map<string, unknown>();
  private readonly damaged = new Set<string>();
  private lost: boolean;
  private newer = false;

  /** The value under `mirrored` is kept in both stores, and outlives damage to either. */
  constructor(
    storage: Storage,
    private readonly mirrored: string,
  ) {
    this.main = storage.open('progress');
    this.guard = storage.open('progress-guard');
    const { save, key, keys } = this.tally();
    const last = key === null ? undefined : unseal(this.main.get(key), v.unknown());
    this.lost =
      this.main.keys().length < keys || last?.kind === 'missing' || (last?.kind === 'sound' && last.save < save);
  }

  /** What reading has shown so far. */
  get trouble(): Trouble | undefined {
    if (this.newer) return 'newer';
    return this.lost || this.damaged.size > 0 ? 'damaged' : undefined;
  }

  get allSaved(): boolean {
    return this.unsaved.size === 0;
  }

  keys(prefix: string): string[] {
    return [...new Set([...this.main.keys(), ...this.unsaved.keys()])].filter((key) => key.startsWith(prefix));
  }

  read<T>(key: string, schema: v.GenericSchema<T>): T | undefined {
    if (this.unsaved.has(key)) return this.unsaved.get(key) as T;
    const opened = unseal(this.main.get(key), schema);
    if (opened.kind === 'sound') return opened.data;
    if (opened.kind === 'damaged') this.damaged.add(key);
    if (opened.kind === 'newer') this.newer = true;
    const copy = key === this.mirrored ? unseal(this.guard.get(key), schema) : undefined;
    return copy?.kind === 'sound' ? copy.data : undefined;
  }

  /** Never throws: see `allSaved`. */
  write(key: string, data: unknown): void {
    this.unsaved.set(key, data);
    this.flush();
  }

  flush(): void {
    // What is damaged or newer stays as it is until the learner has decided.
    if (this.trouble) return;
    this.attempt(() => {
      for (const [key, data] of this.unsaved) {
        const { save, keys } = this.tally();
        const added = this.main.get(key) === undefined;
        const text = seal(data, save + 1);
        this.main.set(key, text);
        this.unsaved.delete(key);
        // A guard that is behind raises no alarm, so the value is safe whether or not these succeed.
        this.attempt(() => {
          if (key === this.mirrored) this.guard.set(key, text);
          this.setTally({ save: save + 1, key, keys: added ? this.main.keys().length : keys });
        });
      }
    });
  }

  remove(keys: string[]): void {
    // The tally goes first, so that being stopped halfway does not look like damage.
    this.guard.remove(TALLY);
    for (const key of keys) {
      this.unsaved.delete(key);
      this.damaged.delete(key);
      this.guard.remove(key);
      this.main.remove(key);
    }
    this.lost = false;
    this.attempt(() => this.setTally(this.tally()));
  }

  /** Goes on with what is sound. Damaged values are moved out of the way, not deleted. */
  setDamageAside(): void {
    const keys = [...this.damaged];
    this.attempt(() => {
      for (const key of keys) this.main.set(SET_ASIDE + key, this.main.get(key) ?? '');
      this.remove(keys);
    });
  }

  onOutsideChange(listener: () => void): () => void {
    return this.main.onOutsideChange(listener);
  }

  private tally(): Tally {
    const opened = unseal(this.guard.get(TALLY), tallySchema);
    return opened.kind === 'sound' ? opened.data : { save: 0, key: null, keys: this.main.keys().length };
  }

  private setTally(tally: Tally): void {
    this.guard.set(TALLY, seal(tally, tally.save));
  }

  private attempt(writes: () => void): void {
    try {
      writes();
    } catch {
      // What was not written stays in `unsaved` or `damaged`, where the app finds and shows it.
    }
  }
}

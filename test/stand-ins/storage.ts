import { createListeners, type Listeners } from '../../src/device/listeners';
import type { Storage } from '../../src/services/storage';

interface Disk {
  files: Map<string, Map<string, string>>;
  changes: Listeners<{ id: string; key: string; writer: Storage }>;
}

export interface MemoryStorage extends Storage {
  /** While true, every write throws. */
  full: boolean;
  /** While true, `persistent()` is false. */
  blocked: boolean;
  /** How many writes were tried. */
  writes: number;
  /** Makes the nth write from now throw; 1 is the next. */
  failWrite(nth: number): void;
  /** Alters one character of a value, as MMKV's recovery can. */
  damage(id: string, key: string): void;
  /** A store's raw values, to read, edit or clear behind the app's back. */
  values(id: string): Map<string, string>;
  /** The same data after a restart, or in a second tab: each hears of the other's writes. */
  reopen(): MemoryStorage;
}

export function memoryStorage(disk: Disk = { files: new Map(), changes: createListeners() }): MemoryStorage {
  let failingWrite = 0;
  const storage: MemoryStorage = {
    full: false,
    blocked: false,
    writes: 0,
    persistent: () => !storage.blocked,
    failWrite: (nth) => void (failingWrite = storage.writes + nth),
    reopen: () => memoryStorage(disk),
    values(id) {
      const values = disk.files.get(id) ?? new Map<string, string>();
      disk.files.set(id, values);
      return values;
    },
    damage(id, key) {
      const value = storage.values(id).get(key);
      if (!value) throw new Error(`The store "${id}" has no "${key}" to damage`);
      const at = Math.floor(value.length / 2);
      storage.values(id).set(key, value.slice(0, at) + (value[at] === '7' ? '8' : '7') + value.slice(at + 1));
    },
    open(id) {
      const values = storage.values(id);
      return {
        get: (key) => values.get(key),
        keys: () => [...values.keys()],
        set(key, value) {
          if (++storage.writes === failingWrite || storage.full) throw new Error('No space left on device');
          values.set(key, value);
          disk.changes.emit({ id, key, writer: storage });
        },
        remove(key) {
          if (values.delete(key)) disk.changes.emit({ id, key, writer: storage });
        },
        onOutsideChange: (listener) =>
          disk.changes.add((change) => {
            if (change.id === id && change.writer !== storage) listener(change.key);
          }),
      };
    },
  };
  return storage;
}

import type { KeyValueStore, Storage } from '../services/storage';
import { openMmkvStore } from './mmkv-store';

/** Probes by reading: a full store refuses a write, yet still holds the learner's progress. */
function siteDataAllowed(): boolean {
  try {
    window.localStorage.getItem('probe');
    return true;
  } catch {
    return false;
  }
}

function openSharedStore(id: string): KeyValueStore {
  const prefix = `${id}\\`;
  return {
    ...openMmkvStore(id),
    onOutsideChange(listener) {
      const onStorage = ({ key }: StorageEvent): void => {
        if (key?.startsWith(prefix)) listener(key.slice(prefix.length));
      };
      window.addEventListener('storage', onStorage);
      return () => window.removeEventListener('storage', onStorage);
    },
  };
}

/** MMKV has its own fallback for blocked site data, but that one cannot list its keys. */
function openVisitStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    get: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    keys: () => [...values.keys()],
    onOutsideChange: () => () => {},
  };
}

export function createStorage(): Storage {
  const stores = new Map<string, KeyValueStore>();
  return {
    open(id) {
      const store = stores.get(id) ?? (siteDataAllowed() ? openSharedStore(id) : openVisitStore());
      stores.set(id, store);
      return store;
    },
    persistent: siteDataAllowed,
  };
}

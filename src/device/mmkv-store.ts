import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../services/storage';

export function openMmkvStore(id: string): KeyValueStore {
  // By default MMKV silently drops every key of a damaged file.
  const mmkv = createMMKV({ id, recoveryStrategy: 'recover-on-error' });
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
    keys: () => mmkv.getAllKeys(),
    onOutsideChange: () => () => {},
  };
}

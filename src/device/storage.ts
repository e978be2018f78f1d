import type { Storage } from '../services/storage';
import { openMmkvStore } from './mmkv-store';

export function createStorage(): Storage {
  return { open: openMmkvStore, persistent: () => true };
}

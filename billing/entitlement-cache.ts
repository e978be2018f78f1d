import * as v from 'valibot';
import { createListeners } from '../src/device/listeners';
import { hasPremium, NO_ENTITLEMENT, type Entitlement } from '../src/learning/access';
import type { Clock } from '../src/services/clock';
import type { KeyValueStore } from '../src/services/storage';

const KEY = 'entitlement';

const SavedEntitlement = v.object({
  premiumActive: v.boolean(),
  expiresAt: v.nullable(v.number()),
  inTrial: v.boolean(),
  lastCheckedAt: v.number(),
});

interface EntitlementCache {
  get(): Entitlement;
  /** Takes effect at once, and says whether it was saved too. */
  set(entitlement: Entitlement): boolean;
  subscribe(listener: (entitlement: Entitlement) => void): () => void;
}

function read(store: KeyValueStore): Entitlement {
  try {
    return v.parse(SavedEntitlement, JSON.parse(store.get(KEY) ?? ''));
  } catch {
    // Absent or damaged: the next check of the store writes it again.
    return NO_ENTITLEMENT;
  }
}

export function createEntitlementCache(store: KeyValueStore, clock: Clock): EntitlementCache {
  const listeners = createListeners<Entitlement>();
  let record = read(store);
  let lapsed: Entitlement | undefined;

  /** A lapse is derived and never saved, so a clock that was set wrong costs nothing. */
  function get(): Entitlement {
    if (!record.premiumActive || hasPremium(record, clock.now())) return record;
    return (lapsed ??= { ...record, premiumActive: false, inTrial: false });
  }

  return {
    get,
    subscribe: listeners.add,
    set(entitlement) {
      record = entitlement;
      lapsed = undefined;
      try {
        store.set(KEY, JSON.stringify(entitlement));
        return true;
      } catch {
        return false;
      } finally {
        listeners.emit(get());
      }
    },
  };
}

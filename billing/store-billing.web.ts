import { NO_ENTITLEMENT } from '../src/learning/access';
import type { EntitlementProvider } from '../src/services/billing';

/** A browser has no store. */
export function storeBilling(): EntitlementProvider {
  return {
    getEntitlement: () => NO_ENTITLEMENT,
    getOffer: async () => undefined,
    purchase: async () => 'unavailable',
    restore: async () => 'nothing',
    subscribe: () => () => {},
    manage: async () => {},
  };
}

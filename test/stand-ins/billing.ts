import { createListeners } from '../../src/device/listeners';
import { hasPremium, NO_ENTITLEMENT, type Entitlement } from '../../src/learning/access';
import type { EntitlementProvider, Offer, PurchaseOutcome, RestoreOutcome } from '../../src/services/billing';
import { testClock } from './clock';

const PREMIUM: Entitlement = { ...NO_ENTITLEMENT, premiumActive: true };

interface TestBilling extends EntitlementProvider {
  offer: Offer | undefined;
  purchaseOutcome: PurchaseOutcome;
  /** When unset, Restore finds what is already active. */
  restoreOutcome?: RestoreOutcome;
  managed: number;
  set(entitlement: Entitlement): void;
}

export function testBilling({ premium = false, clock = testClock() } = {}): TestBilling {
  const listeners = createListeners<Entitlement>();
  let entitlement = premium ? PREMIUM : NO_ENTITLEMENT;
  const billing: TestBilling = {
    offer: { price: '$29.99', trialDays: 7 },
    purchaseOutcome: 'purchased',
    managed: 0,
    set(next) {
      entitlement = next;
      listeners.emit(next);
    },
    getEntitlement: () => entitlement,
    getOffer: async () => billing.offer,
    subscribe: listeners.add,
    async purchase() {
      if (billing.purchaseOutcome === 'purchased') billing.set(PREMIUM);
      return billing.purchaseOutcome;
    },
    async restore() {
      if (billing.restoreOutcome === 'restored') billing.set(PREMIUM);
      return billing.restoreOutcome ?? (hasPremium(entitlement, clock.now()) ? 'restored' : 'nothing');
    },
    manage: async () => void billing.managed++,
  };
  return billing;
}

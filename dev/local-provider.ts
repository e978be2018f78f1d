import { match } from 'ts-pattern';
import { createEntitlementCache } from '../billing/entitlement-cache';
import { hasPremium, NO_ENTITLEMENT } from '../src/learning/access';
import type { EntitlementProvider, PurchaseOutcome } from '../src/services/billing';
import type { Services } from '../src/services/services';
import offer from './offer.json';
import { asScenario, type Scenario } from './scenario';

const DAY_MS = 24 * 60 * 60 * 1000;
const YEAR_DAYS = 365;

/** A store that charges nothing. Choosing another scenario starts its account afresh. */
export function createLocalProvider(
  { storage, clock }: Pick<Services, 'storage' | 'clock'>,
  chosen?: Scenario,
): EntitlementProvider {
  const store = storage.open('local-billing');
  const cache = createEntitlementCache(store, clock);
  const remembered = asScenario(store.get('scenario'));
  const scenario = chosen ?? remembered ?? 'trial';

  function grant(days: number, inTrial = false): 'purchased' {
    cache.set({ premiumActive: true, expiresAt: clock.now() + days * DAY_MS, inTrial, lastCheckedAt: clock.now() });
    return 'purchased';
  }

  if (chosen && chosen !== remembered) {
    if (cache.set(NO_ENTITLEMENT)) store.set('scenario', chosen);
    if (chosen === 'premium') grant(YEAR_DAYS);
    if (chosen === 'lapsed') grant(-7);
  }

  return {
    getEntitlement: cache.get,
    subscribe: cache.subscribe,

    async getOffer() {
      if (scenario === 'no-offer') return undefined;
      const usedTrial = ['purchased', 'lapsed', 'premium', 'restorable'].includes(scenario);
      return usedTrial ? { price: offer.price } : offer;
    },

    purchase: async () =>
      match(scenario)
        .returnType<PurchaseOutcome>()
        .with('trial', () => grant(offer.trialDays, true))
        .with('purchased', 'lapsed', 'premium', 'restorable', () => grant(YEAR_DAYS))
        .with('cancelled', 'pending', (outcome) => outcome)
        .with('error', () => 'failed')
        .with('no-offer', () => 'unavailable')
        .exhaustive(),

    async restore() {
      if (scenario === 'error') return 'failed';
      if (scenario === 'cancelled') return 'cancelled';
      if (scenario === 'restorable') grant(YEAR_DAYS);
      return hasPremium(cache.get(), clock.now()) ? 'restored' : 'nothing';
    },

    manage: async () => console.info('The local store has no subscription page. Open /?store=lapsed to end premium.'),
  };
}

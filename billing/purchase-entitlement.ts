import type { Purchase, PurchaseAndroid, PurchaseIOS } from 'expo-iap';
import type { Entitlement } from '../src/learning/access';

/** Google Play reports no expiry, so each check that finds the purchase renews this lease. */
const LEASE_MS = 30 * 24 * 60 * 60 * 1000;

export type StorePurchase = Purchase & Partial<Omit<PurchaseIOS & PurchaseAndroid, keyof Purchase>>;

function paidUntil(purchase: StorePurchase, now: number): number {
  if (!purchase.expirationDateIOS) return now + LEASE_MS;
  return Math.max(purchase.expirationDateIOS, purchase.renewalInfoIOS?.gracePeriodExpirationDate ?? 0);
}

/** What the longest-lasting valid purchase gives, if there is one. */
export function entitlementFrom(purchases: StorePurchase[], now: number): Entitlement | undefined {
  return purchases
    .filter((purchase) => purchase.purchaseState === 'purchased')
    .filter((purchase) => !purchase.revocationDateIOS && !purchase.isSuspendedAndroid)
    .map((purchase) => ({
      premiumActive: true,
      expiresAt: paidUntil(purchase, now),
      inTrial: /^free.?trial$/i.test(purchase.offerIOS?.paymentMode ?? ''),
      lastCheckedAt: now,
    }))
    .filter(({ expiresAt }) => expiresAt > now)
    .sort((a, b) => b.expiresAt - a.expiresAt)[0];
}

/** Whether Apple has refunded the period that is now running. */
export function isRefunded(purchase: StorePurchase, now: number): boolean {
  return !!purchase.revocationDateIOS && paidUntil(purchase, now) > now;
}

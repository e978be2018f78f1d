export interface Entitlement {
  premiumActive: boolean;
  /** On Android this is the app's own lease, not a renewal date, so it is never shown. */
  expiresAt: number | null;
  inTrial: boolean;
  lastCheckedAt: number;
}

export const NO_ENTITLEMENT: Entitlement = { premiumActive: false, expiresAt: null, inTrial: false, lastCheckedAt: 0 };

/** Lets a learner who is offline when the subscription renews carry on. */
const GRACE_MS = 3 * 24 * 60 * 60 * 1000;

export function hasPremium({ premiumActive, expiresAt }: Entitlement, now: number): boolean {
  return premiumActive && (expiresAt === null || now < expiresAt + GRACE_MS);
}

export function canOpen(unit: { freeTier: boolean }, entitlement: Entitlement, now: number): boolean {
  return unit.freeTier || hasPremium(entitlement, now);
}

import type { Entitlement } from '../learning/access';

export interface Offer {
  /** The yearly price, as the store words it. */
  price: string;
  /** Only when the store says that this learner gets a trial. */
  trialDays?: number;
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'unavailable' | 'failed';
export type RestoreOutcome = 'restored' | 'nothing' | 'cancelled' | 'failed';

/** No method rejects. */
export interface EntitlementProvider {
  /** The cached record, so it answers offline. */
  getEntitlement(): Entitlement;
  getOffer(): Promise<Offer | undefined>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  subscribe(listener: (entitlement: Entitlement) => void): () => void;
  /** Opens the store's page for the subscription. */
  manage(): Promise<void>;
}

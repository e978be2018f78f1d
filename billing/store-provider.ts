import { NO_ENTITLEMENT } from '../src/learning/access';
import type { EntitlementProvider, PurchaseOutcome } from '../src/services/billing';
import type { Services } from '../src/services/services';
import { createEntitlementCache } from './entitlement-cache';
import { entitlementFrom, isRefunded, type StorePurchase } from './purchase-entitlement';
import type { StoreApi } from './store-api';
import { createStoreConnection } from './store-connection';
import { storeErrorKind } from './store-error';
import { fetchOffer, type StoreOffer } from './store-offer';

export type BillingServices = Pick<Services, 'storage' | 'clock' | 'lifecycle'>;

interface StoreListing {
  productId: string;
  androidPackage: string;
}

export function createStoreProvider(
  api: StoreApi,
  { productId, androidPackage }: StoreListing,
  { storage, clock, lifecycle }: BillingServices,
): EntitlementProvider {
  const cache = createEntitlementCache(storage.open('billing'), clock);
  const connection = createStoreConnection(api);
  const finished = new Set<string>();
  let sheet: { resolve(outcome: PurchaseOutcome): void; reject(error: unknown): void } | undefined;
  let buying: Promise<PurchaseOutcome> | undefined;

  /** Google refunds a purchase that is not acknowledged in three days, and Apple replays it at each launch. */
  function finish(purchase: StorePurchase): void {
    if (purchase.purchaseState !== 'purchased' || purchase.isAcknowledgedAndroid || finished.has(purchase.id)) return;
    finished.add(purchase.id);
    connection
      .query(() => api.finishTransaction({ purchase, isConsumable: false }))
      .catch(() => finished.delete(purchase.id));
  }

  /** An empty answer takes nothing away, since Play's cache can lose a purchase while offline. */
  async function check(): Promise<'purchased' | 'pending' | 'nothing'> {
    // Apple's "active only" would leave out a subscription in its billing grace period.
    const all: StorePurchase[] = await connection.query(() =>
      api.getAvailablePurchases({ onlyIncludeActiveItemsIOS: false }),
    );
    const purchases = all.filter((purchase) => purchase.productId === productId);
    const now = clock.now();
    const entitlement = entitlementFrom(purchases, now);
    if (entitlement) cache.set(entitlement);
    else if (purchases.some((purchase) => isRefunded(purchase, now)))
      cache.set({ ...NO_ENTITLEMENT, lastCheckedAt: now });
    purchases.filter((purchase) => purchase.isAcknowledgedAndroid === false).forEach(finish);
    if (entitlement) return 'purchased';
    return purchases.some((purchase) => purchase.purchaseState === 'pending') ? 'pending' : 'nothing';
  }

  async function checkQuietly(): Promise<void> {
    if ((await check().catch(() => undefined)) === 'purchased') sheet?.resolve('purchased');
  }

  function onPurchase(purchase: StorePurchase): void {
    if (purchase.productId !== productId) return;
    if (purchase.purchaseState === 'pending') return sheet?.resolve('pending');
    const entitlement = entitlementFrom([purchase], clock.now());
    if (entitlement) {
      // A replayed older transaction must not shorten a newer one.
      if ((entitlement.expiresAt ?? 0) >= (cache.get().expiresAt ?? 0)) cache.set(entitlement);
      sheet?.resolve('purchased');
    } else {
      void checkQuietly();
    }
    finish(purchase);
  }

  /** The outcome comes from a listener or from the call itself, whichever is first. */
  function showSheet({ offerToken }: StoreOffer): Promise<PurchaseOutcome> {
    const google = { skus: [productId], subscriptionOffers: offerToken ? [{ sku: productId, offerToken }] : [] };
    return new Promise<PurchaseOutcome>((resolve, reject) => {
      sheet = { resolve, reject };
      api
        .requestPurchase({ type: 'subs', request: { apple: { sku: productId }, google } })
        .then(async (reply) => {
          const purchases = [reply ?? []].flat();
          purchases.forEach(onPurchase);
          // Apple can answer with an expired transaction, and then no event follows.
          if (purchases.length > 0 && !entitlementFrom(purchases, clock.now())) resolve(await ownedOutcome());
        })
        .catch(reject);
    }).finally(() => (sheet = undefined));
  }

  async function ownedOutcome(): Promise<PurchaseOutcome> {
    const found = await check().catch(() => 'nothing' as const);
    return found === 'nothing' ? 'failed' : found;
  }

  const currentOffer = (): Promise<StoreOffer | undefined> => connection.query(() => fetchOffer(api, productId));

  async function buy(mayReconnect: boolean): Promise<PurchaseOutcome> {
    try {
      const offer = await currentOffer();
      return offer ? await showSheet(offer) : 'unavailable';
    } catch (error) {
      const kind = storeErrorKind(error);
      if (kind === 'owned') return ownedOutcome();
      if (kind !== 'disconnected') return kind;
      connection.reset();
      return mayReconnect ? buy(false) : 'failed';
    }
  }

  // The listeners go first, since connecting replays unfinished purchases.
  api.purchaseUpdatedListener(onPurchase);
  api.purchaseErrorListener((error) => sheet?.reject(error));
  lifecycle.onForeground(() => void checkQuietly());
  void checkQuietly();

  return {
    getEntitlement: cache.get,
    subscribe: cache.subscribe,
    purchase: () => (buying ??= buy(true).finally(() => (buying = undefined))),

    async getOffer() {
      const offer = await currentOffer().catch(() => undefined);
      return offer && { price: offer.price, trialDays: offer.trialDays };
    },

    async restore() {
      try {
        await connection.call(() => api.restorePurchases());
        return (await check()) === 'purchased' ? 'restored' : 'nothing';
      } catch (error) {
        return storeErrorKind(error) === 'cancelled' ? 'cancelled' : 'failed';
      }
    },

    async manage() {
      const listing = { skuAndroid: productId, packageNameAndroid: androidPackage };
      await connection.call(() => api.deepLinkToSubscriptions(listing)).catch(() => {});
    },
  };
}

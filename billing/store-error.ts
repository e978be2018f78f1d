import { match } from 'ts-pattern';

type StoreErrorKind = 'cancelled' | 'pending' | 'owned' | 'disconnected' | 'unavailable' | 'failed';

export function storeErrorKind(error: unknown): StoreErrorKind {
  return match((error as { code?: string } | undefined)?.code)
    .returnType<StoreErrorKind>()
    .with('user-cancelled', () => 'cancelled')
    .with('deferred-payment', 'pending', () => 'pending')
    .with('already-owned', 'duplicate-purchase', () => 'owned')
    .with('not-prepared', 'service-disconnected', 'connection-closed', () => 'disconnected')
    .with('billing-unavailable', 'iap-not-available', 'item-unavailable', 'sku-not-found', () => 'unavailable')
    .otherwise(() => 'failed');
}

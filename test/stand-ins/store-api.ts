import { createListeners } from '../../src/device/listeners';

export const storeError = (code: string): Error => Object.assign(new Error(code), { code });

/** expo-iap as its types and documented errors describe it. It has never been compared with a real store. */
export function testStoreApi(product: object, owned: object[] = []) {
  const purchases = createListeners<object>();
  const errors = createListeners<Error>();
  const api = {
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async () => [product]),
    isEligibleForIntroOfferIOS: jest.fn(async () => true),
    getAvailablePurchases: jest.fn(async () => owned),
    requestPurchase: jest.fn(async () => null),
    finishTransaction: jest.fn(async () => {}),
    restorePurchases: jest.fn(async () => {}),
    deepLinkToSubscriptions: jest.fn(async () => {}),
    purchaseUpdatedListener: jest.fn(purchases.add),
    purchaseErrorListener: jest.fn(errors.add),
  };
  return { api, sendPurchase: purchases.emit, sendError: (code: string) => errors.emit(storeError(code)) };
}

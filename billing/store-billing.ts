import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  isEligibleForIntroOfferIOS,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import type { EntitlementProvider } from '../src/services/billing';
import type { StoreApi } from './store-api';
import { createStoreProvider, type BillingServices } from './store-provider';

const api: StoreApi = {
  deepLinkToSubscriptions,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  isEligibleForIntroOfferIOS,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
};

export function storeBilling(services: BillingServices): EntitlementProvider {
  const config = Constants.expoConfig;
  const listing = { productId: config?.extra?.productId ?? '', androidPackage: config?.android?.package ?? '' };
  return createStoreProvider(api, listing, services);
}

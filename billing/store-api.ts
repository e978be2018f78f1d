/** All that the app uses of expo-iap. None of it calls a server other than the phone's own store. */
export type StoreApi = Pick<
  typeof import('expo-iap'),
  | 'deepLinkToSubscriptions'
  | 'fetchProducts'
  | 'finishTransaction'
  | 'getAvailablePurchases'
  | 'initConnection'
  | 'isEligibleForIntroOfferIOS'
  | 'purchaseErrorListener'
  | 'purchaseUpdatedListener'
  | 'requestPurchase'
  | 'restorePurchases'
>;

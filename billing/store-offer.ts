import type {
  ProductSubscription,
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  SubscriptionOffer,
} from 'expo-iap';
import type { Offer } from '../src/services/billing';
import type { StoreApi } from './store-api';

export interface StoreOffer extends Offer {
  /** Names the plan to buy on Google Play. */
  offerToken?: string;
}

const DAYS_IN: Record<string, number> = { day: 1, week: 7, month: 30, year: 365, D: 1, W: 7, M: 30, Y: 365 };

function days(count: string | null | undefined, unit: string | null | undefined): number {
  return Number(count) * (DAYS_IN[unit ?? ''] ?? 0) || 0;
}

function appleTrialDays(product: ProductSubscriptionIOS): number {
  // The offer holds the whole period; the product's own fields lack the 3 of "3 days".
  const offer = product.subscriptionOffers?.find(({ type }) => type === 'introductory');
  if (offer?.period) return days(String(offer.period.value), offer.period.unit) * (offer.periodCount ?? 1);
  return days(product.introductoryPriceNumberOfPeriodsIOS, product.introductoryPriceSubscriptionPeriodIOS);
}

async function appleOffer(api: StoreApi, product: ProductSubscriptionIOS): Promise<StoreOffer> {
  const group = product.subscriptionGroupIdIOS;
  const getsTrial =
    product.introductoryPricePaymentModeIOS === 'free-trial' &&
    !!group &&
    (await api.isEligibleForIntroOfferIOS(group).catch(() => false));
  return { price: product.displayPrice, trialDays: (getsTrial && appleTrialDays(product)) || undefined };
}

function googleTrialDays(offer: SubscriptionOffer): number {
  const free = offer.pricingPhasesAndroid?.pricingPhaseList.find((phase) => phase.priceAmountMicros === '0');
  if (!free) return 0;
  const parts = [...free.billingPeriod.matchAll(/(\d+)([DWMY])/g)];
  return parts.reduce((sum, [, count, unit]) => sum + days(count, unit), 0) * (free.billingCycleCount || 1);
}

function googleOffer(product: ProductSubscriptionAndroid): StoreOffer | undefined {
  const offers = product.subscriptionOffers ?? [];
  const offer = offers.find((candidate) => googleTrialDays(candidate) > 0) ?? offers[0];
  if (!offer?.offerTokenAndroid) return undefined;
  return {
    price: product.displayPrice,
    trialDays: googleTrialDays(offer) || undefined,
    offerToken: offer.offerTokenAndroid,
  };
}

export async function fetchOffer(api: StoreApi, productId: string): Promise<StoreOffer | undefined> {
  const products = (await api.fetchProducts({ skus: [productId], type: 'subs' })) as ProductSubscription[] | null;
  const product = products?.find(({ id }) => id === productId);
  if (!product?.displayPrice?.trim()) return undefined;
  return product.platform === 'ios' ? appleOffer(api, product) : googleOffer(product);
}

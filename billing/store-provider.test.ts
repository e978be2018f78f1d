import { testClock } from '../test/stand-ins/clock';
import { testLifecycle } from '../test/stand-ins/lifecycle';
import { memoryStorage } from '../test/stand-ins/storage';
import { storeError, testStoreApi } from '../test/stand-ins/store-api';
import { createStoreProvider } from './store-provider';

const DAY = 86_400_000;
const NOW = testClock().now();
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

const appleProduct = {
  id: 'yearly',
  platform: 'ios',
  displayPrice: '29,99 €',
  subscriptionGroupIdIOS: 'group',
  introductoryPricePaymentModeIOS: 'free-trial',
  introductoryPriceNumberOfPeriodsIOS: '1',
  introductoryPriceSubscriptionPeriodIOS: 'week',
};
const paidPhase = { priceAmountMicros: '29990000', billingPeriod: 'P1Y', billingCycleCount: 0 };
const freePhase = { priceAmountMicros: '0', billingPeriod: 'P1W3D', billingCycleCount: 1 };
const plan = (offerTokenAndroid, ...pricingPhaseList) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList },
});
const googleProduct = {
  id: 'yearly',
  platform: 'android',
  displayPrice: '29,99 €',
  subscriptionOffers: [plan('base', paidPhase), plan('trial', freePhase, paidPhase)],
};
const bought = { id: 't1', productId: 'yearly', purchaseState: 'purchased' };
const applePurchase = { ...bought, expirationDateIOS: NOW + 7 * DAY, offerIOS: { paymentMode: 'free-trial' } };
const googlePurchase = { ...bought, isAcknowledgedAndroid: false };

async function launch({ product = appleProduct, owned = [], storage = memoryStorage(), before = (_api) => {} } = {}) {
  const store = testStoreApi(product, owned);
  before(store.api);
  const services = { storage, clock: testClock(), lifecycle: testLifecycle() };
  const billing = createStoreProvider(store.api, { productId: 'yearly', androidPackage: 'app.id' }, services);
  await pass();
  return { ...store, ...services, billing, premium: () => billing.getEntitlement().premiumActive };
}

async function buy({ billing }, whileSheetIsOpen) {
  const outcome = billing.purchase();
  await pass();
  await whileSheetIsOpen();
  await pass();
  return outcome;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the offer', () => {
  test.each([
    ['an Apple trial', appleProduct, 7],
    [
      'a three-day Apple trial',
      { ...appleProduct, subscriptionOffers: [{ type: 'introductory', period: { unit: 'day', value: 3 } }] },
      3,
    ],
    ['a paid Apple introduction', { ...appleProduct, introductoryPricePaymentModeIOS: 'pay-up-front' }, undefined],
    ['a Google trial', googleProduct, 10],
    ['a Google base plan', { ...googleProduct, subscriptionOffers: [plan('base', paidPhase)] }, undefined],
  ])('reads %s', async (_, product, trialDays) => {
    const { billing } = await launch({ product });
    expect(await billing.getOffer()).toEqual({ price: '29,99 €', trialDays });
  });

  test('names no trial when Apple says no or cannot say', async () => {
    const { billing, api } = await launch();
    api.isEligibleForIntroOfferIOS.mockResolvedValueOnce(false).mockRejectedValueOnce(storeError('network-error'));
    expect([await billing.getOffer(), await billing.getOffer()]).toEqual([{ price: '29,99 €' }, { price: '29,99 €' }]);
  });

  test.each([
    ['empty', async () => []],
    ['blank', async () => [{ ...googleProduct, displayPrice: '' }]],
    ['thrown', () => Promise.reject(storeError('service-error'))],
    ['missing', () => new Promise(() => {})],
  ])('is unavailable when the reply is %s, and a retry works', async (_, reply) => {
    const { billing, api } = await launch();
    api.fetchProducts.mockImplementationOnce(reply);
    const offer = billing.getOffer();
    await pass(10_000);
    expect(await offer).toBeUndefined();
    expect(await billing.getOffer()).toMatchObject({ price: '29,99 €' });
  });

  test('connects again after a failed start', async () => {
    const { billing } = await launch({
      before: (api) => api.initConnection.mockRejectedValueOnce(storeError('network-error')),
    });
    expect(await billing.getOffer()).toMatchObject({ price: '29,99 €' });
  });
});

describe('buying', () => {
  test('listens before it connects', async () => {
    const { api } = await launch();
    const order = (call) => call.mock.invocationCallOrder[0];
    expect(Math.max(order(api.purchaseUpdatedListener), order(api.purchaseErrorListener))).toBeLessThan(
      order(api.initConnection),
    );
  });

  test('saves, then finishes once, however often the purchase is reported', async () => {
    const app = await launch();
    const savedAtFinish = [];
    app.api.finishTransaction.mockImplementation(async () => savedAtFinish.push(app.storage.values('billing').size));
    expect(await buy(app, () => [applePurchase, applePurchase].forEach(app.sendPurchase))).toBe('purchased');
    expect(savedAtFinish).toEqual([1]);
    expect(app.billing.getEntitlement()).toEqual({
      premiumActive: true,
      expiresAt: NOW + 7 * DAY,
      inTrial: true,
      lastCheckedAt: NOW,
    });
  });

  test("a double tap opens one sheet, for Google's trial plan", async () => {
    const app = await launch({ product: googleProduct });
    void app.billing.purchase();
    expect(await buy(app, () => app.sendPurchase(googlePurchase))).toBe('purchased');
    expect(app.api.requestPurchase.mock.calls).toMatchObject([
      [
        {
          type: 'subs',
          request: { google: { skus: ['yearly'], subscriptionOffers: [{ sku: 'yearly', offerToken: 'trial' }] } },
        },
      ],
    ]);
  });

  test.each([
    ['purchased', applePurchase],
    ['failed', { ...applePurchase, expirationDateIOS: NOW - DAY }],
  ])('ends as %s from the reply alone', async (outcome, reply) => {
    const { api, billing } = await launch();
    api.requestPurchase.mockResolvedValue(reply);
    expect(await billing.purchase()).toBe(outcome);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['pending', 'pending'],
    ['billing-unavailable', 'unavailable'],
    ['iap-not-available', 'unavailable'],
    ['item-unavailable', 'unavailable'],
    ['sku-not-found', 'unavailable'],
    ['network-error', 'failed'],
    ['service-timeout', 'failed'],
    ['never-heard-of', 'failed'],
    ['already-owned', 'failed'],
  ])('%s ends as %s, as an event or a rejection', async (code, outcome) => {
    const app = await launch();
    expect(await buy(app, () => app.sendError(code))).toBe(outcome);
    app.api.requestPurchase.mockRejectedValue(storeError(code));
    expect(await app.billing.purchase()).toBe(outcome);
    expect(app.premium()).toBe(false);
  });

  test.each(['already-owned', 'duplicate-purchase'])('%s reads the purchases again', async (code) => {
    const app = await launch();
    app.api.getAvailablePurchases.mockResolvedValue([applePurchase]);
    expect(await buy(app, () => app.sendError(code))).toBe('purchased');
  });

  test.each(['not-prepared', 'service-disconnected', 'connection-closed'])('%s reconnects once', async (code) => {
    const { api, billing } = await launch();
    api.requestPurchase.mockRejectedValue(storeError(code));
    expect(await billing.purchase()).toBe('failed');
    expect(api.initConnection).toHaveBeenCalledTimes(2);
    expect(api.requestPurchase).toHaveBeenCalledTimes(2);
  });

  test('a pending Google purchase unlocks only when it is paid', async () => {
    const app = await launch({ product: googleProduct });
    expect(await buy(app, () => app.sendPurchase({ ...googlePurchase, purchaseState: 'pending' }))).toBe('pending');
    expect(app.premium()).toBe(false);
    expect(app.api.finishTransaction).not.toHaveBeenCalled();
    const listener = jest.fn();
    app.billing.subscribe(listener);
    app.sendPurchase(googlePurchase);
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ premiumActive: true }));
  });

  test('a full disk does not withhold what was paid for', async () => {
    const app = await launch();
    app.storage.full = true;
    expect(await buy(app, () => app.sendPurchase(applePurchase))).toBe('purchased');
    expect(app.premium()).toBe(true);
  });
});

describe('keeping premium', () => {
  test.each([
    ['fails', () => Promise.reject(storeError('network-error'))],
    ['hangs', () => new Promise(() => {})],
    ['is empty', async () => []],
  ])('when the check %s, premium lasts through expiry and grace', async (_, reply) => {
    const { storage } = await launch({ owned: [applePurchase] });
    const app = await launch({
      storage: storage.reopen(),
      before: (api) => api.getAvailablePurchases.mockImplementation(reply),
    });
    app.clock.advance(10 * DAY - 1);
    app.lifecycle.foreground();
    await pass(20_000);
    expect(app.premium()).toBe(true);
    app.clock.advance(1);
    expect(app.premium()).toBe(false);
  });

  test("each check renews Google's lease, and retries a failed acknowledgement", async () => {
    const app = await launch({
      owned: [googlePurchase],
      before: (api) => api.finishTransaction.mockRejectedValueOnce(storeError('network-error')),
    });
    app.clock.advance(20 * DAY);
    app.lifecycle.foreground();
    await pass();
    expect(app.billing.getEntitlement().expiresAt).toBe(NOW + 50 * DAY);
    expect(app.api.finishTransaction).toHaveBeenCalledTimes(2);
  });

  test.each([
    [
      "in Apple's billing grace",
      true,
      { ...bought, expirationDateIOS: NOW - 5 * DAY, renewalInfoIOS: { gracePeriodExpirationDate: NOW + DAY } },
    ],
    ['expired', false, { ...bought, expirationDateIOS: NOW - 1 }],
    ['revoked', false, { ...applePurchase, revocationDateIOS: NOW }],
    ['suspended', false, { ...googlePurchase, isSuspendedAndroid: true }],
    ['of another product', false, { ...applePurchase, productId: 'other' }],
  ])('a purchase that is %s gives premium: %s', async (_, expected, purchase) => {
    expect((await launch({ owned: [purchase] })).premium()).toBe(expected);
  });

  test('a replayed older transaction does not shorten premium', async () => {
    const app = await launch({ owned: [applePurchase] });
    app.sendPurchase({ ...bought, id: 't0', expirationDateIOS: NOW + DAY });
    expect(app.billing.getEntitlement().expiresAt).toBe(NOW + 7 * DAY);
  });

  test('a refund ends premium', async () => {
    const app = await launch({ owned: [applePurchase] });
    const refund = { ...applePurchase, revocationDateIOS: NOW };
    app.api.getAvailablePurchases.mockResolvedValue([refund]);
    app.sendPurchase(refund);
    await pass();
    expect(app.premium()).toBe(false);
  });

  test('a damaged record counts as no premium', async () => {
    const storage = memoryStorage();
    storage.values('billing').set('entitlement', '{"premiumActive":tru');
    expect((await launch({ storage })).premium()).toBe(false);
  });
});

describe('restoring', () => {
  test('syncs only when asked, and reports what it finds', async () => {
    const { api, billing } = await launch();
    expect(api.restorePurchases).not.toHaveBeenCalled();
    expect(await billing.restore()).toBe('nothing');
    api.getAvailablePurchases.mockResolvedValue([applePurchase]);
    expect(await billing.restore()).toBe('restored');
  });

  test.each([
    ['restorePurchases', 'user-cancelled', 'cancelled'],
    ['restorePurchases', 'sync-error', 'failed'],
    ['getAvailablePurchases', 'network-error', 'failed'],
  ])('%s with %s is %s, not "nothing"', async (call, code, outcome) => {
    const { api, billing } = await launch();
    api[call].mockRejectedValue(storeError(code));
    expect(await billing.restore()).toBe(outcome);
  });
});

test('Manage subscription names the product and package', async () => {
  const { api, billing } = await launch();
  await billing.manage();
  expect(api.deepLinkToSubscriptions).toHaveBeenCalledWith({ skuAndroid: 'yearly', packageNameAndroid: 'app.id' });
});

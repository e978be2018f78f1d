import { canOpen, hasPremium, NO_ENTITLEMENT } from './access';

const DAY = 86_400_000;
const premium = { premiumActive: true, expiresAt: 10 * DAY, inTrial: false, lastCheckedAt: 0 };

test('premium lasts until three days after its expiry', () => {
  expect(hasPremium(premium, 13 * DAY - 1)).toBe(true);
  expect(hasPremium(premium, 13 * DAY)).toBe(false);
});

test('premium with no expiry lasts', () => {
  expect(hasPremium({ ...premium, expiresAt: null }, 9999 * DAY)).toBe(true);
});

test('an inactive record gives nothing, whatever its expiry', () => {
  expect(hasPremium({ ...premium, premiumActive: false }, 0)).toBe(false);
});

test('a free unit always opens, and any other needs premium', () => {
  expect(canOpen({ freeTier: true }, NO_ENTITLEMENT, 0)).toBe(true);
  expect(canOpen({ freeTier: false }, NO_ENTITLEMENT, 0)).toBe(false);
  expect(canOpen({ freeTier: false }, premium, 12 * DAY)).toBe(true);
  expect(canOpen({ freeTier: false }, premium, 14 * DAY)).toBe(false);
});

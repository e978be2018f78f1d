import { testClock } from '../test/stand-ins/clock';
import { memoryStorage } from '../test/stand-ins/storage';
import { createLocalProvider } from './local-provider';
import { scenarioInLink } from './scenario';

const device = () => ({ storage: memoryStorage(), clock: testClock() });

test.each([
  ['trial', false, 'purchased', 'restored'],
  ['purchased', false, 'purchased', 'restored'],
  ['cancelled', false, 'cancelled', 'cancelled'],
  ['pending', false, 'pending', 'nothing'],
  ['error', false, 'failed', 'failed'],
  ['no-offer', false, 'unavailable', 'nothing'],
  ['lapsed', false, 'purchased', 'restored'],
  ['premium', true, 'purchased', 'restored'],
])('?store=%s starts with premium %s, Buy ends as %s and Restore as %s', async (name, ...expected) => {
  const billing = createLocalProvider(device(), scenarioInLink(`http://localhost:8081/?store=${name}`));
  expect([billing.getEntitlement().premiumActive, await billing.purchase(), await billing.restore()]).toEqual(expected);
});

test('the scenario is remembered', async () => {
  const services = device();
  createLocalProvider(services, 'restorable');
  expect(await createLocalProvider(services).restore()).toBe('restored');
});

test('a trial survives a reload of the same link, and lapses after its grace', async () => {
  const services = device();
  await createLocalProvider(services, 'trial').purchase();
  const billing = createLocalProvider(services, 'trial');
  services.clock.advanceDays(9);
  expect(billing.getEntitlement()).toMatchObject({ premiumActive: true, inTrial: true });
  services.clock.advanceDays(1);
  expect(billing.getEntitlement().premiumActive).toBe(false);
});

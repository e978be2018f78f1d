import { act, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { newLearner, playUnit, reopen, stored } from '../../test/course/player';
import { press, renderApp } from '../../test/setup/app';
import { testBilling } from '../../test/stand-ins/billing';
import { readPack, testPacks } from '../../test/stand-ins/packs';
import { testServices } from '../../test/stand-ins/services';
import { NO_ENTITLEMENT } from '../learning/access';

async function openUnitAt(type, overrides) {
  const app = await newLearner(overrides);
  playUnit(app, 0, (step) => step.type !== type && 'correct');
  await renderApp(app.services, '/unit/first-sentences');
  return app;
}

async function build(words) {
  for (const word of words.split(' ')) await press(word, { within: within(screen.getByTestId('bank')) });
  await press('Check');
}

test('an Arabic phone starts in Arabic, right to left, learning English', async () => {
  const { ui } = readPack('ar');
  const services = testServices({ locale: { languageCodes: () => ['xx', 'ar'] } });
  await renderApp(services);
  await press(new RegExp(ui['action.continue']));
  await press(new RegExp(ui['level.A1.can']));
  expect(screen).toHavePathname('/');
  expect(screen.UNSAFE_getAllByProps({ role: 'main' }).at(-1)).toHaveStyle({ direction: 'rtl' });
  expect(stored(await reopen({ services })).learner.activeRouteId).toBe('ar-en');
});

test('placement needs no premium, and advises A1 when nothing was right', async () => {
  await renderApp(testServices(), '/placement?route=en-de');
  for (let item = 0; item < 5; item++) await press('I don’t know');
  await press('Start at A1');
  expect(screen.getByLabelText(/First sentences, Available/)).toBeOnTheScreen();
});

test('a build is announced, spoken, saved and X-rayed', async () => {
  const app = await openUnitAt('build');
  await build('ich spreche Englisch');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Correct!');
  await press('X-ray');
  expect(screen.getAllByTestId('why')).toHaveLength(3);
  await press('Listen');
  expect(app.services.speech.spoken.at(-1)).toMatchObject({ text: 'Englisch', tag: 'de-DE' });
  expect(stored(await reopen(app)).progress['first-sentences'].attempts).toHaveLength(1);
});

test('a wrong pair is marked on both cards and recorded against the word', async () => {
  const app = await openUnitAt('match');
  const { route } = app.store.getState();
  const words = route.units[0].wordIds.map((id) => route.word(id)).filter(({ text }) => screen.queryByLabelText(text));
  await press(words[0].text);
  await press(words[1].meaning);
  expect(screen.getAllByTestId('wrong-mark')).toHaveLength(2);
  expect(stored(await reopen(app)).progress['first-sentences'].words).toEqual({
    [words[0].id]: expect.objectContaining({ lapses: 1 }),
  });
});

test('a story sentence gives its X-ray and then its translation, and with no voice there is no Listen', async () => {
  const { services } = await openUnitAt('story');
  act(() => services.speech.setVoice(false));
  expect(screen.queryByText('Now they are friends.')).toBeNull();
  await press('X-ray');
  expect(screen.queryByLabelText('Listen')).toBeNull();
  await press('Close');
  expect(screen.getByText('Now they are friends.')).toBeOnTheScreen();
});

describe('speaking', () => {
  test('Listen is disabled and explained until a voice appears', async () => {
    const { services } = await openUnitAt('speak');
    act(() => services.speech.setVoice(false));
    expect(screen.getByRole('button', { name: 'Listen' })).toBeDisabled();
    expect(screen.getByText(/no voice for this language/)).toBeOnTheScreen();
    act(() => services.speech.setVoice(true));
    expect(screen.getByRole('button', { name: 'Listen' })).toBeEnabled();
  });

  test('a denied microphone offers Skip and Open settings', async () => {
    const { services } = await openUnitAt('speak');
    services.recorder.microphone.allowed = false;
    await press('Record');
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    await press('Skip');
    expect(screen.getByText('Unit review')).toBeOnTheScreen();
  });
});

test('a rating is asked for when a unit is complete and never before, and a lapse does not interrupt it', async () => {
  const app = await newLearner({ billing: testBilling({ premium: true }) });
  playUnit(app, 2);
  let corrections = 0;
  playUnit(app, 3, ({ type }) => (type !== 'correct' || ++corrections < 2) && 'correct');
  await renderApp(app.services, '/unit/family');
  act(() => app.services.billing.set(NO_ENTITLEMENT));
  for (const tile of within(screen.getByTestId('faulty')).getAllByRole('button'))
    await press(tile.props.accessibilityLabel, { within: within(screen.getByTestId('faulty')) });
  await press(/./, { within: within(screen.getByTestId('options')) });
  expect(app.services.rating.request).not.toHaveBeenCalled();
  await press('Continue');
  expect(screen.getByText('Unit complete!')).toBeOnTheScreen();
  expect(app.services.rating.request).toHaveBeenCalledTimes(1);
  await press('Continue');
  expect(screen.getByLabelText('4 · Family, Completed, Premium')).toBeOnTheScreen();
});

describe('Paywall', () => {
  async function openPaywall(store) {
    const { services } = await newLearner();
    Object.assign(services.billing, store);
    await renderApp(services, '/paywall');
    return services;
  }

  test('carries the price, the trial, the renewal terms and the links', async () => {
    const { links, billing } = await openPaywall();
    for (const text of ['$29.99 a year', 'Free for 7 days, then $29.99 a year.', /renews every year/])
      expect(screen.getByText(text)).toBeOnTheScreen();
    for (const name of ['Privacy policy', 'Terms of use', 'Manage subscription']) await press(name);
    expect([links.open.mock.calls.flat(), billing.managed]).toEqual([[links.privacy, links.terms], 1]);
  });

  test.each([
    ['purchased', ['Premium is active']],
    ['pending', [expect.stringContaining('waiting for approval')]],
    ['failed', ['The store could not complete that.', 'Retry']],
    ['cancelled', []],
  ])('a purchase that ends as %s says %j', async (purchaseOutcome, texts) => {
    await openPaywall({ purchaseOutcome });
    await press('Buy');
    expect(
      screen.queryAllByText(/is active|waiting|could not|Retry/).map(({ props }) => props.children.join('')),
    ).toEqual(texts);
  });

  test('with no offer, Buy waits for Retry to find one', async () => {
    const { billing } = await openPaywall({ offer: undefined });
    expect(screen.getByText('Price unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
    billing.offer = { price: '€30' };
    await press('Retry');
    expect(screen.getByText('€30 a year')).toBeOnTheScreen();
    expect(screen.queryByText(/Free for/)).toBeNull();
  });
});

test('Progress draws what was done, and a reset asks first', async () => {
  const app = await newLearner();
  playUnit(app, 0);
  await renderApp(app.services);
  await press('Progress');
  for (const text of ['1 day in a row', 'Patterns on their way: 2', '0 of 120'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByLabelText('1 of 10')).toBeOnTheScreen();
  for (const name of ['Back', 'Settings', 'Reset progress', 'Cancel']) await press(name);
  expect(stored(await reopen(app))).toEqual(stored(app));
  for (const name of ['Reset progress', 'Reset progress', 'Back', 'Words', 'Start the first unit']) await press(name);
  expect(stored(await reopen(app)).progress).toEqual({});
  expect(screen).toHavePathname('/unit/first-sentences');
});

test('the speech rate stays within its range, and is used', async () => {
  const { services } = await newLearner();
  await renderApp(services, '/settings');
  for (let taps = 0; taps < 7; taps++) await press('Slower');
  await press('Listen');
  expect(services.speech.spoken).toMatchObject([{ rate: 0.5 }]);
  await press('About');
  expect(screen.getByText(/No native speaker has reviewed it/)).toBeOnTheScreen();
});

test('a screen that throws gives a way back', async () => {
  const { services } = await newLearner();
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp(
    { ...services, packs: { ...testPacks(), load: async (code) => ({ ...readPack(code), notes: {} }) } },
    '/pattern/who-does-what',
  );
  logged.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await press('Back to the path');
  expect(screen.getByText('Sentence Building Power')).toBeOnTheScreen();
});

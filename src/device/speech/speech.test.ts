import { testLifecycle } from '../../../test/stand-ins/lifecycle';
import { createSpeech } from './speech';

const anna = { identifier: 'anna', name: 'Anna', language: 'de-DE' };
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function setUp() {
  const said = [];
  const engine = {
    voices: jest.fn(async () => [anna]),
    prepare: jest.fn(async () => {}),
    stop: jest.fn(async () => {}),
    speak: (utterance) => said.push(utterance),
  };
  const lifecycle = testLifecycle();
  return { engine, said, lifecycle, speech: createSpeech(engine, lifecycle) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a list that comes late counts as no voice, and then turns Listen on', async () => {
  const { engine, speech } = setUp();
  engine.voices.mockReturnValue(new Promise((resolve) => setTimeout(() => resolve([anna]), 9000)));
  const seen = [];
  speech.watchVoice('de-DE', (available) => seen.push(available));
  speech.watchVoice('de-DE', () => {});
  await pass(2000);
  expect(seen).toEqual([false]);
  await pass(7000);
  expect(seen).toEqual([false, true]);
  expect(engine.voices).toHaveBeenCalledTimes(1);
});

test('a failed list counts as no voice, and is asked for again on foreground', async () => {
  const { engine, speech, lifecycle } = setUp();
  engine.voices.mockRejectedValueOnce(new Error('engine did not start'));
  const seen = [];
  speech.watchVoice('de-DE', (available) => seen.push(available));
  await pass();
  lifecycle.foreground();
  await pass();
  expect(seen).toEqual([false, true]);
});

test('stops the queue, then speaks with the voice and rate', async () => {
  const { engine, speech, said } = setUp();
  const outcome = speech.speak('Hallo', 'de-DE', 0.75);
  await pass();
  expect(engine.stop).toHaveBeenCalledTimes(1);
  expect(said).toMatchObject([{ text: 'Hallo', voice: anna, rate: 0.75 }]);
  said[0].onDone();
  expect(await outcome).toBe('done');
});

test('says nothing without a voice of the language', async () => {
  const { speech, said } = setUp();
  expect(await speech.speak('Hola', 'es-ES', 1)).toBe('failed');
  expect(said).toEqual([]);
});

test('ignores the events of a replaced utterance', async () => {
  const { speech, said } = setUp();
  const first = speech.speak('eins', 'de', 1);
  await pass();
  const second = speech.speak('zwei', 'de', 1);
  await pass();
  said[0].onError();
  said[1].onDone();
  expect([await first, await second]).toEqual(['stopped', 'done']);
});

test('a stop before the list arrives keeps it silent', async () => {
  const { speech, said } = setUp();
  const outcome = speech.speak('eins', 'de', 1);
  speech.stop();
  await pass();
  expect([await outcome, said]).toEqual(['stopped', []]);
});

test.each([
  ['failed', false],
  ['done', true],
])('settles as %s when the engine goes quiet (started: %s)', async (expected, starts) => {
  const { speech, said } = setUp();
  const outcome = speech.speak('eins', 'de', 1);
  await pass();
  if (starts) said[0].onStart();
  await pass(10_000);
  expect(await outcome).toBe(expected);
});

import { AudioModule, createAudioPlayer, RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { microphone } from './device-microphone';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: jest.fn((cache, name) => ({ exists: true, list: () => [{ uri: `${cache}/${name}/take` }] })),
  File: jest.fn((uri) => ({ delete: () => mockCalls.push(['delete', uri]) })),
}));

let mockCalls, send;
const logged =
  (name) =>
  async (...args) =>
    void mockCalls.push([name, ...args]);
const addListener = (_event, listener) => (send = listener);

beforeEach(() => {
  jest.useFakeTimers();
  mockCalls = [];
  setAudioModeAsync.mockImplementation(logged('mode'));
  Object.assign(AudioModule, {
    AudioRecorder: jest.fn(() => ({
      addListener,
      removeAllListeners() {},
      prepareToRecordAsync: logged('prepare'),
      record: logged('record'),
      stop: logged('stop'),
      release: logged('release'),
    })),
  });
  createAudioPlayer.mockReturnValue({
    addListener,
    play: logged('play'),
    pause() {},
    remove() {},
    release: logged('release'),
  });
});
afterEach(() => jest.useRealTimers());

test('sets the whole mode, prepares with options, records, stops once and switches recording off', async () => {
  const take = await microphone.record();
  take.stop();
  take.stop();
  send({ isFinished: true, url: 'file:///take' });
  expect(await take.finished).toBe('file:///take');
  expect(mockCalls).toEqual([
    ['mode', { allowsRecording: true, playsInSilentMode: true }],
    ['prepare', RecordingPresets.HIGH_QUALITY],
    ['record', { forDuration: 15 }],
    ['stop'],
    ['release'],
    ['mode', { allowsRecording: false, playsInSilentMode: true }],
  ]);
});

test.each([
  ['reports an error in its event', () => send({ isFinished: true, hasError: true, url: 'file:///take' })],
  ['sends no event', () => jest.advanceTimersByTime(3000)],
])('a take fails, and frees the recorder, when the stop %s', async (_, afterStop) => {
  const take = await microphone.record();
  take.stop();
  afterStop();
  await expect(take.finished).rejects.toThrow();
  expect(mockCalls).toContainEqual(['release']);
});

test('a stopped player is released, so that it cannot resume by itself', async () => {
  const playback = microphone.play('file:///take');
  playback.stop();
  await playback.finished;
  expect(mockCalls).toEqual([['play'], ['release']]);
});

test("a sweep empties both platforms' folders", () => {
  microphone.removeAll();
  expect(mockCalls).toEqual([
    ['delete', 'cache/Audio/take'],
    ['delete', 'cache/ExpoAudio/take'],
  ]);
});

import { testLifecycle } from '../../../test/stand-ins/lifecycle';
import { testRecorder } from '../../../test/stand-ins/recorder';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
let app, recorder, microphone;

async function recordOnce(id = 's1') {
  await recorder.record(id);
  await recorder.stop();
}

const outcome = () => [recorder.state().status, microphone.files.size];

beforeEach(() => {
  jest.useFakeTimers();
  app = testLifecycle();
  recorder = testRecorder(app);
  microphone = recorder.microphone;
  microphone.files.add('left by a killed app');
  recorder.start();
});
afterEach(() => jest.useRealTimers());

test('launch sweeps old takes', () => {
  expect(outcome()).toEqual(['idle', 0]);
});

test('records and plays back', async () => {
  const seen = [];
  recorder.subscribe(({ status }) => seen.push(status));
  await recordOnce();
  await recorder.play();
  expect(seen).toEqual(['asking', 'recording', 'recorded', 'playing', 'recorded']);
  expect(microphone.played).toEqual([...microphone.files]);
  expect(recorder.state()).toBe(recorder.state());
});

test('stops by itself after 15 seconds', async () => {
  await recorder.record('s1');
  await pass(14_999);
  expect(recorder.state().status).toBe('recording');
  await pass(1);
  expect(recorder.state()).toEqual({ status: 'recorded', sentenceId: 's1' });
});

test('double taps make one take', async () => {
  await Promise.all([recorder.record('s1'), recorder.record('s1')]);
  await Promise.all([recorder.stop(), recorder.stop()]);
  expect([...microphone.files]).toEqual(['take-1']);
});

test('a new take deletes the one before, finished or not', async () => {
  await recordOnce();
  await recorder.record('s1');
  await recordOnce('s2');
  expect([...microphone.files]).toEqual(['take-3']);
});

test('a take is deleted after 24 hours', async () => {
  await recordOnce();
  await pass(86_400_000);
  expect(outcome()).toEqual(['idle', 0]);
});

test.each([
  ['finished', recordOnce],
  ['running', () => recorder.record('s1')],
])('the background deletes a %s take', async (_, begin) => {
  await begin();
  app.background();
  await pass();
  expect(outcome()).toEqual(['idle', 0]);
});

test('a return from a passing interruption keeps the take', async () => {
  await recordOnce();
  app.foreground();
  expect(outcome()).toEqual(['recorded', 1]);
});

test("Android's permission dialog delays the take and does not cancel it", async () => {
  microphone.allowed = false;
  microphone.requestPermission = async () => {
    app.background();
    return true;
  };
  void recorder.record('s1');
  await pass();
  expect(outcome()).toEqual(['asking', 0]);
  app.foreground();
  await pass();
  expect(outcome()).toEqual(['recording', 1]);
});

test('leaving while the microphone is being prepared records nothing', async () => {
  const { record } = microphone;
  microphone.record = () => {
    app.background();
    return record();
  };
  await recorder.record('s1');
  await pass();
  expect(outcome()).toEqual(['idle', 0]);
});

test('a denial stays until permission is given in the settings', async () => {
  microphone.allowed = false;
  await recorder.record('s1');
  app.background();
  app.foreground();
  await pass();
  expect(outcome()).toEqual(['denied', 0]);
  microphone.allowed = true;
  app.foreground();
  await pass();
  expect(outcome()).toEqual(['idle', 0]);
});

test.each(['start', 'stop'])('a failure at the %s is shown, and the next take works', async (step) => {
  microphone.failsAt = step;
  await recordOnce();
  expect(outcome()).toEqual(['failed', 0]);
  microphone.failsAt = undefined;
  await recordOnce();
  expect(outcome()).toEqual(['recorded', 1]);
});

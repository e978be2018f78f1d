import { RECORDING_LIMIT_SECONDS, type Recorder, type RecorderState } from '../../services/recorder';
import type { AppActivity } from '../app-activity';
import { createListeners } from '../listeners';
import type { Microphone, Running } from './microphone';

const LIMIT_MS = RECORDING_LIMIT_SECONDS * 1000;
const PLAYBACK_LIMIT_MS = LIMIT_MS + 3000;
const KEEP_MS = 24 * 60 * 60 * 1000;
const IDLE: RecorderState = { status: 'idle' };

/** One tap on Record. An event for a take that is no longer the current one changes nothing. */
interface Take {
  sentenceId: string;
  uri?: string;
  running?: Running<unknown>;
  expiry?: ReturnType<typeof setTimeout>;
}

export function createRecorder(microphone: Microphone, app: AppActivity): Recorder {
  const listeners = createListeners<RecorderState>();
  let state = IDLE;
  let current: Take | undefined;
  /** Settles once the microphone and the player are free again. */
  let quiet: Promise<unknown> = Promise.resolve();

  function publish(next: RecorderState): void {
    if (next === state) return;
    state = next;
    listeners.emit(state);
  }

  function enter(take: Take, status: RecorderState['status']): void {
    if (take === current) publish({ status, sentenceId: take.sentenceId });
  }

  function dropTake(): void {
    current?.running?.stop();
    clearTimeout(current?.expiry);
    if (current?.uri) microphone.remove(current.uri);
    current = undefined;
  }

  function discard(): void {
    dropTake();
    publish(IDLE);
  }

  async function untilActive(): Promise<void> {
    if (app.isActive()) return;
    await new Promise<void>((resolve) => {
      const stopListening = app.onForeground(() => {
        stopListening();
        resolve();
      });
    });
  }

  const isAllowed = (): Promise<boolean> => microphone.hasPermission().catch(() => false);

  async function runToEnd<T>(take: Take, running: Running<T>, status: 'recording' | 'playing'): Promise<T> {
    const timer = setTimeout(running.stop, status === 'recording' ? LIMIT_MS : PLAYBACK_LIMIT_MS);
    take.running = running;
    if (take === current) enter(take, status);
    else running.stop();
    try {
      return await running.finished;
    } finally {
      clearTimeout(timer);
      take.running = undefined;
    }
  }

  async function capture(take: Take, starting: Promise<Running<string>>): Promise<void> {
    try {
      const running = await starting;
      if (take === current && !app.isActive()) discard();
      const uri = await runToEnd(take, running, 'recording');
      if (take !== current) return microphone.remove(uri);
      take.uri = uri;
      take.expiry = setTimeout(discard, KEEP_MS);
      enter(take, 'recorded');
    } catch {
      microphone.removeAll();
      enter(take, 'failed');
    }
  }

  async function record(sentenceId: string): Promise<void> {
    const busy = state.status === 'asking' || state.status === 'recording';
    if (busy && state.sentenceId === sentenceId) return;
    dropTake();
    const take: Take = { sentenceId };
    current = take;
    enter(take, 'asking');
    try {
      if (!(await isAllowed()) && !(await microphone.requestPermission())) return enter(take, 'denied');
      await quiet;
      await untilActive();
      if (take !== current) return;
      const starting = microphone.record();
      quiet = capture(take, starting);
      await starting;
    } catch {
      enter(take, 'failed');
    }
  }

  async function playBack(take: Take, uri: string): Promise<void> {
    try {
      await runToEnd(take, microphone.play(uri), 'playing');
      enter(take, 'recorded');
    } catch {
      enter(take, 'failed');
    }
  }

  function onBackground(): void {
    // Android's permission dialog counts as the background, and so does a visit to the system's settings.
    if (state.status !== 'asking' && state.status !== 'denied') discard();
    microphone.removeAll();
  }

  async function onForeground(): Promise<void> {
    const seen = state;
    if (seen.status === 'idle') microphone.removeAll();
    if (seen.status === 'denied' && (await isAllowed()) && state === seen) discard();
  }

  return {
    state: () => state,
    subscribe: listeners.add,
    record,
    discard,
    openSettings: microphone.openSettings,

    async stop() {
      if (state.status === 'asking') return discard();
      current?.running?.stop();
      await quiet;
    },

    async play() {
      if (state.status !== 'recorded' || !current?.uri) return;
      quiet = playBack(current, current.uri);
      await quiet;
    },

    start() {
      // An app that was killed could not delete its takes.
      microphone.removeAll();
      const stops = [app.onBackground(onBackground), app.onForeground(() => void onForeground()), discard];
      return () => stops.forEach((stop) => stop());
    },
  };
}

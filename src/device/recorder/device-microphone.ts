import {
  AudioModule,
  createAudioPlayer,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
} from 'expo-audio';
import { Linking, Platform } from 'react-native';
import { RECORDING_LIMIT_SECONDS } from '../../services/recorder';
import { allowRecording } from '../audio-mode';
import type { Microphone, Running } from './microphone';
import { removeAllRecordings, removeRecording } from './recording-files';

/** The low preset is telephone-band on Android. */
const PRESET = RecordingPresets.HIGH_QUALITY;
const FINISH_EVENT_LIMIT_MS = 3000;

/** A take ends with an event, whoever stopped it: Android reports a failed stop there and nowhere else. */
function follow(recorder: AudioRecorder): Running<string> {
  let stop = (): void => {};
  let timer: ReturnType<typeof setTimeout> | undefined;
  const finished = new Promise<string>((resolve, reject) => {
    recorder.addListener('recordingStatusUpdate', ({ isFinished, hasError, error, url }) => {
      if (!isFinished && !hasError) return;
      stop = () => {};
      if (hasError || !url) reject(new Error(error ?? 'Nothing was recorded'));
      else resolve(url);
    });
    stop = () => {
      stop = () => {};
      timer = setTimeout(() => reject(new Error('The recorder did not finish')), FINISH_EVENT_LIMIT_MS);
      recorder.stop().catch(reject);
    };
  });
  return { finished: finished.finally(() => clearTimeout(timer)), stop: () => stop() };
}

async function record(): Promise<Running<string>> {
  // The constructor takes the platform's options flattened, as `useAudioRecorder` passes them.
  // eslint-disable-next-line import/namespace -- AudioModule is a native object, which the rule mistakes for a module.
  const recorder = new AudioModule.AudioRecorder({
    ...PRESET,
    ...(Platform.OS === 'ios' ? PRESET.ios : PRESET.android),
  });
  const release = async (): Promise<void> => {
    recorder.removeAllListeners('recordingStatusUpdate');
    recorder.release();
    await allowRecording(false).catch(() => {});
  };
  try {
    // The mode goes first, or iOS plays through the earpiece. Passing options makes iOS use a new file.
    await allowRecording(true);
    await recorder.prepareToRecordAsync(PRESET);
    const take = follow(recorder);
    recorder.record({ forDuration: RECORDING_LIMIT_SECONDS });
    return { stop: take.stop, finished: take.finished.finally(release) };
  } catch (error) {
    await release();
    throw error;
  }
}

function play(uri: string): Running<void> {
  const player = createAudioPlayer({ uri });
  let stop = (): void => {};
  const finished = new Promise<void>((resolve, reject) => {
    stop = resolve;
    player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
      if (error) reject(new Error(error));
      else if (didJustFinish) resolve();
    });
    player.play();
  }).finally(() => {
    // A player that is only paused starts again when the app returns to the screen.
    player.pause();
    player.remove();
    player.release();
  });
  return { finished, stop };
}

export const microphone: Microphone = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
  record,
  play,
  remove: removeRecording,
  removeAll: removeAllRecordings,
  openSettings: () => void Linking.openSettings().catch(() => {}),
};

import { setAudioModeAsync } from 'expo-audio';

let allowsRecording = false;

/** iOS resets every field that is left out, so both are always sent, and speaking never ends a recording. */
export function applyAudioMode(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, allowsRecording });
}

export function allowRecording(allowed: boolean): Promise<void> {
  allowsRecording = allowed;
  return applyAudioMode();
}

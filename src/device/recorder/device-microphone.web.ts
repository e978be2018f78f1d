import type { Microphone, Running } from './microphone';

const takes = new Set<string>();

const openStream = (): Promise<MediaStream> => navigator.mediaDevices.getUserMedia({ audio: true });
const closeStream = (stream: MediaStream): void => stream.getTracks().forEach((track) => track.stop());

/** In a browser expo-audio offers its recorder only as a React hook, so this uses the API beneath it. */
async function record(): Promise<Running<string>> {
  const stream = await openStream();
  let stop = (): void => {};
  const finished = new Promise<string>((resolve, reject) => {
    const recorder = new MediaRecorder(stream);
    recorder.onerror = () => reject(new Error('The recording failed'));
    recorder.ondataavailable = ({ data }) => {
      if (data.size === 0) return reject(new Error('Nothing was recorded'));
      const uri = URL.createObjectURL(data);
      takes.add(uri);
      resolve(uri);
    };
    stop = () => {
      if (recorder.state !== 'inactive') recorder.stop();
    };
    recorder.start();
  }).finally(() => closeStream(stream));
  return { finished, stop };
}

function play(uri: string): Running<void> {
  const audio = new Audio(uri);
  let stop = (): void => {};
  const finished = new Promise<void>((resolve, reject) => {
    stop = resolve;
    audio.onended = () => resolve();
    audio.onerror = () => reject(new Error('The playback failed'));
    audio.play().catch(reject);
  }).finally(() => {
    audio.removeAttribute('src');
    audio.load();
  });
  return { finished, stop };
}

function remove(uri: string): void {
  if (takes.delete(uri)) URL.revokeObjectURL(uri);
}

export const microphone: Microphone = {
  async requestPermission() {
    try {
      closeStream(await openStream());
      return true;
    } catch {
      return false;
    }
  },
  hasPermission: async () => (await navigator.permissions.query({ name: 'microphone' })).state === 'granted',
  record,
  play,
  remove,
  removeAll: () => takes.forEach(remove),
  openSettings: undefined,
};

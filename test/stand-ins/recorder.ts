import type { AppActivity } from '../../src/device/app-activity';
import type { Microphone } from '../../src/device/recorder/microphone';
import { createRecorder } from '../../src/device/recorder/recorder';
import type { Recorder } from '../../src/services/recorder';

interface TestMicrophone extends Microphone {
  allowed: boolean;
  failsAt?: 'start' | 'stop';
  files: Set<string>;
  played: string[];
  settingsOpened: number;
}

function testMicrophone(): TestMicrophone {
  let takes = 0;
  const microphone: TestMicrophone = {
    allowed: true,
    files: new Set(),
    played: [],
    settingsOpened: 0,
    requestPermission: async () => microphone.allowed,
    hasPermission: async () => microphone.allowed,
    async record() {
      if (microphone.failsAt === 'start') throw new Error('The microphone is busy');
      const uri = `take-${++takes}`;
      microphone.files.add(uri);
      let stop = (): void => {};
      const finished = new Promise<void>((resolve) => (stop = resolve)).then(() => {
        // A real recorder writes its file out after it is told to stop.
        microphone.files.add(uri);
        if (microphone.failsAt === 'stop') throw new Error('The recording failed');
        return uri;
      });
      return { finished, stop };
    },
    play(uri) {
      microphone.played.push(uri);
      return { finished: Promise.resolve(), stop() {} };
    },
    remove: (uri) => void microphone.files.delete(uri),
    removeAll: () => microphone.files.clear(),
    openSettings: () => void microphone.settingsOpened++,
  };
  return microphone;
}

/** The app's own state machine, on a stand-in microphone. */
export function testRecorder(app: AppActivity): Recorder & { microphone: TestMicrophone } {
  const microphone = testMicrophone();
  return { ...createRecorder(microphone, app), microphone };
}

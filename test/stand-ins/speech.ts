import { createListeners } from '../../src/device/listeners';
import type { Speech, SpeechOutcome } from '../../src/services/speech';

interface TestSpeech extends Speech {
  spoken: { text: string; tag: string; rate: number }[];
  outcome: SpeechOutcome;
  setVoice(available: boolean): void;
}

export function testSpeech(hasVoice = true): TestSpeech {
  const watchers = createListeners<boolean>();
  const speech: TestSpeech = {
    spoken: [],
    outcome: 'done',
    setVoice(available) {
      hasVoice = available;
      watchers.emit(available);
    },
    watchVoice(_tag, listener) {
      listener(hasVoice);
      return watchers.add(listener);
    },
    async speak(text, tag, rate) {
      if (!hasVoice) return 'failed';
      speech.spoken.push({ text, tag, rate });
      return speech.outcome;
    },
    stop() {},
  };
  return speech;
}

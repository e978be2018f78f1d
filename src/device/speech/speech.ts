import type { Lifecycle } from '../../services/lifecycle';
import type { Speech, SpeechOutcome } from '../../services/speech';
import { chooseVoice } from './choose-voice';
import type { SpeechEngine, Voice } from './engine';
import { createVoiceList } from './voice-list';

/** A voice that is listed but not installed sends no event at all. */
const START_LIMIT_MS = 6000;

function longestDurationMs(text: string, rate: number): number {
  return 5000 + (text.length * 400) / rate;
}

export function createSpeech(engine: SpeechEngine, lifecycle: Lifecycle): Speech {
  const voiceList = createVoiceList(engine);
  let settleCurrent: ((outcome: SpeechOutcome) => void) | undefined;

  const silence = (): Promise<void> => engine.stop().catch(() => {});

  function speak(text: string, tag: string, rate: number): Promise<SpeechOutcome> {
    settleCurrent?.('stopped');
    return new Promise((resolve) => {
      let timer = setTimeout(() => settle('failed'), START_LIMIT_MS);
      const isCurrent = (): boolean => settleCurrent === settle;

      function settle(outcome: SpeechOutcome): void {
        if (!isCurrent()) return;
        settleCurrent = undefined;
        clearTimeout(timer);
        if (outcome === 'failed') void silence();
        resolve(outcome);
      }

      async function utter(): Promise<void> {
        const [voices] = await Promise.all([voiceList.refresh(), silence(), engine.prepare().catch(() => {})]);
        if (!isCurrent()) return;
        const voice = chooseVoice(voices, tag);
        if (!voice) return settle('failed');
        engine.speak({
          text,
          voice,
          rate,
          onStart() {
            if (!isCurrent()) return;
            clearTimeout(timer);
            timer = setTimeout(() => settle('done'), longestDurationMs(text, rate));
          },
          onDone: () => settle('done'),
          onStopped: () => settle('stopped'),
          onError: () => settle('failed'),
        });
      }

      settleCurrent = settle;
      utter().catch(() => settle('failed'));
    });
  }

  return {
    speak,

    stop() {
      settleCurrent?.('stopped');
      void silence();
    },

    watchVoice(tag, listener) {
      let reported: boolean | undefined;
      const report = (voices: Voice[]): void => {
        const available = chooseVoice(voices, tag) !== undefined;
        if (available === reported) return;
        reported = available;
        listener(available);
      };
      // The learner may come back from installing a voice.
      const stops = [voiceList.subscribe(report), lifecycle.onForeground(() => void voiceList.refresh())];
      const known = voiceList.known();
      if (known) report(known);
      void voiceList.refresh();
      return () => stops.forEach((stop) => stop());
    },
  };
}

import { createListeners } from '../listeners';
import { withTimeLimit } from '../time-limit';
import type { SpeechEngine, Voice } from './engine';

const ANSWER_LIMIT_MS = 2000;

interface VoiceList {
  known(): Voice[] | undefined;
  refresh(): Promise<Voice[]>;
  subscribe(listener: (voices: Voice[]) => void): () => void;
}

export function createVoiceList(engine: SpeechEngine): VoiceList {
  const listeners = createListeners<Voice[]>();
  let known: Voice[] | undefined;
  let request: Promise<Voice[]> | undefined;

  function publish(voices: Voice[]): Voice[] {
    known = voices;
    listeners.emit(voices);
    return voices;
  }

  return {
    known: () => known,
    subscribe: listeners.add,
    refresh() {
      // Callers share a request, since on the web a second one strands the first. A late answer is still published.
      request ??= withTimeLimit(engine.voices().then(publish), ANSWER_LIMIT_MS)
        .catch(() => publish([]))
        .finally(() => (request = undefined));
      return request;
    },
  };
}

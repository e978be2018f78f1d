import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import type { SpeechOutcome } from '../services/speech';
import { useApp } from './hooks';

const SLOW = 0.6;

export type Speak = (text: string, pace?: 'slow') => Promise<SpeechOutcome>;

export const VoiceContext = createContext<Speak | undefined>(undefined);

/** Speaks the target language. Undefined while the device has no voice for it. */
export function useVoice(): Speak | undefined {
  return useContext(VoiceContext);
}

export function useVoiceFor(tag: string | undefined): Speak | undefined {
  const { services, store } = useApp();
  const { speech } = services;
  const [voiced, setVoiced] = useState<string>();
  useEffect(
    () => (tag ? speech.watchVoice(tag, (available) => setVoiced(available ? tag : undefined)) : undefined),
    [speech, tag],
  );
  const speak = useCallback<Speak>(
    (text, pace) => speech.speak(text, tag!, store.getState().learner.settings.speechRate * (pace ? SLOW : 1)),
    [speech, store, tag],
  );
  return tag && voiced === tag ? speak : undefined;
}

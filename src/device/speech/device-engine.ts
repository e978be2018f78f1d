import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';
import { applyAudioMode } from '../audio-mode';
import { subtags } from '../language-tag';
import type { SpeechEngine } from './engine';

export const speechEngine: SpeechEngine = {
  voices: getAvailableVoicesAsync,
  prepare: applyAudioMode,
  speak({ text, voice, ...options }) {
    // Android takes the whole string for a language code, so a region would spoil it.
    const language = Platform.OS === 'android' ? subtags(voice.language)[0] : voice.language;
    speak(text, { ...options, language, voice: voice.identifier });
  },
  stop,
};

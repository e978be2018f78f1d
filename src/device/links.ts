import Constants from 'expo-constants';
import { Linking } from 'react-native';
import type { Links } from '../services/links';

export function createLinks(): Links {
  const config = Constants.expoConfig;
  return {
    privacy: config?.extra?.privacyUrl || undefined,
    terms: config?.extra?.termsUrl || undefined,
    version: config?.version ?? '',
    // A device with its browser switched off rejects, and the app has nothing else to open.
    open: (url) => void Linking.openURL(url).catch(() => {}),
  };
}

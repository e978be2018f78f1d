import { getLocales } from 'react-native-localize';
import type { Locale } from '../services/locale';
import { languageCode } from './language-tag';

export const locale: Locale = {
  // On the web the library mistakes a script for a country, so only the language is trusted.
  languageCodes: () => [...new Set(getLocales().map((entry) => languageCode(entry.languageCode)))],
};

import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet, type TextStyle } from 'react-native';
import type { TextLanguage } from '../i18n/interface';

const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

const faces = StyleSheet.create({
  own: { fontFamily: `Nunito_500Medium${FALLBACK}` },
  ownBold: { fontFamily: `Nunito_700Bold${FALLBACK}` },
  system: { fontWeight: '400' },
  systemBold: { fontWeight: '700' },
});

const ARABIC = '"Noto Sans Arabic", system-ui, sans-serif';

/** Unless a font is named, iOS picks Han shapes by the device's languages, and a browser may mix two Arabic fonts. */
const NAMED_FONTS: Record<string, string> = Platform.select<Record<string, string>>({
  ios: { ja: 'Hiragino Sans', zh: 'PingFang SC' },
  web: { ar: ARABIC, fa: ARABIC, ur: ARABIC },
  default: {},
});

/** Nunito has Latin and Cyrillic. Other scripts are set wholly in the system's font, so that no word mixes two. */
export function faceOf({ nativeName, tag }: TextLanguage, bold: boolean): TextStyle {
  if (/^[\p{Script=Latin}\p{Script=Cyrillic}]/u.test(nativeName)) return bold ? faces.ownBold : faces.own;
  const face = bold ? faces.systemBold : faces.system;
  const fontFamily = NAMED_FONTS[tag.slice(0, 2)];
  return fontFamily ? { ...face, fontFamily } : face;
}

/** A browser swaps the font in when it arrives. A phone must have it before drawing. */
export function useFontsReady(): boolean {
  const [ready, setReady] = useState(Platform.OS === 'web');
  useEffect(() => {
    void Promise.allSettled([loadAsync({ Nunito_500Medium, Nunito_700Bold })]).then(() => setReady(true));
  }, []);
  return ready;
}

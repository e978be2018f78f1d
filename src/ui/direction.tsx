import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import type { TextLanguage } from '../i18n/interface';

interface Props extends ViewProps {
  language: TextLanguage;
}

/** Lays its children out in a language's direction, at once and whatever the device's own is. */
export function Direction({ language, style, ...rest }: Props): ReactElement {
  const direction = language.rtl ? 'rtl' : 'ltr';
  if (Platform.OS === 'web') return <View {...{ dir: direction }} style={style} {...rest} />;
  return <View style={[style, { direction }]} {...rest} />;
}

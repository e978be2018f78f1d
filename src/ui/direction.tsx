import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import type { TextLanguage } from '../i18n/interface';

export interface DirectionProps extends ViewProps {
  language: TextLanguage;
}

/** Lays its children out in a language's direction, at once and whatever the device's own is. */
export function Direction({ language, style, ...rest }: DirectionProps): ReactElement {
  return <View style={[style, { direction: language.rtl ? 'rtl' : 'ltr' }]} {...rest} />;
}

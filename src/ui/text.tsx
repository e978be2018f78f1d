import type { ReactElement, Ref } from 'react';
import { Text as NativeText, Platform, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { type TextLanguage, useInterfaceLanguage } from '../i18n/interface';
import { faceOf } from './fonts';
import { TEXT_SIZES, type TextSize } from './text-sizes';
import { useTheme } from './theme';

// No line height is set: on Android one would clip Thai, Indic and Arabic letters.
const sizes = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TEXT_SIZES).map(([size, fontSize]) => [size, { fontSize, maxWidth: '100%' as const }]),
  ),
);

const styles = StyleSheet.create({
  // On a phone "left" means the side on which the layout starts.
  start: { textAlign: Platform.OS === 'web' ? undefined : 'left' },
  centred: { textAlign: 'center' },
});

/** A browser would break a Korean line in the middle of a word. */
const WHOLE_WORDS = { wordBreak: 'keep-all' } as TextStyle;

export interface Props extends TextProps {
  size?: TextSize;
  bold?: boolean;
  quiet?: boolean;
  centred?: boolean;
  color?: string;
  /** The interface's language, unless given. */
  language?: TextLanguage;
  ref?: Ref<NativeText>;
}

export function Text({
  size = 'body',
  bold = false,
  quiet,
  centred,
  color,
  language,
  style,
  children,
  ...rest
}: Props): ReactElement {
  const theme = useTheme();
  const spoken = useInterfaceLanguage();
  const { tag, rtl } = language ?? spoken;
  const web = Platform.OS === 'web';
  return (
    <NativeText
      {...(web
        ? { lang: tag === spoken.tag ? undefined : tag, dir: rtl ? 'rtl' : 'ltr' }
        : { accessibilityLanguage: tag })}
      style={[
        sizes[size],
        web && tag.startsWith('ko') && WHOLE_WORDS,
        faceOf(language ?? spoken, bold),
        centred ? styles.centred : styles.start,
        { color: color ?? (quiet ? theme.quiet : theme.text) },
        style,
      ]}
      {...rest}
    >
      {/* A phone takes a paragraph's direction from its first letter, which may be a foreign one. */}
      {rtl && !web ? '\u200f' : null}
      {children}
    </NativeText>
  );
}

import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useInterfaceLanguage } from '../i18n/interface';
import { Direction } from './direction';
import { layout } from './layout';
import { COLUMN, GUTTER, type Tint, useTheme } from './theme';

const styles = StyleSheet.create({
  body: { ...COLUMN, flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER },
  scroller: { flex: 1, minHeight: 110 },
  shelf: { flexGrow: 0 },
  shelved: { ...COLUMN, paddingHorizontal: GUTTER, paddingVertical: 6 },
  footer: {
    ...COLUMN,
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingTop: 10,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
});

/** The page: its background, the interface's direction, and room for the status bar and the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { page, gradient } = useTheme();
  const language = useInterfaceLanguage();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Direction
      language={language}

      role="main"
      style={[layout.fill, { backgroundColor: page }]}
    >
      {gradient && (
        <LinearGradient
          colors={gradient}
          start={{ x: 0.2, y: 0 }}
          end={{ x: 0.8, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.fill, { paddingTop: top, paddingHorizontal: Math.max(left, right) }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Direction>
  );
}

/** With `followsEnd`, what is added at the bottom is scrolled into view. */
export function Body({ children, followsEnd }: { children: ReactNode; followsEnd?: boolean }): ReactElement {
  const ref = useRef<ScrollView>(null);
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      ref={ref}
      onContentSizeChange={() => followsEnd && ref.current?.scrollToEnd({ animated: false })}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.body, { paddingBottom: GUTTER + bottom }]}
    >
      {children}
    </ScrollView>
  );
}

/** Stays in view above or below the body, and scrolls by itself where it would take more than its share of the screen. */
export function Shelf({ share, children }: { share: `${number}%`; children: ReactNode }): ReactElement {
  return (
    <ScrollView tabIndex={0} style={[styles.shelf, { maxHeight: share }]} contentContainerStyle={styles.shelved}>
      {children}
    </ScrollView>
  );
}

/** Stays under the thumb, with the screen's main button. */
export function Footer({ tint, children }: { tint?: Tint; children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: GUTTER + bottom, backgroundColor: tint?.fill }]}>{children}</View>
  );
}

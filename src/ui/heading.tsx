import type { ReactElement } from 'react';
import { type Text as NativeText, StyleSheet } from 'react-native';
import { useFocusOnMount } from './focus';
import { type Props, Text } from './text';

const styles = StyleSheet.create({ unmarked: { outlineWidth: 0, outlineStyle: 'solid' }, section: { marginTop: 8 } });

/** Names what has just appeared, and takes the focus there for the keyboard and screen readers. */
export function Heading({ style, ...rest }: Props): ReactElement {
  return (
    <Text
      ref={useFocusOnMount<NativeText>()}
      role="heading"
      {...{ tabIndex: -1 }}
      style={[styles.unmarked, style]}
      {...rest}
    />
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} size="small" bold quiet style={styles.section}>
      {children}
    </Text>
  );
}

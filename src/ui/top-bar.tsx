import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLUMN } from './theme';

const styles = StyleSheet.create({
  bar: { ...COLUMN, flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingHorizontal: 4 },
});

export function TopBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

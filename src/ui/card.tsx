import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './text';
import { type Tint, useTheme } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const styles = StyleSheet.create({
  card: { borderRadius: 18, borderWidth: 1, padding: 15, gap: 10 },
  chosen: { borderWidth: 2, padding: 14 },
  chip: { borderRadius: 9, paddingHorizontal: 8, paddingVertical: 3, maxWidth: '100%' },
});

function useCardStyle(chosen: boolean | undefined): ViewProps['style'] {
  const { card, line, accent } = useTheme();
  return [styles.card, chosen && styles.chosen, { backgroundColor: card, borderColor: chosen ? accent : line }];
}

export function Card({ chosen, style, ...rest }: ViewProps & { chosen?: boolean }): ReactElement {
  return <View style={[useCardStyle(chosen), style]} {...rest} />;
}

export function CardButton({ chosen, style, ...rest }: TouchableProps & { chosen?: boolean }): ReactElement {
  return <Touchable style={[useCardStyle(chosen), style]} {...rest} />;
}

export function Chip({ label, tint }: { label: string; tint: Tint }): ReactElement {
  return (
    <View style={[styles.chip, { backgroundColor: tint.fill }]}>
      <Text size="small" bold color={tint.text}>
        {label}
      </Text>
    </View>
  );
}

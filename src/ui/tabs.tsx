import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from './layout';
import { Text } from './text';
import { TARGET, useTheme } from './theme';
import { Touchable } from './touchable';

interface Props<T> {
  options: readonly T[];
  chosen: T;
  labelOf?: (option: T) => string;
  onChoose: (option: T) => void;
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 16, borderWidth: 1 },
  tab: { flexGrow: 1, minHeight: TARGET, borderRadius: 15, borderWidth: 3, paddingHorizontal: 6 },
});

export function Tabs<T extends string>({ options, chosen, labelOf = String, onChoose }: Props<T>): ReactElement {
  const { card, line, text, quiet } = useTheme();
  return (
    <View role="tablist" style={[styles.tabs, { backgroundColor: card, borderColor: line }]}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === chosen}
          onPress={() => onChoose(option)}
          style={[styles.tab, layout.centre, { borderColor: card, backgroundColor: option === chosen ? text : card }]}
        >
          <Text bold color={option === chosen ? card : quiet}>
            {labelOf(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

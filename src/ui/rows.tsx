import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './card';
import { Icon } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { Touchable } from './touchable';

const styles = StyleSheet.create({
  group: { paddingVertical: 4, gap: 0 },
  row: { minHeight: 52, paddingVertical: 6 },
  track: { width: 48, height: 28, borderRadius: 14, padding: 3 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
  radio: { width: 22, height: 22, borderRadius: 11 },
});

export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return <Card style={styles.group}>{children}</Card>;
}

export function ActionRow({
  label,
  icon,
  value,
  onPress,
}: {
  label: string;
  icon: LucideIcon;
  value?: string;
  onPress: () => void;
}): ReactElement {
  const { accent, quiet } = useTheme();
  return (
    <Touchable onPress={onPress} style={[layout.row, styles.row]}>
      <Icon of={icon} color={accent} />
      <Text style={layout.fill}>{label}</Text>
      {value !== undefined && <Text quiet>{value}</Text>}
      <Icon of={ChevronRight} size={18} color={quiet} mirrors />
    </Touchable>
  );
}

/** The whole row is the switch, so that it is large enough for a thumb. */
export function SwitchRow({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactElement {
  const { accent, quiet, card } = useTheme();
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)} style={[layout.row, styles.row]}>
      <Text style={layout.fill}>{label}</Text>
      <View
        style={[
          styles.track,
          { backgroundColor: value ? accent : quiet, alignItems: value ? 'flex-end' : 'flex-start' },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: card }]} />
      </View>
    </Touchable>
  );
}

export function ChoiceRow({
  chosen,
  onPress,
  children,
}: {
  chosen: boolean;
  onPress: () => void;
  children: ReactNode;
}): ReactElement {
  const { accent, quiet } = useTheme();
  return (
    <Touchable role="radio" aria-checked={chosen} onPress={onPress} style={[layout.row, styles.row]}>
      <View style={[layout.fill, layout.wrap]}>{children}</View>
      <View style={[styles.radio, { borderWidth: chosen ? 7 : 1.5, borderColor: chosen ? accent : quiet }]} />
    </Touchable>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInterfaceLanguage } from '../i18n/interface';
import { layout } from './layout';
import { type Tint, useTheme } from './theme';

interface Props {
  of: LucideIcon;
  size?: number;
  color?: string;
  /** Points along the reading direction. */
  mirrors?: boolean;
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });

export const Icon = memo(function Icon({ of: Drawing, size = 22, color, mirrors }: Props): ReactElement {
  const { text } = useTheme();
  const { rtl } = useInterfaceLanguage();
  return (
    <View aria-hidden style={mirrors && rtl && styles.mirrored}>
      <Drawing size={size} color={color ?? text} />
    </View>
  );
});

/** An icon on a disc. */
export function Badge({ of, tint, size = 42 }: { of: LucideIcon; tint: Tint; size?: number }): ReactElement {
  return (
    <View style={[layout.centre, { width: size, height: size, borderRadius: size / 2, backgroundColor: tint.fill }]}>
      <Icon of={of} size={size / 2} color={tint.text} />
    </View>
  );
}

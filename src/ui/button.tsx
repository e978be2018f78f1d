import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { TARGET, useTheme } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Pick<TouchableProps, 'disabled' | 'ref' | 'testID'> {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Props {
  kind?: 'main' | 'plain' | 'text';
  icon?: LucideIcon;
  /** Its share of the spare width in a row of buttons. */
  grow?: number;
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 16,
    borderWidth: 1,
  },
  icon: { width: TARGET, height: TARGET, borderRadius: TARGET / 2 },
  disabled: { opacity: 0.4 },
});

export function Button({ label, kind = 'main', icon, grow, ...rest }: ButtonProps): ReactElement {
  const theme = useTheme();
  const { fill, text, line } = {
    main: { ...theme.main, line: theme.main.fill },
    plain: { fill: theme.card, text: theme.text, line: theme.line },
    text: { fill: 'transparent', text: theme.accent, line: 'transparent' },
  }[kind];
  return (
    <Touchable
      style={[
        styles.button,
        layout.centre,
        { backgroundColor: fill, borderColor: line, flexGrow: grow },
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    >
      {icon && <Icon of={icon} color={text} size={20} />}
      <Text bold centred color={text} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Props {
  icon: LucideIcon;
  color?: string;
  /** Points along the reading direction. */
  mirrors?: boolean;
}

export function IconButton({ label, icon, color, mirrors, ...rest }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.icon, layout.centre, rest.disabled && styles.disabled]} {...rest}>
      <Icon of={icon} color={color} mirrors={mirrors} />
    </Touchable>
  );
}

import type { ReactElement, ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type View, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'onLongPress'> {
  onPress?: () => void;
  /** A long press, which is also the right mouse button, the menu key and a screen reader's action. */
  onHold?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

const HOLD_ACTIONS = [{ name: 'longpress' }];

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, holdable: { userSelect: 'none' } });

export function Touchable({ style, onHold, onPress, role = 'button', ...rest }: TouchableProps): ReactElement {
  const holding = onHold && {
    onLongPress: onHold,
    accessibilityActions: HOLD_ACTIONS,
    onAccessibilityAction: onHold,
    onContextMenu: (event: { preventDefault(): void }): void => {
      event.preventDefault();
      onHold();
    },
  };
  // In a browser, only a button answers to the space bar by itself.
  const spaceBar = role !== 'button' && {
    onKeyDown: (event: { key: string; preventDefault(): void }): void => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, onHold && (styles.holdable as ViewStyle), pressed && styles.pressed]}
      {...holding}
      {...(spaceBar as object)}
      {...rest}
    />
  );
}

import { MotiView } from 'moti';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from './reduced-motion';

interface Props {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const REVEAL_STEP_MS = 55;
const SHAKE = { translateX: [-8, 8, -5, 5, 0] };
const HOME = { translateX: 0, translateY: 0 };

/** Appears in its turn. */
export function Reveal({ turn, ...rest }: Props & { turn: number }): ReactElement {
  if (useReducedMotion()) return <View {...rest} />;
  return (
    <MotiView
      from={{ opacity: 0, translateY: 8 }}
      animate={{ opacity: 1, translateY: 0 }}
      transition={{ type: 'timing', duration: 200, delay: turn * REVEAL_STEP_MS }}
      {...rest}
    />
  );
}

/** Shakes once, as it appears. */
export function Shake(props: Props): ReactElement {
  if (useReducedMotion()) return <View {...props} />;
  return <MotiView from={HOME} animate={SHAKE} transition={{ type: 'timing', duration: 55 }} {...props} />;
}

/** Flies to its place from this far away. */
export function Flight({ x, y, ...rest }: Props & { x: number; y: number }): ReactElement {
  if (useReducedMotion()) return <View {...rest} />;
  return (
    <MotiView
      from={{ translateX: x, translateY: y }}
      animate={HOME}
      transition={{ type: 'timing', duration: 140 }}
      {...rest}
    />
  );
}

/** Flies this far from its place, and fades. */
export function Spark({ x, y, ...rest }: Props & { x: number; y: number }): ReactElement | null {
  if (useReducedMotion()) return null;
  return (
    <MotiView
      from={{ ...HOME, opacity: 1, rotate: '0deg' }}
      animate={{ translateX: x, translateY: y, opacity: 0, rotate: `${x * 2}deg` }}
      transition={{ type: 'timing', duration: 1100 }}
      {...rest}
    />
  );
}

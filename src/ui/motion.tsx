import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { type Animator, useAnimator } from './animator';

interface Props {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface Offset {
  x: number;
  y: number;
}

interface MoveProps extends Props, Pick<ComponentProps<Animator['MotiView']>, 'from' | 'animate'> {
  duration: number;
  delay?: number;
}

const REVEAL_STEP_MS = 55;
const SHAKE = { translateX: [-8, 8, -5, 5, 0] };
export const FLIGHT_MS = 160;
export const HOME = { translateX: 0, translateY: 0 };

export function Move({ from, animate, duration, delay, ...rest }: MoveProps): ReactElement {
  const animator = useAnimator();
  if (!animator) return <View {...rest} />;
  return <animator.MotiView from={from} animate={animate} transition={{ type: 'timing', duration, delay }} {...rest} />;
}

/** Appears in its turn. */
export function Reveal({ turn, ...rest }: Props & { turn: number }): ReactElement {
  return (
    <Move
      from={{ opacity: 0, translateY: 8 }}
      animate={{ opacity: 1, translateY: 0 }}
      duration={200}
      delay={turn * REVEAL_STEP_MS}
      {...rest}
    />
  );
}

/** Shakes once, as it appears. */
export function Shake(props: Props): ReactElement {
  return <Move from={HOME} animate={SHAKE} duration={55} {...props} />;
}

/** Flies this far from its place, and fades. */
export function Spark({ x, y, ...rest }: Props & Offset): ReactElement | null {
  const away = { translateX: x, translateY: y, opacity: 0, rotate: `${x * 2}deg` };
  return useAnimator() ? (
    <Move from={{ ...HOME, opacity: 1, rotate: '0deg' }} animate={away} duration={1100} {...rest} />
  ) : null;
}

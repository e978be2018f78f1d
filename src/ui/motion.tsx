import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Platform, type StyleProp, View, type ViewStyle } from 'react-native';
import { type Animator, useAnimator } from './animator';

interface Props {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

interface Offset {
  x: number;
  y: number;
}

interface MoveProps extends Props, Pick<ComponentProps<Animator['MotiView']>, 'from' | 'animate'> {
  duration: number;
  delay?: number;
}

const REVEAL_STEP_MS = 55;
const SHAKE = { translateX: [-8, 8, -5, 5, 0] };
/** Lets a browser move a tile without painting the page again in every frame. */
const OWN_LAYER = Platform.select({ web: { willChange: 'transform' } }) as ViewStyle;
const HOME = { translateX: 0, translateY: 0 };

function Move({ from, animate, duration, delay, ...rest }: MoveProps): ReactElement {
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

/** Flies to its place from this far away. */
export function Flight({ x, y, style, ...rest }: Props & Offset): ReactElement {
  return (
    <Move from={{ translateX: x, translateY: y }} animate={HOME} duration={130} style={[style, OWN_LAYER]} {...rest} />
  );
}

/** Flies this far from its place, and fades. */
export function Spark({ x, y, ...rest }: Props & Offset): ReactElement | null {
  const away = { translateX: x, translateY: y, opacity: 0, rotate: `${x * 2}deg` };
  return useAnimator() ? (
    <Move from={{ ...HOME, opacity: 1, rotate: '0deg' }} animate={away} duration={1100} {...rest} />
  ) : null;
}

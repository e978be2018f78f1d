import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { useAnimator } from './animator';
import type { FlightProps } from './flight';
import { layout } from './layout';
import { FLIGHT_MS } from './motion';

/** In a browser Moti draws each frame on the main thread, where the next tap waits. The browser's own animation does not. */
export function Flight({ ref, unseen, children }: FlightProps): ReactNode {
  const view = useRef<View & HTMLElement>(null);
  const moves = useAnimator() !== undefined;
  useImperativeHandle(ref, () => ({
    flyFrom({ x, y }) {
      if (moves)
        view.current?.animate(
          { transform: [`translate(${x}px, ${y}px)`, 'none'] },
          { duration: FLIGHT_MS, easing: 'ease-out' },
        );
    },
  }));
  return (
    <View ref={view} style={[layout.grow, layout.untouchable, unseen && layout.unseen]}>
      {children}
    </View>
  );
}

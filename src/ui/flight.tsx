import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { layout } from './layout';
import { FLIGHT_MS, HOME, Move, type Offset } from './motion';

export interface Flier {
  /** Flies to its place from this far away. */
  flyFrom(offset: Offset): void;
}

export interface FlightProps {
  ref: Ref<Flier>;
  children: ReactElement;
}

export function Flight({ ref, children }: FlightProps): ReactNode {
  const [from, flyFrom] = useState<Offset>();
  useImperativeHandle(ref, () => ({ flyFrom }), []);
  if (!from) return children;
  return (
    <Move
      from={{ translateX: from.x, translateY: from.y }}
      animate={HOME}
      duration={FLIGHT_MS}
      style={[layout.grow, layout.untouchable]}
    >
      {children}
    </Move>
  );
}

import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { layout } from './layout';
import { FLIGHT_MS, HOME, Move, type Offset } from './motion';

export interface Flier {
  /** Flies to its place from this far away. */
  flyFrom(offset: Offset): void;
}

export interface FlightProps {
  ref: Ref<Flier>;
  unseen?: boolean;
  children: ReactElement;
}

export function Flight({ ref, unseen, children }: FlightProps): ReactNode {
  const [from, flyFrom] = useState<Offset>();
  useImperativeHandle(ref, () => ({ flyFrom }), []);
  if (unseen || !from) return <View style={[layout.grow, unseen && layout.unseen]}>{children}</View>;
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

import type { ReactElement, ReactNode } from 'react';
import { layout } from '../../ui/layout';
import { Touchable } from '../../ui/touchable';
import { type Glossed, useLookUp } from './look-up';

interface Props {
  word?: Glossed;
  /** What a tap on the text around it does. */
  onPress?: () => void;
  spaceAfter?: number;
  children: ReactNode;
}

/** A word in running text, which a long press looks up. It is no stop for the keyboard or a screen reader. */
export function Word({ word, onPress, spaceAfter, children }: Props): ReactElement {
  const lookUp = useLookUp();
  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      onHold={word && (() => lookUp(word))}
      style={[layout.within, { marginEnd: spaceAfter }]}
    >
      {children}
    </Touchable>
  );
}

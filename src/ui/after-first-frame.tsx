import { type ReactNode, useDeferredValue } from 'react';

/** Draws its children just after the first frame: for what is below the fold, or slow and not the point of the screen. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}

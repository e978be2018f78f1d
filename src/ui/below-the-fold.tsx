import { type ReactNode, useDeferredValue } from 'react';

/** Draws its children just after the first frame, so that what can be seen at once comes sooner. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}

import { useCallback, useEffect, useRef, useState } from 'react';

export type Change<S> = (rule: (state: S) => S) => void;

/**
 * State that taps change by pure rules. Each rule sees the result of the one before, even between two frames, and
 * `onChange` runs once for each change, so that it can save.
 */
export function useMachine<S>(start: () => S, onChange?: (before: S, after: S) => void): [S, Change<S>] {
  const [state, setState] = useState(start);
  const latest = useRef({ state, onChange });
  useEffect(() => {
    latest.current.onChange = onChange;
  });
  const change = useCallback<Change<S>>((rule) => {
    const before = latest.current.state;
    const after = rule(before);
    if (after === before) return;
    latest.current.state = after;
    setState(after);
    latest.current.onChange?.(before, after);
  }, []);
  return [state, change];
}

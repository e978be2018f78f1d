import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { App, AppState } from '../../state/app';
import { useApp } from '../../state/hooks';

const MINUTE = 60_000;

type Facts = Pick<AppState, 'progress' | 'journal' | 'entitlement'>;

export interface Standing extends Facts {
  now: number;
}

function factsOf({ store }: App): Facts {
  const { progress, journal, entitlement } = store.getState();
  return { progress, journal, entitlement };
}

/** Where the learner stands now. A screen that lies under another keeps what it last showed, and costs nothing. */
export function useStanding(): Standing {
  const app = useApp();
  const { clock, lifecycle } = app.services;
  const [standing, setStanding] = useState(() => ({ ...factsOf(app), now: clock.now() }));
  useFocusEffect(
    useCallback(() => {
      function refresh(): void {
        const [facts, now] = [factsOf(app), clock.now()];
        setStanding((shown) =>
          shallow(shown, { ...facts, now: shown.now }) && Math.abs(now - shown.now) < MINUTE
            ? shown
            : { ...facts, now },
        );
      }
      refresh();
      const timer = setInterval(refresh, MINUTE);
      const stops = [app.store.subscribe(refresh), lifecycle.onForeground(refresh), (): void => clearInterval(timer)];
      return () => stops.forEach((stop) => stop());
    }, [app, clock, lifecycle]),
  );
  return standing;
}

import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import type { Unit } from '../../course/route';
import { canOpen } from '../../learning/access';
import { useApp } from '../../state/hooks';

/** Access is settled on the way in, so that a lapse never interrupts a unit. */
export function PremiumGate({ unit, children }: { unit: Unit; children: ReactNode }): ReactNode {
  const { store, services } = useApp();
  const [allowed] = useState(() => canOpen(unit, store.getState().entitlement, services.clock.now()));
  return allowed ? children : <Redirect href="/paywall" />;
}

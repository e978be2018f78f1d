import { Redirect } from 'expo-router';
import { Component, type ReactElement, type ReactNode } from 'react';
import { LookUpProvider } from '../../activities/sentence/look-up';
import { useTranslate } from '../../i18n/interface';
import { useAppState } from '../../state/hooks';
import { DeadEnd } from '../frame/dead-end';

const BEFORE_A_ROUTE = ['onboarding', 'level', 'placement', '+not-found'];

class Boundary extends Component<{ fallback: ReactNode; children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    return this.state.failed ? this.props.fallback : this.props.children;
  }
}

/** Around every screen: a way back if it throws, and onboarding first if it needs a route. */
export function ScreenGuard({ name, children }: { name: string; children: ReactNode }): ReactElement {
  const t = useTranslate();
  const routeId = useAppState(({ route }) => route?.id);
  const needsRoute = !BEFORE_A_ROUTE.includes(name);
  if (needsRoute && !routeId) return <Redirect href="/onboarding" />;
  return (
    // What a screen holds belongs to one route, so another starts it afresh.
    <Boundary
      key={needsRoute ? routeId : undefined}
      fallback={<DeadEnd title={t('error.title')} text={t('error.text')} />}
    >
      <LookUpProvider>{children}</LookUpProvider>
    </Boundary>
  );
}

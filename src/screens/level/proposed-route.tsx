import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import type { Level } from '../../course/levels';
import { InterfaceProvider, useTranslate } from '../../i18n/interface';
import { RouteContext, useApp, useRoute } from '../../state/hooks';
import { chooseRoute, isRouteId, loadRoute } from '../../state/routes';
import { useVoiceFor, VoiceContext } from '../../state/voice';
import { Button } from '../../ui/button';
import { DeadEnd, NotFound } from '../frame/dead-end';
import { goBack, goHome } from '../frame/navigation';
import { useLoaded } from '../frame/use-loaded';

function Loading({ id, children }: { id: string; children: ReactNode }): ReactElement | null {
  const t = useTranslate();
  const app = useApp();
  const { value: route, failed, retry } = useLoaded(useCallback(() => loadRoute(app, id), [app, id]));
  const speak = useVoiceFor(route?.target.language.tag);
  if (failed) {
    return (
      <DeadEnd title={t('error.pack')}>
        <Button label={t('action.retry')} onPress={retry} />
        <Button kind="plain" label={t('action.back')} onPress={goBack} />
      </DeadEnd>
    );
  }
  if (!route) return null;
  return (
    <InterfaceProvider pack={route.source}>
      <RouteContext value={route}>
        <VoiceContext value={speak}>{children}</VoiceContext>
      </RouteContext>
    </InterfaceProvider>
  );
}

/** Puts its children on the route that the link names, which is saved only once a level is chosen. */
export function ProposedRoute({ children }: { children: ReactNode }): ReactElement {
  const id = String(useLocalSearchParams().route);
  return isRouteId(useApp(), id) ? <Loading id={id}>{children}</Loading> : <NotFound />;
}

export function useStartAt(): (level: Level) => void {
  const app = useApp();
  const { id } = useRoute();
  return (level) => void chooseRoute(app, id, level).then(goHome);
}

import type { Level } from '../course/levels';
import { Route } from '../course/route';
import type { Services } from '../services/services';
import { NEW_JOURNAL } from '../storage/formats';
import { type App, publish } from './app';

export const DEFAULT_LANGUAGE = 'en';

export function deviceLanguage({ locale, packs }: Services): string {
  return (
    locale.languageCodes().find((code) => packs.languages.some((language) => language.code === code)) ??
    DEFAULT_LANGUAGE
  );
}

export function isRouteId({ services }: App, id: string): boolean {
  const codes = id.split('-');
  return codes.length === 2 && services.packs.languages.filter(({ code }) => codes.includes(code)).length === 2;
}

export async function loadRoute({ packs, store }: App, routeId: string): Promise<Route> {
  const { route } = store.getState();
  if (route?.id === routeId) return route;
  const [source, target] = await Promise.all(routeId.split('-').map((code) => packs.load(code)));
  return new Route(source!, target!);
}

/** Shows a route with its saved progress; without one, the device's language. */
export async function openRoute(app: App, routeId: string | null = app.saved.learner().activeRouteId): Promise<void> {
  const { saved, packs, services, store } = app;
  try {
    const route = routeId === null ? undefined : await loadRoute(app, routeId);
    const spoken = route?.source ?? (await packs.load(deviceLanguage(services)));
    const learner = saved.learner();
    const data = route ? saved.route(route.id) : { progress: {}, journal: NEW_JOURNAL };
    publish(app, { route, spoken, learner, ...data, packFailed: false });
  } catch {
    // The failure has to be told in some language.
    let { spoken } = store.getState();
    for (const code of [routeId?.split('-')[0], deviceLanguage(services), DEFAULT_LANGUAGE]) {
      if (code) spoken ??= await packs.load(code).catch(() => undefined);
    }
    publish(app, { spoken, packFailed: true });
  }
}

/** Makes a route the active one, adding it if it is new. Each route keeps its own progress. */
export function chooseRoute(app: App, id: string, startLevel?: Level): Promise<void> {
  const learner = app.saved.learner();
  const known = learner.routes.find((route) => route.id === id);
  const chosen = {
    id,
    createdAt: app.services.clock.now(),
    ...known,
    startLevel: startLevel ?? known?.startLevel ?? 'A1',
  };
  const routes = known
    ? learner.routes.map((route) => (route === known ? chosen : route))
    : [...learner.routes, chosen];
  app.saved.saveLearner({ ...learner, routes, activeRouteId: id });
  return openRoute(app, id);
}

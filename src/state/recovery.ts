import { type App, publish } from './app';
import { openRoute } from './routes';

export function retrySaving(app: App): void {
  app.saved.records.flush();
  publish(app);
}

export function keepWhatIsSound(app: App): Promise<void> {
  // Reading every route finds all the damage now, so the learner is asked once.
  const { learner } = app.saved.everything();
  app.saved.records.setDamageAside();
  app.saved.saveLearner(learner);
  return openRoute(app);
}

export function resetEverything(app: App, { keepRoutes }: { keepRoutes: boolean }): Promise<void> {
  const { saved } = app;
  const learner = saved.learner();
  saved.resetEverything();
  if (keepRoutes) saved.saveLearner(learner);
  return openRoute(app);
}

export function resetRoute(app: App, routeId: string): Promise<void> {
  app.saved.resetRoute(routeId);
  return openRoute(app, routeId);
}

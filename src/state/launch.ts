import type { Services } from '../services/services';
import { type App, createApp, publish } from './app';
import { openRoute } from './routes';

/** Opens the saved route, and from then on follows what changes outside the app. */
export function launch(services: Services): App {
  const app = createApp(services);
  void openRoute(app);
  services.recorder.start();
  services.billing.subscribe((entitlement) => publish(app, { entitlement }));
  // This tab stays on its own route, whichever the other one has chosen.
  app.saved.records.onOutsideChange(() => void openRoute(app, app.store.getState().route?.id));
  return app;
}

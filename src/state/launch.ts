import { type App, publish } from './app';
import { openRoute } from './routes';

/** Opens the saved route and follows what changes outside the app. Returns a function that stops following. */
export function launch(app: App): () => void {
  const { services, saved, store } = app;
  void openRoute(app);
  const stops = [
    services.recorder.start(),
    services.billing.subscribe((entitlement) => publish(app, { entitlement })),
    // This tab stays on its own route, whichever the other one has chosen.
    saved.records.onOutsideChange(() => void openRoute(app, store.getState().route?.id)),
  ];
  return () => stops.forEach((stop) => stop());
}

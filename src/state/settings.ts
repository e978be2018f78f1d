import { mayAskForRating } from '../learning/rating';
import type { Settings } from '../storage/formats';
import { type App, publish } from './app';

export function changeSettings(app: App, change: Partial<Settings>): void {
  const saved = app.saved.learner();
  const learner = { ...saved, settings: { ...saved.settings, ...change } };
  app.saved.saveLearner(learner);
  publish(app, { learner });
}

/** The store never says whether it showed its prompt, so the attempt is what counts. */
export function askForRating(app: App): void {
  const now = app.services.clock.now();
  if (!mayAskForRating(app.store.getState().learner.settings.lastRatingPromptAt, now)) return;
  changeSettings(app, { lastRatingPromptAt: now });
  void app.services.rating.request();
}

import { isAvailableAsync, requestReview } from 'expo-store-review';
import type { Rating } from '../services/rating';
import { lifecycle } from './lifecycle';

export const rating: Rating = {
  async request() {
    try {
      // Android can crash if the app has left the screen by the time it asks.
      if ((await isAvailableAsync()) && lifecycle.isActive()) await requestReview();
    } catch {
      // The learner did not ask for the prompt, so its failure is not theirs to see.
    }
  },
};

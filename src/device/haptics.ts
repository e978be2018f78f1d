import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from '../services/haptics';

function notify(type: NotificationFeedbackType): void {
  // Not every device has a motor, and the screen says the same.
  notificationAsync(type).catch(() => {});
}

export const haptics: Haptics = {
  right: () => notify(NotificationFeedbackType.Success),
  wrong: () => notify(NotificationFeedbackType.Error),
};

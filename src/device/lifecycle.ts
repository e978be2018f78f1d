import { AppState, type AppStateStatus } from 'react-native';
import type { AppActivity } from './app-activity';

function onEntering(wanted: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
}

export const lifecycle: AppActivity = {
  isActive: () => AppState.currentState === 'active',
  onForeground: (listener) => onEntering('active', listener),
  onBackground: (listener) => onEntering('background', listener),
};

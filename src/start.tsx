import './i18n/plural-rules';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import type { Services } from './services/services';
import { AppContext } from './state/hooks';
import { launch } from './state/launch';

export function start(services: Services): void {
  // First, so that the packs are on their way while the router starts.
  const app = launch(services);
  const routes = require.context('./app', true, /^(?!.*\.test\.).*\.tsx$/);

  function App(): ReactElement {
    return (
      <AppContext value={app}>
        <ExpoRoot context={routes} />
      </AppContext>
    );
  }

  registerRootComponent(App);
}

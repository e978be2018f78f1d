// Hermes has no Intl.PluralRules, and without it i18next silently picks wrong forms.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import type { Services } from './services/services';
import { ServicesContext } from './state/services';

export function start(services: Services): void {
  const routes = require.context('./app', true, /^(?!.*\.test\.).*\.tsx$/);

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}

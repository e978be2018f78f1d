import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppContext } from '../../src/state/hooks';
import { launch } from '../../src/state/launch';

/** The real screens, on these stand-ins. */
export async function renderApp(services, initialUrl = '/') {
  const app = launch(services);
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppContext value={app}>{children}</AppContext>,
  });
  await act(async () => {});
}

export async function press(name, { role = 'button', within = screen } = {}) {
  await act(async () => fireEvent.press(within.getAllByRole(role, { name }).at(-1)));
}

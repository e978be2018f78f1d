import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { ServicesContext } from '../../src/state/services';

/** The real screens, on these stand-ins. */
export async function renderApp(services, initialUrl = '/') {
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(async () => {});
}

export async function press(name, { role = 'button', within = screen } = {}) {
  await act(async () => fireEvent.press(within.getAllByRole(role, { name }).at(-1)));
}

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/root/AppProviders';
import { startApp, stopApp } from '@/root/startApp';
import { useDialogStore } from '@/ui/overlay/dialog';
import { useToastStore } from '@/ui/overlay/toast';

import { createTestServices } from './testServices';

afterEach(stopApp);

/** Runs pending promises and the timers due within `durationMs`. Jest's timers are fake here. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app on `services`. A second call with the same services is a restart. */
export async function renderApp(services = createTestServices(), initialUrl = '/') {
  useToastStore.setState({ toast: null });
  useDialogStore.setState({ dialogs: [] });
  startApp(services);
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTimers();
  return services;
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

/** Replaces the text of the input labelled `label`, and leaves the field. */
export async function fillField(label: string, text: string) {
  const input = screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
  await advanceTimers();
}

/** Sets the app's clock to a local time such as '2027-01-09T19:12'. */
export async function setClock(services, localTime: string) {
  act(() => services.clock.setNow(Date.parse(localTime)));
  await advanceTimers();
}

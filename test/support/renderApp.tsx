import {act, render, screen, userEvent} from '@testing-library/react-native';

import {App} from '../../app/App';
import {createFakeServices} from '../fakes/createFakeServices';
import {matchName} from './matchName';

/** Longer than every interval in which a repeated tap is ignored. */
const TAP_INTERVAL_MS = 1100;

/** Launches the app on `services`, a new device by default, and waits for its first screen. */
export async function renderApp(services = createFakeServices()) {
  await render(<App services={services} />);
  await screen.findAllByRole('heading');
  return services;
}

/** Ends the app and launches it again on the same device. */
export async function relaunchApp(services) {
  await screen.unmount();
  await renderApp(services);
}

/** Lets pending reads, writes and their renders finish. */
export async function flushUpdates() {
  await act(() => new Promise(resolve => setTimeout(resolve, 10)));
}

/** Waits for the control called `name`, presses it, and lets the result render. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, {name: matchName(name)}));
  await flushUpdates();
}

/** Replaces the text of the field called `label`. */
export async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Advances the clock so that the next tap is not taken for a double tap. */
export function passTapInterval(services) {
  services.clock.advanceTime(TAP_INTERVAL_MS);
}

import {act, screen} from '@testing-library/react-native';

import {createFakeServices} from '../../fakes/createFakeServices';
import {flushUpdates, pressControl} from '../../support/renderApp';
import {openTool} from './openTool';

function createDeniedServices() {
  const services = createFakeServices();
  services.permissions.statuses.microphone = 'denied';
  return services;
}

test.each(['Volume chart', 'Voice match', 'Pitch chart', 'Tempo match'])(
  '%s shows the explanation and Open Settings when the microphone is denied',
  async toolName => {
    const services = await openTool(toolName, createDeniedServices());

    await pressControl('Open Settings');

    expect(screen.getByText('The microphone is off')).toBeVisible();
    expect(services.permissions.openSettingsCount).toBe(1);
  },
);

describe.each([
  ['Volume chart', 'microphone'],
  ['Pitch chart', 'spectrogramMicrophone'],
] as const)('%s', (toolName, microphoneName) => {
  test('starts listening once the microphone is allowed in Settings', async () => {
    const services = await openTool(toolName, createDeniedServices());
    await act(() => services.appState.setForeground(false));

    services.permissions.statuses.microphone = 'granted';
    await act(() => services.appState.setForeground(true));
    await flushUpdates();

    expect(services[microphoneName].isStreaming).toBe(true);
  });

  test('stops the microphone on leaving', async () => {
    const services = await openTool(toolName);
    expect(services[microphoneName].isStreaming).toBe(true);

    await pressControl('Back');

    expect(services[microphoneName].isStreaming).toBe(false);
  });

  test('stops the microphone while the app is in the background', async () => {
    const services = await openTool(toolName);

    await act(() => services.appState.setForeground(false));
    expect(services[microphoneName].isStreaming).toBe(false);

    await act(() => services.appState.setForeground(true));
    expect(services[microphoneName].isStreaming).toBe(true);
  });

  test('offers to try again after the microphone fails', async () => {
    const services = await openTool(toolName);
    await act(() => services[microphoneName].emitError());
    expect(screen.getByText('The microphone stopped')).toBeVisible();

    await pressControl('Try again');

    expect(services[microphoneName].isStreaming).toBe(true);
  });
});

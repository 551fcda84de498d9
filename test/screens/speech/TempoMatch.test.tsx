import {act, fireEvent, screen} from '@testing-library/react-native';

import {starterImages} from '../../../app/content/starterImages';
import {openRepositories} from '../../../app/database/repositories';
import {createFakeServices} from '../../fakes/createFakeServices';
import {flushUpdates, pressControl} from '../../support/renderApp';
import {openTool} from './openTool';

afterEach(() => {
  jest.useRealTimers();
});

async function setTempo(bpm: number) {
  await fireEvent(screen.getByLabelText('Tempo'), 'slidingComplete', bpm);
  await flushUpdates();
}

async function tapPad(...timesMs: number[]) {
  for (const timeStamp of timesMs) {
    const pad = screen.getByRole('button', {name: /^Tap pad/});
    await fireEvent(pad, 'pressIn', {timeStamp});
    await fireEvent.press(pad, {timeStamp: timeStamp + 200});
  }
}

/** Starts the beat on fake timers that also drive the services' clock. */
async function startBeat(services) {
  jest.useFakeTimers();
  services.clock.now = Date.now;
  await fireEvent.press(screen.getByRole('button', {name: 'Start the beat'}));
}

const advanceTimers = (durationMs: number) =>
  act(() => jest.advanceTimersByTime(durationMs));

test('at 120 BPM, a tap every 500 ms shows 120 BPM and a deviation of 0', async () => {
  await openTool('Tempo match');
  await setTempo(120);

  await tapPad(1000, 1500, 2000, 2500);

  expect(screen.getByRole('button', {name: /^Tap pad/})).toHaveTextContent(
    /^120 BPM.*On the beat.*Deviation: 0$/,
  );
});

test.each([
  [400, 'Deviation: +30', 'Faster than the beat'],
  [600, 'Deviation: −20', 'Slower than the beat'],
])(
  'at 120 BPM, taps %i ms apart show "%s"',
  async (intervalMs, deviation, pace) => {
    await openTool('Tempo match');
    await setTempo(120);

    await tapPad(1000, 1000 + intervalMs);

    expect(screen.getByText(deviation)).toBeVisible();
    expect(screen.getByText(pace)).toBeVisible();
  },
);

test('the reading resets after 3 s without a tap', async () => {
  await openTool('Tempo match');
  jest.useFakeTimers();
  await tapPad(1000, 1500);

  await advanceTimers(2999);
  expect(screen.getByText('120 BPM')).toBeVisible();

  await advanceTimers(1);
  expect(screen.getByText('Tap here')).toBeVisible();
});

test('a screen reader’s press counts as a tap', async () => {
  await openTool('Tempo match');

  for (const timeStamp of [1000, 2000]) {
    await fireEvent.press(screen.getByRole('button', {name: /^Tap pad/}), {
      timeStamp,
    });
  }

  expect(screen.getByText('60 BPM')).toBeVisible();
});

test('the tap pad works when the microphone is denied', async () => {
  const services = createFakeServices();
  services.permissions.statuses.microphone = 'denied';
  await openTool('Tempo match', services);

  await tapPad(1000, 1500);

  expect(screen.getByText(/Tempo match records nothing/)).toBeVisible();
  expect(screen.getByText('120 BPM')).toBeVisible();
});

test('the tempo is kept after a relaunch', async () => {
  const services = await openTool('Tempo match');
  await pressControl('Faster beat');

  await screen.unmount();
  await openTool('Tempo match', services);

  expect(screen.getByText('81 BPM')).toBeVisible();
});

test.each([
  [40, 'Slower beat'],
  [200, 'Faster beat'],
])('at %i BPM, "%s" is disabled', async (bpm, name) => {
  await openTool('Tempo match');

  await setTempo(bpm);

  expect(screen.getByRole('button', {name})).toBeDisabled();
});

test('the beat is silent by default', async () => {
  const services = await openTool('Tempo match');

  await startBeat(services);
  await advanceTimers(2000);

  expect(services.audioPlayer.clickCount).toBe(0);
});

test('the click sounds once for each beat', async () => {
  const services = await openTool('Tempo match');
  await pressControl('Click on each beat', 'switch');

  await startBeat(services);
  await advanceTimers(59_900);

  expect(services.audioPlayer.clickCount).toBe(80);
});

test('the beat stops while the app is in the background', async () => {
  const services = await openTool('Tempo match');
  await pressControl('Click on each beat', 'switch');
  await startBeat(services);

  await act(() => services.appState.setForeground(false));
  await advanceTimers(5000);

  expect(services.audioPlayer.clickCount).toBe(1);
});

test('a picture from the library is saved as the graphic', async () => {
  const services = await openTool('Tempo match');

  await pressControl('Change picture');
  await pressControl(starterImages[0].name);

  const {tempoSettings} = await openRepositories(services);
  expect(await tempoSettings.get()).toMatchObject({
    imageId: starterImages[0].id,
  });
});

import {act, screen} from '@testing-library/react-native';

import {timerSoundSources} from '../../app/constants/timerSounds';
import {createFakeServices} from '../fakes/createFakeServices';
import {
  enterText,
  flushUpdates,
  passTapInterval,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

/** Longer than the interval at which a running timer reads the clock. */
const END_TIMEOUT = {timeout: 5000};

async function openSetup(seconds, services = createFakeServices()) {
  await renderApp(services);
  await pressControl('Timer', 'tab');
  await enterText('Minutes', '');
  await enterText('Seconds', String(seconds));
  return services;
}

async function startTimer(seconds, services = createFakeServices()) {
  await openSetup(seconds, services);
  await pressControl('Start');
  return services;
}

async function stayInBackground(services, durationMs) {
  await act(() => services.appState.setForeground(false));
  services.clock.advanceTime(durationMs);
  await act(() => services.appState.setForeground(true));
  await flushUpdates();
}

async function runToZero(services, durationMs) {
  services.clock.advanceTime(durationMs);
  await screen.findAllByText("Time's up", {}, END_TIMEOUT);
}

describe('setting a timer', () => {
  test('a duration of 0 is rejected', async () => {
    await startTimer(0);

    expect(screen.getByText('Set a time of at least 1 second.')).toBeVisible();
  });

  test('24 hours is rejected', async () => {
    await openSetup(0);
    await enterText('Hours', '24');

    await pressControl('Start');

    expect(screen.getByText('Set a time under 24 hours.')).toBeVisible();
  });

  test('90 minutes counts down from 1:30:00', async () => {
    await openSetup(0);
    await enterText('Minutes', '90');

    await pressControl('Start');

    expect(screen.getByLabelText('1:30:00 left')).toBeVisible();
  });

  test('a saved timer starts with one tap after a relaunch', async () => {
    const services = await openSetup(45);
    await pressControl('Save this timer');
    await relaunchApp(services);
    await pressControl('Timer', 'tab');

    await pressControl('Start the 45 sec timer');

    expect(screen.getByLabelText('00:45 left')).toBeVisible();
  });

  test('starting a second timer asks before replacing the first', async () => {
    const services = await startTimer(30);
    await pressControl('Back');
    passTapInterval(services);

    await pressControl('Start');

    expect(screen.getByText('Start a new timer?')).toBeOnTheScreen();
  });
});

describe('counting down', () => {
  test('a 10 s timer shows "Time\'s up" after 15 s in the background', async () => {
    const services = await startTimer(10);

    await stayInBackground(services, 15_000);

    expect(screen.getByText("Time's up")).toBeVisible();
  });

  test('a paused timer resumes from where it stopped', async () => {
    const services = await startTimer(30);
    services.clock.advanceTime(10_000);
    await pressControl('Pause');
    services.clock.advanceTime(60_000);

    await pressControl('Resume');

    expect(screen.getByLabelText('00:20 left')).toBeVisible();
  });

  test('Reset returns to the full duration', async () => {
    const services = await startTimer(30);
    services.clock.advanceTime(10_000);

    await pressControl('Reset');

    expect(screen.getByLabelText('00:30 left')).toBeVisible();
  });

  test('Home shows the right time left after the app is killed and reopened', async () => {
    const services = await startTimer(50);
    services.clock.advanceTime(20_000);

    await relaunchApp(services);

    expect(screen.getByText('00:30 left')).toBeVisible();
  });
});

describe('reaching zero', () => {
  test('it sounds once and vibrates once', async () => {
    const services = await startTimer(10);

    await runToZero(services, 10_000);

    expect(services.audioPlayer.playedSources).toEqual([
      timerSoundSources.chime,
    ]);
    expect(services.haptics.alertCount).toBe(1);
  });

  test('with the sound off, it only vibrates', async () => {
    const services = await openSetup(10);
    await pressControl('Sound at the end', 'switch');
    await pressControl('Start');

    await runToZero(services, 10_000);

    expect(services.audioPlayer.playedSources).toEqual([]);
    expect(services.haptics.alertCount).toBe(1);
  });

  test('it shows on another screen', async () => {
    const services = await startTimer(10);
    await pressControl('Back');
    await pressControl('Settings', 'tab');

    await runToZero(services, 10_000);

    expect(screen.getByText("Time's up")).toBeVisible();
  });

  test('an end in the background shows on returning to another screen', async () => {
    const services = await startTimer(10);
    await pressControl('Back');
    await pressControl('Settings', 'tab');

    await stayInBackground(services, 15_000);

    expect(screen.getByText("Time's up")).toBeVisible();
  });

  test('an end that the notification signaled does not sound again', async () => {
    const services = await startTimer(10);

    await stayInBackground(services, 15_000);

    expect(services.audioPlayer.playedSources).toEqual([]);
  });
});

describe('the notification', () => {
  test('it is scheduled for zero', async () => {
    const services = await startTimer(10);

    expect(services.notifications.pendingNotification).toMatchObject({
      firesAt: services.clock.now() + 10_000,
      sound: 'chime',
    });
  });

  test.each(['Pause', 'Reset'])('%s cancels it', async buttonName => {
    const services = await startTimer(10);

    await pressControl(buttonName);

    expect(services.notifications.pendingNotification).toBeNull();
  });

  test('it is scheduled once the first permission prompt is accepted', async () => {
    const services = createFakeServices();
    services.permissions.statuses.notifications = 'undetermined';

    await startTimer(10, services);

    expect(services.notifications.pendingNotification).not.toBeNull();
  });

  test('the timer works with notifications denied', async () => {
    const services = createFakeServices();
    services.permissions.statuses.notifications = 'denied';
    await startTimer(10, services);

    await runToZero(services, 10_000);

    expect(services.audioPlayer.playedSources).toHaveLength(1);
  });
});

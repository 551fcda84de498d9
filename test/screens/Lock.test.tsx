import {act, fireEvent, screen} from '@testing-library/react-native';
import * as fc from 'fast-check';
import {BackHandler} from 'react-native';

import {openRepositories} from '../../app/database/repositories';
import {PASSCODE_BLOCK_MS, RECOVERY_DELAY_MS} from '../../app/domain/lock';
import {createFakeServices} from '../fakes/createFakeServices';
import {openPlayer} from '../support/items';
import {
  enterText,
  flushUpdates,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

const bedtime = {
  id: 'bedtime',
  kind: 'schedule',
  title: 'Bedtime',
  entries: [
    'Bath',
    {text: 'Story', link: {type: 'timer', durationSec: 60}},
    'Bed',
  ],
};

const queryButton = name => screen.queryByRole('button', {name});

async function lockPlayer() {
  await pressControl('Lock');
  await pressControl('Lock now');
}

async function openLockedPlayer(services = createFakeServices()) {
  await openPlayer(bedtime, services);
  await lockPlayer();
  return services;
}

async function holdPadlock() {
  await fireEvent(screen.getByRole('button', {name: 'Unlock'}), 'longPress');
  await flushUpdates();
}

async function openPasscodeDialog() {
  const services = await renderApp();
  await pressControl('Settings', 'tab');
  await pressControl('Ask for a passcode', 'switch');
  await enterText('Choose 4 digits', '1234');
  await enterText('Enter them again', '1234');
  await screen.unmount();
  await openLockedPlayer(services);
  await holdPadlock();
  return services;
}

async function exhaustAttempts() {
  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    await enterText('Passcode', '0000');
  }
}

describe('the lock', () => {
  test('it explains Guided Access only the first time', async () => {
    await openPlayer(bedtime);
    await pressControl('Lock');
    expect(screen.getByText(/Guided Access/)).toBeOnTheScreen();
    await pressControl('Lock now');
    await holdPadlock();

    await pressControl('Lock');

    expect(queryButton('Unlock')).toBeVisible();
  });

  test('it hides Back, editing and Reset', async () => {
    await openLockedPlayer();

    expect(
      ['Back', 'More options for Bedtime', 'Reset'].map(queryButton),
    ).toEqual([null, null, null]);
  });

  test("it hides a linked timer's controls, and lets the learner return to the step", async () => {
    await openLockedPlayer();

    await pressControl('Start 1 min for Story');
    expect(['Pause', 'Reset'].map(queryButton)).toEqual([null, null]);

    await pressControl('Back');
    expect(screen.getByRole('heading', {name: 'Bedtime'})).toBeVisible();
  });

  test('it blocks Android Back', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openLockedPlayer();
    const [, handleBack] = addListener.mock.calls.at(-1);

    await act(() => handleBack());

    expect(screen.getByRole('heading', {name: 'Bedtime'})).toBeVisible();
  });

  test('it turns the edge swipe off', async () => {
    await openLockedPlayer();

    const nativeScreens = screen.root.queryAll(
      node => node.type === 'RNSScreen',
    );

    expect(nativeScreens.at(-1).props).toMatchObject({
      gestureEnabled: false,
      preventNativeDismiss: true,
    });
  });

  test('200 random taps and a relaunch leave the same player locked and unedited', async () => {
    const services = await openLockedPlayer();
    const readSchedule = async () =>
      (await openRepositories(services)).items.get(bedtime.id);
    const originalSchedule = await readSchedule();

    for (const randomNumber of await fc.sample(fc.nat(), {
      numRuns: 200,
      seed: 1,
    })) {
      const controls = screen.getAllByRole(/^(button|checkbox|radio|tab)$/);
      await fireEvent.press(controls[randomNumber % controls.length]);
      services.clock.advanceTime(600);
      await flushUpdates();
    }
    await relaunchApp(services);

    expect(await screen.findByRole('heading', {name: 'Bedtime'})).toBeVisible();
    expect(queryButton('Unlock')).toBeVisible();
    expect(await readSchedule()).toEqual(originalSchedule);
  }, 240_000);

  test('a relaunch keeps the format that was locked', async () => {
    const services = await openPlayer(bedtime);
    await pressControl('First/Then', 'radio');
    await lockPlayer();

    await relaunchApp(services);

    expect(await screen.findByText('Then')).toBeVisible();
  });

  test('after locking inside a linked activity, a relaunch opens its schedule', async () => {
    const services = await openPlayer(bedtime);
    await pressControl('Start 1 min for Story');
    await lockPlayer();

    await relaunchApp(services);

    expect(await screen.findByRole('heading', {name: 'Bedtime'})).toBeVisible();
  });

  test('a tap on the padlock only says how to unlock', async () => {
    await openLockedPlayer();

    await pressControl('Unlock');

    expect(
      screen.getByText('Hold the padlock for 3 seconds to unlock.'),
    ).toBeVisible();
    expect(queryButton('Back')).toBeNull();
  });

  test('holding the padlock after a relaunch unlocks, and Back leads to the list', async () => {
    await relaunchApp(await openLockedPlayer());
    await screen.findByRole('heading', {name: 'Bedtime'});

    await holdPadlock();
    await pressControl('Back');

    expect(screen.getByRole('heading', {name: 'Schedules'})).toBeVisible();
  });

  test("a screen reader's Unlock action unlocks", async () => {
    await openLockedPlayer();

    await fireEvent(queryButton('Unlock'), 'accessibilityAction', {
      nativeEvent: {actionName: 'unlock'},
    });

    expect(queryButton('Back')).toBeVisible();
  });
});

describe('the passcode', () => {
  test('the right one unlocks', async () => {
    await openPasscodeDialog();

    await enterText('Passcode', '1234');

    expect(queryButton('Back')).toBeVisible();
  });

  test('a wrong one says how many tries are left', async () => {
    await openPasscodeDialog();

    await enterText('Passcode', '0000');

    expect(
      screen.getByText('That is not the passcode. 4 tries left.'),
    ).toBeOnTheScreen();
  });

  test('five wrong ones block entry, also after a relaunch', async () => {
    const services = await openPasscodeDialog();
    await exhaustAttempts();

    await relaunchApp(services);
    await screen.findByRole('heading', {name: 'Bedtime'});
    await holdPadlock();

    expect(
      screen.getByText('Too many tries. Try again in 01:00.'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Passcode')).toBeNull();
  });

  test('entry reopens when the block has passed', async () => {
    const services = await openPasscodeDialog();
    await exhaustAttempts();
    services.clock.advanceTime(PASSCODE_BLOCK_MS);

    await enterText('Passcode', '1234');

    expect(queryButton('Back')).toBeVisible();
  });

  test('a forgotten one can be removed only after the delay', async () => {
    const services = await openPasscodeDialog();
    await pressControl('Forgot the passcode?');
    expect(queryButton('Remove passcode and unlock')).toBeNull();
    services.clock.advanceTime(RECOVERY_DELAY_MS);

    await pressControl('Remove passcode and unlock');

    expect(queryButton('Back')).toBeVisible();
    expect(await services.secrets.getItem('passcode')).toBeNull();
  });

  test('one left in the keychain by an earlier install is ignored', async () => {
    const services = createFakeServices();
    await services.secrets.setItem('passcode', '1234');
    await openLockedPlayer(services);

    await holdPadlock();

    expect(queryButton('Back')).toBeVisible();
  });

  test('two entries that differ set no passcode', async () => {
    const services = await renderApp();
    await pressControl('Settings', 'tab');
    await pressControl('Ask for a passcode', 'switch');

    await enterText('Choose 4 digits', '1234');
    await enterText('Enter them again', '4321');

    expect(screen.getByText(/Those did not match/)).toBeOnTheScreen();
    expect(await services.secrets.getItem('passcode')).toBeNull();
  });
});

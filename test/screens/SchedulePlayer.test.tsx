import {act, screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {createFakeServices} from '../fakes/createFakeServices';
import {chooseMenuAction, getCheckboxNames, openPlayer} from '../support/items';
import {
  enterText,
  flushUpdates,
  passTapInterval,
  pressControl,
  relaunchApp,
} from '../support/renderApp';
import {seedRecording} from '../support/seedRecords';

const DAY_MS = 24 * 60 * 60 * 1000;
const bedtime = {
  kind: 'schedule',
  title: 'Bedtime',
  entries: ['Bath', 'Story', 'Bed'],
};

const getCheckbox = name => screen.getByRole('checkbox', {name});
const checkStep = name => pressControl(name, 'checkbox');

async function openNarratedPlayer(fields = {}) {
  const services = createFakeServices();
  const recording = await seedRecording(services);
  await openPlayer(
    {
      ...bedtime,
      entries: [{text: 'Bath', audioId: recording.id}, 'Story', 'Bed'],
      ...fields,
    },
    services,
  );
  return {services, recording};
}

async function passDay(services) {
  await act(() => services.appState.setForeground(false));
  services.clock.advanceTime(DAY_MS);
  await act(() => services.appState.setForeground(true));
  await flushUpdates();
}

describe('checking steps', () => {
  test('in presentation format, ticking step 1 checks it and plays its audio', async () => {
    const {services, recording} = await openNarratedPlayer({
      defaultFormat: 'presentation',
    });

    await checkStep('Bath');

    expect(getCheckbox('Bath')).toBeChecked();
    expect(services.audioPlayer.playedSources).toEqual([recording.uri]);
  });

  test('switching to review format shows all 3 steps with their checks kept', async () => {
    await openPlayer({...bedtime, defaultFormat: 'presentation'});
    await checkStep('Bath');

    await pressControl('Review', 'radio');

    expect(getCheckboxNames()).toEqual(['Bath', 'Story', 'Bed']);
    expect(getCheckbox('Bath')).toBeChecked();
  });

  test('a double tap on a checkbox leaves the step checked', async () => {
    await openPlayer(bedtime);

    await checkStep('Bath');
    await checkStep('Bath');

    expect(getCheckbox('Bath')).toBeChecked();
  });

  test('a later tap unchecks the step', async () => {
    const services = await openPlayer(bedtime);
    await checkStep('Bath');
    passTapInterval(services);

    await checkStep('Bath');

    expect(getCheckbox('Bath')).not.toBeChecked();
  });

  test('"Now" replaces the number of the first open step', async () => {
    await openPlayer(bedtime);

    await checkStep('Bath');

    expect(
      screen.getAllByText(/^(Now|\d)$/).map(badge => badge.props.children),
    ).toEqual(['1', 'Now', '3']);
  });

  test('the last check shows "All done"', async () => {
    await openPlayer({...bedtime, entries: ['Bath', 'Bed']});
    await checkStep('Bath');

    await checkStep('Bed');

    expect(screen.getByText('All done')).toBeOnTheScreen();
  });

  test('a check that cannot be saved is reported and not shown', async () => {
    const services = await openPlayer(bedtime);
    services.disk.isFull = true;

    await checkStep('Bath');
    await pressControl('OK');

    expect(getCheckbox('Bath')).not.toBeChecked();
  });
});

describe('keeping checks', () => {
  test('Home continues the schedule after a relaunch, with its checks', async () => {
    const services = await openPlayer(bedtime);
    await checkStep('Bath');
    await relaunchApp(services);

    await pressControl('Continue Bedtime, Now: Story');

    expect(await screen.findByRole('checkbox', {name: 'Bath'})).toBeChecked();
  });

  test('Reset clears all checks', async () => {
    await openPlayer(bedtime);
    await checkStep('Bath');

    await pressControl('Reset');
    await pressControl('Clear checks');

    expect(screen.getByText('0 of 3 done')).toBeVisible();
  });

  test('editing the schedule clears its checks', async () => {
    await openPlayer(bedtime);
    await checkStep('Bath');

    await chooseMenuAction('Bedtime', 'Edit');
    await enterText('Title', 'Night');
    await pressControl('Save');

    expect(await screen.findByText('0 of 3 done')).toBeVisible();
  });

  test('checks stay on the next day by default', async () => {
    const services = await openPlayer(bedtime);
    await checkStep('Bath');

    await passDay(services);

    expect(getCheckbox('Bath')).toBeChecked();
  });

  test('a schedule set to clear daily has no checks on the next day', async () => {
    const services = await openPlayer({...bedtime, resetsDaily: true});
    await checkStep('Bath');

    await passDay(services);

    expect(getCheckbox('Bath')).not.toBeChecked();
  });
});

describe('moving between steps', () => {
  test('presentation format returns to the first step when a new day clears the checks', async () => {
    const services = await openPlayer({
      ...bedtime,
      defaultFormat: 'presentation',
      resetsDaily: true,
    });
    await checkStep('Bath');
    await pressControl('Next');

    await passDay(services);

    expect(getCheckboxNames()).toEqual(['Bath']);
  });

  test('a double tap on Cross out leaves the step crossed out', async () => {
    await openPlayer(bedtime);
    await chooseMenuAction('Bedtime', 'Change of plan');

    await pressControl('Cross out Bath');
    await pressControl('Put back Bath');

    expect(
      screen.getByRole('button', {name: 'Put back Bath'}),
    ).toBeOnTheScreen();
  });

  test('a double tap on Next moves one step', async () => {
    await openPlayer({...bedtime, defaultFormat: 'presentation'});

    await pressControl('Next');
    await pressControl('Next');

    expect(getCheckboxNames()).toEqual(['Story']);
  });

  test('a swipe to the left shows the next step', async () => {
    await openPlayer({...bedtime, defaultFormat: 'presentation'});
    await screen.findByRole('checkbox');

    await act(() =>
      fireGestureHandler(getByGestureTestId('swipe'), [
        {translationX: 0},
        {translationX: -120},
      ]),
    );

    expect(getCheckboxNames()).toEqual(['Story']);
  });

  test('review format shows the seventh step on a second screen', async () => {
    await openPlayer({
      ...bedtime,
      entries: ['A', 'B', 'C', 'D', 'E', 'F', 'G'],
    });

    await pressControl('Next');

    expect(getCheckboxNames()).toEqual(['G']);
  });

  test('First/Then shows the current step and the next', async () => {
    await openPlayer(bedtime);
    await checkStep('Bath');

    await pressControl('First/Then', 'radio');

    expect(getCheckboxNames()).toEqual(['Story', 'Bed']);
  });

  test('a crossed-out step stays visible and is skipped', async () => {
    await openPlayer(bedtime);

    await chooseMenuAction('Bedtime', 'Change of plan');
    await pressControl('Cross out Bath');
    await pressControl('Done');

    expect(
      screen.getByRole('button', {name: 'Bath, crossed out'}),
    ).toBeVisible();
    expect(
      screen.getAllByText(/^(Now|\d)$/).map(badge => badge.props.children),
    ).toEqual(['1', 'Now', '3']);
  });
});

describe('sound and screen', () => {
  test('tapping a picture plays its audio without checking the step', async () => {
    const {services, recording} = await openNarratedPlayer();

    await pressControl('Listen to Bath');

    expect(services.audioPlayer.playedSources).toEqual([recording.uri]);
    expect(getCheckbox('Bath')).not.toBeChecked();
  });

  test('the same recording plays each of 20 times', async () => {
    const {services} = await openNarratedPlayer();

    for (let tapCount = 0; tapCount < 20; tapCount++) {
      await pressControl('Listen to Bath');
      passTapInterval(services);
    }

    expect(services.audioPlayer.playedSources).toHaveLength(20);
  });

  test('a recording that cannot be played is reported', async () => {
    const {services} = await openNarratedPlayer();
    await pressControl('Listen to Bath');

    await act(() => services.audioPlayer.failPlayback());

    expect(
      screen.getByText('This recording could not be played.'),
    ).toBeVisible();
  });

  test('leaving the player stops its audio', async () => {
    const {services} = await openNarratedPlayer();
    await pressControl('Listen to Bath');

    await pressControl('Back');

    expect(services.audioPlayer.isPlaying).toBe(false);
  });

  test('the screen stays awake only while the player is open', async () => {
    const services = await openPlayer(bedtime);
    expect(services.keepAwake.isActive).toBe(true);

    await pressControl('Back');

    expect(services.keepAwake.isActive).toBe(false);
  });
});

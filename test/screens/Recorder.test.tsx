import {act, screen} from '@testing-library/react-native';

import {openRepositories} from '../../app/database/repositories';
import {createFakeServices} from '../fakes/createFakeServices';
import {openEditor} from '../support/items';
import {
  flushUpdates,
  passTapInterval,
  pressControl,
} from '../support/renderApp';
import {seedRecording} from '../support/seedRecords';

const schedule = {
  id: 'bedtime',
  kind: 'schedule',
  title: 'Bedtime',
  entries: ['Bath'],
};

async function openRecorder(services = createFakeServices()) {
  await openEditor(schedule, services);
  await pressControl('Record a voice for Bath');
  return services;
}

async function startRecording(services, tone) {
  await pressControl('Record');
  await act(() => services.microphone.emitTone(tone));
  passTapInterval(services);
}

async function recordTone(services, tone = {durationMs: 2000}) {
  await startRecording(services, tone);
  await pressControl('Stop');
}

/** Saves the recording and then the schedule. */
async function saveAndReadClip(services) {
  await pressControl('Save');
  await screen.findByRole('button', {name: /^Listen to or change/});
  await pressControl('Save');
  const {items, audioClips} = await openRepositories(services);
  const {entries} = await items.get(schedule.id);
  return audioClips.get(entries[0].audioId);
}

test('a saved recording belongs to its step', async () => {
  const services = await openRecorder();

  await recordTone(services);

  expect(await saveAndReadClip(services)).toMatchObject({durationMs: 2000});
});

test('the elapsed time shows while recording', async () => {
  const services = await openRecorder();

  await startRecording(services, {durationMs: 3000});

  expect(screen.getByText('0:03 / 1:00')).toBeOnTheScreen();
});

test('a recording can be played before it is saved', async () => {
  const services = await openRecorder();
  await recordTone(services);

  await pressControl('Play');

  await screen.findByRole('button', {name: 'Stop playing'});
  await flushUpdates();
  expect(services.audioPlayer.playedSources).toHaveLength(1);
});

test('a recording stops by itself at 60 seconds', async () => {
  const services = await openRecorder();

  await startRecording(services, {durationMs: 61_000});

  expect(services.microphone.isStreaming).toBe(false);
  expect(await saveAndReadClip(services)).toMatchObject({durationMs: 60_000});
});

test('backgrounding stops the microphone and keeps what was recorded', async () => {
  const services = await openRecorder();
  await startRecording(services, {durationMs: 1000});

  await act(() => services.appState.setForeground(false));
  await act(() => services.appState.setForeground(true));

  expect(services.microphone.isStreaming).toBe(false);
  expect(await saveAndReadClip(services)).toMatchObject({durationMs: 1000});
});

test('a silent recording gets a message and cannot be saved', async () => {
  const services = await openRecorder();

  await recordTone(services, {durationMs: 1000, levelDb: -100});

  expect(screen.getByText(/Nothing was heard/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Save'})).toBeNull();
});

test('a recording survives a save that fails on a full disk', async () => {
  const services = await openRecorder();
  await recordTone(services);
  services.disk.isFull = true;
  await pressControl('Save');
  await pressControl('OK');

  services.disk.isFull = false;

  expect(await saveAndReadClip(services)).toMatchObject({durationMs: 2000});
});

test('closing with an unsaved recording asks first', async () => {
  const services = await openRecorder();
  await recordTone(services);

  await pressControl('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a denied microphone shows the explanation, and Open Settings opens them', async () => {
  const services = createFakeServices();
  services.permissions.statuses.microphone = 'denied';
  await openRecorder(services);
  await screen.findByText('The microphone is off');

  await pressControl('Open Settings');

  expect(services.permissions.openSettingsCount).toBe(1);
});

test('the recorder appears once the microphone is allowed in Settings', async () => {
  const services = createFakeServices();
  services.permissions.statuses.microphone = 'denied';
  await openRecorder(services);

  services.permissions.statuses.microphone = 'granted';
  await act(() => services.appState.setForeground(true));

  expect(await screen.findByRole('button', {name: 'Record'})).toBeOnTheScreen();
});

test('an existing recording can be played with the microphone denied', async () => {
  const services = createFakeServices();
  services.permissions.statuses.microphone = 'denied';
  const recording = await seedRecording(services);
  await openEditor(
    {...schedule, entries: [{text: 'Bath', audioId: recording.id}]},
    services,
  );
  await pressControl('Listen to or change the voice for Bath');

  await pressControl('Play');

  expect(services.audioPlayer.playedSources).toEqual([recording.uri]);
});

test('the edge swipe is off while the recorder is open', async () => {
  await openRecorder();

  const nativeScreens = screen.root.queryAll(node => node.type === 'RNSScreen');

  expect(nativeScreens.at(-1).props.gestureEnabled).toBe(false);
});

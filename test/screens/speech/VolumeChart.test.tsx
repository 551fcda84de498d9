import {act, fireEvent, screen} from '@testing-library/react-native';

import {openRepositories} from '../../../app/database/repositories';
import {createFakeServices} from '../../fakes/createFakeServices';
import {flushUpdates, pressControl} from '../../support/renderApp';
import {seedLearner} from '../../support/seedRecords';
import {openTool} from './openTool';

async function playTone(services, levelDb: number, durationMs = 300) {
  await act(() => services.microphone.emitTone({levelDb, durationMs}));
  await flushUpdates();
}

async function moveSlider(label: string, valueDb: number) {
  await fireEvent(screen.getByLabelText(label), 'slidingComplete', valueDb);
  await flushUpdates();
}

const getZoneLabel = () => screen.getByRole('status');

test.each([
  [-10, 'Too Loud'],
  [-25, 'Just Right'],
  [-50, 'Too Quiet'],
])(
  'with thresholds at -40 and -15 dB, a sound at %i dB reads "%s"',
  async (levelDb, label) => {
    const services = await openTool('Volume chart');

    await playTone(services, levelDb);

    expect(getZoneLabel()).toHaveTextContent(label);
  },
);

test('lowering the high threshold makes the same sound too loud', async () => {
  const services = await openTool('Volume chart');

  await moveSlider('Too loud above', -30);
  await playTone(services, -25);

  expect(getZoneLabel()).toHaveTextContent('Too Loud');
});

test('raising the low threshold keeps the high one 5 dB above it', async () => {
  await openTool('Volume chart');

  await moveSlider('Too quiet below', -12);

  expect(screen.getByText('−7 dB')).toBeVisible();
});

test('a threshold is kept after a relaunch', async () => {
  const services = await openTool('Volume chart');
  await moveSlider('Too loud above', -22);

  await screen.unmount();
  await openTool('Volume chart', services);

  expect(screen.getByText('−22 dB')).toBeVisible();
});

test('thresholds are saved for the active learner only', async () => {
  const services = createFakeServices();
  const learner = await seedLearner(services, 'Sam');
  await services.preferences.setItem(
    'preferences',
    JSON.stringify({activeLearnerId: learner.id}),
  );
  await openTool('Volume chart', services);

  await moveSlider('Too loud above', -22);

  const {volumeSettings} = await openRepositories(services);
  expect(await volumeSettings.get(learner.id)).toMatchObject({highDb: -22});
  expect(await volumeSettings.get(null)).toBeNull();
});

test('a threshold that cannot be saved returns to its saved value', async () => {
  const services = await openTool('Volume chart');
  services.disk.isFull = true;

  await moveSlider('Too loud above', -22);
  await pressControl('OK');

  expect(screen.getByText('−15 dB')).toBeVisible();
});

test('the padlock hides the sliders', async () => {
  await openTool('Volume chart');

  await pressControl('Lock the zones');

  expect(screen.queryByText('Too loud above')).toBeNull();
});

test('steady feedback reads "Listening" in a quiet room', async () => {
  const services = await openTool('Volume chart');
  await pressControl('Steady feedback', 'switch');

  await playTone(services, -60);

  expect(getZoneLabel()).toHaveTextContent('Listening');
});

test('steady feedback keeps the zone through a pause between words', async () => {
  const services = await openTool('Volume chart');
  await pressControl('Steady feedback', 'switch');

  await playTone(services, -25);
  await playTone(services, -60, 400);

  expect(getZoneLabel()).toHaveTextContent('Just Right');
});

test('"Set from a voice" places the thresholds around the voice', async () => {
  const services = await openTool('Volume chart');
  await pressControl('Set from a voice');
  await pressControl('Start');

  await playTone(services, -35, 4000);

  expect(await screen.findByText('−45 dB')).toBeVisible();
  expect(screen.getByText('−30 dB')).toBeVisible();
});

test('"Set from a voice" says when it hears no voice', async () => {
  const services = await openTool('Volume chart');
  await pressControl('Set from a voice');
  await pressControl('Start');

  await playTone(services, -75, 4000);

  expect(screen.getByText(/No voice was heard/)).toBeVisible();
});

import {act, fireEvent, screen} from '@testing-library/react-native';

import {pressControl} from '../../support/renderApp';
import {createNoise, createVowel, mixSignals} from '../../support/signals';
import {openTool} from './openTool';

const MAX_NATIVE_NODE_COUNT = 200;

test('shows the pitch of a voice', async () => {
  const {spectrogramMicrophone} = await openTool('Pitch chart');

  await act(() => spectrogramMicrophone.emitSamples(createVowel(300)));

  expect(screen.getByText('300 Hz')).toBeVisible();
});

test('shows no pitch for noise', async () => {
  const {spectrogramMicrophone} = await openTool('Pitch chart');

  await act(() => spectrogramMicrophone.emitSamples(createNoise('pink')));

  expect(screen.getByText('Listening')).toBeVisible();
});

test('follows a change of the sample rate', async () => {
  const {spectrogramMicrophone} = await openTool('Pitch chart');
  await act(() => spectrogramMicrophone.emitSamples(createVowel(250)));

  await act(() =>
    spectrogramMicrophone.emitSamples(
      createVowel(300, {sampleRate: 48_000}),
      48_000,
    ),
  );

  expect(screen.getByText('300 Hz')).toBeVisible();
});

test('the microphone is off between Pause and Resume', async () => {
  const {spectrogramMicrophone} = await openTool('Pitch chart');

  await pressControl('Pause');
  expect(spectrogramMicrophone.isStreaming).toBe(false);

  await pressControl('Resume');
  expect(spectrogramMicrophone.isStreaming).toBe(true);
});

test('a full chart has at most 200 native nodes', async () => {
  const {spectrogramMicrophone} = await openTool('Pitch chart');
  await fireEvent(screen.getByTestId('spectrogram-plot'), 'layout', {
    nativeEvent: {layout: {width: 300, height: 500}},
  });
  // Every tile of this signal has a pitch line and all four intensities.
  const samples = mixSignals(
    createVowel(200, {durationS: 10}),
    createNoise('white', {durationS: 10, levelDb: -25}),
  );

  await act(() => spectrogramMicrophone.emitSamples(samples));

  const nodes = screen
    .getByRole('img', {name: /The pitch of/})
    .queryAll(() => true);
  expect(nodes.filter(node => node.type === 'RNSVGPath')).toHaveLength(21 * 5);
  expect(nodes.length).toBeLessThanOrEqual(MAX_NATIVE_NODE_COUNT);
});

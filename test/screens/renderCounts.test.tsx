import {act, screen} from '@testing-library/react-native';

import {useEntryName} from '../../app/hooks/useEntryName';
import {useKeepAwake} from '../../app/hooks/useKeepAwake';
import {openPlayer} from '../support/items';
import {flushUpdates, pressControl, renderApp} from '../support/renderApp';
import {createVowel} from '../support/signals';
import {openTool} from './speech/openTool';

// Each step card calls useEntryName once per render, and the frame of each player and speech tool useKeepAwake.
jest.mock('../../app/hooks/useEntryName', () => ({
  useEntryName: jest.fn(
    jest.requireActual('../../app/hooks/useEntryName').useEntryName,
  ),
}));
jest.mock('../../app/hooks/useKeepAwake', () => ({useKeepAwake: jest.fn()}));

test('checking a step renders only that step and the one that becomes "Now"', async () => {
  await openPlayer({
    kind: 'schedule',
    title: 'Morning',
    entries: ['A', 'B', 'C', 'D', 'E', 'F'],
  });
  await pressControl('F', 'checkbox');
  useEntryName.mockClear();

  await pressControl('A', 'checkbox');

  expect(useEntryName.mock.calls.map(([, text]) => text)).toEqual(['A', 'B']);
});

test('the countdown advances without rendering its screen', async () => {
  const services = await renderApp();
  await pressControl('Timer', 'tab');
  await pressControl('Start');
  await flushUpdates();
  useKeepAwake.mockClear();

  services.clock.advanceTime(1000);
  await screen.findByLabelText('04:59 left');

  expect(useKeepAwake).not.toHaveBeenCalled();
});

test('the volume meter follows the level without rendering its screen', async () => {
  const {microphone} = await openTool('Volume chart');
  await screen.findByRole('status');
  useKeepAwake.mockClear();

  await act(() => microphone.emitTone({levelDb: -5}));

  expect(screen.getByRole('status', {name: 'Too Loud'})).toBeVisible();
  expect(useKeepAwake).not.toHaveBeenCalled();
});

test('the pitch chart follows a voice without rendering its screen', async () => {
  const {spectrogramMicrophone} = await openTool('Pitch chart');
  useKeepAwake.mockClear();

  await act(() => spectrogramMicrophone.emitSamples(createVowel(300)));

  expect(screen.getByText('300 Hz')).toBeVisible();
  expect(useKeepAwake).not.toHaveBeenCalled();
});

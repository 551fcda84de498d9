import {getAvailableVoicesAsync, speak} from 'expo-speech';

import {
  createPhoneSpeech,
  VOICE_QUERY_TIMEOUT_MS,
} from '../../../app/services/audio/phoneSpeech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(async () => [
    {identifier: 'ava', name: 'Ava', language: 'en-US'},
  ]),
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
}));

const createSpeech = () => createPhoneSpeech({waitUntilIdle: async () => {}});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('speaks with the chosen voice and rate', async () => {
  createSpeech().speak('Hello', {voiceId: 'ava', rate: 0.8});
  await jest.runAllTimersAsync();

  expect(speak).toHaveBeenCalledWith(
    'Hello',
    expect.objectContaining({voice: 'ava', rate: 0.8}),
  );
});

test('uses the default voice when the chosen one is uninstalled', async () => {
  createSpeech().speak('Hello', {voiceId: 'uninstalled', rate: 1});
  await jest.runAllTimersAsync();

  expect(jest.mocked(speak).mock.calls[0][1]?.voice).toBeUndefined();
});

test('speaks only the last of two quick requests', async () => {
  const speech = createSpeech();

  speech.speak('First', {voiceId: null, rate: 1});
  speech.speak('Second', {voiceId: null, rate: 1});
  await jest.runAllTimersAsync();

  expect(jest.mocked(speak).mock.calls.map(([text]) => text)).toEqual([
    'Second',
  ]);
});

test('fails when the device has no speech engine', async () => {
  jest
    .mocked(getAvailableVoicesAsync)
    .mockReturnValueOnce(new Promise(() => {}));
  const onEnd = jest.fn();

  createSpeech().speak('Hello', {voiceId: null, rate: 1, onEnd});
  await jest.advanceTimersByTimeAsync(VOICE_QUERY_TIMEOUT_MS);

  expect(onEnd).toHaveBeenCalledWith('failed');
});

import {setAudioModeAsync} from 'expo-audio';

import {
  AudioSession,
  BUFFER_TIMEOUT_MS,
  CAPTURE_SHUTDOWN_MS,
  type StartCapture,
} from '../../../app/services/audio/AudioSession';
import type {PcmBuffer} from '../../../app/services/audio/Microphone';

jest.mock('expo-audio', () => ({setAudioModeAsync: jest.fn()}));

const BUFFER: PcmBuffer = {samples: new Float32Array(4), sampleRate: 48_000};

function openStream(session = new AudioSession()) {
  const stopCapture = jest.fn();
  const startCapture = jest.fn<
    ReturnType<StartCapture>,
    Parameters<StartCapture>
  >(async () => stopCapture);
  const listener = {onBuffer: jest.fn(), onError: jest.fn()};
  const stream = session.startStream(startCapture, listener);
  const emitBuffer = () => startCapture.mock.calls[0][0](BUFFER);
  return {session, stream, startCapture, stopCapture, listener, emitBuffer};
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.clearAllTimers());

test('restores audible speaker playback after a stream stops', async () => {
  const {session, stream} = openStream();
  await session.waitUntilIdle();

  stream.stop();
  await jest.advanceTimersByTimeAsync(CAPTURE_SHUTDOWN_MS);

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    allowsRecording: false,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
});

test('keeps the recording mode while a stream runs', async () => {
  const {session} = openStream();

  session.restorePlaybackMode();
  await session.waitUntilIdle();

  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

test('never opens the microphone for a stream that stopped at once', async () => {
  const {session, stream, startCapture} = openStream();

  stream.stop();
  await session.waitUntilIdle();

  expect(startCapture).not.toHaveBeenCalled();
});

test('closes a capture that finishes starting after its stream stopped', async () => {
  const {stream, startCapture, stopCapture} = openStream();
  startCapture.mockImplementation(async () => {
    stream.stop();
    return stopCapture;
  });

  await jest.advanceTimersByTimeAsync(CAPTURE_SHUTDOWN_MS);

  expect(stopCapture).toHaveBeenCalledTimes(1);
});

test('drops buffers that arrive after the stream stopped', async () => {
  const {session, stream, listener, emitBuffer} = openStream();
  await session.waitUntilIdle();

  stream.stop();
  emitBuffer();

  expect(listener.onBuffer).not.toHaveBeenCalled();
});

test('reports a capture that fails to start', async () => {
  const {startCapture, listener} = openStream();
  const error = new Error('The microphone is in use');
  startCapture.mockRejectedValue(error);

  await jest.advanceTimersByTimeAsync(0);

  expect(listener.onError).toHaveBeenCalledWith(error);
});

test('reports a stream whose buffers stop arriving', async () => {
  const {session, listener, emitBuffer} = openStream();
  await session.waitUntilIdle();
  emitBuffer();

  await jest.advanceTimersByTimeAsync(BUFFER_TIMEOUT_MS);

  expect(listener.onError).toHaveBeenCalledTimes(1);
});

test('restarts the timeout with each buffer', async () => {
  const {listener, emitBuffer} = openStream();

  await jest.advanceTimersByTimeAsync(BUFFER_TIMEOUT_MS - 1);
  emitBuffer();
  await jest.advanceTimersByTimeAsync(BUFFER_TIMEOUT_MS - 1);

  expect(listener.onError).not.toHaveBeenCalled();
});

test('interrupts the current stream when another starts', async () => {
  const {session, listener} = openStream();
  await session.waitUntilIdle();

  openStream(session);

  expect(listener.onError).toHaveBeenCalledTimes(1);
});

test('starts the next capture only after the previous one has shut down', async () => {
  const {session, stream} = openStream();
  await session.waitUntilIdle();
  stream.stop();

  const {startCapture} = openStream(session);
  await jest.advanceTimersByTimeAsync(CAPTURE_SHUTDOWN_MS - 1);
  expect(startCapture).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(startCapture).toHaveBeenCalled();
});

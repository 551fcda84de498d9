import {AudioModule} from 'expo-audio';
import LiveAudioStream from 'react-native-live-audio-stream';

import {AudioSession} from '../../../app/services/audio/AudioSession';
import type {Microphone} from '../../../app/services/audio/Microphone';
import {createPhoneMicrophone} from '../../../app/services/audio/phoneMicrophone';
import {createPhoneSpectrogramMicrophone} from '../../../app/services/audio/phoneSpectrogramMicrophone';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  AudioModule: {AudioStream: jest.fn(() => mockNativeStream)},
}));
jest.mock('react-native-live-audio-stream', () => ({
  init: jest.fn(),
  on: jest.fn(),
  start: jest.fn(),
  // As on Android, the promise never settles.
  stop: jest.fn(() => new Promise(() => {})),
}));

const mockNativeStream = {
  addListener: jest.fn().mockReturnValue({remove: jest.fn()}),
  start: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
};

async function openStream(microphone: Microphone) {
  const listener = {onBuffer: jest.fn(), onError: jest.fn()};
  const stream = microphone.startStream(listener);
  await jest.advanceTimersByTimeAsync(500);
  return {stream, listener};
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.clearAllTimers());

describe('the expo-audio microphone', () => {
  const createMicrophone = () => createPhoneMicrophone(new AudioSession());

  test('requests mono float samples', async () => {
    await openStream(createMicrophone());

    expect(AudioModule.AudioStream).toHaveBeenCalledWith({
      sampleRate: 48_000,
      channels: 1,
      encoding: 'float32',
    });
  });

  test('reports the sample rate that the device delivers', async () => {
    const {listener} = await openStream(createMicrophone());
    const samples = Float32Array.of(0.5, -0.25);

    mockNativeStream.addListener.mock.calls[0][1]({
      data: samples.buffer,
      sampleRate: 44_100,
    });

    expect(listener.onBuffer).toHaveBeenCalledWith({
      samples,
      sampleRate: 44_100,
    });
  });

  test('releases a native stream that fails to start', async () => {
    mockNativeStream.start.mockRejectedValueOnce(new Error('Denied'));

    await openStream(createMicrophone());

    expect(mockNativeStream.release).toHaveBeenCalled();
  });
});

describe('the spectrogram microphone', () => {
  const createMicrophone = () =>
    createPhoneSpectrogramMicrophone(new AudioSession());

  test('creates no recorder before the first stream', () => {
    createMicrophone();

    expect(LiveAudioStream.init).not.toHaveBeenCalled();
  });

  test('reuses one recorder for later streams', async () => {
    const microphone = createMicrophone();
    const {stream} = await openStream(microphone);

    stream.stop();
    await openStream(microphone);

    expect(LiveAudioStream.init).toHaveBeenCalledTimes(1);
    expect(LiveAudioStream.start).toHaveBeenCalledTimes(2);
  });

  test('decodes base64 16-bit samples to floats', async () => {
    const {listener} = await openStream(createMicrophone());
    const bytes = Buffer.from(Int16Array.of(16_384, -32_768).buffer);

    jest.mocked(LiveAudioStream.on).mock.calls[0][1](bytes.toString('base64'));

    expect(listener.onBuffer).toHaveBeenCalledWith({
      samples: Float32Array.of(0.5, -1),
      sampleRate: 16_000,
    });
  });
});

import {AudioModule} from 'expo-audio';

import type {AudioSession, StartCapture} from './AudioSession';
import type {Microphone} from './Microphone';

const startCapture: StartCapture = async onBuffer => {
  const stream = new AudioModule.AudioStream({
    sampleRate: 48_000,
    channels: 1,
    encoding: 'float32',
  });
  // Android falls back to another rate when the device lacks the requested one.
  const subscription = stream.addListener(
    'audioStreamBuffer',
    ({data, sampleRate}) =>
      onBuffer({samples: new Float32Array(data), sampleRate}),
  );
  const stopCapture = () => {
    subscription.remove();
    stream.stop();
    stream.release();
  };

  try {
    await stream.start();
  } catch (error) {
    stopCapture();
    throw error;
  }
  return stopCapture;
};

export function createPhoneMicrophone(session: AudioSession): Microphone {
  return {startStream: listener => session.startStream(startCapture, listener)};
}

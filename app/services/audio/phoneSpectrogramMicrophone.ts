import {toByteArray} from 'base64-js';
import LiveAudioStream from 'react-native-live-audio-stream';

import type {AudioSession, StartCapture} from './AudioSession';
import type {Microphone} from './Microphone';

const SAMPLE_RATE = 16_000;
/** 32 ms of 16-bit samples. Android raises it to the device's minimum. */
const BUFFER_BYTE_COUNT = 1024;
const INT16_FULL_SCALE = 32_768;

export function createPhoneSpectrogramMicrophone(
  session: AudioSession,
): Microphone {
  let isInitialized = false;

  const startCapture: StartCapture = async onBuffer => {
    // On Android, `init` needs the permission and never releases its recorder.
    if (!isInitialized) {
      LiveAudioStream.init({
        sampleRate: SAMPLE_RATE,
        channels: 1,
        bitsPerSample: 16,
        bufferSize: BUFFER_BYTE_COUNT,
        // Required by the library's types, and ignored by its native code.
        wavFile: '',
      });
      isInitialized = true;
    }
    // `on` replaces the previous listener.
    LiveAudioStream.on('data', base64 =>
      onBuffer({samples: decodeSamples(base64), sampleRate: SAMPLE_RATE}),
    );
    LiveAudioStream.start();
    // The promise of `stop` never settles on Android.
    return () => void LiveAudioStream.stop();
  };

  return {startStream: listener => session.startStream(startCapture, listener)};
}

function decodeSamples(base64: string): Float32Array {
  const integers = new Int16Array(toByteArray(base64).buffer);
  const samples = new Float32Array(integers.length);
  for (let index = 0; index < integers.length; index++) {
    samples[index] = integers[index] / INT16_FULL_SCALE;
  }
  return samples;
}

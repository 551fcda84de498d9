import {mkdirSync, renameSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {encodeWav} from '../../../app/domain/audio/wav';
import {SAMPLE_RATE} from '../../support/signals';

/** From eSpeak NG: `espeak-ng -v en-us+f3 -s 125 -p 70 "Can I have a turn? Yes, you can!"`. */
export const SPEECH_FILE = path.join(__dirname, '../fixtures/speech.wav');

/** Writes `samples` as a file for the `microphoneFile` option and returns its path. */
export function writeMicrophoneFile(
  name: string,
  samples: Float32Array,
): string {
  const directory = path.join(tmpdir(), 'steplight-microphone');
  const filePath = path.join(directory, `${name}.wav`);
  // Every worker writes the file while another's browser may read it, so the write is atomic.
  const temporaryPath = `${filePath}.${process.pid}`;
  mkdirSync(directory, {recursive: true});
  writeFileSync(temporaryPath, encodeWav(samples, SAMPLE_RATE));
  renameSync(temporaryPath, filePath);
  return filePath;
}

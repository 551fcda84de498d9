import {decodeWav, encodeWav} from '../../../app/domain/audio/wav';

const SAMPLES = Float32Array.of(0, 0.5, -0.5, -1);

test('decodes the samples and the rate that it encoded', () => {
  expect(decodeWav(encodeWav(SAMPLES, 44_100))).toEqual({
    samples: SAMPLES,
    sampleRate: 44_100,
  });
});

test('writes the canonical header of 16-bit mono PCM', () => {
  const header = Buffer.from(encodeWav(SAMPLES, 16_000).subarray(0, 44));

  expect(header.toString('hex')).toBe(
    '524946462c00000057415645' +
      '666d74201000000001000100803e0000007d000002001000' +
      '6461746108000000',
  );
});

test('clips samples beyond full scale', () => {
  const {samples} = decodeWav(encodeWav(Float32Array.of(2, -2), 16_000));

  expect([...samples]).toEqual([32767 / 32768, -1]);
});

test('skips an unknown chunk of odd size', () => {
  const bytes = encodeWav(SAMPLES, 16_000);
  const withList = Buffer.concat([
    bytes.subarray(0, 36),
    Buffer.from('LIST\x03\0\0\0abc\0', 'latin1'),
    bytes.subarray(36),
  ]);

  expect(decodeWav(withList).samples).toEqual(SAMPLES);
});

test('decodes the complete samples of a truncated file', () => {
  const bytes = encodeWav(SAMPLES, 16_000).subarray(0, -3);

  expect([...decodeWav(bytes).samples]).toEqual([0, 0.5]);
});

test('rejects a stereo file', () => {
  const bytes = encodeWav(SAMPLES, 16_000);
  bytes[22] = 2;

  expect(() => decodeWav(bytes)).toThrow('channelCount=2');
});

test('rejects a file of another format', () => {
  expect(() => decodeWav(Uint8Array.of(1, 2, 3))).toThrow('RIFF/WAVE');
});

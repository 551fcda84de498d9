import {Autocorrelator} from '../../../app/domain/speech/autocorrelation';
import {RealFft} from '../../../app/domain/speech/fft';
import {createNoise} from '../../support/signals';

function createInput(size: number): Float64Array {
  return Float64Array.from(createNoise('white').subarray(0, size));
}

/** Bins 0 to size / 2, from the definition of the transform. */
function computeDirectDft(input: Float64Array) {
  return Array.from({length: input.length / 2 + 1}, (_, bin) => {
    let real = 0;
    let imaginary = 0;
    input.forEach((sample, index) => {
      const angle = (-2 * Math.PI * bin * index) / input.length;
      real += sample * Math.cos(angle);
      imaginary += sample * Math.sin(angle);
    });
    return {real, imaginary};
  });
}

test.each([8, 16, 32, 64, 128, 256, 1024])(
  'the FFT of %i samples equals the direct DFT',
  size => {
    const input = createInput(size);
    const fft = new RealFft(size);

    fft.transform(input);

    computeDirectDft(input).forEach(({real, imaginary}, bin) => {
      expect(fft.real[bin]).toBeCloseTo(real, 9);
      expect(fft.imaginary[bin]).toBeCloseTo(imaginary, 9);
    });
  },
);

test.each([0, 4, 100])('the FFT rejects the size %i', size => {
  expect(() => new RealFft(size)).toThrow(`got ${size}`);
});

test('the autocorrelation of a spectrum equals the direct circular sum', () => {
  const size = 256;
  const input = createInput(size);
  const power = Float64Array.from(
    computeDirectDft(input),
    ({real, imaginary}) => real ** 2 + imaginary ** 2,
  );

  const correlation = new Autocorrelator(size, 64).correlate(power);

  correlation.forEach((value, lag) => {
    const expected = input.reduce(
      (sum, sample, index) => sum + sample * input[(index + lag) % size],
      0,
    );
    expect(value / size).toBeCloseTo(expected, 9);
  });
});

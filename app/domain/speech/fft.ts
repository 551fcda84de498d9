/**
 * The discrete Fourier transform of real input, for one power-of-two size.
 *
 * The even and odd samples form one complex signal of half the size, which a
 * radix-4 decimation-in-time FFT transforms in place. Array accesses dominate
 * the cost on Hermes, and radix 4 needs half as many as radix 2.
 */
export class RealFft {
  /** Bins 0 to `size / 2` of the latest transform. Overwritten by the next. */
  readonly real: Float64Array;
  readonly imaginary: Float64Array;
  private readonly halfSize: number;
  /** cos and sin of `2 * pi * index / size`. */
  private readonly cosines: Float64Array;
  private readonly sines: Float64Array;
  /** For each complex element, the input index of its real part. */
  private readonly inputIndices: Uint32Array;
  /** The length of the transforms after loading: 2 if radix 4 alone cannot reach `halfSize`, otherwise 1. */
  private readonly firstLength: number;

  constructor(size: number) {
    const bitCount = Math.log2(size) - 1;
    if (!Number.isInteger(bitCount) || size < 8) {
      throw new RangeError(
        `size must be a power of two and at least 8, got ${size}`,
      );
    }
    const angles = Array.from(
      {length: size},
      (_, index) => (2 * Math.PI * index) / size,
    );
    this.halfSize = size / 2;
    this.real = new Float64Array(this.halfSize + 1);
    this.imaginary = new Float64Array(this.halfSize + 1);
    this.cosines = Float64Array.from(angles, Math.cos);
    this.sines = Float64Array.from(angles, Math.sin);
    this.inputIndices = Uint32Array.from(
      {length: this.halfSize},
      (_, index) => 2 * reverseBits(index, bitCount),
    );
    this.firstLength = bitCount % 2 === 1 ? 2 : 1;
  }

  /** Transforms `size` samples into `real` and `imaginary`, unnormalized. */
  transform(input: Float64Array): void {
    if (this.firstLength === 2) {
      this.loadPairs(input);
    } else {
      this.loadElements(input);
    }
    for (let length = this.firstLength; length < this.halfSize; length *= 4) {
      this.mergeQuarters(length);
    }
    this.separateSpectrum();
  }

  /** Copies the input in bit-reversed order. */
  private loadElements(input: Float64Array): void {
    const {real, imaginary, inputIndices, halfSize} = this;
    for (let index = 0; index < halfSize; index++) {
      const inputIndex = inputIndices[index];
      real[index] = input[inputIndex];
      imaginary[index] = input[inputIndex + 1];
    }
  }

  /** Copies the input in bit-reversed order through one radix-2 stage. */
  private loadPairs(input: Float64Array): void {
    const {real, imaginary, inputIndices, halfSize} = this;
    for (let index = 0; index < halfSize; index += 2) {
      const inputIndex = inputIndices[index];
      const aReal = input[inputIndex];
      const aImaginary = input[inputIndex + 1];
      const bReal = input[inputIndex + halfSize];
      const bImaginary = input[inputIndex + halfSize + 1];
      real[index] = aReal + bReal;
      imaginary[index] = aImaginary + bImaginary;
      real[index + 1] = aReal - bReal;
      imaginary[index + 1] = aImaginary - bImaginary;
    }
  }

  /** Merges each four adjacent transforms of `length` elements into one. */
  private mergeQuarters(length: number): void {
    const {real, imaginary, cosines, sines, halfSize} = this;
    const mergedLength = 4 * length;
    const angleStep = halfSize / (2 * length);
    for (let offset = 0; offset < length; offset++) {
      // In bit-reversed order, quarters b, c and d rotate by 2, 1 and 3 angles.
      const angle = offset * angleStep;
      const bCos = cosines[2 * angle];
      const bSin = sines[2 * angle];
      const cCos = cosines[angle];
      const cSin = sines[angle];
      const dCos = cosines[3 * angle];
      const dSin = sines[3 * angle];
      for (let a = offset; a < halfSize; a += mergedLength) {
        const b = a + length;
        const c = b + length;
        const d = c + length;
        const aReal = real[a];
        const aImaginary = imaginary[a];
        let x = real[b];
        let y = imaginary[b];
        const bReal = x * bCos + y * bSin;
        const bImaginary = y * bCos - x * bSin;
        x = real[c];
        y = imaginary[c];
        const cReal = x * cCos + y * cSin;
        const cImaginary = y * cCos - x * cSin;
        x = real[d];
        y = imaginary[d];
        const dReal = x * dCos + y * dSin;
        const dImaginary = y * dCos - x * dSin;

        const abSumReal = aReal + bReal;
        const abSumImaginary = aImaginary + bImaginary;
        const abDifferenceReal = aReal - bReal;
        const abDifferenceImaginary = aImaginary - bImaginary;
        const cdSumReal = cReal + dReal;
        const cdSumImaginary = cImaginary + dImaginary;
        const cdDifferenceReal = cReal - dReal;
        const cdDifferenceImaginary = cImaginary - dImaginary;
        real[a] = abSumReal + cdSumReal;
        imaginary[a] = abSumImaginary + cdSumImaginary;
        real[b] = abDifferenceReal + cdDifferenceImaginary;
        imaginary[b] = abDifferenceImaginary - cdDifferenceReal;
        real[c] = abSumReal - cdSumReal;
        imaginary[c] = abSumImaginary - cdSumImaginary;
        real[d] = abDifferenceReal - cdDifferenceImaginary;
        imaginary[d] = abDifferenceImaginary + cdDifferenceReal;
      }
    }
  }

  /** Recovers the spectrum of the real input from that of the complex signal. */
  private separateSpectrum(): void {
    const {real, imaginary, cosines, sines, halfSize} = this;
    real[halfSize] = real[0];
    imaginary[halfSize] = imaginary[0];
    for (let low = 0, high = halfSize; low <= high; low++, high--) {
      const lowReal = real[low];
      const lowImaginary = imaginary[low];
      const highReal = real[high];
      const highImaginary = imaginary[high];
      const evenReal = (lowReal + highReal) * 0.5;
      const evenImaginary = (lowImaginary - highImaginary) * 0.5;
      const oddReal = (lowImaginary + highImaginary) * 0.5;
      const oddImaginary = (highReal - lowReal) * 0.5;
      const cos = cosines[low];
      const sin = sines[low];
      const rotatedReal = oddReal * cos + oddImaginary * sin;
      const rotatedImaginary = oddImaginary * cos - oddReal * sin;
      real[low] = evenReal + rotatedReal;
      imaginary[low] = rotatedImaginary + evenImaginary;
      real[high] = evenReal - rotatedReal;
      imaginary[high] = rotatedImaginary - evenImaginary;
    }
  }
}

function reverseBits(value: number, bitCount: number): number {
  let reversed = 0;
  for (let bit = 0; bit < bitCount; bit++) {
    reversed = (reversed << 1) | ((value >> bit) & 1);
  }
  return reversed;
}

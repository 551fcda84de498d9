/**
 * The minimum of the current and the previous block of values: that is, of the
 * last one to two `blockSize` values, in constant time and memory.
 */
export class RunningMinimum {
  private readonly blockSize: number;
  private valueCount = 0;
  private blockMinimum = Infinity;
  private previousBlockMinimum = Infinity;

  constructor(blockSize: number) {
    this.blockSize = blockSize;
  }

  /** Adds `value` and returns the minimum. */
  addValue(value: number): number {
    if (this.valueCount === this.blockSize) {
      this.previousBlockMinimum = this.blockMinimum;
      this.blockMinimum = Infinity;
      this.valueCount = 0;
    }
    this.valueCount++;
    this.blockMinimum = Math.min(this.blockMinimum, value);
    return Math.min(this.blockMinimum, this.previousBlockMinimum);
  }
}

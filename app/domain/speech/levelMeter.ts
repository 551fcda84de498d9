import {convertPowerToDb} from '../audio/level';

/** The interval between two levels of a `LevelMeter`. */
export const LEVEL_INTERVAL_MS = 20;
const SMOOTHING_WINDOW_MS = 200;
const WINDOW_BLOCK_COUNT = SMOOTHING_WINDOW_MS / LEVEL_INTERVAL_MS;

/**
 * Measures a stream's level over a sliding 200 ms window. It averages power
 * and then converts, because an average of decibels reads low on speech.
 */
export class LevelMeter {
  private readonly blockPowers: number[] = [];
  private blockEnergy = 0;
  private blockSampleCount = 0;

  /** Returns a level in dBFS for each `LEVEL_INTERVAL_MS` that `samples` completes. */
  push(samples: Float32Array, sampleRate: number): number[] {
    const blockSize = Math.round((sampleRate * LEVEL_INTERVAL_MS) / 1000);
    const levelsDb: number[] = [];
    let {blockEnergy, blockSampleCount} = this;
    for (let index = 0; index < samples.length; index++) {
      const sample = samples[index];
      blockEnergy += sample * sample;
      if (++blockSampleCount >= blockSize) {
        levelsDb.push(this.addBlock(blockEnergy / blockSampleCount));
        blockEnergy = 0;
        blockSampleCount = 0;
      }
    }
    this.blockEnergy = blockEnergy;
    this.blockSampleCount = blockSampleCount;
    return levelsDb;
  }

  private addBlock(power: number): number {
    const {blockPowers} = this;
    blockPowers.push(power);
    if (blockPowers.length > WINDOW_BLOCK_COUNT) {
      blockPowers.shift();
    }
    const powerSum = blockPowers.reduce((sum, value) => sum + value, 0);
    return convertPowerToDb(powerSum / blockPowers.length);
  }
}

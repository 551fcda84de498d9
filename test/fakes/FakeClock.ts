import type {Clock} from '../../app/services/device/Device';

export class FakeClock implements Clock {
  /** A Monday morning in the local time zone. */
  private nowMs = new Date(2026, 2, 2, 9).getTime();

  now = () => this.nowMs;

  setTime(epochMs: number): void {
    this.nowMs = epochMs;
  }

  advanceTime(durationMs: number): void {
    this.nowMs += durationMs;
  }
}

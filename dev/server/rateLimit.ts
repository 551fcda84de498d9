import {ApiError} from './http';

/** A sliding window over the events of each subject. */
export class RateLimit {
  private readonly eventTimes = new Map<string, number[]>();

  constructor(
    private readonly maxEventCount: number,
    private readonly windowMs: number,
  ) {}

  enforceLimit(subject: string, now: number) {
    const oldestTime = this.eventTimes.get(subject)?.at(-this.maxEventCount);
    const waitMs =
      oldestTime === undefined ? 0 : oldestTime + this.windowMs - now;
    if (waitMs > 0) {
      throw new ApiError(429, 'rate_limited', {
        headers: {'Retry-After': String(Math.ceil(waitMs / 1000))},
      });
    }
  }

  recordEvent(subject: string, now: number) {
    this.eventTimes.set(subject, [
      ...(this.eventTimes.get(subject) ?? []),
      now,
    ]);
  }

  clearEvents() {
    this.eventTimes.clear();
  }
}

import {ApiError, type ApiResponse, type Schemas} from './http';

const ERROR_CODES = {
  401: 'unauthorized',
  408: 'request_timeout',
  413: 'payload_too_large',
  429: 'rate_limited',
  500: 'internal',
  503: 'unavailable',
  507: 'quota_exceeded',
} as const satisfies Record<number, Schemas['ErrorCode']>;

export type FaultStatus = keyof typeof ERROR_CODES;

export interface Fault {
  /** Defaults to every method. */
  method?: string;
  /** A prefix of the path. Defaults to every path. */
  path?: string;
  /** How many matching requests pass before the fault applies. Defaults to 0. */
  skipCount?: number;
  /** How many requests the fault applies to. Defaults to all. */
  count?: number;

  /** Waits before the request is handled. */
  delayMs?: number;
  /** Holds the request until the promise resolves. */
  holdUntil?: Promise<unknown>;
  /** Responds with this error instead of handling the request. */
  status?: FaultStatus;
  /** The `Retry-After` of status 429. Defaults to 1. */
  retryAfterSeconds?: number;
  /**
   * Drops the connection: before the request is handled, after it is handled but before the
   * response, or halfway through the response body.
   */
  disconnect?: 'beforeHandling' | 'beforeResponse' | 'duringResponse';
}

export class Faults {
  private rules: {fault: Fault; matchCount: number}[] = [];

  add(fault: Fault) {
    this.rules.push({fault, matchCount: 0});
  }

  clear() {
    this.rules = [];
  }

  /** Counts a request, and returns the combined effects of the faults that apply to it. */
  matchRequest(method: string, path: string): Fault {
    let effects: Fault = {};
    for (const rule of this.rules) {
      const {fault} = rule;
      if (
        (fault.method ?? method) === method &&
        path.startsWith(fault.path ?? '')
      ) {
        const index = rule.matchCount - (fault.skipCount ?? 0);
        rule.matchCount += 1;
        if (index >= 0 && index < (fault.count ?? Infinity)) {
          effects = {...effects, ...fault};
        }
      }
    }
    return effects;
  }
}

export function isFaultStatus(status: number): status is FaultStatus {
  return status in ERROR_CODES;
}

export function createFaultResponse(
  status: FaultStatus,
  retryAfterSeconds = 1,
): ApiResponse {
  const headers =
    status === 429 ? {'Retry-After': String(retryAfterSeconds)} : undefined;
  return new ApiError(status, ERROR_CODES[status], {headers}).response;
}

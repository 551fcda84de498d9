import type {components} from './schema';

type ErrorBody = components['schemas']['ErrorBody'];

/** No usable response arrived. The server may still have handled the request. */
export class NetworkError extends Error {
  constructor(url: string, options: ErrorOptions) {
    super(`The request for ${url} failed: ${String(options.cause)}`, options);
    this.name = 'NetworkError';
  }
}

/** A proxy's error page is not JSON, and yields no fields. */
function parseErrorBody(text: string): Partial<ErrorBody> {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

/** A response with an error status. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorBody['code'] | null;
  readonly missingKeys: string[];
  /** 0 without a `Retry-After` header. */
  readonly retryAfterMs: number;

  constructor(
    url: string,
    status: number,
    bodyText: string,
    retryAfterSeconds = 0,
  ) {
    const {code = null, missingKeys = []} = parseErrorBody(bodyText);
    super(`The request for ${url} returned status ${status}, code ${code}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.missingKeys = missingKeys;
    this.retryAfterMs = retryAfterSeconds * 1000;
  }
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** Whether the same request may succeed later without a change by the caregiver. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError) {
    const {status} = error;
    return (
      status === 408 || status === 429 || (status >= 500 && status !== 507)
    );
  }
  return error instanceof NetworkError;
}

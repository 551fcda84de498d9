import type {IncomingHttpHeaders} from 'node:http';

import type {components} from '../../app/services/api/schema';

export type Schemas = components['schemas'];

export interface ApiRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface ApiResponse {
  status: number;
  headers?: Record<string, string>;
  body?: Buffer;
}

/** Thrown by a handler to end its request with an error response. */
export class ApiError extends Error {
  readonly response: ApiResponse;

  constructor(
    status: number,
    code: Schemas['ErrorCode'],
    details: {missingKeys?: string[]; headers?: Record<string, string>} = {},
  ) {
    super(code.replaceAll('_', ' '));
    const body: Schemas['ErrorBody'] = {
      code,
      message: this.message,
      missingKeys: details.missingKeys,
    };
    this.response = createJsonResponse(body, details.headers, status);
  }
}

export function createJsonResponse(
  value: unknown,
  headers: Record<string, string> = {},
  status = 200,
): ApiResponse {
  return {
    status,
    headers: {'Content-Type': 'application/json', ...headers},
    body: Buffer.from(JSON.stringify(value)),
  };
}

/** Returns the fields of a JSON object, and no fields for any other body. */
export function parseJsonFields(body: Buffer): Record<string, unknown> {
  try {
    return {...JSON.parse(body.toString())};
  } catch {
    return {};
  }
}

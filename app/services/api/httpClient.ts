import axios, {type AxiosAdapter, type AxiosRequestConfig} from 'axios';

import {DiskFullError} from '../files/DiskFullError';
import type {TransferRequest, Transfers} from '../transfers/Transfers';
import {ApiError, NetworkError} from './errors';
import type {components, paths} from './schema';

export type Schemas = components['schemas'];

type Method = 'get' | 'post' | 'put' | 'delete';
type JsonContent<Body> = {content: {'application/json': Body}};

type RequestOptions<Operation> = Pick<
  AxiosRequestConfig,
  'signal' | 'timeout'
> & {
  data?: Operation extends {requestBody: JsonContent<infer Body>}
    ? Body
    : never;
  params?: Operation extends {parameters: {query?: infer Query}}
    ? Query
    : never;
  headers?: Record<string, string>;
};

type ResponseBody<Operation> = Operation extends {
  responses: {200: JsonContent<infer Body>};
}
  ? Body
  : void;

const REQUEST_TIMEOUT_MS = 20_000;
const TRANSFER_IDLE_TIMEOUT_MS = 60_000;

export interface ServerConnection {
  serverUrl: string;
  httpAdapter: AxiosAdapter;
  transfers: Transfers;
}

export interface Credentials {
  token: string;
  /** Runs on each 401, before the call rejects. */
  onUnauthorized(): void;
}

/**
 * Requests typed by the server's OpenAPI document. Each rejects with `ApiError`
 * on an error status, and with `NetworkError` when no response arrives.
 */
export function createHttpClient(
  {serverUrl, httpAdapter, transfers}: ServerConnection,
  credentials?: Credentials,
) {
  const headers = credentials && {Authorization: `Bearer ${credentials.token}`};
  const instance = axios.create({
    baseURL: serverUrl,
    adapter: httpAdapter,
    headers,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'text',
    validateStatus: null,
  });

  function assertSuccess(
    url: string,
    status: number,
    bodyText: string,
    retryAfter?: unknown,
  ) {
    if (status === 401) {
      credentials?.onUnauthorized();
    }
    if (status < 200 || status >= 300) {
      throw new ApiError(url, status, bodyText, Number(retryAfter) || 0);
    }
  }

  async function requestText<Url extends keyof paths, Name extends Method>(
    method: Name,
    url: Url,
    options: RequestOptions<paths[Url][Name]> = {},
  ): Promise<string> {
    const response = await instance
      .request<string>({...options, method, url})
      .catch(cause => {
        throw new NetworkError(url, {cause});
      });
    assertSuccess(
      url,
      response.status,
      response.data,
      response.headers['retry-after'],
    );
    return response.data;
  }

  async function requestJson<Url extends keyof paths, Name extends Method>(
    method: Name,
    url: Url,
    options?: RequestOptions<paths[Url][Name]>,
  ): Promise<ResponseBody<paths[Url][Name]>> {
    const text = await requestText(method, url, options);
    try {
      return JSON.parse(text || 'null');
    } catch (cause) {
      // A captive portal answers 200 with its own page.
      throw new NetworkError(url, {cause});
    }
  }

  /**
   * Streams a file outside axios, which would hold it in memory. `request.url`
   * is relative to the server. Only a stalled transfer times out.
   */
  async function transferFile(
    direction: keyof Transfers,
    {url, path, signal, onProgress}: Omit<TransferRequest, 'headers'>,
  ): Promise<void> {
    const controller = new AbortController();
    const abortTransfer = () => controller.abort();
    let idleTimer = setTimeout(abortTransfer, TRANSFER_IDLE_TIMEOUT_MS);
    signal?.addEventListener('abort', abortTransfer);
    if (signal?.aborted) {
      abortTransfer();
    }

    const {status, body} = await transfers[direction]({
      url: serverUrl + url,
      path,
      headers,
      signal: controller.signal,
      onProgress(byteCount) {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortTransfer, TRANSFER_IDLE_TIMEOUT_MS);
        onProgress?.(byteCount);
      },
    })
      .catch(cause => {
        throw cause instanceof DiskFullError
          ? cause
          : new NetworkError(url, {cause});
      })
      .finally(() => {
        clearTimeout(idleTimer);
        signal?.removeEventListener('abort', abortTransfer);
      });
    assertSuccess(url, status, body);
  }

  return {requestText, requestJson, transferFile};
}

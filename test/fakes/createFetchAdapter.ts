import type {AxiosAdapter} from 'axios';

/** An axios adapter for text requests, which sends them through `sendRequest`. */
export function createFetchAdapter(
  sendRequest: (url: string, init: RequestInit) => Promise<Response>,
): AxiosAdapter {
  return async config => {
    const query = config.params ? `?${new URLSearchParams(config.params)}` : '';
    const response = await sendRequest(
      `${config.baseURL}${config.url}${query}`,
      {
        method: config.method?.toUpperCase(),
        headers: config.headers.toJSON(true) as Record<string, string>,
        body: config.data,
        signal: config.signal as AbortSignal | undefined,
      },
    );
    return {
      config,
      status: response.status,
      statusText: response.statusText,
      headers: Object.fromEntries(response.headers),
      data: await response.text(),
    };
  };
}

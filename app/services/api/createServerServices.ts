import axios from 'axios';

import {createServerImageSearch} from '../imageSearch/serverImageSearch';
import type {Services} from '../Services';
import type {Transfers} from '../transfers/Transfers';

/** The services that reach the server at `serverUrl`. */
export function createServerServices(
  serverUrl: string | null,
  transfers: Transfers,
): Pick<Services, 'serverUrl' | 'httpAdapter' | 'transfers' | 'imageSearch'> {
  const httpAdapter = axios.getAdapter('xhr');

  return {
    serverUrl,
    httpAdapter,
    transfers,
    imageSearch:
      serverUrl === null
        ? null
        : createServerImageSearch({serverUrl, httpAdapter, transfers}),
  };
}

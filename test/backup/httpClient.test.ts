import {ApiError, NetworkError} from '../../app/services/api/errors';
import {createHttpClient} from '../../app/services/api/httpClient';
import {createServerImageSearch} from '../../app/services/imageSearch/serverImageSearch';
import type {TransferRequest} from '../../app/services/transfers/Transfers';
import {createFakeServices} from '../fakes/createFakeServices';

const SERVER_URL = 'https://backup.test/api';

function createConnection(response: Response) {
  const sendRequest = jest.fn(
    async (_url: string, _init: RequestInit) => response,
  );
  return {
    ...createFakeServices({sendRequest}),
    serverUrl: SERVER_URL,
    sendRequest,
  };
}

test("a proxy's HTML error page is an ApiError with its status", async () => {
  const client = createHttpClient(
    createConnection(new Response('<h1>Bad gateway</h1>', {status: 502})),
  );

  const error = await client
    .requestJson('get', '/backup/revisions')
    .catch(cause => cause);

  expect(error).toBeInstanceOf(ApiError);
  expect(error).toMatchObject({status: 502, code: null});
});

test("a captive portal's page is a NetworkError", async () => {
  const client = createHttpClient(
    createConnection(new Response('<h1>Guest Wi-Fi</h1>')),
  );

  await expect(client.requestJson('delete', '/account')).rejects.toThrow(
    NetworkError,
  );
});

test('image search resolves picture paths against the server address', async () => {
  const result = {
    id: 'a1',
    name: 'Otter',
    attribution: 'Photo by A.',
    thumbUrl: '/images/thumb/a1.webp',
    fullUrl: '/images/full/a1.webp',
  };
  const imageSearch = createServerImageSearch(
    createConnection(Response.json([result])),
  );

  expect(await imageSearch.searchImages('otter')).toEqual([
    {
      ...result,
      thumbUrl: `${SERVER_URL}/images/thumb/a1.webp`,
      fullUrl: `${SERVER_URL}/images/full/a1.webp`,
    },
  ]);
});

describe('a transfer', () => {
  let request: TransferRequest;

  beforeEach(() => {
    jest.useFakeTimers();
    const connection = createConnection(new Response());
    connection.transfers.downloadFile = transferRequest => {
      request = transferRequest;
      return new Promise(() => {});
    };
    createHttpClient(connection).transferFile('downloadFile', {
      url: '/backup/media/key',
      path: 'tmp/file',
    });
  });

  afterEach(() => jest.useRealTimers());

  test('is aborted after 60 s without progress', () => {
    jest.advanceTimersByTime(60_000);

    expect(request.signal?.aborted).toBe(true);
  });

  test('has no time limit while it makes progress', () => {
    for (let byteCount = 1; byteCount <= 100; byteCount++) {
      jest.advanceTimersByTime(59_000);
      request.onProgress?.(byteCount);
    }

    expect(request.signal?.aborted).toBe(false);
  });
});

import {fetch} from 'expo/fetch';

import {DiskFullError} from '../../../app/services/files/DiskFullError';
import {createPhoneTransfers} from '../../../app/services/transfers/phoneTransfers';
import {FakeFileStore} from '../../fakes/FakeFileStore';

jest.mock('expo/fetch', () => ({fetch: jest.fn()}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({upload: mockUpload})),
}));

const mockUpload = jest.fn();
const REQUEST = {url: 'https://server.test/media/a', path: 'media/a.wav'};

function createTransfers() {
  const files = new FakeFileStore();
  return {
    files,
    transfers: createPhoneTransfers(files, {createId: () => 'id'}),
  };
}

/** Answers the next download with a body of `chunks`, where an error drops the connection. */
function mockDownload(chunks: (Uint8Array | Error)[]) {
  const reader = {
    cancel: jest.fn(),
    async read() {
      const value = chunks.shift();
      if (value instanceof Error) {
        throw value;
      }
      return {done: !value, value};
    },
  };
  (fetch as jest.Mock).mockResolvedValue({
    ok: true,
    status: 200,
    body: {getReader: () => reader},
  });
  return reader;
}

test('uploads with PUT in a foreground session', async () => {
  mockUpload.mockResolvedValue({status: 204, body: ''});
  const headers = {Authorization: 'Bearer token'};
  const {signal} = new AbortController();

  await createTransfers().transfers.uploadFile({...REQUEST, headers, signal});

  expect(mockUpload).toHaveBeenCalledWith(
    REQUEST.url,
    expect.objectContaining({
      httpMethod: 'PUT',
      sessionType: 'foreground',
      headers,
      signal,
    }),
  );
});

test('returns the status and body of a refused upload', async () => {
  mockUpload.mockResolvedValue({status: 503, body: 'busy', headers: {}});

  expect(await createTransfers().transfers.uploadFile(REQUEST)).toEqual({
    status: 503,
    body: 'busy',
  });
});

test('saves a download at its path and nowhere else', async () => {
  const {files, transfers} = createTransfers();
  mockDownload([Uint8Array.of(1, 2), Uint8Array.of(3)]);

  await transfers.downloadFile(REQUEST);

  expect([...files.contents]).toEqual([[REQUEST.path, Uint8Array.of(1, 2, 3)]]);
});

test('reports cumulative download progress', async () => {
  const onProgress = jest.fn();
  mockDownload([Uint8Array.of(1, 2), Uint8Array.of(3)]);

  await createTransfers().transfers.downloadFile({...REQUEST, onProgress});

  expect(onProgress.mock.calls).toEqual([[2], [3]]);
});

test('returns the status and body of a refused download', async () => {
  (fetch as jest.Mock).mockResolvedValue({
    ok: false,
    status: 401,
    text: async () => 'expired',
  });

  expect(await createTransfers().transfers.downloadFile(REQUEST)).toEqual({
    status: 401,
    body: 'expired',
  });
});

test('leaves no file when the connection drops', async () => {
  const {files, transfers} = createTransfers();
  mockDownload([Uint8Array.of(1), new Error('Connection lost')]);

  await expect(transfers.downloadFile(REQUEST)).rejects.toThrow(
    'Connection lost',
  );

  expect(files.contents.size).toBe(0);
});

test('cancels the response when the disk fills', async () => {
  const {files, transfers} = createTransfers();
  const reader = mockDownload([Uint8Array.of(1)]);
  jest.spyOn(files, 'openWriter').mockResolvedValue({
    writeChunk: () => Promise.reject(new DiskFullError()),
    close: async () => {},
  });

  await expect(transfers.downloadFile(REQUEST)).rejects.toThrow(DiskFullError);

  expect(reader.cancel).toHaveBeenCalled();
});

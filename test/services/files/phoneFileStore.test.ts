import {Asset} from 'expo-asset';
import {Directory, File} from 'expo-file-system';

import {DiskFullError} from '../../../app/services/files/DiskFullError';
import {phoneFileStore} from '../../../app/services/files/phoneFileStore';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-asset', () => ({
  Asset: Object.assign(jest.fn(), {fromModule: jest.fn()}),
}));

const BYTES = Uint8Array.of(1, 2, 3, 4, 5);

afterEach(async () => {
  jest.restoreAllMocks();
  await phoneFileStore.deleteDirectory('media');
});

test('resolves a path in the document directory', () => {
  expect(phoneFileStore.getUri('media/a.wav')).toMatch(
    /document\/media\/a\.wav$/,
  );
});

test('resolves a temporary path in the cache directory', () => {
  expect(phoneFileStore.getUri('tmp/a.pdf')).toMatch(/cache\/tmp\/a\.pdf$/);
});

test('creates missing parent directories for a write', async () => {
  await phoneFileStore.writeBytes('media/audio/a.wav', BYTES);

  expect(await phoneFileStore.readBytes('media/audio/a.wav')).toEqual(BYTES);
});

test('lists files without subdirectories', async () => {
  await phoneFileStore.writeBytes('media/a.wav', BYTES);
  await phoneFileStore.writeBytes('media/nested/b.wav', BYTES);

  expect(await phoneFileStore.listFiles('media')).toEqual(['media/a.wav']);
});

test('lists nothing for a missing directory', async () => {
  expect(await phoneFileStore.listFiles('missing')).toEqual([]);
});

test('replaces the destination of a move', async () => {
  await phoneFileStore.writeBytes('media/a.wav', BYTES);
  await phoneFileStore.writeBytes('media/b.wav', Uint8Array.of(9));

  await phoneFileStore.moveFile('media/a.wav', 'media/b.wav');

  expect(await phoneFileStore.readBytes('media/b.wav')).toEqual(BYTES);
});

test('accepts the deletion of a missing file', async () => {
  await expect(
    phoneFileStore.deleteFile('media/missing.wav'),
  ).resolves.toBeUndefined();
});

test('rejects the size query of a missing file', async () => {
  await expect(
    phoneFileStore.getByteCount('media/missing.wav'),
  ).rejects.toThrow('media/missing.wav');
});

test('writes chunks in order', async () => {
  const writer = await phoneFileStore.openWriter('media/a.zip');
  await writer.writeChunk(BYTES.slice(0, 2));
  await writer.writeChunk(BYTES.slice(2));
  await writer.close();

  expect(await phoneFileStore.readBytes('media/a.zip')).toEqual(BYTES);
});

test('reads from an offset to the end of the file', async () => {
  await phoneFileStore.writeBytes('media/a.zip', BYTES);
  const reader = await phoneFileStore.openReader('media/a.zip');

  reader.seekTo(3);

  expect(await reader.readChunk(10)).toEqual(Uint8Array.of(4, 5));
  expect(await reader.readChunk(10)).toBeNull();
});

test.each([
  ['Android', 'write failed: ENOSPC (No space left on device)'],
  [
    'iOS',
    'You can’t save the file “a.wav” because the volume is out of space.',
  ],
])('translates the full-disk error of %s', async (_platform, message) => {
  jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error(message));

  await expect(phoneFileStore.writeBytes('media/a.wav', BYTES)).rejects.toThrow(
    DiskFullError,
  );
});

test('passes other write errors through', async () => {
  jest.spyOn(Directory.prototype, 'create').mockImplementation(() => {
    throw new Error('EACCES');
  });

  await expect(phoneFileStore.writeBytes('media/a.wav', BYTES)).rejects.toThrow(
    'EACCES',
  );
});

test('copies an Android drawable resource to a file', async () => {
  jest
    .mocked(Asset.fromModule)
    .mockReturnValue({uri: 'assets_starter_apple'} as Asset);
  const downloadAsync = async () => ({localUri: 'file:///cache/apple.webp'});
  jest.mocked(Asset).mockImplementation(() => ({downloadAsync}) as Asset);

  expect(await phoneFileStore.resolveAssetUri(1)).toBe(
    'file:///cache/apple.webp',
  );
});

import {Buffer} from 'node:buffer';
import * as fc from 'fast-check';
import {strToU8, zipSync} from 'fflate';

import {ShareFileError} from '../../app/domain/shareFile/format';
import {EMPTY_SNAPSHOT} from '../../app/domain/snapshot/snapshot';
import {DiskFullError} from '../../app/services/files/DiskFullError';
import {
  addSampleRecords,
  buildBoard,
  openSecondLibrary,
  openTestLibrary,
  type TestLibrary,
} from '../database/testLibrary';
import {editManifest, exportBytes, importBytes, rezip} from './testShareFile';

/** From the uncompressed size field of a central directory header to its name. */
const SIZE_TO_NAME_DISTANCE = 22;

let sender: TestLibrary;
let receiver: TestLibrary;
let file: Uint8Array;
let imagePath: string;

beforeEach(async () => {
  sender = await openTestLibrary();
  receiver = await openSecondLibrary();
  await addSampleRecords(sender);
  file = await exportBytes(sender);
  imagePath = (await sender.images.list())[0].path;
});

async function expectEmptyLibrary(library: TestLibrary) {
  expect(await library.snapshots.read()).toEqual(EMPTY_SNAPSHOT);
  expect([...library.services.files.contents.keys()]).toEqual([]);
}

function setEntry(name: string, content: Uint8Array) {
  return rezip(file, entries => ({...entries, [name]: content}));
}

function setDeclaredSize(bytes: Uint8Array, name: string, byteCount: number) {
  const copy = Buffer.from(bytes);
  copy.writeUInt32LE(byteCount, copy.lastIndexOf(name) - SIZE_TO_NAME_DISTANCE);
  return copy;
}

function renameEntries(getName: (name: string) => string) {
  return rezip(file, entries =>
    Object.fromEntries(
      Object.entries(entries).map(([name, bytes]) => [getName(name), bytes]),
    ),
  );
}

describe('importing twice', () => {
  async function expectNoChange(library: TestLibrary, bytes: Uint8Array) {
    const snapshot = await library.snapshots.read();
    const paths = await library.listMediaFiles();

    await importBytes(library, bytes);

    expect(await library.snapshots.read()).toEqual(snapshot);
    expect(await library.listMediaFiles()).toEqual(paths);
  }

  it('adds nothing', async () => {
    await importBytes(receiver, file);

    await expectNoChange(receiver, file);
  });

  it('adds nothing after a conflict copy of a linked board', async () => {
    await importBytes(receiver, file);
    await receiver.items.save(buildBoard({title: 'Edited'}));
    await importBytes(receiver, file);

    await expectNoChange(receiver, file);
  });

  it('adds nothing when the item belongs to a learner on this device', async () => {
    await expectNoChange(sender, await exportBytes(sender, 'morning'));
  });

  it('brings back a file that the device has lost', async () => {
    await sender.services.files.deleteFile(imagePath);

    await importBytes(sender, file);

    expect(await sender.listMediaFiles()).toContain(imagePath);
  });
});

it.each<[string, () => Uint8Array]>([
  ['deflate', () => rezip(file)],
  ['an enclosing directory', () => renameEntries(name => `Für Sam/${name}`)],
  ['backslashes', () => renameEntries(name => name.replace('/', '\\'))],
  ['a directory entry', () => setEntry('media/', new Uint8Array())],
  ['macOS metadata', () => setEntry('__MACOSX/._steplight.json', strToU8('x'))],
])('imports a file that was zipped again with %s', async (_, createFile) => {
  await importBytes(receiver, createFile());

  expect(await receiver.snapshots.read()).toEqual(
    await sender.snapshots.read(),
  );
});

it.each<[string, string, () => Uint8Array]>([
  ['an empty file', 'wrongFormat', () => new Uint8Array()],
  ['a PDF', 'wrongFormat', () => strToU8('%PDF-1.7')],
  ['another ZIP', 'wrongFormat', () => zipSync({'a.txt': strToU8('a')})],
  ['a truncated file', 'damaged', () => file.subarray(0, file.length / 2)],
  ['invalid JSON', 'damaged', () => setEntry('steplight.json', strToU8('{'))],
  ['altered media', 'damaged', () => setEntry(imagePath, strToU8('other'))],
  [
    'missing media',
    'damaged',
    () => renameEntries(name => (name === imagePath ? 'other' : name)),
  ],
  ['a newer format', 'newer', () => editManifest(file, {schemaVersion: 2})],
  [
    'a declared media size over 1 GiB',
    'tooLarge',
    () => setDeclaredSize(file, imagePath, 1024 ** 3 + 1),
  ],
  [
    'a declared manifest size over 32 MiB',
    'tooLarge',
    () => setDeclaredSize(file, 'steplight.json', 32 * 1024 ** 2 + 1),
  ],
  [
    'an entry that inflates beyond its declared size',
    'tooLarge',
    () =>
      setDeclaredSize(setEntry(imagePath, new Uint8Array(1e6)), imagePath, 7),
  ],
  [
    'a parent path',
    'unsafePath',
    () => setEntry('media/../../a', strToU8('a')),
  ],
  ['a backslash path', 'unsafePath', () => setEntry('..\\a', strToU8('a'))],
  ['an absolute path', 'unsafePath', () => setEntry('/a', strToU8('a'))],
])('refuses %s as %s and changes nothing', async (_, reason, createFile) => {
  await expect(importBytes(receiver, createFile())).rejects.toMatchObject({
    reason,
  });

  await expectEmptyLibrary(receiver);
});

it('either refuses a file with a flipped bit or imports it unaltered', async () => {
  const snapshot = await sender.snapshots.read();
  const bitIndexes = fc.noBias(fc.nat(file.length * 8 - 1));

  await fc.assert(
    fc.asyncProperty(bitIndexes, async bitIndex => {
      const library = await openSecondLibrary();
      const damaged = file.slice();
      damaged[Math.floor(bitIndex / 8)] ^= 1 << (bitIndex % 8);

      const outcome = await importBytes(library, damaged).catch(error => error);

      expect(await library.snapshots.read()).toEqual(
        outcome instanceof ShareFileError ? EMPTY_SNAPSHOT : snapshot,
      );
    }),
    {seed: 1, numRuns: 300},
  );
});

it('changes nothing when the caregiver declines', async () => {
  await importBytes(receiver, file, {confirmImport: async () => false});

  await expectEmptyLibrary(receiver);
});

it('changes nothing when it is canceled', async () => {
  const controller = new AbortController();

  await expect(
    importBytes(receiver, file, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  ).rejects.toThrow('aborted');

  await expectEmptyLibrary(receiver);
});

it.each([
  ['at the first file', 0],
  ['at the merge', 1],
])('changes nothing when the disk fills %s', async (_, fullRatio) => {
  const {disk} = receiver.services;

  await expect(
    importBytes(receiver, file, {
      onProgress: ratio => {
        // The microtask lets the current chunk be written first.
        queueMicrotask(() => (disk.isFull ||= ratio >= fullRatio));
      },
    }),
  ).rejects.toThrow(DiskFullError);

  await expectEmptyLibrary(receiver);
});

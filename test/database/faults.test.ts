import {listMediaPaths} from '../../app/domain/snapshot/snapshot';
import {DiskFullError} from '../../app/services/files/DiskFullError';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {exportBytes, importBytes} from '../shareFile/testShareFile';
import {
  addSampleRecords,
  buildEntry,
  buildSchedule,
  openSecondLibrary,
  openTestLibrary,
  type TestLibrary,
} from './testLibrary';

type Operation = (library: TestLibrary) => Promise<unknown>;

/**
 * Runs `operation` until its SQL statement or file move number `callIndex`,
 * which never settles, as in a killed process. Resolves with whether it got there.
 */
async function killDuring(
  services: FakeServices,
  operation: Operation,
  callIndex: number,
): Promise<boolean> {
  const sql = await services.sqlite.open();
  const library = await openTestLibrary({
    ...services,
    sqlite: Object.create({open: async () => sql}),
  });
  const kill = Promise.withResolvers<boolean>();
  let callCount = 0;

  function interceptCalls(target, methodName: string) {
    const method = target[methodName].bind(target);
    return jest.spyOn(target, methodName).mockImplementation((...args) => {
      if (callCount++ < callIndex) {
        return method(...args);
      }
      kill.resolve(true);
      return new Promise(() => undefined);
    });
  }

  interceptCalls(sql, 'run');
  interceptCalls(sql, 'execute');
  const moveSpy = interceptCalls(services.files, 'moveFile');
  const isKilled = await Promise.race([
    kill.promise,
    operation(library).then(() => false),
  ]);
  moveSpy.mockRestore();
  return isKilled;
}

async function createSampleLibrary() {
  const library = await openTestLibrary(createFakeServices());
  await addSampleRecords(library);
  return library;
}

async function createOtherLibrary() {
  const library = await openSecondLibrary();
  const image = await library.addImage('Cat');
  const entries = [buildEntry('feed', {imageId: image.id})];
  await library.items.save(buildSchedule({entries}));
  return library;
}

const readState = async (library: TestLibrary) => ({
  snapshot: await library.snapshots.read(),
  backupState: await library.backupState.get(),
});

describe.each<[string, Operation]>([
  ['a save', library => library.items.save(buildSchedule({title: 'Edited'}))],
  ['adding an image', library => library.addImage('Cat')],
  [
    'deleting an image',
    async library => library.images.delete((await library.images.list())[0].id),
  ],
  [
    'an import',
    async library =>
      importBytes(library, await exportBytes(await createOtherLibrary())),
  ],
  [
    'a restore',
    async library => {
      const other = await openSecondLibrary();
      await other.items.save(buildSchedule());
      return library.mergeManifest(await other.readManifest(), 'restore');
    },
  ],
])('%s', (_, operation) => {
  it('leaves the library and its media unchanged when killed at any step', async () => {
    for (let callIndex = 0; ; callIndex++) {
      const library = await createSampleLibrary();
      const state = await readState(library);
      if (!(await killDuring(library.services, operation, callIndex))) {
        expect(callIndex).toBeGreaterThan(2);
        return;
      }

      const relaunched = await openTestLibrary(library.services);
      await relaunched.cleanUp();

      expect(await readState(relaunched)).toEqual(state);
      expect((await relaunched.listMediaFiles()).sort()).toEqual(
        listMediaPaths(state.snapshot).sort(),
      );
    }
  });

  it('rejects and leaves the library unchanged on a full disk', async () => {
    const library = await createSampleLibrary();
    const state = await readState(library);
    library.services.disk.isFull = true;

    await expect(operation(library)).rejects.toThrow(DiskFullError);

    expect(await readState(library)).toEqual(state);
  });
});

it('keeps a recording for a retry when its row does not fit on the disk', async () => {
  const library = await openTestLibrary();
  const recording = {
    temporaryPath: await library.writeTemporaryFile('voice', 'wav'),
    durationMs: 1000,
  };
  library.services.disk.isFull = true;
  await expect(library.audioClips.add(recording)).rejects.toThrow(
    DiskFullError,
  );
  library.services.disk.isFull = false;

  const clip = await library.audioClips.add(recording);

  expect(await library.listMediaFiles()).toEqual([clip.path]);
});

it('saves again after SQLite itself ran out of pages', async () => {
  const library = await createSampleLibrary();
  const {database} = library.services.sqlite;
  const longSchedule = buildSchedule({title: 'x'.repeat(100_000)});
  database.exec('PRAGMA max_page_count = 1');
  await expect(library.items.save(longSchedule)).rejects.toThrow('full');
  database.exec('PRAGMA max_page_count = 10000');

  await library.items.save(buildSchedule({title: 'Edited'}));

  expect(await library.listTitles()).toContain('Edited');
});

it('opens and reads the library on a full disk', async () => {
  const {services} = await createSampleLibrary();
  services.disk.isFull = true;

  const relaunched = await openTestLibrary(services);

  expect(await relaunched.listTitles()).toHaveLength(3);
});

it('finds all media after the document directory has moved', async () => {
  const {services} = await createSampleLibrary();
  services.files.documentDirectoryUri = 'file:///new-container/';

  const relaunched = await openTestLibrary(services);

  const paths = listMediaPaths(await relaunched.snapshots.read());
  expect(await relaunched.media.listMissingPaths(paths)).toEqual([]);
});

it('keeps the record of a missing file through a clean-up', async () => {
  const library = await createSampleLibrary();
  const snapshot = await library.snapshots.read();
  await library.services.files.deleteDirectory('media');
  const relaunched = await openTestLibrary(library.services);

  await relaunched.cleanUp();

  expect(await relaunched.snapshots.read()).toEqual(snapshot);
});

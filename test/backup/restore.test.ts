import {Buffer} from 'node:buffer';
import {randomUUID} from 'node:crypto';

import {
  EMPTY_SNAPSHOT,
  listMediaPaths,
} from '../../app/domain/snapshot/snapshot';
import {addSampleRecords, buildSchedule} from '../database/testLibrary';
import {
  MEDIA_PATH,
  NEVER,
  startTestServer,
  waitUntil,
  type TestDevice,
  type TestServer,
} from './testServer';

/** The files of `addSampleRecords`: a picture, a video, their previews and two recordings. */
const FILE_COUNT = 6;

let server: TestServer;
let source: TestDevice;
let device: TestDevice;

beforeEach(async () => {
  server = await startTestServer();
  source = await server.addDevice();
  await addSampleRecords(source);
  await source.backUp();
  device = await server.addDevice();
});

afterEach(() => server.close());

/** The records, and the content of each file that they refer to. */
async function readLibrary({snapshots, services}: TestDevice) {
  const records = await snapshots.read();
  const contents = await Promise.all(
    listMediaPaths(records).map(path => services.files.readBase64(path)),
  );
  return {records, contents};
}

async function startStalledRestore() {
  server.faults.add({
    path: MEDIA_PATH,
    skipCount: 3,
    count: 3,
    holdUntil: NEVER,
  });
  await device.manager.enqueueJob({type: 'restore', revision: null});
  await waitUntil(() => server.countRequests('GET', MEDIA_PATH) === FILE_COUNT);
}

async function putManifestWith(fields: object) {
  const manifest = {...(await source.readManifest()), ...fields};
  const {baseRevision} = await source.backupState.get();
  await source.manager
    .getStatus()
    .account?.api?.putManifest(manifest, baseRevision);
}

/** Makes the next downloads arrive with the wrong content. */
function corruptDownloads(count: number) {
  const {transfers, files} = device.services;
  const downloadFile = jest.spyOn(transfers, 'downloadFile');
  for (let index = 0; index < count; index++) {
    downloadFile.mockImplementationOnce(async ({path}) => {
      await files.writeBytes(path, Buffer.from('corrupt'));
      return {status: 200, body: ''};
    });
  }
}

test('after a restore, every record, picture, recording and clip opens offline', async () => {
  await device.restore();
  device.services.network.setOnline(false);

  expect(await readLibrary(device)).toEqual(await readLibrary(source));
});

test('a second restore downloads nothing and adds nothing', async () => {
  await device.restore();

  const {mergeReport} = await device.restore();

  expect(mergeReport?.summary).toMatchObject({
    addedCount: 0,
    updatedCount: 0,
    copyCount: 0,
  });
  expect(server.countRequests('GET', MEDIA_PATH)).toBe(FILE_COUNT);
});

test('a backup after a restore asks nothing and sends no media', async () => {
  await device.restore();
  server.requests.length = 0;

  expect((await device.backUp()).jobState).toBeNull();
  expect(server.countRequests('PUT', MEDIA_PATH)).toBe(0);
});

test('a restore keeps the items that are only on the device', async () => {
  await device.items.save(buildSchedule({id: 'evening', title: 'Evening'}));

  await device.restore();

  expect(await device.listTitles()).toEqual([
    'Dentist',
    'Evening',
    'Morning',
    'Snacks',
  ]);
});

describe.each(Array.from({length: FILE_COUNT}, (_, index) => index))(
  'when the connection drops at file %i',
  fileIndex => {
    beforeEach(async () => {
      server.faults.add({
        path: MEDIA_PATH,
        skipCount: fileIndex,
        disconnect: 'duringResponse',
      });
      await device.restore();
    });

    test('the library is unchanged', async () => {
      expect(await device.snapshots.read()).toEqual(EMPTY_SNAPSHOT);
    });

    test('a retry completes with no duplicates', async () => {
      server.faults.clear();

      await device.reconnect();

      expect(await readLibrary(device)).toEqual(await readLibrary(source));
    });
  },
);

describe('when the app is killed in the middle of a restore', () => {
  // The first launch is never stopped, so none of its error handling runs.
  beforeEach(startStalledRestore);

  test('the next launch finds the library unchanged', async () => {
    device.services.network.setOnline(false);

    const relaunched = await server.launchDevice(device.services);

    expect(await relaunched.snapshots.read()).toEqual(EMPTY_SNAPSHOT);
  });

  test('the next launch completes the restore', async () => {
    const relaunched = await server.launchDevice(device.services);
    await relaunched.waitForJob();

    expect(await readLibrary(relaunched)).toEqual(await readLibrary(source));
  });
});

test('a canceled restore leaves the library unchanged', async () => {
  await startStalledRestore();

  await device.manager.cancelJob();

  expect(await device.snapshots.read()).toEqual(EMPTY_SNAPSHOT);
});

test('a full device stops the restore and says so', async () => {
  await device.manager.enqueueJob({type: 'restore', revision: null});
  device.services.disk.isFull = true;

  expect((await device.waitForJob()).jobState).toMatchObject({
    stage: 'failed',
    reason: 'deviceFull',
  });
});

test('a corrupt download is fetched again', async () => {
  corruptDownloads(1);

  await device.restore();

  expect(await readLibrary(device)).toEqual(await readLibrary(source));
});

test('a file that is corrupt every time is never stored', async () => {
  corruptDownloads(2 * FILE_COUNT);

  await device.restore();

  expect(await device.listMediaFiles()).toEqual([]);
});

test('files that the server has lost are named, and their records are restored', async () => {
  await server.removeMediaFiles();

  const {mergeReport} = await device.restore();

  expect(mergeReport?.skippedNames.sort()).toEqual([
    'Hello',
    'Morning',
    'Our dog',
    'Tying shoes',
  ]);
  expect(await device.snapshots.read()).toEqual(await source.snapshots.read());
});

test.each([
  ['newerSchema', {schemaVersion: 2}],
  ['damaged', {records: {items: 'none'}}],
])('a manifest is refused as %s when it has %j', async (reason, fields) => {
  await putManifestWith(fields);

  expect((await device.restore()).jobState).toMatchObject({
    stage: 'failed',
    reason,
  });
  expect(await device.snapshots.read()).toEqual(EMPTY_SNAPSHOT);
});

describe('an earlier revision', () => {
  let earlierRevision: string | null;

  beforeEach(async () => {
    ({baseRevision: earlierRevision} = await source.backupState.get());
    await source.items.delete('dentist');
    await source.backUp();
  });

  test('brings back a deleted item', async () => {
    await source.restore(earlierRevision);

    expect(await source.listTitles()).toContain('Dentist');
  });

  test('does not become the base', async () => {
    await source.restore(earlierRevision);

    expect((await source.backUp()).jobState).toBeNull();
  });

  test('fails as not found once the server has removed it', async () => {
    expect((await source.restore(randomUUID())).jobState).toMatchObject({
      stage: 'failed',
      reason: 'notFound',
    });
  });
});

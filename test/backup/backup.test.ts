import {Buffer} from 'node:buffer';

import {
  addSampleRecords,
  buildBoard,
  buildSchedule,
  buildStory,
} from '../database/testLibrary';
import {
  MANIFEST_PATH,
  MEDIA_PATH,
  NEVER,
  startTestServer,
  waitUntil,
  type TestDevice,
  type TestServer,
} from './testServer';

let server: TestServer;
let device: TestDevice;

beforeEach(async () => {
  server = await startTestServer();
  device = await server.addDevice();
});

afterEach(() => server.close());

async function restoreOnNewDevice() {
  const newDevice = await server.addDevice();
  await newDevice.restore();
  return newDevice;
}

/** Each picture has two files: itself and its thumbnail. */
async function addPictures(count: number) {
  for (let index = 0; index < count; index++) {
    await device.addImage(`Picture ${index}`);
  }
}

test('a finished backup records its time and empties the queue', async () => {
  const status = await device.backUp();

  expect(status.lastBackupAt).toBe(
    new Date(device.services.clock.now()).toISOString(),
  );
  expect((await device.backupState.get()).queuedJob).toBeNull();
});

test('a backup with no changes sends no media', async () => {
  await addSampleRecords(device);
  await device.backUp();
  server.requests.length = 0;

  const status = await device.backUp();

  expect(status.jobState).toBeNull();
  expect(server.countRequests('PUT', MEDIA_PATH)).toBe(0);
});

test('four files are uploaded at a time', async () => {
  await addPictures(5);
  const uploadFile = jest.spyOn(device.services.transfers, 'uploadFile');
  server.faults.add({path: MEDIA_PATH, holdUntil: NEVER});

  await device.manager.enqueueJob({type: 'backup'});
  await waitUntil(() => server.countRequests('PUT', MEDIA_PATH) >= 4);

  expect(uploadFile).toHaveBeenCalledTimes(4);
});

test('a picture that is added during the uploads is in the backup', async () => {
  await device.addImage('First');
  const {promise, resolve} = Promise.withResolvers<void>();
  server.faults.add({path: MEDIA_PATH, holdUntil: promise});
  await device.manager.enqueueJob({type: 'backup'});
  await waitUntil(() => server.countRequests('PUT', MEDIA_PATH) > 0);

  await device.addImage('Second');
  resolve();
  await device.waitForJob();

  expect(await (await restoreOnNewDevice()).listMediaFiles()).toHaveLength(4);
});

test('files that the server has lost are uploaded again', async () => {
  await addPictures(2);
  await device.backUp();
  await server.removeMediaFiles();

  await device.backUp();

  expect(await (await restoreOnNewDevice()).listMediaFiles()).toHaveLength(4);
});

describe('after a 503 on one file of ten', () => {
  beforeEach(async () => {
    await device.items.save(buildSchedule());
    await device.backUp();
    device.services.clock.advanceTime(60_000);
    await device.items.save(buildBoard());
    await addPictures(5);
    server.faults.add({path: MEDIA_PATH, skipCount: 6, count: 1, status: 503});
  });

  test('the backup is not reported as done', async () => {
    const {lastBackupAt} = device.manager.getStatus();

    const status = await device.backUp();

    expect(status.jobState?.stage).toBe('waiting');
    expect((await device.backupState.get()).lastBackupAt).toBe(lastBackupAt);
  });

  test('the earlier backup still restores', async () => {
    await device.backUp();

    expect(await (await restoreOnNewDevice()).listTitles()).toEqual([
      'Morning',
    ]);
  });

  test('the retry sends only the files that did not arrive', async () => {
    await device.backUp();

    const status = await device.reconnect();

    expect(status.jobState).toBeNull();
    expect(server.countRequests('PUT', MEDIA_PATH)).toBe(11);
  });
});

describe('a file that cannot be uploaded', () => {
  let path: string;

  beforeEach(async () => {
    ({path} = await device.addVideo('Tying shoes'));
    await device.addImage('Our dog');
  });

  const faults: Record<string, () => unknown> = {
    missing: () => device.services.files.deleteFile(path),
    damaged: () =>
      device.services.files.writeBytes(path, Buffer.from('changed')),
    'over 1 GiB': () =>
      jest
        .spyOn(device.services.files, 'getByteCount')
        .mockImplementation(async other => (other === path ? 2 ** 30 + 1 : 1)),
  };

  test.each(Object.keys(faults))('is named when it is %s', async fault => {
    await faults[fault]();

    expect(await device.backUp()).toMatchObject({
      jobState: null,
      skippedNames: ['Tying shoes'],
    });
  });

  test('is named when the server refuses it with 413', async () => {
    server.faults.add({
      path: MEDIA_PATH + path.slice('media/'.length, -'.mp4'.length),
      status: 413,
    });

    expect((await device.backUp()).skippedNames).toEqual(['Tying shoes']);
  });

  test('does not keep the other files out of the backup', async () => {
    await faults.missing();

    await device.backUp();

    expect(await (await restoreOnNewDevice()).listMediaFiles()).toHaveLength(3);
  });

  test('is still named after a relaunch', async () => {
    await faults.missing();
    await device.backUp();

    const {manager} = await server.launchDevice(device.services);

    expect(manager.getStatus().skippedNames).toEqual(['Tying shoes']);
  });

  test('stays in the backup if the server already has it', async () => {
    await device.backUp();
    await faults.missing();

    await device.backUp();

    expect(await (await restoreOnNewDevice()).listMediaFiles()).toContain(path);
  });
});

describe('when another device has backed up', () => {
  let otherDevice: TestDevice;

  beforeEach(async () => {
    otherDevice = await server.addDevice();
    await otherDevice.items.save(buildSchedule());
    await otherDevice.backUp();
  });

  test('a new phone that backs up is asked first, and the earlier backup survives', async () => {
    const status = await device.backUp();

    expect(status.jobState?.stage).toBe('staleBase');
    expect(await (await restoreOnNewDevice()).listTitles()).toEqual([
      'Morning',
    ]);
  });

  test('agreeing to merge backs up both libraries', async () => {
    await device.items.save(buildBoard());

    await device.backUp({mayMerge: true});

    expect(await (await restoreOnNewDevice()).listTitles()).toEqual([
      'Morning',
      'Snacks',
    ]);
  });

  test('the merge does not bring back an item that was deleted here', async () => {
    await device.restore();
    await device.items.delete('morning');
    await otherDevice.items.save(buildStory());
    await otherDevice.backUp();

    await device.backUp({mayMerge: true});

    expect(await device.listTitles()).toEqual(['Dentist']);
  });

  test('a backup that loses the race for the manifest asks, and replaces nothing', async () => {
    await device.restore();
    const {promise, resolve} = Promise.withResolvers<void>();
    server.faults.add({
      method: 'PUT',
      path: MANIFEST_PATH,
      count: 1,
      holdUntil: promise,
    });
    await device.manager.enqueueJob({type: 'backup'});
    await waitUntil(() => server.countRequests('PUT', MANIFEST_PATH) === 2);

    await otherDevice.items.save(buildStory());
    await otherDevice.backUp();
    resolve();

    expect((await device.waitForJob()).jobState?.stage).toBe('staleBase');
    expect(await (await restoreOnNewDevice()).listTitles()).toEqual([
      'Dentist',
      'Morning',
    ]);
  });
});

test("a commit whose response was lost is not taken for another device's backup", async () => {
  await device.items.save(buildSchedule());
  server.faults.add({
    method: 'PUT',
    path: MANIFEST_PATH,
    count: 1,
    disconnect: 'beforeResponse',
  });
  await device.backUp();
  await device.items.save(buildSchedule({title: 'Evening'}));

  const status = await device.reconnect();

  expect(status.jobState).toBeNull();
  expect(await (await restoreOnNewDevice()).listTitles()).toEqual(['Evening']);
});

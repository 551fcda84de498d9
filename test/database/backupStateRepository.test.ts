import {getRemoteKey} from '../../app/domain/snapshot/mediaPath';
import {openTestLibrary, type TestLibrary} from './testLibrary';

let library: TestLibrary;

beforeEach(async () => {
  library = await openTestLibrary();
  await library.backupState.setAccount('first-account');
});

async function completeBackup() {
  const manifest = await library.readManifest();
  await library.backupState.completeBackup(manifest);
  return manifest.revision;
}

it('keeps the queued job across a relaunch', async () => {
  await library.backupState.setQueuedJob({type: 'backup'});

  const relaunched = await openTestLibrary(library.services);

  expect(await relaunched.backupState.get()).toMatchObject({
    queuedJob: {type: 'backup'},
  });
});

it('lists the completed revisions as ancestors, newest first', async () => {
  const firstRevision = await completeBackup();
  const secondRevision = await completeBackup();

  expect(await library.backupState.get()).toMatchObject({
    baseRevision: secondRevision,
    ancestors: [secondRevision, firstRevision],
  });
});

it('keeps at most 100 ancestors', async () => {
  for (let count = 0; count < 102; count++) {
    await completeBackup();
  }

  expect((await library.backupState.get()).ancestors).toHaveLength(100);
});

it('lists only the files without a remote key as pending', async () => {
  const {path, thumbnailPath} = await library.addImage('Dog');

  await library.backupState.markUploaded(getRemoteKey(path));

  expect(
    await library.backupState.listPendingUploads([path, thumbnailPath]),
  ).toEqual([thumbnailPath]);
});

it('lists a file as pending again once its key is cleared', async () => {
  const {path} = await library.addImage('Dog');
  await completeBackup();

  await library.backupState.clearRemoteKeys([getRemoteKey(path)]);

  expect(await library.backupState.listPendingUploads([path])).toEqual([path]);
});

it('keeps the base when the same account signs in again', async () => {
  const baseRevision = await completeBackup();

  await library.backupState.setAccount('first-account');

  expect(await library.backupState.get()).toMatchObject({baseRevision});
});

it('clears the keys, the base and the queue for another account', async () => {
  const {path} = await library.addImage('Dog');
  await completeBackup();
  await library.backupState.setQueuedJob({type: 'backup'});

  await library.backupState.setAccount('second-account');

  expect(await library.backupState.listPendingUploads([path])).toEqual([path]);
  expect(await library.backupState.get()).toEqual({
    accountId: 'second-account',
    lastBackupAt: null,
    baseRevision: null,
    ancestors: [],
    queuedJob: null,
  });
});

import {addSampleRecords} from '../database/testLibrary';
import {
  EMAIL,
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

async function relaunchAndGetAccount() {
  const {manager} = await server.launchDevice(device.services);
  return manager.getStatus().account;
}

test('signing in, signing out and deleting the account leave all items on the device', async () => {
  device = await server.addDevice(null);
  await addSampleRecords(device);
  const records = await device.snapshots.read();
  const paths = await device.listMediaFiles();

  await server.signIn(device);
  await device.backUp();
  await device.manager.signOut();
  await server.signIn(device);
  await device.manager.deleteAccount();

  expect(await device.snapshots.read()).toEqual(records);
  expect(await device.listMediaFiles()).toEqual(paths);
});

test('the session survives a relaunch', async () => {
  expect(await relaunchAndGetAccount()).toMatchObject({email: EMAIL});
});

test('the token is stored in the keychain and not in the preferences', async () => {
  await server.signIn(device);
  const {secrets, preferences} = device.services;

  const {token} = JSON.parse(secrets.values.get('session')!);

  expect([...preferences.values.values()].join()).not.toContain(token);
});

test('the first launch after a reinstall removes the session and no other secret', async () => {
  const {secrets, preferences} = device.services;
  await secrets.setItem('other', 'value');
  preferences.values.clear();

  expect(await relaunchAndGetAccount()).toBeNull();
  expect([...secrets.values.keys()]).toEqual(['other']);
});

test('signing out ends the session on the server', async () => {
  const api = device.manager.getStatus().account!.api!;

  await device.manager.signOut();
  await waitUntil(() => server.countRequests('DELETE', '/auth/session') === 1);

  await expect(api.listRevisions()).rejects.toMatchObject({status: 401});
});

test('signing out works offline', async () => {
  device.services.network.setOnline(false);

  await device.manager.signOut();

  expect(await relaunchAndGetAccount()).toBeNull();
});

test('signing out stops a running backup for good', async () => {
  await device.addImage('Our dog');
  server.faults.add({path: MEDIA_PATH, holdUntil: NEVER});
  await device.manager.enqueueJob({type: 'backup'});

  await device.manager.signOut();
  await server.signIn(device);

  expect(device.manager.getStatus().jobState).toBeNull();
});

test('a 401 for an earlier session does not end the current one', async () => {
  const earlierApi = device.manager.getStatus().account!.api!;
  server.endAllSessions();
  await server.signIn(device);

  await earlierApi.listRevisions().catch(() => undefined);

  expect((await device.backUp()).lastBackupAt).not.toBeNull();
});

test('signing in to the same account again keeps the base', async () => {
  await device.backUp();
  await device.manager.signOut();
  await server.signIn(device);

  expect((await device.backUp()).jobState).toBeNull();
});

describe('after a change of account', () => {
  beforeEach(async () => {
    await device.addImage('Our dog');
    await device.backUp();
    await device.manager.signOut();
    server.requests.length = 0;
    await server.signIn(device, 'teacher@example.com');
  });

  test('nothing is uploaded unasked', async () => {
    expect(await device.waitForJob()).toMatchObject({
      jobState: null,
      lastBackupAt: null,
    });
    expect(server.countRequests('PUT', '/backup')).toBe(0);
  });

  test('the next backup uploads every file', async () => {
    await device.backUp();

    expect(server.countRequests('PUT', MEDIA_PATH)).toBe(2);
  });
});

test('deleting the account removes its backups', async () => {
  await device.backUp();

  await device.manager.deleteAccount();
  await server.signIn(device);

  expect(
    await device.manager.getStatus().account?.api?.listRevisions(),
  ).toEqual([]);
});

test('a deletion whose response was lost keeps the session, and succeeds on a retry', async () => {
  server.faults.add({path: '/account', count: 1, disconnect: 'beforeResponse'});
  await expect(device.manager.deleteAccount()).rejects.toThrow();

  await device.manager.deleteAccount();

  expect(await relaunchAndGetAccount()).toBeNull();
});

test('a failed deletion leaves a waiting backup queued', async () => {
  device.services.network.setOnline(false);
  await device.backUp();

  await device.manager.deleteAccount().catch(() => undefined);

  expect((await device.waitForJob()).jobState?.stage).toBe('waiting');
});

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

test('an offline backup waits, and finishes when the connection returns', async () => {
  device.services.network.setOnline(false);
  expect((await device.backUp()).jobState).toMatchObject({
    stage: 'waiting',
    isOnline: false,
  });

  expect((await device.reconnect()).lastBackupAt).not.toBeNull();
});

test.each([408, 429, 500, 503] as const)(
  'status %i waits for a retry',
  async status => {
    server.faults.add({path: MANIFEST_PATH, status});

    expect((await device.backUp()).jobState).toMatchObject({
      stage: 'waiting',
      isOnline: true,
    });
  },
);

test('status 507 stops the job, with no retry', async () => {
  await device.addImage('Our dog');
  server.faults.add({path: MEDIA_PATH, status: 507});

  expect((await device.backUp()).jobState).toMatchObject({
    stage: 'failed',
    reason: 'accountFull',
  });
});

test('the queued job survives a restart', async () => {
  device.services.network.setOnline(false);
  await device.backUp();
  await device.manager.stop();
  device.services.network.setOnline(true);

  const relaunched = await server.launchDevice(device.services);

  expect((await relaunched.waitForJob()).lastBackupAt).not.toBeNull();
});

test('a canceled backup commits nothing and is not resumed', async () => {
  await device.addImage('Our dog');
  server.faults.add({path: MEDIA_PATH, holdUntil: NEVER});
  await device.manager.enqueueJob({type: 'backup'});
  await waitUntil(() => server.countRequests('PUT', MEDIA_PATH) > 0);

  await device.manager.cancelJob();
  const {manager} = await server.launchDevice(device.services);

  expect(manager.getStatus().jobState).toBeNull();
  expect(server.countRequests('PUT', MANIFEST_PATH)).toBe(0);
});

test('two simultaneous requests for a backup commit one revision', async () => {
  await Promise.all([device.backUp(), device.backUp()]);

  expect((await device.waitForJob()).knownRevisions).toHaveLength(1);
});

describe('after a 401', () => {
  beforeEach(async () => {
    server.endAllSessions();
    await device.backUp();
    await waitUntil(() => device.manager.getStatus().account?.api === null);
  });

  test('a relaunch still asks for a sign-in to the same address', async () => {
    await device.manager.stop();

    const {manager} = await server.launchDevice(device.services);

    expect(manager.getStatus().account).toMatchObject({
      email: 'caregiver@example.com',
      api: null,
    });
  });

  test('a new sign-in resumes the job', async () => {
    await server.signIn(device);

    expect((await device.waitForJob()).lastBackupAt).not.toBeNull();
  });

  test('a sign-in to another account discards the job', async () => {
    await server.signIn(device, 'teacher@example.com');

    expect((await device.waitForJob()).lastBackupAt).toBeNull();
    expect((await device.backupState.get()).queuedJob).toBeNull();
  });
});

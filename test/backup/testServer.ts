import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';

import {
  createBackupManager,
  type BackupManager,
} from '../../app/services/backup/backupManager';
import type {BackupStatus} from '../../app/services/backup/backupStatus';
import type {Job} from '../../app/domain/backupJob';
import {createSessionStore} from '../../app/services/backup/sessionStore';
import {
  startMemoryServer,
  type MemoryServerOptions,
} from '../../dev/server/memoryServer';
import {copySuffix, openTestLibrary} from '../database/testLibrary';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {sendNodeRequest} from './sendNodeRequest';

export const EMAIL = 'caregiver@example.com';
export const MEDIA_PATH = '/backup/media/';
export const MANIFEST_PATH = '/backup/manifest';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestDevice = Awaited<ReturnType<typeof createDevice>>;

const POLL_INTERVAL_MS = 5;
const WAIT_TIMEOUT_MS = 30_000;

export async function waitUntil(isSatisfied: () => boolean): Promise<void> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!isSatisfied()) {
    if (Date.now() > deadline) {
      throw new Error(
        `Still false after ${WAIT_TIMEOUT_MS} ms: ${isSatisfied}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** A fault's `holdUntil` for a request that never gets a response. */
export const NEVER = new Promise(() => {});

async function createDevice(serverUrl: string, services: FakeServices) {
  const library = await openTestLibrary(services);
  await library.cleanUp();
  const manager = createBackupManager(serverUrl, {
    services,
    repositories: library,
    copySuffix,
    onLibraryChanged() {},
  });
  await manager.start();

  /** Resolves once the job has ended, failed or begun to wait for a retry. */
  async function waitForJob(): Promise<BackupStatus> {
    await waitUntil(() => manager.getStatus().jobState?.stage !== 'running');
    return manager.getStatus();
  }

  async function runJob(job: Job): Promise<BackupStatus> {
    await manager.enqueueJob(job);
    return waitForJob();
  }

  return {
    ...library,
    manager,
    waitForJob,
    backUp: ({mayMerge = false} = {}) => runJob({type: 'backup', mayMerge}),
    restore: (revision: string | null = null) =>
      runJob({type: 'restore', revision}),

    /** Reports a returning connection, which starts a waiting job's retry. */
    async reconnect(): Promise<BackupStatus> {
      const waitingState = manager.getStatus().jobState;
      services.network.setOnline(true);
      await waitUntil(() => manager.getStatus().jobState !== waitingState);
      return waitForJob();
    },
  };
}

/** The in-memory server, and simulated devices that run the backup engine against it. */
export async function startTestServer(options?: MemoryServerOptions) {
  const server = await startMemoryServer(options);
  const managers: BackupManager[] = [];

  /** A new device's services, with a stored session unless `email` is null. */
  async function createServices(email: string | null = EMAIL) {
    const services = createFakeServices({
      serverUrl: server.url,
      sendRequest: sendNodeRequest,
    });
    // The server accepts only a UUID as a revision.
    services.ids.createId = randomUUID;
    if (email !== null) {
      const {accountId, token} = server.createSession(email);
      await createSessionStore(services).writeSession({
        accountId,
        email,
        token,
      });
    }
    return services;
  }

  /** Call it again with the same `services` for a relaunch. */
  async function launchDevice(services: FakeServices) {
    const device = await createDevice(server.url, services);
    managers.push(device.manager);
    return device;
  }

  return {
    ...server,
    createServices,
    launchDevice,

    addDevice: async (email?: string | null) =>
      launchDevice(await createServices(email)),

    async signIn({manager}: TestDevice, email = EMAIL) {
      await server.resetRateLimits();
      await manager.requestCode(email);
      await manager.signIn(email, await server.waitForCode(email));
    },

    countRequests: (method: string, pathPrefix: string) =>
      server.requests.filter(
        request =>
          request.method === method && request.path.startsWith(pathPrefix),
      ).length,

    async close() {
      await Promise.all(managers.map(manager => manager.stop()));
      await server.close();
    },
  };
}

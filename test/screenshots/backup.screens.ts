import type {Page} from '@playwright/test';

import {
  EMAIL,
  MANIFEST_PATH,
  MEDIA_PATH,
  NEVER,
  startTestServer,
  type TestServer,
} from '../backup/testServer';
import {addSampleRecords} from '../database/testLibrary';
import {requestCode, signIn} from '../e2e/support/accountControls';
import {
  clickButtons,
  clickControl,
  fillField,
  waitForText,
} from '../e2e/support/controls';
import {captureScreen} from './support/captureScreen';

const HOUR_MS = 3_600_000;

const withServer = {startServer: () => startTestServer()};
const withLibrary = {...withServer, scenario: 'backupLibrary'};

/** Another device has backed up four times over the last week. */
const withBackups = {
  async startServer() {
    let ageMs = 0;
    const server = await startTestServer({getTime: () => Date.now() - ageMs});
    const device = await server.addDevice();
    await addSampleRecords(device);
    for (const ageHours of [170, 75.5, 24.2, 0]) {
      ageMs = ageHours * HOUR_MS;
      await device.backUp();
    }
    return server;
  },
};

const openSettings = (page: Page) => clickControl(page, 'Settings', 'tab');

async function startBackup(page: Page, server: TestServer) {
  await signIn(page, server, EMAIL);
  await clickButtons(page, 'Back up now', 'Back up');
}

async function openRestore(page: Page, server: TestServer) {
  await signIn(page, server, EMAIL);
  await clickControl(page, 'Restore');
}

captureScreen('backup-signed-out', {}, openSettings);

captureScreen('backup-no-server', {scenario: 'backupNoServer'}, openSettings);

captureScreen('sign-in-email', {variants: 'all'}, async page => {
  await openSettings(page);
  await clickControl(page, 'Sign in to back up');
  await waitForText(page, 'Keep your library safe');
});

captureScreen('sign-in-unreachable', withServer, async (page, server) => {
  server.faults.add({status: 503});
  await requestCode(page, EMAIL);
  await waitForText(page, 'Try again later');
});

captureScreen('sign-in-rate-limited', withServer, async (page, server) => {
  server.faults.add({status: 429, retryAfterSeconds: 40});
  await requestCode(page, EMAIL);
  await waitForText(page, 'Too many tries');
});

captureScreen(
  'sign-in-wrong-code',
  {...withServer, variants: 'all'},
  async (page, server) => {
    await requestCode(page, EMAIL);
    const code = await server.waitForCode(EMAIL);
    await fillField(
      page,
      '6-digit code',
      code === '482913' ? '482914' : '482913',
    );
    await waitForText(page, 'That code is wrong');
  },
);

captureScreen(
  'backup-consent',
  {...withServer, variants: 'all'},
  async (page, server) => {
    await signIn(page, server, EMAIL);
    await clickControl(page, 'Back up now');
    await waitForText(page, 'Back up this library?');
  },
);

captureScreen('backup-running', withLibrary, async (page, server) => {
  server.faults.add({path: MEDIA_PATH, skipCount: 3, holdUntil: NEVER});
  await startBackup(page, server);
  await waitForText(page, 'Sent 3 of');
});

captureScreen(
  'backup-done',
  {...withLibrary, variants: 'all'},
  async (page, server) => {
    await startBackup(page, server);
    await waitForText(page, 'Backed up today');
  },
);

captureScreen(
  'backup-skipped-file',
  {...withServer, scenario: 'backupMissingPicture'},
  async (page, server) => {
    await startBackup(page, server);
    await waitForText(page, 'Some files are not in the backup');
  },
);

captureScreen('backup-waiting', withServer, async (page, server) => {
  server.faults.add({path: MANIFEST_PATH, status: 429, retryAfterSeconds: 60});
  await startBackup(page, server);
  await waitForText(page, 'The server is not answering');
});

captureScreen('backup-account-full', withLibrary, async (page, server) => {
  server.faults.add({path: MEDIA_PATH, status: 507});
  await startBackup(page, server);
  await waitForText(page, 'The backup did not finish');
});

captureScreen('backup-session-ended', withServer, async (page, server) => {
  await signIn(page, server, EMAIL);
  server.endAllSessions();
  await waitForText(page, 'Please sign in again');
});

captureScreen('backup-other-device', withBackups, async (page, server) => {
  await signIn(page, server, EMAIL);
  await waitForText(page, 'Another device has a newer backup');
});

captureScreen('backup-merge-question', withBackups, async (page, server) => {
  await startBackup(page, server);
  await waitForText(page, 'Add it to this device first?');
});

captureScreen(
  'restore',
  {...withBackups, variants: 'all'},
  async (page, server) => {
    await openRestore(page, server);
    await waitForText(page, 'Restore to this device');
  },
);

captureScreen('restore-earlier', withBackups, async (page, server) => {
  await openRestore(page, server);
  await page
    .getByRole('button', {name: /, \d+:\d\d/})
    .last()
    .click();
  await page
    .getByRole('heading', {name: 'Earlier backup', exact: true})
    .waitFor();
  await waitForText(page, 'Restore to this device');
});

captureScreen('restore-empty', withServer, async (page, server) => {
  await openRestore(page, server);
  await waitForText(page, 'No backup yet');
});

captureScreen('restore-unreachable', withServer, async (page, server) => {
  server.faults.add({path: '/backup', status: 503});
  await openRestore(page, server);
  await waitForText(page, 'Your backups cannot be reached');
});

captureScreen('restore-newer-version', withServer, async (page, server) => {
  const device = await server.addDevice();
  const manifest = {...(await device.readManifest()), schemaVersion: 2};
  await device.manager.getStatus().account?.api?.putManifest(manifest, null);
  await openRestore(page, server);
  await waitForText(page, 'Please update the app');
});

captureScreen('restore-running', withBackups, async (page, server) => {
  server.faults.add({path: MEDIA_PATH, skipCount: 2, holdUntil: NEVER});
  await openRestore(page, server);
  await clickControl(page, 'Restore to this device');
  await waitForText(page, 'Received 2 of');
});

captureScreen('restore-done', withBackups, async (page, server) => {
  await openRestore(page, server);
  await clickControl(page, 'Restore to this device');
  await waitForText(page, 'Added to this device');
});

captureScreen('restore-lost-files', withBackups, async (page, server) => {
  await server.removeMediaFiles();
  await openRestore(page, server);
  await clickControl(page, 'Restore to this device');
  await waitForText(page, 'Some files could not be restored');
});

captureScreen(
  'account',
  {...withServer, variants: 'all'},
  async (page, server) => {
    await signIn(page, server, EMAIL);
    await clickControl(page, 'Account');
    await waitForText(page, 'Signed in on this device');
  },
);

captureScreen('account-session-ended', withServer, async (page, server) => {
  await signIn(page, server, EMAIL);
  server.endAllSessions();
  await waitForText(page, 'Please sign in again');
  await clickControl(page, 'Account');
  await waitForText(page, 'Sign in again to delete this account');
});

captureScreen('account-delete', withServer, async (page, server) => {
  await signIn(page, server, EMAIL);
  await clickButtons(page, 'Account', 'Delete account');
  await waitForText(page, 'Delete your account?');
});

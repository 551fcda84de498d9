import {createHash} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {expect, type Page} from '@playwright/test';
import {strFromU8, unzipSync} from 'fflate';

import {parseManifest} from '../../app/domain/snapshot/manifest';
import {
  COLLECTION_NAMES,
  listMediaPaths,
} from '../../app/domain/snapshot/snapshot';
import {signIn} from './support/accountControls';
import {clickButtons, clickControl, waitForText} from './support/controls';
import {openPreview} from './support/openPreview';
import {test} from './support/serverTest';

const EMAIL = 'caregiver@example.com';

/** The device's records and the digest of each of its files, read from an exported library. */
async function readLibrary(page: Page) {
  await clickControl(page, 'Export library');
  const download = page.waitForEvent('download');
  await clickControl(page, 'Share file');
  const entries = unzipSync(await readFile(await (await download).path()));
  const {records} = parseManifest(strFromU8(entries['steplight.json']));
  const digests = listMediaPaths(records).map(path =>
    createHash('sha256').update(entries[path]).digest('hex'),
  );
  return {records, digests};
}

async function backUp(page: Page) {
  await clickButtons(page, 'Back up now', 'Back up');
  await waitForText(page, 'Backed up today');
}

test('a backup restores identical records and media on a second, empty device', async ({
  page: first,
  browser,
  server,
}) => {
  await openPreview(first, {scenario: 'backupLibrary', serverUrl: server.url});
  await signIn(first, server, EMAIL);
  await backUp(first);
  const original = await readLibrary(first);
  expect(
    COLLECTION_NAMES.filter(name => original.records[name].length === 0),
  ).toEqual([]);

  const secondContext = await browser.newContext();
  const second = await secondContext.newPage();
  await openPreview(second, {serverUrl: server.url});
  await server.resetRateLimits();
  await signIn(second, server, EMAIL);
  await clickButtons(second, 'Restore', 'Restore to this device', 'Done');
  await second.reload();
  await clickControl(second, 'Settings', 'tab');

  expect(await readLibrary(second)).toEqual(original);
  await secondContext.close();
});

test("Settings shows another device's backup as soon as it is made", async ({
  page: first,
  browser,
  server,
}) => {
  await openPreview(first, {serverUrl: server.url});
  await signIn(first, server, EMAIL);

  const secondContext = await browser.newContext();
  const second = await secondContext.newPage();
  await openPreview(second, {serverUrl: server.url});
  await server.resetRateLimits();
  await signIn(second, server, EMAIL);
  await backUp(second);

  await expect(
    first.getByText('Another device has a newer backup'),
  ).toBeVisible();
  await secondContext.close();
});

test('a deleted account has no backup after a new sign-in', async ({
  page,
  server,
}) => {
  await openPreview(page, {scenario: 'backupLibrary', serverUrl: server.url});
  await signIn(page, server, EMAIL);
  await backUp(page);

  await clickButtons(page, 'Account', 'Delete account', 'Delete');
  await waitForText(page, 'Sign in to back up');
  await server.resetRateLimits();
  await signIn(page, server, EMAIL);
  await clickControl(page, 'Restore');

  await expect(
    page.getByRole('heading', {name: 'No backup yet'}),
  ).toBeVisible();
});

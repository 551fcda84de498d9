import {cp, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {expect} from '@playwright/test';

import {PROJECT_DIRECTORY} from '../../dev/scripts/environment';
import {startRustServer} from '../contract/rustServer';
import {searchTheWeb} from './support/accountControls';
import {clickControl, fillField} from './support/controls';
import {openPreview} from './support/openPreview';
import {test as serverTest} from './support/serverTest';

const PICTURE = {
  id: 'suricate',
  name: 'Suricate',
  tags: [],
  keywords: [],
  kind: 'photo',
  attribution: 'Photo by A.',
};

/** The Rust server with a catalog of one picture, so that the full one need not be built. */
const test = serverTest.extend({
  server: async ({baseURL}, provide, testInfo) => {
    const directory = testInfo.outputPath('catalog');
    for (const variant of ['thumb', 'full']) {
      await cp(
        path.join(PROJECT_DIRECTORY, 'assets/starter/photo-meerkats.webp'),
        path.join(directory, variant, `${PICTURE.id}.webp`),
      );
    }
    await writeFile(
      path.join(directory, 'index.json'),
      JSON.stringify([PICTURE]),
    );
    const server = await startRustServer({
      env: {CORS_ORIGINS: baseURL ?? '', CATALOG_DIRECTORY: directory},
    });
    await provide(server);
    await server.close();
  },
});

test('a picture from web search is in the library with its credit after a relaunch', async ({
  page,
  server,
}) => {
  await openPreview(page, {serverUrl: server.url});
  await searchTheWeb(page, 'suricates');
  await clickControl(page, 'Add Suricate, Photo by A.');
  await page
    .getByRole('heading', {name: 'Search the web'})
    .waitFor({state: 'hidden'});

  await page.reload();
  await page.getByRole('button', {name: /^Library/}).click();
  await fillField(page, 'Search names and tags', 'Suricate');
  await clickControl(page, 'Suricate');

  await expect(page.getByText('Photo by A.')).toBeVisible();
  await expect(page.getByTestId('picture-placeholder')).toHaveCount(0);
});

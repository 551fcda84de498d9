import path from 'node:path';

import {PROJECT_DIRECTORY} from '../../dev/scripts/environment';
import {runCommand} from '../../dev/scripts/runCommand';
import {startMemoryServer} from '../../dev/server/memoryServer';
import {searchTheWeb} from '../e2e/support/accountControls';
import {clickControl, waitForText} from '../e2e/support/controls';
import {test} from '../e2e/support/previewTest';
import {captureScreen} from './support/captureScreen';

const CATALOG_BUILD_TIMEOUT_MS = 15 * 60_000;

// The builder exits at once when the catalog is up to date.
test.beforeAll(() => {
  test.setTimeout(CATALOG_BUILD_TIMEOUT_MS);
  runCommand('tsx', ['tools/catalog/build.ts']);
});

const withCatalog = {
  startServer: () =>
    startMemoryServer({
      catalogDirectory: path.join(PROJECT_DIRECTORY, 'server/catalog'),
    }),
};

captureScreen('web-search-start', {}, page => searchTheWeb(page, ''));

captureScreen(
  'web-search-results',
  {...withCatalog, variants: 'all'},
  async page => {
    await searchTheWeb(page, 'dog');
    await waitForText(page, 'Tap one to add it');
  },
);

captureScreen('web-search-add-failed', withCatalog, async (page, server) => {
  server.faults.add({path: '/images/full', status: 503});
  await searchTheWeb(page, 'train');
  await page
    .getByRole('button', {name: /^Add Train/})
    .first()
    .click();
  await waitForText(page, 'Web search needs a connection');
});

captureScreen('web-search-no-results', withCatalog, async page => {
  await searchTheWeb(page, 'quibblefish');
  await waitForText(page, 'No pictures found');
});

captureScreen('web-search-offline', withCatalog, async (page, server) => {
  server.faults.add({disconnect: 'beforeHandling'});
  await searchTheWeb(page, 'dog');
  await waitForText(page, 'Web search needs a connection');
});

captureScreen(
  'web-search-no-server',
  {scenario: 'backupNoServer'},
  async page => {
    await page.getByRole('button', {name: /^Library/}).click();
    await clickControl(page, 'Add your own picture');
    await page.getByText('Search the web').click();
    await waitForText(page, 'Web search is not set up');
  },
);

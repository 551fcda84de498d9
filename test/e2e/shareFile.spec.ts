import {expect} from '@playwright/test';

import {openPreview} from './support/openPreview';
import {test} from './support/previewTest';

test('a schedule shared from one device is listed on another after a relaunch', async ({
  page: sender,
  browser,
}) => {
  await openPreview(sender, {scenario: 'shareFileLibrary'});
  await sender.getByRole('button', {name: /^Schedules/}).click();
  await sender.getByRole('button', {name: /^More options for Morning/}).click();
  await sender.getByText('Share file').click();
  await sender.getByText('This file will hold').waitFor();
  const download = sender.waitForEvent('download');
  await sender.getByRole('button', {name: 'Share file'}).click();
  const filePath = await (await download).path();

  const receiver = await (await browser.newContext()).newPage();
  await openPreview(receiver);
  await receiver.getByRole('tab', {name: 'Settings'}).click();
  const chooser = receiver.waitForEvent('filechooser');
  await receiver.getByRole('button', {name: 'Import a file'}).click();
  await (await chooser).setFiles(filePath);
  await receiver.getByRole('button', {name: 'Add to library'}).click();
  await receiver.getByText('Added to this device').waitFor();

  await receiver.reload();
  await receiver.getByRole('button', {name: /^Schedules/}).click();
  await expect(receiver.getByText('Morning routine')).toBeVisible();
});

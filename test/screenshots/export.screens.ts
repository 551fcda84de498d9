import type {Page} from '@playwright/test';

import {clickButtons, clickControl} from '../e2e/support/controls';
import {captureScreen} from './support/captureScreen';

async function openExport(
  page: Page,
  area: string,
  title: string,
  tab?: string,
) {
  await clickControl(page, area);
  if (tab) {
    await clickControl(page, tab, 'radio');
  }
  await clickButtons(page, `More options for ${title}`, 'Export');
  await page.getByRole('heading', {name: 'Export'}).waitFor();
}

function openScheduleExport(page: Page) {
  return openExport(page, 'Schedules', 'Morning routine', 'Templates');
}

function openOwnStoryExport(page: Page) {
  return openExport(page, 'Stories', 'Riding the bus');
}

async function shareAndWaitForText(page: Page, text: string) {
  await page.getByRole('button', {name: 'Share PDF'}).click();
  await page.getByText(text).waitFor();
}

captureScreen('export-checklist', {variants: 'all'}, openScheduleExport);

captureScreen('export-cards', {}, async page => {
  await openScheduleExport(page);
  await page.getByRole('radio', {name: 'Cut-out cards'}).click();
});

captureScreen('export-board', {}, page =>
  openExport(page, 'Choices', 'Snack time', 'Templates'),
);

captureScreen('export-story', {}, async page => {
  const download = page.waitForEvent('download');
  await openExport(page, 'Stories', 'Getting a haircut', 'Classics');
  await download;
});

captureScreen('export-progress', {scenario: 'exportPending'}, async page => {
  await openScheduleExport(page);
  await shareAndWaitForText(page, 'Laying out the pages');
});

captureScreen('export-failed', {scenario: 'exportFailing'}, async page => {
  await openScheduleExport(page);
  await shareAndWaitForText(page, 'The PDF could not be made');
});

captureScreen(
  'export-missing-picture',
  {scenario: 'storyWithMissingPicture'},
  async page => {
    await openOwnStoryExport(page);
    await page.getByText('1 picture could not be opened').waitFor();
  },
);

captureScreen(
  'export-empty',
  {scenario: 'storyWithoutPages'},
  openOwnStoryExport,
);

import type {Page} from '@playwright/test';
import {clickButtons, clickControl, waitForText} from '../e2e/support/controls';
import {captureScreen} from './support/captureScreen';

const ownVideos = {scenario: 'videosOwn'};

async function openVideos(page: Page, ...names: string[]) {
  await clickControl(page, 'Videos');
  await page.getByRole('heading', {name: 'Videos', exact: true}).waitFor();
  await clickButtons(page, ...names);
}

async function addFromGallery(page: Page, expectedText: string) {
  await openVideos(page, 'Add a video', 'Choose from videos');
  await waitForText(page, expectedText);
}

captureScreen('videos', {variants: 'all'}, page => openVideos(page));

captureScreen('videos-own', ownVideos, page => openVideos(page));

captureScreen('videos-add-menu', {}, page => openVideos(page, 'Add a video'));

captureScreen(
  'videos-saving',
  {scenario: 'videosPickShort,libraryImportPending'},
  page => addFromGallery(page, 'Saving the video'),
);

captureScreen('videos-too-long', {scenario: 'videosPickLong'}, page =>
  addFromGallery(page, 'This video is too long'),
);

captureScreen('videos-unreadable', {scenario: 'videosPickShort'}, page =>
  addFromGallery(page, 'This video was not added'),
);

captureScreen('videos-delete', ownVideos, page =>
  openVideos(page, 'More options for Feeding Biscuit', 'Delete'),
);

captureScreen('video-player-failed', ownVideos, async page => {
  await openVideos(page, 'Play Feeding Biscuit');
  await waitForText(page, 'This video cannot be played');
});

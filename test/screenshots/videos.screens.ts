import type {Page} from '@playwright/test';

import {clickButtons, clickControl, waitForText} from '../e2e/support/controls';
import {importVideo, skipToEnd} from '../e2e/support/videos';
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

captureScreen('video-player', {variants: 'all'}, async page => {
  await openVideos(page, 'Play Raising my hand');
  await waitForText(page, '0:02');
  await clickControl(page, 'Pause');
});

captureScreen('video-player-full-screen', {variants: 'all'}, async page => {
  await openVideos(page, 'Play Raising my hand');
  await waitForText(page, '0:02');
  await clickControl(page, 'Full screen');
});

captureScreen('video-player-ended', {}, async page => {
  await openVideos(page, 'Play Raising my hand');
  await skipToEnd(page);
  await waitForText(page, 'Watch again');
});

captureScreen('videos-name', {}, async page => {
  await openVideos(page);
  await importVideo(page);
  await waitForText(page, 'Name this video');
});

captureScreen('video-player-own', {variants: 'all'}, async page => {
  await openVideos(page);
  await importVideo(page);
  await clickButtons(page, 'Save', 'Play My video');
  await waitForText(page, '0:02');
});

import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {expect, type Page} from '@playwright/test';

import {PROJECT_DIRECTORY} from '../../../dev/scripts/environment';
import {clickControl} from './controls';
import {chooseFiles} from './photoFiles';

/** From Videos, imports a copy of a bundled clip as if from the gallery. */
export async function importVideo(page: Page) {
  const buffer = await readFile(
    path.join(PROJECT_DIRECTORY, 'assets/clips/taking-turns.mp4'),
  );
  await clickControl(page, 'Add a video');
  await chooseFiles(page, 'Choose from videos', [
    {name: 'VID_0001.mp4', mimeType: 'video/mp4', buffer},
  ]);
}

export function getPositionSec(page: Page): Promise<number> {
  return page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.currentTime);
}

/** Waits for playback to start, then moves it to the last second of the clip. */
export async function skipToEnd(page: Page) {
  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(0);
  await page.locator('video').evaluate((video: HTMLVideoElement) => {
    video.currentTime = video.duration - 1;
  });
}

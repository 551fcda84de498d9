import {expect, type Page} from '@playwright/test';

import {clickButtons, clickControl, fillField} from './support/controls';
import {openPreview} from './support/openPreview';
import {test} from './support/previewTest';
import {getPositionSec, importVideo, skipToEnd} from './support/videos';

async function addAndPlayVideo(page: Page, options = {}) {
  await openPreview(page, options);
  await clickControl(page, 'Videos');
  await importVideo(page);
  await fillField(page, 'Name', 'Tying shoes');
  await clickButtons(page, 'Save', 'Play Tying shoes');
}

async function expectPlayingFromStart(page: Page) {
  await expect.poll(() => getPositionSec(page)).toBeLessThan(10);
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
}

test('an imported video plays after a relaunch', async ({page}) => {
  await addAndPlayVideo(page);

  await page.reload();
  await clickButtons(page, 'Videos', 'Play Tying shoes');

  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(1);
});

test('a finished video can be watched again', async ({page}) => {
  await addAndPlayVideo(page);
  await skipToEnd(page);

  await clickControl(page, 'Watch again');

  await expectPlayingFromStart(page);
});

test('with Repeat on, a video starts over by itself', async ({page}) => {
  await addAndPlayVideo(page, {preferences: {loopVideos: true}});

  await skipToEnd(page);

  await expectPlayingFromStart(page);
});

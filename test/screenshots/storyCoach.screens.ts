import type {Page} from '@playwright/test';

import {captureScreen} from './support/captureScreen';

const scenario = 'storyWithHints';

async function openStoryEditor(page: Page) {
  await page.getByRole('button', {name: 'Stories'}).click();
  await page.getByRole('button', {name: 'Riding the bus'}).first().click();
}

captureScreen('story-hints', {scenario, variants: 'all'}, async page => {
  await openStoryEditor(page);
  await page.getByText('These are only suggestions').scrollIntoViewIfNeeded();
});

captureScreen('story-hints-page', {scenario}, async page => {
  await openStoryEditor(page);
  await page.getByText('You must stay in your seat.').last().click();
  await page.getByRole('dialog').getByText('adds pressure').waitFor();
});

captureScreen('story-hint-lesson', {scenario}, async page => {
  await openStoryEditor(page);
  await page.getByRole('link', {name: 'Give the reason'}).click();
  await page.getByRole('button', {name: 'Back to my story'}).waitFor();
});

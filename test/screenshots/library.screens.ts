import type {Page} from '@playwright/test';

import {clickButtons, clickControl, waitForText} from '../e2e/support/controls';
import {
  createCameraPhoto,
  importPhotos,
  unreadablePhoto,
} from '../e2e/support/photoFiles';
import {captureScreen} from './support/captureScreen';

const ownPictures = {scenario: 'libraryOwnPictures'};

async function openLibrary(page: Page, ...names: string[]) {
  await clickControl(page, 'Library');
  await waitForText(page, 'Wake up');
  await clickButtons(page, ...names);
}

async function searchLibrary(page: Page, query: string) {
  await openLibrary(page);
  await page.getByLabel('Search names and tags').fill(query);
}

async function importStarterPhotos(page: Page, starterIds: string[]) {
  await openLibrary(page);
  await importPhotos(
    page,
    await Promise.all(starterIds.map(createCameraPhoto)),
  );
}

async function selectInPicker(page: Page, area: string, names: string[]) {
  await clickButtons(page, area, 'Create', 'Add pictures');
  for (const name of names) {
    await clickControl(page, name, 'checkbox');
  }
}

captureScreen('library', {variants: 'all'}, page => openLibrary(page));

captureScreen('library-filtered', {}, async page => {
  await openLibrary(page);
  await page.getByRole('checkbox', {name: 'food'}).click();
});

captureScreen('library-own-pictures', ownPictures, page => openLibrary(page));

captureScreen('library-large', {preferences: {gridDensity: 'large'}}, page =>
  openLibrary(page),
);

captureScreen('library-small', {preferences: {gridDensity: 'small'}}, page =>
  openLibrary(page),
);

captureScreen('library-no-results', {}, page =>
  searchLibrary(page, 'trombone'),
);

captureScreen('library-no-filtered-results', {}, async page => {
  await searchLibrary(page, 'dog bus');
  await page.getByRole('checkbox', {name: 'food'}).click();
});

captureScreen('library-options', {}, page =>
  openLibrary(page, 'Library options'),
);

captureScreen('library-add-menu', {}, page =>
  openLibrary(page, 'Add your own picture'),
);

captureScreen(
  'library-camera-denied',
  {scenario: 'libraryCameraDenied'},
  page => openLibrary(page, 'Add your own picture', 'Take a photo'),
);

captureScreen(
  'library-import-progress',
  {scenario: 'libraryImportPending'},
  async page => {
    await importStarterPhotos(page, ['photo-dog', 'photo-cup']);
    await page.getByText('Picture 1 of 2').waitFor();
  },
);

captureScreen('library-name-picture', {variants: 'all'}, async page => {
  await importStarterPhotos(page, ['photo-dog']);
  await page.getByText('Name this picture').waitFor();
});

captureScreen('library-name-pictures', {}, async page => {
  await importStarterPhotos(page, ['photo-dog', 'photo-cup', 'photo-horse']);
  await page.getByText('Name these pictures').waitFor();
});

captureScreen('library-unreadable', {}, async page => {
  await openLibrary(page);
  await importPhotos(page, [unreadablePhoto]);
  await page.getByText('1 picture was not added').waitFor();
});

captureScreen(
  'library-disk-full',
  {scenario: 'libraryDiskFull'},
  async page => {
    await importStarterPhotos(page, ['photo-dog']);
    await page.getByText('This device is full').waitFor();
  },
);

captureScreen('image-detail', {...ownPictures, variants: 'all'}, async page => {
  await openLibrary(page, 'Our dog Biscuit');
  await waitForText(page, 'About this picture');
});

captureScreen('image-detail-starter', {}, async page => {
  await searchLibrary(page, 'kingfisher');
  await clickControl(page, 'Kingfisher');
  await waitForText(page, 'About this picture');
});

captureScreen('image-add-tag', ownPictures, page =>
  openLibrary(page, 'My cup', 'Add tag'),
);

captureScreen('image-delete', ownPictures, page =>
  openLibrary(page, 'Our dog Biscuit', 'Delete picture'),
);

async function openTags(page: Page, expectedText: string) {
  await openLibrary(page, 'Library options', 'Manage tags');
  await waitForText(page, expectedText);
}

captureScreen('tags', {...ownPictures, variants: 'all'}, page =>
  openTags(page, 'These are the tags you added'),
);

captureScreen('tags-empty', {}, page =>
  openTags(page, 'No tags of your own yet'),
);

captureScreen('image-picker', {variants: 'all'}, page =>
  selectInPicker(page, 'Schedules', ['Wake up', 'Get dressed', 'Wash hands']),
);

captureScreen('image-picker-limit', {}, page =>
  selectInPicker(page, 'Choices', [
    'Wake up',
    'Sit on toilet',
    'Wash hands',
    'Get dressed',
    'Brush teeth',
    'Brush hair',
    'Put on shoes',
  ]),
);

async function openCredits(page: Page) {
  await page.getByRole('tab', {name: 'Settings'}).click();
  await clickControl(page, 'Credits');
}

captureScreen('credits', {variants: 'all'}, openCredits);

captureScreen('credits-license', {}, async page => {
  await openCredits(page);
  await clickControl(page, 'Lexend');
});

import {Buffer} from 'node:buffer';
import type {Page} from '@playwright/test';

import {
  addSampleRecords,
  buildBoard,
  openTestLibrary,
} from '../database/testLibrary';
import {clickControl, waitForText} from '../e2e/support/controls';
import {editManifest, exportBytes, rezip} from '../shareFile/testShareFile';
import {captureScreen} from './support/captureScreen';

async function openLibraryExport(page: Page) {
  await clickControl(page, 'Settings', 'tab');
  await clickControl(page, 'Export library');
}

async function createFile(boardTitle = 'Snacks') {
  const library = await openTestLibrary();
  await addSampleRecords(library);
  await library.items.save(buildBoard({title: boardTitle}));
  return exportBytes(library);
}

async function chooseFile(page: Page, bytes: Uint8Array) {
  await clickControl(page, 'Settings', 'tab');
  const chooser = page.waitForEvent('filechooser');
  await clickControl(page, 'Import a file');
  await (
    await chooser
  ).setFiles({
    name: 'Room 4 library.steplight',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

async function importFile(page: Page, bytes: Uint8Array) {
  await chooseFile(page, bytes);
  await clickControl(page, 'Add to library');
}

captureScreen('share-section', {}, async page => {
  await clickControl(page, 'Settings', 'tab');
  await page
    .getByRole('heading', {name: 'Share files'})
    .evaluate(heading => heading.scrollIntoView({block: 'center'}));
});

captureScreen(
  'share-item',
  {scenario: 'shareFileLibrary', variants: 'all'},
  async page => {
    await page.getByRole('button', {name: /^Schedules/}).click();
    await clickControl(page, 'More options for Morning routine');
    await page.getByText('Share file').click();
    await waitForText(page, 'This file will hold');
  },
);

captureScreen('share-export-empty', {}, async page => {
  await openLibraryExport(page);
  await waitForText(page, 'Nothing to export yet');
});

captureScreen(
  'share-export-missing-file',
  {scenario: 'shareFileMissingRecording'},
  async page => {
    await openLibraryExport(page);
    await waitForText(page, 'This device has lost');
  },
);

captureScreen(
  'share-export-progress',
  {scenario: 'shareFileLibrary,shareFileStalledWrites'},
  async page => {
    await openLibraryExport(page);
    await clickControl(page, 'Share file');
    await waitForText(page, 'Making the file');
  },
);

captureScreen('share-import-confirm', {variants: 'all'}, async page => {
  await chooseFile(page, await createFile());
  await waitForText(page, 'Add to library');
});

captureScreen(
  'share-import-progress',
  {scenario: 'shareFileStalledWrites'},
  async page => {
    await importFile(page, await createFile());
    await waitForText(page, 'Adding to your library');
  },
);

captureScreen('share-import-added', {}, async page => {
  await importFile(page, await createFile());
  await waitForText(page, 'Added to this device');
});

for (const [name, boardTitle] of [
  ['nothing-new', 'Snacks'],
  ['conflict', 'Treats'],
]) {
  captureScreen(`share-import-${name}`, {}, async page => {
    await importFile(page, await createFile());
    await clickControl(page, 'Done');
    await importFile(page, await createFile(boardTitle));
    await waitForText(page, 'Your library is up to date');
  });
}

captureScreen(
  'share-import-full',
  {scenario: 'shareFileNoFreeSpace'},
  async page => {
    await importFile(page, await createFile());
    await waitForText(page, 'This device is full');
  },
);

const INVALID_FILES: Record<string, (file: Uint8Array) => Uint8Array> = {
  wrong: () => Buffer.from('%PDF-1.7'),
  damaged: file => file.subarray(0, 100),
  newer: file => editManifest(file, {schemaVersion: 2}),
  'too-large': file =>
    rezip(file, () => ({'steplight.json': new Uint8Array(34_000_000)})),
  unsafe: file => rezip(file, () => ({'../file': new Uint8Array(1)})),
};

for (const [name, createInvalidFile] of Object.entries(INVALID_FILES)) {
  captureScreen(`share-import-${name}`, {}, async page => {
    await chooseFile(page, createInvalidFile(await createFile()));
    await waitForText(page, 'Nothing was changed');
  });
}

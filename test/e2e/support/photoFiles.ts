import path from 'node:path';
import type {Page} from '@playwright/test';
import sharp from 'sharp';

import {PROJECT_DIRECTORY} from '../../../dev/scripts/environment';

export interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Presses the control called `name` and answers the file chooser that it opens. */
export async function chooseFiles(
  page: Page,
  name: string,
  files: ChosenFile[],
) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name}).click();
  await (await chooser).setFiles(files);
}

/** From the Library or the picker, imports `files` as if from the photo gallery. */
export async function importPhotos(page: Page, files: ChosenFile[]) {
  await page.getByRole('button', {name: 'Add your own picture'}).click();
  await chooseFiles(page, 'Choose from photos', files);
}

export async function createJpegFile(
  name: string,
  image: sharp.Sharp,
): Promise<ChosenFile> {
  return {name, mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer()};
}

/** A bundled photo as a camera would name it. */
export function createCameraPhoto(starterId: string): Promise<ChosenFile> {
  const filePath = path.join(
    PROJECT_DIRECTORY,
    'assets/starter',
    `${starterId}.webp`,
  );
  return createJpegFile('IMG_0001.jpg', sharp(filePath));
}

export const unreadablePhoto: ChosenFile = {
  name: 'broken.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not an image'),
};

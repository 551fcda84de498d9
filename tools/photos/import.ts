// Extracts the photos of photos.tsv from GCompris into tools/photos/images.
// Usage: tsx tools/photos/import.ts <directory of gcompris-qt-data's .rcc files>
import {readFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import {IMAGE_EDGE} from '../starter/encodeWebp';
import {getPhotoPath, photoRows} from './photos';
import {readQtResource} from './qtResources';

async function importPhotos(archiveDirectory: string): Promise<void> {
  for (const row of photoRows) {
    const [activity] = row.resource.split('/');
    const original = readQtResource(
      readFileSync(path.join(archiveDirectory, `${activity}.rcc`)),
      `gcompris/src/activities/${row.resource}`,
    );
    const size =
      row.crop === '4:3'
        ? ({height: (IMAGE_EDGE * 3) / 4, fit: 'cover'} as const)
        : ({height: IMAGE_EDGE, fit: 'inside'} as const);
    await sharp(original)
      .resize({width: IMAGE_EDGE, withoutEnlargement: true, ...size})
      .webp({quality: 72, effort: 5})
      .toFile(getPhotoPath(row));
  }
}

const [archiveDirectory] = process.argv.slice(2);
if (!archiveDirectory) {
  throw new Error('Pass the directory that holds the GCompris .rcc files.');
}
void importPhotos(archiveDirectory);
